import { router } from 'expo-router';
import { getSession } from '../../store/session';

export function openAsk(): void {
  router.push(getSession() ? '/questions/ask' : '/sign-in?next=/questions/ask');
}

export function openQuestion(questionId: string): void {
  router.push(`/questions/${questionId}`);
}

export function openAnswerEditor(questionId: string): void {
  router.push(`/doctor/answer/${questionId}`);
}

export function openReport(targetType: 'question' | 'answer', targetId: string): void {
  router.push({ pathname: '/report', params: { targetType, targetId } });
}
