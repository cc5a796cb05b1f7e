import type { ContentStatus } from '@salpim/contract/content';
import {
  articleStaffEndpoints,
  diseaseStaffEndpoints,
  videoStaffEndpoints,
} from '@salpim/contract/library-staff';
import { quizStaffEndpoints } from '@salpim/contract/quiz-staff';

/** Each key is also the path and the locale key of its pages. */
export const CONTENT_ENDPOINTS = {
  articles: articleStaffEndpoints,
  encyclopedia: diseaseStaffEndpoints,
  videos: videoStaffEndpoints,
  quiz: quizStaffEndpoints,
};

export type ContentKind = keyof typeof CONTENT_ENDPOINTS;
export type LibraryKind = Exclude<ContentKind, 'quiz'>;

/** The editorial state that every kind of content has. */
export type ContentItem = {
  id: string;
  version: number;
  status: ContentStatus;
  isModelWritten: boolean;
} & ({ isReviewed: boolean } | { reviewedAt: string | null });

export function isItemReviewed(item: ContentItem): boolean {
  return 'isReviewed' in item ? item.isReviewed : item.reviewedAt !== null;
}

/** Without `id`, the editor creates an item. */
export function getEditorPath(kind: ContentKind, id?: string): string {
  return id ? `/${kind}/edit/?id=${id}` : `/${kind}/edit/`;
}
