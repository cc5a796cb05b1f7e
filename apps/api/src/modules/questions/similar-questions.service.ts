import type { QuestionSummary } from '@salpim/contract/questions';
import type { Page } from '@salpim/contract/schemas';
import type { Services } from '../../common/services';
import type { Executor } from '../../db/client';
import { toTsquery } from '../../db/token-search';
import { toQuestionSummaries } from './question-lists.service';
import { getTitleTokens } from './question-text.service';
import { IS_LISTED, listQuestionRows, QUESTION_ORDERS, type QuestionRow } from './questions.repo';

const MAX_KEYWORD_COUNT = 5;
const CANDIDATE_COUNT = 12;
const SUGGESTION_COUNT = 3;

function listCandidates(db: Executor, tokenGroups: string[][]): Promise<QuestionRow[]> {
  return listQuestionRows(db, {
    where: IS_LISTED,
    orderBy: QUESTION_ORDERS.recentlyAnswered.orderBy,
    limit: CANDIDATE_COUNT,
    tsquery: toTsquery(...tokenGroups),
  });
}

/** Prefers titles that share two keywords, and falls back to titles that share one. */
async function findCandidates(db: Executor, tokens: string[]): Promise<QuestionRow[]> {
  const pairs = tokens.flatMap((first, index) =>
    tokens.slice(index + 1).map((second) => [first, second]),
  );
  const pairMatches = await listCandidates(db, pairs);
  if (pairMatches.length > 0) return pairMatches;
  const singles = tokens.map((token) => [token]);
  return listCandidates(db, singles);
}

/** The Dice coefficient of two sets. */
function measureSimilarity(first: string[], second: string[]): number {
  const sharedCount = first.filter((token) => second.includes(token)).length;
  return (2 * sharedCount) / (first.length + second.length);
}

export async function listSimilarQuestions(
  services: Services,
  title: string,
): Promise<Page<QuestionSummary>> {
  const tokens = getTitleTokens(title);
  const candidates = await findCandidates(services.db, tokens.slice(0, MAX_KEYWORD_COUNT));
  const rows = candidates
    .map((row) => ({ row, similarity: measureSimilarity(tokens, getTitleTokens(row.title)) }))
    .sort((first, second) => second.similarity - first.similarity)
    .slice(0, SUGGESTION_COUNT)
    .map(({ row }) => row);
  return { items: await toQuestionSummaries(services, rows) };
}
