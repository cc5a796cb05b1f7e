import { questionInputSchema } from '@salpim/contract/questions';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showServerFieldErrors, useSchemaForm } from '../../lib/forms';
import { saveQuestionDraft, useDraftStore } from '../../store/question-drafts';
import { showToast } from '../../store/toast';
import { useCreateQuestion } from './queries';

const EMPTY_VALUES = { title: '', body: '', ageBand: null, sex: null, anonymous: true };

const getDraft = () => useDraftStore.getState().question;

export function useAskForm() {
  const { t } = useTranslation('questions');
  const { control, subscribe, handleSubmit, setError } = useSchemaForm(questionInputSchema, {
    ...EMPTY_VALUES,
    ...getDraft()?.values,
  });
  const mutation = useCreateQuestion();

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => saveQuestionDraft(values),
      }),
    [subscribe],
  );

  const submitQuestion = handleSubmit((values) =>
    mutation.mutate(
      { ...values, idempotencyKey: getDraft()?.idempotencyKey },
      {
        onSuccess: () => {
          showToast(t('ask.submitted'));
          router.dismissTo('/questions/mine');
        },
        onError: (error) => showServerFieldErrors(error, setError),
      },
    ),
  );

  return {
    control,
    submitQuestion,

    isSubmitting: mutation.isPending || mutation.isSuccess,
  };
}

export type AskFormControl = ReturnType<typeof useAskForm>['control'];
