import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { IconTile } from './IconTile';
import type { Tone } from './tones';

export interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps) {
  return (
    <div className="flex flex-col items-center gap-1 px-6 py-14 text-center">
      <IconTile icon={icon} tone={tone} />
      <h2 className="mt-3 text-base font-bold">{title}</h2>
      {message && <p className="max-w-md text-muted">{message}</p>}
      {action && <div className="mt-4">{action}</div>}
    </div>
  );
}
