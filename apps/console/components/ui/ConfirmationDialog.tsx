import { AlertDialog } from 'radix-ui';
import { useTranslation } from 'react-i18next';
import type { PendingConfirmation } from '../../store/confirmation';
import { Button } from './Button';
import { OVERLAY_CLASSES, PANEL_CLASSES, useRestoreFocus } from './Dialog';

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  isDestructive,
  resolve,
}: PendingConfirmation) {
  const { t } = useTranslation();
  const restoreFocus = useRestoreFocus();
  return (
    <AlertDialog.Root open onOpenChange={() => resolve(false)}>
      <AlertDialog.Portal>
        <AlertDialog.Overlay className={OVERLAY_CLASSES} />
        <AlertDialog.Content
          className={`${PANEL_CLASSES} max-w-md`}
          onCloseAutoFocus={restoreFocus}
        >
          <div className="space-y-1">
            <AlertDialog.Title className="text-lg font-bold">{title}</AlertDialog.Title>
            <AlertDialog.Description className="text-muted">{message}</AlertDialog.Description>
          </div>
          <div className="flex flex-wrap justify-end gap-2">
            <AlertDialog.Cancel asChild>
              <Button variant="secondary">{t('cancel')}</Button>
            </AlertDialog.Cancel>
            <Button variant={isDestructive ? 'danger' : 'primary'} onClick={() => resolve(true)}>
              {confirmLabel}
            </Button>
          </div>
        </AlertDialog.Content>
      </AlertDialog.Portal>
    </AlertDialog.Root>
  );
}
