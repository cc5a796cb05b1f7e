import { useDraftStore } from '../../store/question-drafts';

export function clearQuestionDrafts(): void {
  useDraftStore.setState(useDraftStore.getInitialState());
}
