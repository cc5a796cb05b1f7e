import { create } from 'zustand';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

export interface PendingConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

interface ConfirmationState {
  pending: PendingConfirmation | null;
}

export const useConfirmationStore = create<ConfirmationState>(() => ({ pending: null }));

/** Opens the confirmation dialog, and calls `onConfirm` only if the user confirms. */
export function confirmAction(confirmation: Confirmation, onConfirm: () => void): void {
  function resolve(isConfirmed: boolean) {
    useConfirmationStore.setState({ pending: null });
    if (isConfirmed) onConfirm();
  }
  useConfirmationStore.setState({ pending: { ...confirmation, resolve } });
}
