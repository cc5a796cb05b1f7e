import type { QuestionInput } from '@salpim/contract/questions';
import type { ReportReason } from '@salpim/contract/reports';

export interface SampleAnswer {
  body: string;
  helpfulCount?: number;
  /** Appended to the body in a later edit. */
  correction?: string;
  /** The note cites the first reference of this starter encyclopedia entry. */
  evidence?: { diseaseSlug: string; text: string };
}

export interface SampleQuestion extends Omit<QuestionInput, 'anonymous'> {
  ageHours: number;
  isByTestMember?: true;
  anonymous?: false;
  /** Without this or `rejectionReason`, an operator approves the question. */
  isPending?: true;
  rejectionReason?: string;
  answer?: SampleAnswer;
  authorAction?: 'close' | 'withdraw';
  /** Reports the answer, or the question when it has none. */
  report?: { reason: ReportReason; detail: string };
}
