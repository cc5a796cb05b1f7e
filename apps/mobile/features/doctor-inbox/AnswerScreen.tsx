import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { useAreDraftsRestored } from '../../store/question-drafts';
import { useQuestion } from '../questions/queries';
import { AnswerForm } from './AnswerForm';
import { DoctorGate } from './DoctorGate';

function AnswerLoader({ questionId }: { questionId: string }) {
  const { t } = useTranslation('doctor');
  const query = useQuestion(questionId);
  const areDraftsRestored = useAreDraftsRestored();
  // The form copies the doctor's answer once, so it must not start from a stale cached copy.
  if (query.data && query.isFetchedAfterMount && areDraftsRestored) {
    return <AnswerForm question={query.data} />;
  }
  return (
    <Screen title={t('answer.title')}>
      <QueryFallback query={query} />
    </Screen>
  );
}

export function AnswerScreen() {
  const { t } = useTranslation('doctor');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <DoctorGate title={t('answer.title')}>
      <AnswerLoader key={id} questionId={id} />
    </DoctorGate>
  );
}
