import { Check } from 'lucide-react';
import { Checkbox as RadixCheckbox } from 'radix-ui';
import type { ComponentProps } from 'react';

interface CheckboxProps extends Omit<ComponentProps<'button'>, 'onChange' | 'value'> {
  label: string;
  isLabelHidden?: boolean;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Checkbox({ label, isLabelHidden, onChange, ...props }: CheckboxProps) {
  return (
    <label className="relative inline-flex min-h-11 min-w-11 cursor-pointer items-center gap-2.5 md:min-h-6 md:min-w-6">
      <RadixCheckbox.Root
        className="grid size-5 shrink-0 place-items-center rounded-md border border-line-strong bg-surface text-surface disabled:opacity-40 aria-checked:border-brand aria-checked:bg-brand aria-invalid:border-rose"
        onCheckedChange={(state) => onChange(state === true)}
        {...props}
      >
        <RadixCheckbox.Indicator>
          <Check className="size-3.5" strokeWidth={3} />
        </RadixCheckbox.Indicator>
      </RadixCheckbox.Root>
      <span className={isLabelHidden ? 'sr-only' : 'font-medium'}>{label}</span>
    </label>
  );
}
