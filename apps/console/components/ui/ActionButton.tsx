import type { ComponentProps, MouseEvent } from 'react';
import { useApiAction } from '../../lib/queries';
import { confirmAction } from '../../store/confirmation';
import { Button } from './Button';

interface ActionButtonProps extends Omit<ComponentProps<typeof Button>, 'onClick' | 'children'> {
  label: string;
  submit: () => Promise<unknown>;
  successMessage?: string;
  /** Asks this before submitting. */
  confirmation?: { title: string; message: string; isDestructive?: boolean };
}

/** A button that makes one API call and reports its outcome in a toast. */
export function ActionButton({
  label,
  submit,
  successMessage,
  confirmation,
  ...buttonProps
}: ActionButtonProps) {
  // The call is bound at the click, so a refetch cannot change what is being confirmed.
  const action = useApiAction({
    submit: (boundSubmit: typeof submit) => boundSubmit(),
    successMessage,
  });

  function handleClick(event: MouseEvent) {
    // The second click of a double-click can land on the row that has just moved up.
    if (event.detail > 1) return;
    if (confirmation)
      confirmAction({ ...confirmation, confirmLabel: label }, () => action.mutate(submit));
    else action.mutate(submit);
  }

  return (
    <Button
      size="small"
      variant="tinted"
      isLoading={action.isPending}
      onClick={handleClick}
      {...buttonProps}
    >
      {label}
    </Button>
  );
}
