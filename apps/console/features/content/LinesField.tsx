import { useController, type FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/form/Field';
import { TextArea } from '../../components/ui/Input';

interface LinesFieldProps {
  name: string;
  label: string;
  hint?: string;
}

/** Edits an array of strings in the surrounding `FormProvider`, one entry on each line. */
export function LinesField({ name, label, hint }: LinesFieldProps) {
  const { t } = useTranslation('content');
  const {
    field,
    fieldState: { error },
  } = useController<Record<string, string[]>, string>({ name });
  const entryErrors: (FieldError | undefined)[] = Array.isArray(error) ? error : [];
  const invalidIndex = entryErrors.findIndex(Boolean);
  const errorMessage =
    invalidIndex < 0
      ? error?.message
      : t('editor.entryError', {
          number: invalidIndex + 1,
          message: entryErrors[invalidIndex]?.message,
        });

  return (
    <Field label={label} hint={hint ?? t('editor.linesHint')} error={errorMessage}>
      {(controlProps) => (
        <TextArea
          {...controlProps}
          {...field}
          className="field-sizing-content min-h-24"
          value={field.value.join('\n')}
          onChange={({ target }) =>
            field.onChange(target.value === '' ? [] : target.value.split('\n'))
          }
        />
      )}
    </Field>
  );
}

export function ReferencesField() {
  const { t } = useTranslation('content');
  return <LinesField name="references" label={t('references')} hint={t('referencesHint')} />;
}
