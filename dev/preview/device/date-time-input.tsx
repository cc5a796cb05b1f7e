import { useInputStyle } from '@salpim/mobile/components/ui/Field';
import type { DateTimeInputProps } from '@salpim/mobile/device/date-time-input';
import { useState } from 'react';

export function BrowserDateTimeInput({
  mode,
  label,
  value,
  onChange,
  hasError,
}: DateTimeInputProps) {
  const { paddingHorizontal, ...inputStyle } = useInputStyle({ hasError });
  // A partly typed value stays here, because `onChange` only receives valid ones.
  const [draft, setDraft] = useState<string | null>(null);
  return (
    <input
      type={mode}
      required
      {...(mode === 'date' && { min: '1900-01-01', max: '2199-12-31' })}
      aria-label={label}
      value={draft ?? value}
      onChange={({ target }) => {
        setDraft(target.validity.valid ? null : target.value);
        if (target.validity.valid) onChange(target.value);
      }}
      onBlur={() => setDraft(null)}
      style={{
        ...inputStyle,
        paddingInline: paddingHorizontal,
        borderStyle: 'solid',
        boxSizing: 'border-box',
        width: '100%',
      }}
    />
  );
}
