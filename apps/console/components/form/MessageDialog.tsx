import { z } from 'zod';
import { useApiForm } from '../../lib/forms';
import { Button } from '../ui/Button';
import { TextAreaField } from './fields';
import { FormDialog } from './FormDialog';

interface MessageDialogProps {
  title: string;
  description: string;
  label: string;
  hint: string;
  /** The contract's schema for the text. */
  schema: z.ZodType<string, string>;
  /** Common messages that one click fills in. */
  templates?: { label: string; text: string }[];
  draftKey: string;
  submit: (text: string) => Promise<unknown>;
  submitLabel: string;
  successMessage: string;
  isDestructive?: boolean;
  onClose: () => void;
}

/** Asks for the reason or message that goes with a decision. */
export function MessageDialog({
  label,
  hint,
  schema,
  templates,
  draftKey,
  submit,
  successMessage,
  ...dialogProps
}: MessageDialogProps) {
  const form = useApiForm({
    schema: z.object({ text: schema }),
    defaultValues: { text: '' },
    draftKey,
    submit: ({ text }) => submit(text),
    successMessage,
    onSuccess: dialogProps.onClose,
  });

  function appendText(text: string) {
    form.setValue('text', `${form.getValues('text')} ${text}`.trim(), { shouldValidate: true });
  }

  return (
    <FormDialog form={form} {...dialogProps}>
      <TextAreaField control={form.control} name="text" label={label} hint={hint} />
      {templates && (
        <div className="flex flex-wrap gap-2">
          {templates.map((template) => (
            <Button
              key={template.label}
              variant="secondary"
              size="small"
              onClick={() => appendText(template.text)}
            >
              {template.label}
            </Button>
          ))}
        </div>
      )}
    </FormDialog>
  );
}
