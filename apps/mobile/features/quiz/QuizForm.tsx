import { QUIZ_POINTS, type DailyQuiz } from '@salpim/contract/quiz';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { useUser } from '../../store/session';
import { useAttemptQuiz } from './queries';
import { QuizChoice } from './QuizChoice';
import { QuizQuestion } from './QuizQuestion';

interface QuizFormProps {
  quiz: DailyQuiz;
  choiceIndex: number | undefined;
  onChoose: (choiceIndex: number) => void;
}

export function QuizForm({ quiz, choiceIndex, onChoose }: QuizFormProps) {
  const { t } = useTranslation('quiz');
  const user = useUser();
  const attempt = useAttemptQuiz(quiz);

  const submitChoice = () => {
    if (choiceIndex !== undefined) attempt.mutate(choiceIndex);
  };
  const footer = user ? (
    <Button
      label={t('submit')}
      isDisabled={choiceIndex === undefined}
      isLoading={attempt.isPending}
      onPress={submitChoice}
    />
  ) : (
    <Button label={t('signInToAnswer')} onPress={() => router.push('/sign-in')} />
  );

  return (
    <Screen title={t('title')} footer={footer}>
      <QuizQuestion quiz={quiz} />
      <Column role="radiogroup" aria-label={quiz.question}>
        {quiz.choices.map((choice, index) => (
          <QuizChoice
            key={index}
            label={choice}
            isSelected={index === choiceIndex}
            onPress={() => onChoose(index)}
          />
        ))}
      </Column>
      <Notice tone="amber" icon="gift" message={t('reward', { points: QUIZ_POINTS })} />
    </Screen>
  );
}
