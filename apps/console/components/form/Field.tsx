import { useId, type ReactNode } from 'react';

export function FieldError({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <p role="alert" data-field-error className="scroll-m-28 text-xs font-semibold text-rose">
      {message}
    </p>
  );
}

interface ControlProps {
  id: string;
  'aria-invalid': boolean;
  'aria-describedby': string;
}

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  counter?: string;
  children: (controlProps: ControlProps) => ReactNode;
}

/** Lays out a control with its label, counter, hint and error. */
export function Field({ label, hint, error, counter, children }: FieldProps) {
  const id = useId();
  const descriptionId = `${id}-description`;
  return (
    <div className="flex min-w-0 flex-col gap-1.5">
      <div className="flex items-baseline justify-between gap-2">
        <label htmlFor={id} className="font-semibold">
          {label}
        </label>
        {counter && <span className="text-xs text-subtle tabular-nums">{counter}</span>}
      </div>
      {children({ id, 'aria-invalid': Boolean(error), 'aria-describedby': descriptionId })}
      <div id={descriptionId} className="space-y-1 empty:hidden">
        <FieldError message={error} />
        {hint && <p className="text-xs text-subtle">{hint}</p>}
      </div>
    </div>
  );
}
