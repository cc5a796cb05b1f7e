import type { Question } from '@salpim/contract/questions';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui/Notice';
import { getDisplayStatus } from './labels';

export function RejectionNotice({ question }: { question: Question }) {
  const { t } = useTranslation('questions');
  if (!question.rejectionReason) return null;
  return (
    <Notice
      tone="rose"
      icon="alert-circle"
      title={t('rejectionReason')}
      message={question.rejectionReason}
    />
  );
}

export function StatusNotice({ question }: { question: Question }) {
  const { t } = useTranslation('questions');
  const status = getDisplayStatus(question);
  if (status === 'answered') return null;
  if (status === 'rejected') return <RejectionNotice question={question} />;
  return (
    <Notice tone={status === 'pending' ? 'amber' : 'neutral'} message={t(`statusHelp.${status}`)} />
  );
}
