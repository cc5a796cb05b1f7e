import { answerEndpoints } from '@salpim/contract/answers';
import { questionEndpoints, type InboxQuery, type Question } from '@salpim/contract/questions';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { callApi } from '../../lib/api';
import { CURSOR_PAGINATION } from '../../lib/query-client';
import { removeAnswerDraft } from '../../store/question-drafts';
import { invalidateQuestions, QUESTIONS_KEY } from '../questions/queries';

export function useInbox(status: InboxQuery['status']) {
  return useInfiniteQuery({
    queryKey: [QUESTIONS_KEY, 'inbox', status],
    queryFn: ({ pageParam, signal }) =>
      callApi(questionEndpoints.listInbox, { query: { status, cursor: pageParam }, signal }),
    ...CURSOR_PAGINATION,
  });
}

export function useMyAnswers() {
  return useInfiniteQuery({
    queryKey: [QUESTIONS_KEY, 'my-answers'],
    queryFn: ({ pageParam, signal }) =>
      callApi(answerEndpoints.listMine, { query: { cursor: pageParam }, signal }),
    ...CURSOR_PAGINATION,
  });
}

/** Prefers a later question, so that one the doctor passed over does not return at once. */
export async function fetchNextQuestion(current: Question): Promise<Question | undefined> {
  const { items } = await callApi(questionEndpoints.listInbox, { query: { status: 'open' } });
  return items.find((question) => question.createdAt > current.createdAt) ?? items[0];
}

/** Creates the doctor's answer, or corrects it when `answerId` is given. */
export function useSaveAnswer(questionId: string, answerId: string | undefined) {
  return useMutation({
    mutationFn: (body: { body: string }) =>
      answerId
        ? callApi(answerEndpoints.correct, { params: { id: answerId }, body })
        : callApi(answerEndpoints.create, { params: { id: questionId }, body }),
    onSuccess: () => removeAnswerDraft(questionId),
    // A refusal also means that the question changed: it closed, or an earlier attempt arrived.
    onSettled: invalidateQuestions,
  });
}
