import { useTranslation } from 'react-i18next';
import type { FormStatus } from '../../lib/forms';
import { Button } from '../ui/Button';
import { Dialog, type DialogProps } from '../ui/Dialog';
import { Form } from './Form';

interface FormDialogProps extends DialogProps {
  form: FormStatus;
  submitLabel?: string;
  isDestructive?: boolean;
}

/** Closing it keeps the form's draft, which returns when it is next opened. */
export function FormDialog({
  form,
  submitLabel,
  isDestructive,
  children,
  ...dialogProps
}: FormDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog {...dialogProps}>
      <Form form={form}>
        {children}
        <div className="sticky -bottom-5 -mx-5 -mb-5 flex flex-wrap justify-end gap-2 border-t bg-surface px-5 py-4">
          <Button variant="secondary" onClick={dialogProps.onClose}>
            {t('cancel')}
          </Button>
          <Button
            type="submit"
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={form.isPending}
          >
            {submitLabel ?? t('save')}
          </Button>
        </div>
      </Form>
    </Dialog>
  );
}
