import type { DateTimeInputProps } from '../../device/date-time-input';
import { getDevice } from '../../device/device';
import { Field, type FieldProps } from './Field';

type DateTimeFieldProps = FieldProps & Omit<DateTimeInputProps, 'hasError'>;

export function DateTimeField({ hint, error, ...input }: DateTimeFieldProps) {
  const { DateTimeInput } = getDevice();
  return (
    <Field label={input.label} hint={hint} error={error}>
      <DateTimeInput {...input} hasError={!!error} />
    </Field>
  );
}
