import { countCharacters } from '@salpim/domain/text';
import { useId, type ComponentProps } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import type { Option } from '../../lib/options';
import { Checkbox } from '../ui/Checkbox';
import { Input, TextArea } from '../ui/Input';
import { Select } from '../ui/Select';
import { Field, FieldError } from './Field';

interface BoundFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
  hint?: string;
}

interface CounterProps {
  /** Shows a counter. Longer text is refused by the schema, never truncated. */
  maxCharacters?: number;
}

type BoundTextProps<Values extends FieldValues, Output> = BoundFieldProps<Values, Output> &
  CounterProps;

/** Splits a text field's props into those of its `Field` and those of its control. */
function useTextBinding<Values extends FieldValues, Output, ElementProps>({
  control,
  name,
  label,
  hint,
  maxCharacters,
  ...elementProps
}: BoundTextProps<Values, Output> & ElementProps) {
  const { field, fieldState } = useController<Values, Path<Values>, Output>({ control, name });
  const value: string = field.value ?? '';
  const counter =
    maxCharacters === undefined ? undefined : `${countCharacters(value)} / ${maxCharacters}`;
  return {
    fieldProps: { label, hint, counter, error: fieldState.error?.message },
    boundProps: { ...field, value, ...elementProps },
  };
}

export function TextField<Values extends FieldValues, Output>(
  props: BoundTextProps<Values, Output> & ComponentProps<'input'>,
) {
  const { fieldProps, boundProps } = useTextBinding<Values, Output, ComponentProps<'input'>>(props);
  return (
    <Field {...fieldProps}>{(controlProps) => <Input {...controlProps} {...boundProps} />}</Field>
  );
}

export function TextAreaField<Values extends FieldValues, Output>(
  props: BoundTextProps<Values, Output> & ComponentProps<'textarea'>,
) {
  const { fieldProps, boundProps } = useTextBinding<Values, Output, ComponentProps<'textarea'>>(
    props,
  );
  return (
    <Field {...fieldProps}>
      {(controlProps) => <TextArea {...controlProps} {...boundProps} />}
    </Field>
  );
}

/** Holds a number, or null while the input is empty. */
export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: BoundFieldProps<Values, Output> & ComponentProps<'input'>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      {(controlProps) => (
        <Input
          type="number"
          {...controlProps}
          {...field}
          value={field.value ?? ''}
          onChange={({ target }) =>
            field.onChange(target.value === '' ? null : target.valueAsNumber)
          }
          {...inputProps}
        />
      )}
    </Field>
  );
}

/** Holds an option's value, or null while `emptyLabel` is selected. */
export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...selectProps
}: BoundFieldProps<Values, Output> & { options: Option<string>[]; emptyLabel?: string }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      {(controlProps) => (
        <Select
          {...controlProps}
          {...field}
          onChange={(value) => field.onChange(value ?? null)}
          {...selectProps}
        />
      )}
    </Field>
  );
}

export function CheckboxField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: BoundFieldProps<Values, Output>) {
  const {
    field: { value, ...field },
    fieldState,
  } = useController({ control, name });
  const descriptionId = useId();
  return (
    <div className="flex flex-col gap-1">
      <Checkbox
        {...field}
        label={label}
        checked={Boolean(value)}
        aria-invalid={fieldState.invalid}
        aria-describedby={descriptionId}
      />
      <div id={descriptionId} className="space-y-1 pl-7.5 empty:hidden max-md:-mt-2 max-md:mb-1">
        <FieldError message={fieldState.error?.message} />
        {hint && <p className="text-xs text-subtle">{hint}</p>}
      </div>
    </div>
  );
}
