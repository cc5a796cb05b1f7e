import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QuestionInput } from '@salpim/contract/questions';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { shallow } from 'zustand/shallow';
import { createUuid } from '../lib/uuid';

const MAX_ANSWER_DRAFT_COUNT = 20;

type QuestionValues = Partial<Omit<QuestionInput, 'idempotencyKey'>>;

interface Drafts {
  /** The key lasts until the values change, so that resending after a lost reply makes no copy. */
  question: { values: QuestionValues; idempotencyKey: string } | null;
  /** Least recently edited first. */
  answers: { questionId: string; body: string }[];
}

const EMPTY_DRAFTS: Drafts = { question: null, answers: [] };

/** Also true after a failed read, so that a form still opens. */
export const useAreDraftsRestored = create(() => false);

export const useDraftStore = create<Drafts>()(
  persist(() => EMPTY_DRAFTS, {
    name: 'salpim.question-drafts',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    onRehydrateStorage: () => () => useAreDraftsRestored.setState(true),
  }),
);

export function saveQuestionDraft(values: QuestionValues): void {
  if (shallow(values, useDraftStore.getState().question?.values)) return;
  useDraftStore.setState({ question: { values: { ...values }, idempotencyKey: createUuid() } });
}

export function removeQuestionDraft(): void {
  useDraftStore.setState({ question: null });
}

export function getAnswerDraft(questionId: string): string | undefined {
  return useDraftStore.getState().answers.find((draft) => draft.questionId === questionId)?.body;
}

function listOtherAnswerDrafts(questionId: string): Drafts['answers'] {
  return useDraftStore.getState().answers.filter((draft) => draft.questionId !== questionId);
}

export function saveAnswerDraft(questionId: string, body: string): void {
  const answers = [...listOtherAnswerDrafts(questionId), { questionId, body }];
  useDraftStore.setState({ answers: answers.slice(-MAX_ANSWER_DRAFT_COUNT) });
}

export function removeAnswerDraft(questionId: string): void {
  useDraftStore.setState({ answers: listOtherAnswerDrafts(questionId) });
}
