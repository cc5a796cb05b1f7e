import type { ReactNode } from 'react';

export const CARD_CLASSES = 'min-w-0 rounded-2xl border bg-surface shadow-card';

interface CardProps {
  title?: string;
  actions?: ReactNode;
  className?: string;
  children: ReactNode;
}

export function Card({ title, actions, className = '', children }: CardProps) {
  return (
    <section
      aria-label={title}
      className={`${CARD_CLASSES} flex flex-col gap-4 p-4 md:p-5 ${className}`}
    >
      {title && (
        <div className="flex flex-wrap items-center justify-between gap-2">
          <h2 className="text-base font-bold">{title}</h2>
          {actions}
        </div>
      )}
      {children}
    </section>
  );
}
