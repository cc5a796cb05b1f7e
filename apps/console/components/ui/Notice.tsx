import { CircleAlert, CircleCheck, Info, TriangleAlert } from 'lucide-react';
import type { ReactNode, Ref } from 'react';
import { TONE_CLASSES } from './tones';

const TONE_ICONS = { sky: Info, mint: CircleCheck, amber: TriangleAlert, rose: CircleAlert };

interface NoticeProps {
  tone?: keyof typeof TONE_ICONS;
  actions?: ReactNode;
  ref?: Ref<HTMLDivElement>;
  children: ReactNode;
}

export function Notice({ tone = 'sky', actions, ref, children }: NoticeProps) {
  const Icon = TONE_ICONS[tone];
  return (
    <div
      ref={ref}
      role={tone === 'rose' || tone === 'amber' ? 'alert' : 'status'}
      className={`flex scroll-m-20 flex-wrap items-center gap-x-4 gap-y-2 rounded-xl px-4 py-3 ${TONE_CLASSES[tone]}`}
    >
      <div className="flex min-w-0 grow gap-2">
        <Icon className="mt-0.5 size-4 shrink-0" />
        <div className="min-w-0 font-medium whitespace-pre-line">{children}</div>
      </div>
      {actions && <div className="flex flex-wrap gap-2">{actions}</div>}
    </div>
  );
}
