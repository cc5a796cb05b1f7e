import type { ModeratedQuestion } from '@salpim/contract/questions-staff';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/ui/Badge';

function FlaggedText({ text, flags }: { text: string; flags: ModeratedQuestion['bodyFlags'] }) {
  const { t } = useTranslation('moderation');
  return (
    <>
      {flags.map(({ kind, start, end }, index) => (
        <Fragment key={start}>
          {text.slice(flags[index - 1]?.end, start)}
          <mark
            title={t(`flags.${kind}`)}
            className="rounded bg-amber-tint px-0.5 font-semibold text-amber underline"
          >
            {text.slice(start, end)}
          </mark>
        </Fragment>
      ))}
      {text.slice(flags.at(-1)?.end)}
    </>
  );
}

export function QuestionText({ question }: { question: ModeratedQuestion }) {
  const { t } = useTranslation('moderation');
  const { title, titleFlags, body, bodyFlags, rejectionReason } = question;
  const flagKinds = new Set([...titleFlags, ...bodyFlags].map((flag) => flag.kind));

  return (
    <div className="space-y-1 wrap-anywhere">
      <div className="flex flex-wrap items-center gap-x-2 gap-y-1">
        <span className="font-semibold">
          <FlaggedText text={title} flags={titleFlags} />
        </span>
        {question.urgencies.map((urgency) => (
          <Badge key={urgency} tone="rose">
            {t(`urgencies.${urgency}`)}
          </Badge>
        ))}
        {[...flagKinds].map((kind) => (
          <Badge key={kind} tone="amber">
            {t(`flags.${kind}`)}
          </Badge>
        ))}
        {question.isOverdue && <Badge tone="amber">{t('overdue')}</Badge>}
        {question.isHidden && <Badge>{t('hidden')}</Badge>}
        {question.isWithdrawn && <Badge>{t('withdrawn')}</Badge>}
      </div>
      <p className="leading-relaxed whitespace-pre-line text-muted">
        <FlaggedText text={body} flags={bodyFlags} />
      </p>
      {rejectionReason && (
        <p className="font-medium text-rose">{t('rejectionReason', { reason: rejectionReason })}</p>
      )}
    </div>
  );
}
