import { answerEndpoints, type Answer } from '@salpim/contract/answers';
import {
  questionEndpoints,
  type QuestionDetail,
  type QuestionInput,
} from '@salpim/contract/questions';
import type { QuestionStatus } from '@salpim/domain/question';
import type { Specialty } from '@salpim/domain/specialties';
import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { callApi } from '../../lib/api';
import { keepOffline } from '../../lib/offline-cache';
import { CURSOR_PAGINATION, queryClient } from '../../lib/query-client';
import { createSearchCall } from '../../lib/search-api';
import { removeQuestionDraft } from '../../store/question-drafts';

export const QUESTIONS_KEY = 'questions';
const FACILITY_ANSWER_PAGE_SIZE = 3;

interface QuestionFilter {
  specialty?: Specialty;
  q?: string;
}

const getDetailKey = (id: string) => [QUESTIONS_KEY, 'detail', id];

const fetchAnsweredQuestions = createSearchCall(questionEndpoints.list, { items: [] });

export function invalidateQuestions(): void {
  void queryClient.invalidateQueries({ queryKey: [QUESTIONS_KEY] });
}

export function useAnsweredQuestions(filter: QuestionFilter) {
  return useInfiniteQuery({
    queryKey: [QUESTIONS_KEY, 'answered', filter],
    queryFn: ({ pageParam, signal }) =>
      fetchAnsweredQuestions({ query: { ...filter, cursor: pageParam }, signal }),
    ...CURSOR_PAGINATION,
  });
}

export function useAnsweredQuestionPreview(query: QuestionFilter & { limit: number }) {
  return useQuery({
    // Keeping every typed prefix would evict Find's results.
    ...(!query.q && keepOffline('searches')),
    queryKey: [QUESTIONS_KEY, 'preview', query],
    queryFn: ({ signal }) => fetchAnsweredQuestions({ query, signal }),
  });
}

export function useSimilarQuestions(title: string) {
  return useQuery({
    queryKey: [QUESTIONS_KEY, 'similar', title],
    queryFn: ({ signal }) => callApi(questionEndpoints.listSimilar, { query: { title }, signal }),
    placeholderData: keepPreviousData,
  });
}

export function useMyQuestions(status: QuestionStatus | undefined) {
  return useInfiniteQuery({
    queryKey: [QUESTIONS_KEY, 'mine', status],
    queryFn: ({ pageParam, signal }) =>
      callApi(questionEndpoints.listMine, { query: { status, cursor: pageParam }, signal }),
    ...CURSOR_PAGINATION,
  });
}

export function useQuestion(id: string) {
  return useQuery({
    queryKey: getDetailKey(id),
    queryFn: ({ signal }) => callApi(questionEndpoints.get, { params: { id }, signal }),
  });
}

export function useFacilityAnswers(id: string) {
  return useInfiniteQuery({
    queryKey: [QUESTIONS_KEY, 'facility', id],
    queryFn: ({ pageParam, signal }) =>
      callApi(answerEndpoints.listForFacility, {
        params: { id },
        query: { cursor: pageParam, limit: FACILITY_ANSWER_PAGE_SIZE },
        signal,
      }),
    ...CURSOR_PAGINATION,
  });
}

export function useCreateQuestion() {
  return useMutation({
    mutationFn: (body: QuestionInput) => callApi(questionEndpoints.create, { body }),
    onSuccess: () => {
      removeQuestionDraft();
      invalidateQuestions();
    },
  });
}

export function useAuthorAction(action: 'close' | 'withdraw', id: string) {
  return useMutation({
    mutationFn: () => callApi(questionEndpoints[action], { params: { id } }),
    onSuccess: (question) => {
      queryClient.setQueryData(getDetailKey(id), question);
      invalidateQuestions();
    },
  });
}

export function useToggleHelpful({ id, questionId, isMarkedHelpful }: Answer) {
  const endpoint = isMarkedHelpful ? answerEndpoints.unmarkHelpful : answerEndpoints.markHelpful;
  return useMutation({
    mutationFn: () => callApi(endpoint, { params: { id } }),
    onSuccess: (helpfulState) => {
      const applyState = (answer: Answer) =>
        answer.id === id ? { ...answer, ...helpfulState } : answer;
      queryClient.setQueryData<QuestionDetail>(
        getDetailKey(questionId),
        (question) => question && { ...question, answers: question.answers.map(applyState) },
      );
    },
  });
}
