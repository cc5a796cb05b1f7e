import { questionEndpoints, type Question } from '@salpim/contract/questions';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { QueryView } from '../../components/ui/QueryView';
import { useFormatters } from '../../lib/format';
import { useApiQuery } from '../../lib/queries';
import { AnswerView, QuestionView } from '../queue/thread';
import { QUEUE_QUERY_OPTIONS } from '../queue/use-work-queue';
import { AnswerForm } from './AnswerForm';

export function useQuestion(id = '') {
  return useApiQuery(
    questionEndpoints.get,
    { params: { id } },
    { ...QUEUE_QUERY_OPTIONS, enabled: id !== '' },
  );
}

export function PriorityBadges({ question }: { question: Question }) {
  const { t } = useTranslation('inbox');
  return (
    <>
      {question.isUrgent && <Badge tone="rose">{t('urgent')}</Badge>}
      {question.isOverdue && <Badge tone="amber">{t('overdue')}</Badge>}
    </>
  );
}

export function QuestionPane({ id, onSent }: { id: string; onSent: () => void }) {
  const { t } = useTranslation('inbox');
  const { formatDateTime } = useFormatters();
  return (
    <QueryView query={useQuestion(id)}>
      {(question) => {
        const ownAnswer = question.answers.find((answer) => answer.isMine);
        const isClosed = question.status === 'closed';
        const badges = (
          <>
            <PriorityBadges question={question} />
            <span className="text-xs text-subtle">{formatDateTime(question.createdAt)}</span>
          </>
        );
        return (
          <>
            <Card>
              <QuestionView question={question} badges={badges} />
              {question.answers.map((answer) => (
                <AnswerView key={answer.id} answer={answer} />
              ))}
            </Card>
            {!ownAnswer && isClosed && <Notice tone="amber">{t('closed')}</Notice>}
            {!ownAnswer && question.status === 'answered' && <Notice>{t('secondOpinion')}</Notice>}
            {ownAnswer?.isHidden ? (
              <Notice tone="amber">{t('hiddenHint')}</Notice>
            ) : (
              <AnswerForm
                key={ownAnswer?.id}
                questionId={id}
                ownAnswer={ownAnswer}
                onSent={onSent}
              />
            )}
          </>
        );
      }}
    </QueryView>
  );
}
