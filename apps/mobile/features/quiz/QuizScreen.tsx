import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryFallback } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { useDailyQuiz } from './queries';
import { QuizForm } from './QuizForm';
import { QuizOutcome } from './QuizOutcome';

export function QuizScreen() {
  const { t } = useTranslation('quiz');
  const query = useDailyQuiz();
  // Held here, so that the choice survives the reload that follows signing in.
  const [selection, setSelection] = useState<{ quizId: string; choiceIndex: number }>();
  const quiz = query.data;

  if (quiz?.result) return <QuizOutcome quiz={quiz} result={quiz.result} />;
  if (quiz) {
    return (
      <QuizForm
        quiz={quiz}
        choiceIndex={selection?.quizId === quiz.id ? selection.choiceIndex : undefined}
        onChoose={(choiceIndex) => setSelection({ quizId: quiz.id, choiceIndex })}
      />
    );
  }
  return (
    <Screen title={t('title')} onRefresh={query.refetch}>
      {quiz === null ? (
        <EmptyState
          icon="bulb"
          title={t('none.title')}
          message={t('none.message')}
          action={{ label: t('none.action'), onPress: () => router.dismissTo('/library') }}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
