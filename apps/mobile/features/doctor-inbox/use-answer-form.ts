import { answerInputSchema } from '@salpim/contract/answers';
import type { QuestionDetail } from '@salpim/contract/questions';
import { router, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showServerFieldErrors, useSchemaForm } from '../../lib/forms';
import { getAnswerDraft, saveAnswerDraft } from '../../store/question-drafts';
import { showToast } from '../../store/toast';
import { fetchNextQuestion, useSaveAnswer } from './queries';

export function useAnswerForm(question: QuestionDetail, onInvalid: () => void) {
  const { t } = useTranslation('doctor');
  const navigation = useNavigation();
  const ownAnswer = question.answers.find((answer) => answer.isMine);
  const { control, subscribe, handleSubmit, setError } = useSchemaForm(answerInputSchema, {
    body: getAnswerDraft(question.id) || ownAnswer?.body || '',
  });
  const mutation = useSaveAnswer(question.id, ownAnswer?.id);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => saveAnswerDraft(question.id, values.body),
      }),
    [subscribe, question.id],
  );

  async function openNextQuestion() {
    // The answer is already saved, and the inbox reports a failure to load by itself.
    const nextQuestion = await fetchNextQuestion(question).catch(() => undefined);
    if (!navigation.isFocused()) return;
    if (nextQuestion) router.replace(`/doctor/answer/${nextQuestion.id}`);
    else router.dismissTo('/doctor/inbox');
  }

  function submitAnswer(onSaved: () => unknown) {
    void handleSubmit(
      (values) =>
        mutation.mutate(values, {
          onSuccess: () => {
            showToast(t(ownAnswer ? 'answer.corrected' : 'answer.sent'));
            onSaved();
          },
          onError: (error) => showServerFieldErrors(error, setError),
        }),
      onInvalid,
    )();
  }

  return {
    control,
    isCorrection: ownAnswer !== undefined,
    isSubmitting: mutation.isPending || mutation.isSuccess,
    submitAndOpenQuestion: () => submitAnswer(() => router.dismissTo(`/questions/${question.id}`)),
    submitAndOpenNext: () => submitAnswer(openNextQuestion),
  };
}
