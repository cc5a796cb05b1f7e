import { LoaderCircle } from 'lucide-react';
import { Progress as RadixProgress } from 'radix-ui';
import { useTranslation } from 'react-i18next';

export interface Progress {
  label: string;
  /** The step under way, counted from 1, or 0 before the first. */
  step: number;
  stepCount: number;
}

export function ProgressBar({ label, step, stepCount }: Progress) {
  const { t } = useTranslation('imports');
  // The last step is still under way, so it does not fill the bar.
  const percentage = Math.round((100 * step) / (stepCount + 1));
  return (
    <div className="w-full space-y-2">
      <div role="status" className="flex items-center gap-2 font-semibold">
        <LoaderCircle className="size-4 shrink-0 animate-spin text-brand" />
        <span className="grow truncate">{label}</span>
        {step > 0 && (
          <span className="shrink-0 text-subtle tabular-nums">
            {t('step', { step, stepCount })}
          </span>
        )}
      </div>
      <RadixProgress.Root
        aria-label={label}
        value={percentage}
        className="h-2 overflow-hidden rounded-full bg-brand-tint"
      >
        <RadixProgress.Indicator
          className="h-full rounded-full bg-brand transition-[width]"
          style={{ width: `${percentage}%` }}
        />
      </RadixProgress.Root>
    </div>
  );
}
