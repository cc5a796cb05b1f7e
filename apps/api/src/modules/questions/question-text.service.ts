import { findTextFlags } from '@salpim/domain/moderation-flags';
import { getDocumentTokens, getKeywords } from '@salpim/domain/search-tokens';
import type { Specialty } from '@salpim/domain/specialties';
import { detectUrgencies } from '@salpim/domain/urgency';
import { toSearchTsquery, toTsvector } from '../../db/token-search';

interface QuestionText {
  title: string;
  body: string;
}

const toSpecialtyToken = (specialty: Specialty) => `specialty:${specialty}`;

export function getTitleTokens(title: string): string[] {
  return getKeywords(title).map((keyword) => `title:${keyword}`);
}

export function toQuestionTsvector({
  title,
  body,
  specialty,
}: QuestionText & { specialty: Specialty }): string {
  return toTsvector([
    ...getDocumentTokens(`${title}\n${body}`),
    ...getTitleTokens(title),
    toSpecialtyToken(specialty),
  ]);
}

/** The specialty is a token too, so that one index lookup applies both filters. */
export function toQuestionTsquery(searchText: string, specialty?: Specialty): string {
  return toSearchTsquery(searchText, specialty ? [toSpecialtyToken(specialty)] : []);
}

export function inspectQuestionText({ title, body }: QuestionText) {
  const titleFlags = findTextFlags(title);
  const bodyFlags = findTextFlags(body);
  const urgencies = detectUrgencies(`${title}\n${body}`);
  return { titleFlags, bodyFlags, urgencies };
}

/** Returns the columns that follow from a question's text. */
export function deriveQuestionColumns(question: QuestionText & { specialty: Specialty }) {
  const { titleFlags, bodyFlags, urgencies } = inspectQuestionText(question);
  return {
    isFlagged: titleFlags.length + bodyFlags.length > 0,
    isUrgent: urgencies.length > 0,
    searchTokens: toQuestionTsvector(question),
  };
}
