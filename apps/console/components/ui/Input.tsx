import type { ComponentProps } from 'react';

// Below 16 px, Safari on a phone zooms in on focus.
export const CONTROL_CLASSES =
  'min-h-11 w-full min-w-0 rounded-xl border border-line-strong bg-surface px-3 text-base -outline-offset-1 placeholder:text-subtle disabled:bg-canvas aria-invalid:border-rose md:text-sm';

export function Input({ className = '', ...props }: ComponentProps<'input'>) {
  return <input className={`${CONTROL_CLASSES} ${className}`} {...props} />;
}

export function TextArea({ className = '', ...props }: ComponentProps<'textarea'>) {
  return (
    <textarea
      rows={4}
      className={`${CONTROL_CLASSES} py-2.5 leading-relaxed ${className}`}
      {...props}
    />
  );
}
