import { questionInputSchema } from '@salpim/contract/questions';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showServerFieldErrors, useSchemaForm } from '../../lib/forms';
import { requestConfirmation } from '../../store/confirmation';
import { saveQuestionDraft, useDraftStore } from '../../store/question-drafts';
import { showToast } from '../../store/toast';
import { useCreateQuestion } from './queries';

const EMPTY_VALUES = { title: '', body: '', ageBand: null, sex: null, anonymous: true };

const getDraft = () => useDraftStore.getState().question;

export function useAskForm() {
  const { t } = useTranslation('questions');
  const { control, subscribe, handleSubmit, setError, reset } = useSchemaForm(questionInputSchema, {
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

  async function discardDraft() {
    const isConfirmed = await requestConfirmation({
      title: t('ask.discardTitle'),
      message: t('ask.discardMessage'),
      confirmLabel: t('ask.discard'),
      isDestructive: true,
    });
    if (isConfirmed) reset(EMPTY_VALUES);
  }

  return {
    control,
    submitQuestion,
    discardDraft,
    isSubmitting: mutation.isPending || mutation.isSuccess,
  };
}

export type AskFormControl = ReturnType<typeof useAskForm>['control'];
