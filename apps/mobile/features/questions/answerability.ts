import type { QuestionDetail } from '@salpim/contract/questions';
import type { User } from '@salpim/contract/user';

export function isAcceptingAnswers({ isPublic, status }: QuestionDetail): boolean {
  return isPublic && (status === 'open' || status === 'answered');
}

/** True for an unverified doctor too, whom the answer screen then tells why they cannot. */
export function shouldOfferAnswering(question: QuestionDetail, user: User | null): boolean {
  return (
    user?.doctor?.specialty === question.specialty &&
    isAcceptingAnswers(question) &&
    !question.isMine &&
    !question.answers.some((answer) => answer.isMine)
  );
}
