import type { Answer } from '@salpim/contract/answers';
import type { EvidenceQueueItem } from '@salpim/contract/answers-staff';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/ui/Badge';
import { useFormatters } from '../../lib/format';
import { ReferenceList } from '../content/ReferenceList';

const BODY_CLASSES = 'text-[0.9375rem] leading-relaxed whitespace-pre-line';

interface QuestionViewProps {
  question: EvidenceQueueItem['question'];
  badges: ReactNode;
}

export function QuestionView({
  question: { title, body, ageBand, sex },
  badges,
}: QuestionViewProps) {
  const { t } = useTranslation('inbox');
  return (
    <div className="space-y-2 wrap-anywhere">
      <h2 className="text-lg font-bold">{title}</h2>
      <div className="flex flex-wrap items-center gap-1.5">
        {ageBand && <Badge>{t(`ageBands.${ageBand}`)}</Badge>}
        {sex && <Badge>{t(`sexes.${sex}`)}</Badge>}
        {badges}
      </div>
      <p className={BODY_CLASSES}>{body}</p>
    </div>
  );
}

export function AnswerView({ answer }: { answer: Answer }) {
  const { t } = useTranslation(['inbox', 'evidence']);
  const { formatDateTime } = useFormatters();
  const { evidenceNote: note } = answer;
  return (
    <article className="space-y-2 border-t pt-4 wrap-anywhere">
      <div>
        <div className="flex flex-wrap items-center gap-1.5">
          <h3 className="font-bold">
            {answer.doctorName ? t('answerBy', { name: answer.doctorName }) : t('formerDoctor')}
          </h3>
          {answer.editedAt && <Badge>{t('edited')}</Badge>}
          {answer.isHidden && <Badge tone="rose">{t('hidden')}</Badge>}
        </div>
        <p className="text-xs text-subtle">
          {answer.hospitalName} · {formatDateTime(answer.createdAt)}
        </p>
      </div>
      <p className={BODY_CLASSES}>{answer.body}</p>
      {note && (
        <div className="space-y-2 rounded-xl bg-canvas p-3">
          <div className="flex flex-wrap items-center gap-1.5">
            <h4 className="font-bold">{t('evidence:savedNote')}</h4>
            {note.isOutdated && <Badge tone="amber">{t('evidence:outdated')}</Badge>}
          </div>
          <p className="leading-relaxed whitespace-pre-line">{note.text}</p>
          <ReferenceList references={note.references} />
        </div>
      )}
    </article>
  );
}
