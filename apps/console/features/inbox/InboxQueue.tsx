import { answerEndpoints, type ListedAnswer } from '@salpim/contract/answers';
import { questionEndpoints, type Question } from '@salpim/contract/questions';
import type { Page } from '@salpim/contract/schemas';
import { Inbox } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/ui/Badge';
import { callApi } from '../../lib/api';
import { readDraft } from '../../lib/drafts';
import type { QueueRow } from '../queue/QueueList';
import { QueuePanes } from '../queue/QueuePanes';
import { useWorkQueue } from '../queue/use-work-queue';
import { getAnswerDraftKey } from './AnswerForm';
import { PriorityBadges, QuestionPane, useQuestion } from './QuestionPane';

export const INBOX_TABS = ['open', 'answered', 'mine'] as const;

interface InboxFilters {
  tab: (typeof INBOX_TABS)[number];
  q: string | undefined;
}

/** `id` is the question's id in both cases. */
type InboxItem = Question | { id: string; answer: ListedAnswer };

async function fetchInboxPage({ tab, q }: InboxFilters, cursor?: string): Promise<Page<InboxItem>> {
  if (tab !== 'mine')
    return callApi(questionEndpoints.listInbox, { query: { status: tab, q, cursor } });
  const page = await callApi(answerEndpoints.listMine, { query: { cursor } });
  return { ...page, items: page.items.map((answer) => ({ id: answer.questionId, answer })) };
}

function AnswerBadges({ answer }: { answer: ListedAnswer }) {
  const { t } = useTranslation('inbox');
  if (answer.isHidden) return <Badge tone="rose">{t('hidden')}</Badge>;
  return (
    answer.helpfulCount > 0 && (
      <Badge tone="mint">{t('helpful', { count: answer.helpfulCount })}</Badge>
    )
  );
}

function getRow(item: InboxItem): QueueRow {
  const hasDraft = readDraft(getAnswerDraftKey(item.id)) !== undefined;
  if ('answer' in item) {
    const { questionTitle, body, createdAt } = item.answer;
    const badges = <AnswerBadges answer={item.answer} />;
    return { title: questionTitle, excerpt: body, createdAt, badges, hasDraft };
  }
  const badges = <PriorityBadges question={item} />;
  return { title: item.title, excerpt: item.body, createdAt: item.createdAt, badges, hasDraft };
}

export function InboxQueue({ tab, q }: InboxFilters) {
  const { t } = useTranslation('inbox');
  const queue = useWorkQueue({
    queueKey: `inbox.${tab}.${q ?? ''}`,
    fetchPage: (cursor) => fetchInboxPage({ tab, q }, cursor),
  });
  // Prefetching lets the next question open without a loading state.
  useQuestion(queue.nextId);

  return (
    <QueuePanes
      label={t(`tabs.${tab}`)}
      queue={queue}
      getRow={getRow}
      isFiltered={tab !== 'mine' && Boolean(q)}
      empty={{ icon: Inbox, title: t(`empty.${tab}.title`), message: t(`empty.${tab}.message`) }}
      renderDetail={(id) => <QuestionPane id={id} onSent={queue.completeItem} />}
    />
  );
}
