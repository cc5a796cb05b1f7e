import { ApiError } from '@salpim/contract/client';
import { quizEndpoints, quizErrors, type DailyQuiz } from '@salpim/contract/quiz';
import { getKoreaDate } from '@salpim/domain/korea-time';
import { useMutation, useQuery } from '@tanstack/react-query';
import { callApi } from '../../lib/api';
import { useLanguage } from '../../lib/i18n';
import { keepOffline } from '../../lib/offline-cache';
import { queryClient } from '../../lib/query-client';
import { useNow } from '../../lib/use-now';
import { refreshPoints } from '../rewards/queries';

/** The date is part of the key, so that the quiz changes at Korean midnight while the app is open. */
function useQuizKey() {
  return ['quiz', getKoreaDate(useNow()), useLanguage()];
}

async function fetchDailyQuiz(): Promise<DailyQuiz | null> {
  try {
    return await callApi(quizEndpoints.getToday);
  } catch (error) {
    if (error instanceof ApiError && error.code === quizErrors.no_quiz_today.code) return null;
    throw error;
  }
}

export function useDailyQuiz() {
  return useQuery({ queryKey: useQuizKey(), queryFn: fetchDailyQuiz, ...keepOffline('details') });
}

export function useAttemptQuiz(quiz: DailyQuiz) {
  const queryKey = useQuizKey();
  return useMutation({
    mutationFn: (choiceIndex: number) =>
      callApi(quizEndpoints.attempt, { params: { id: quiz.id }, body: { choiceIndex } }),
    onSuccess: (result) => queryClient.setQueryData(queryKey, { ...quiz, result }),
    onError: (error) => {
      // A refusal means that this copy is out of date, for example after a lost reply.
      if (error instanceof ApiError) void queryClient.invalidateQueries({ queryKey });
    },
    onSettled: refreshPoints,
  });
}
