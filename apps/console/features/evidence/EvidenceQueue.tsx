import {
  answerStaffEndpoints,
  type EvidenceQueueItem,
  type EvidenceQueueQuery,
} from '@salpim/contract/answers-staff';
import { BookOpenCheck } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { QueryView } from '../../components/ui/QueryView';
import { callApi } from '../../lib/api';
import { readDraft } from '../../lib/drafts';
import { useFormatters } from '../../lib/format';
import { useApiQuery } from '../../lib/queries';
import type { QueueRow } from '../queue/QueueList';
import { QueuePanes } from '../queue/QueuePanes';
import { AnswerView, QuestionView } from '../queue/thread';
import { QUEUE_QUERY_OPTIONS, useWorkQueue } from '../queue/use-work-queue';
import { EvidenceForm, getEvidenceDraftKey } from './EvidenceForm';

function useAnswer(id = '') {
  return useApiQuery(
    answerStaffEndpoints.get,
    { params: { id } },
    { ...QUEUE_QUERY_OPTIONS, enabled: id !== '' },
  );
}

function AnswerBadges({ answer }: { answer: EvidenceQueueItem }) {
  const { t } = useTranslation('evidence');
  const { formatSpecialty } = useFormatters();
  return (
    <>
      <Badge>{formatSpecialty(answer.specialty)}</Badge>
      {answer.evidenceNote?.isOutdated && <Badge tone="amber">{t('corrected')}</Badge>}
    </>
  );
}

function AnswerPane({ id, onComplete }: { id: string; onComplete?: () => void }) {
  return (
    <QueryView query={useAnswer(id)}>
      {(answer) => (
        <div className="grid items-start gap-4 xl:grid-cols-2">
          <Card>
            <QuestionView question={answer.question} badges={<AnswerBadges answer={answer} />} />
            <AnswerView answer={answer} />
          </Card>
          <div className="min-w-0 xl:sticky xl:top-8">
            <EvidenceForm answer={answer} onComplete={onComplete} />
          </div>
        </div>
      )}
    </QueryView>
  );
}

function getRow(answer: EvidenceQueueItem): QueueRow {
  return {
    title: answer.question.title,
    excerpt: answer.body,
    createdAt: answer.createdAt,
    badges: <AnswerBadges answer={answer} />,
    hasDraft: readDraft(getEvidenceDraftKey(answer.id)) !== undefined,
  };
}

type EvidenceFilters = Pick<EvidenceQueueQuery, 'status' | 'specialty' | 'q'>;

export function EvidenceQueue({ filters }: { filters: EvidenceFilters }) {
  const { t } = useTranslation('evidence');
  const { status, specialty, q } = filters;
  const queue = useWorkQueue({
    queueKey: `evidence.${JSON.stringify(filters)}`,
    fetchPage: (cursor) => callApi(answerStaffEndpoints.list, { query: { ...filters, cursor } }),
  });
  // Prefetching lets the next answer open without a loading state.
  useAnswer(queue.nextId);

  return (
    <QueuePanes
      label={t(`statuses.${status}`)}
      queue={queue}
      getRow={getRow}
      isFiltered={Boolean(q ?? specialty)}
      empty={{
        icon: BookOpenCheck,
        title: t(`empty.${status}.title`),
        message: t(`empty.${status}.message`),
      }}
      renderDetail={(id) => (
        <AnswerPane id={id} onComplete={status === 'waiting' ? queue.completeItem : undefined} />
      )}
    />
  );
}
