import type { Question } from '@salpim/contract/questions';
import type { TFunction } from 'i18next';

export function formatDoctorName(name: string | null, t: TFunction<'questions'>): string {
  return name === null ? t('formerDoctor') : t('doctorName', { name });
}

export function joinLabels(labels: (string | null)[]): string {
  return labels.filter(Boolean).join(' · ');
}

/** Collapses line breaks, so that a preview spends its few lines on text. */
export function toPreviewText(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** Being out of view matters more to the author than the status does. */
export function getDisplayStatus(question: Question) {
  if (question.isWithdrawn) return 'withdrawn';
  return question.isHidden ? 'hidden' : question.status;
}
