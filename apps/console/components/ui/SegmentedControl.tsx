import { RadioGroup } from 'radix-ui';
import type { Option } from '../../lib/options';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <RadioGroup.Root
      aria-label={label}
      value={value}
      onValueChange={(nextValue) => onChange(nextValue as Value)}
      className="flex w-fit max-w-full overflow-x-auto rounded-xl bg-ink/5 p-1"
    >
      {options.map((option) => (
        <RadioGroup.Item
          key={option.value}
          value={option.value}
          className="min-h-10 rounded-lg px-3 font-semibold whitespace-nowrap text-muted -outline-offset-2 hover:text-ink aria-checked:bg-surface aria-checked:text-brand aria-checked:shadow-card md:min-h-9"
        >
          {option.label}
        </RadioGroup.Item>
      ))}
    </RadioGroup.Root>
  );
}
