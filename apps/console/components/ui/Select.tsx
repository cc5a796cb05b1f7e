import { ChevronDown } from 'lucide-react';
import type { ComponentProps } from 'react';
import type { Option } from '../../lib/options';
import { CONTROL_CLASSES } from './Input';

interface SelectProps<Value extends string> extends Omit<
  ComponentProps<'select'>,
  'value' | 'onChange'
> {
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
  /** Adds a first option that stands for no value, such as "All specialties". */
  emptyLabel?: string;
}

export function Select<Value extends string>({
  options,
  value,
  onChange,
  emptyLabel,
  className = '',
  ...props
}: SelectProps<Value>) {
  return (
    <div className={`relative min-w-0 ${className}`}>
      <select
        className={`${CONTROL_CLASSES} appearance-none pr-9`}
        value={value ?? ''}
        onChange={({ target }) =>
          onChange(options.find((option) => option.value === target.value)?.value)
        }
        {...props}
      >
        {emptyLabel !== undefined && <option value="">{emptyLabel}</option>}
        {options.map((option) => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
      <ChevronDown className="pointer-events-none absolute top-3.5 right-3 size-4 text-subtle" />
    </div>
  );
}
