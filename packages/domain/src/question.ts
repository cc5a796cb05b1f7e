import { DAY_MS, HOUR_MS } from './korea-time';

export const QUESTION_STATUSES = ['pending', 'open', 'answered', 'closed', 'rejected'] as const;
export type QuestionStatus = (typeof QUESTION_STATUSES)[number];

/** The statuses that a question can still leave. */
export const ACTIVE_STATUSES: QuestionStatus[] = ['pending', 'open', 'answered'];

export const AGE_BANDS = [
  'infant',
  'child',
  '10s',
  '20s',
  '30s',
  '40s',
  '50s',
  '60s',
  '70s',
  '80s+',
] as const;

export const DAILY_QUESTION_LIMIT = 5;
const QUESTION_LIFETIME_MS = 30 * DAY_MS;
const OVERDUE_AFTER_MS = 72 * HOUR_MS;

type QuestionEvent = 'approve' | 'reject' | 'answer' | 'hideLastAnswer' | 'close';

const TRANSITIONS: Record<QuestionStatus, Partial<Record<QuestionEvent, QuestionStatus>>> = {
  pending: { approve: 'open', reject: 'rejected', close: 'closed' },
  open: { answer: 'answered', close: 'closed' },
  answered: { answer: 'answered', hideLastAnswer: 'open', close: 'closed' },
  closed: {},
  rejected: {},
};

interface QuestionState {
  status: QuestionStatus;
  createdAt: Date;
}

/** An active question asked at or before this instant has expired. */
export function getExpiryCutoff(now: Date): Date {
  return new Date(now.getTime() - QUESTION_LIFETIME_MS);
}

/** Applies expiry to the stored status, so that closing does not depend on when the job runs. */
export function getCurrentStatus({ status, createdAt }: QuestionState, now: Date): QuestionStatus {
  return ACTIVE_STATUSES.includes(status) && createdAt <= getExpiryCutoff(now) ? 'closed' : status;
}

/** Returns undefined when `event` is not allowed in the question's current status. */
export function getNextStatus(
  question: QuestionState,
  event: QuestionEvent,
  now: Date,
): QuestionStatus | undefined {
  return TRANSITIONS[getCurrentStatus(question, now)][event];
}

/** An open question asked at or before this instant is overdue. */
export function getOverdueCutoff(now: Date): Date {
  return new Date(now.getTime() - OVERDUE_AFTER_MS);
}

export function isOverdue(question: QuestionState, now: Date): boolean {
  return getCurrentStatus(question, now) === 'open' && question.createdAt <= getOverdueCutoff(now);
}
