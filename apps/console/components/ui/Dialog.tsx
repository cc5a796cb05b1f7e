import { X } from 'lucide-react';
import { Dialog as RadixDialog } from 'radix-ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './Button';

export const OVERLAY_CLASSES = 'fixed inset-0 z-40 bg-ink/40';
export const PANEL_CLASSES =
  'fixed top-1/2 left-1/2 z-40 flex max-h-[calc(100dvh-1.5rem)] w-[calc(100vw-1.5rem)] -translate-1/2 flex-col gap-4 overflow-y-auto rounded-3xl bg-surface p-5 shadow-floating outline-none';

/** Radix restores focus only to its own trigger, and these dialogs open from state. */
export function useRestoreFocus() {
  const [opener] = useState(() => document.activeElement);
  return () => {
    if (opener instanceof HTMLElement) opener.focus();
  };
}

export interface DialogProps {
  title: string;
  description?: string;
  isWide?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Open for as long as it is mounted. */
export function Dialog({ title, description, isWide, onClose, children }: DialogProps) {
  const { t } = useTranslation();
  const restoreFocus = useRestoreFocus();
  return (
    <RadixDialog.Root open onOpenChange={onClose}>
      <RadixDialog.Portal>
        <RadixDialog.Overlay className={OVERLAY_CLASSES} />
        <RadixDialog.Content
          className={`${PANEL_CLASSES} ${isWide ? 'max-w-3xl' : 'max-w-lg'}`}
          onCloseAutoFocus={restoreFocus}
        >
          <div className="pr-10">
            <RadixDialog.Title className="text-lg font-bold">{title}</RadixDialog.Title>
            <RadixDialog.Description className="text-muted">{description}</RadixDialog.Description>
          </div>
          {children}
          <IconButton
            icon={X}
            label={t('close')}
            className="absolute top-3 right-3"
            onClick={onClose}
          />
        </RadixDialog.Content>
      </RadixDialog.Portal>
    </RadixDialog.Root>
  );
}
