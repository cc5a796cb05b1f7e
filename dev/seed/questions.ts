import type { Services } from '@salpim/api/common/services';
import { users } from '@salpim/api/db/schema/users';
import { findUser } from '@salpim/api/modules/account/user.service';
import {
  correctAnswer,
  createAnswer,
  setHelpfulMark,
} from '@salpim/api/modules/answers/answers.service';
import { saveEvidenceNote } from '@salpim/api/modules/answers/evidence.service';
import { closeExpiredQuestions } from '@salpim/api/modules/questions/closing.service';
import { approveQuestion, rejectQuestion } from '@salpim/api/modules/questions/moderation.service';
import { closeQuestion, createQuestion } from '@salpim/api/modules/questions/questions.service';
import { createReport } from '@salpim/api/modules/reports/reports.service';
import { STARTER_LIBRARY } from '@salpim/api/modules/starter-content/starter-library';
import { answerInputSchema } from '@salpim/contract/answers';
import { questionInputSchema, type Question } from '@salpim/contract/questions';
import type { User } from '@salpim/contract/user';
import { HOUR_MS } from '@salpim/domain/korea-time';
import { eq } from 'drizzle-orm';
import { TEST_ACCOUNTS } from '../test-accounts';
import { ANSWERED_QUESTIONS } from './answered-questions.data';
import type { SampleAnswer, SampleQuestion } from './sample-question';
import { UNANSWERED_QUESTIONS } from './unanswered-questions.data';

const SAMPLE_MEMBER_COUNT = 8;

const getMemberEmail = (index: number) => `member${(index % SAMPLE_MEMBER_COUNT) + 1}@salpim.test`;

async function getUser({ db }: Services, email: string): Promise<User> {
  const user = await findUser(db, eq(users.email, email));
  if (!user) throw new Error(`Sample account ${email} does not exist`);
  return user;
}

function getReferences(diseaseSlug: string): string[] {
  const disease = STARTER_LIBRARY.diseases.find(({ slug }) => slug === diseaseSlug);
  if (!disease) throw new Error(`No starter disease has the slug "${diseaseSlug}"`);
  return disease.references.slice(0, 1);
}

function shiftClock(services: Services, offsetHours: number): Services {
  const now = new Date(services.clock.now().getTime() + offsetHours * HOUR_MS);
  return { ...services, clock: { now: () => now } };
}

async function seedAnswer(
  services: Services,
  question: Question,
  sample: SampleAnswer,
): Promise<string> {
  const { specialty } = question;
  const doctor = await getUser(
    services,
    specialty === 'dermatology' ? TEST_ACCOUNTS.doctor.email : `${specialty}@salpim.test`,
  );
  const { body } = answerInputSchema.parse(sample);
  const { id } = await createAnswer(services, doctor, question.id, body);

  if (sample.evidence) {
    const { text, diseaseSlug } = sample.evidence;
    const editor = await getUser(services, TEST_ACCOUNTS.editor.email);
    await saveEvidenceNote(services, editor, id, {
      text,
      references: getReferences(diseaseSlug),
      version: 1,
    });
  }
  if (sample.correction)
    await correctAnswer(services, doctor, id, `${body}\n\n${sample.correction}`);
  for (let index = 0; index < (sample.helpfulCount ?? 0); index++) {
    const member = await getUser(services, getMemberEmail(index));
    await setHelpfulMark(services, member, id, { isMarkedHelpful: true });
  }
  return id;
}

/** Goes through the real services, so that samples obey every rule and notify their authors. */
async function seedQuestion(
  services: Services,
  sample: SampleQuestion,
  index: number,
): Promise<void> {
  const author = await getUser(
    services,
    sample.isByTestMember ? TEST_ACCOUNTS.member.email : getMemberEmail(index),
  );
  const question = await createQuestion(services, author, questionInputSchema.parse(sample));
  if (sample.isPending) return;

  const operator = await getUser(services, TEST_ACCOUNTS.operator.email);
  const laterServices = shiftClock(services, 1 + (index % 4));
  if (sample.rejectionReason) {
    await rejectQuestion(laterServices, operator, question.id, sample.rejectionReason);
    return;
  }
  await approveQuestion(laterServices, operator, question.id);
  const answerId = sample.answer && (await seedAnswer(laterServices, question, sample.answer));

  if (sample.report) {
    await createReport(laterServices, await getUser(services, getMemberEmail(index + 1)), {
      ...sample.report,
      targetType: answerId ? 'answer' : 'question',
      targetId: answerId ?? question.id,
    });
  }
  if (sample.authorAction) {
    await closeQuestion(laterServices, author, question.id, {
      shouldWithdraw: sample.authorAction === 'withdraw',
    });
  }
}

async function seedFacilityReport(services: Services): Promise<void> {
  const { doctor } = await getUser(services, TEST_ACCOUNTS.doctor.email);
  if (!doctor) return;
  await createReport(services, await getUser(services, getMemberEmail(0)), {
    targetType: 'facility',
    targetId: doctor.hospitalId,
    reason: 'wrong-hours',
    detail: '토요일에는 낮 12시에 접수를 마감해요.',
  });
}

export async function seedQuestions(services: Services): Promise<void> {
  const samples = [...ANSWERED_QUESTIONS, ...UNANSWERED_QUESTIONS].sort(
    (first, second) => second.ageHours - first.ageHours,
  );
  for (const [index, sample] of samples.entries()) {
    await seedQuestion(shiftClock(services, -sample.ageHours), sample, index);
  }
  await seedFacilityReport(services);
  await closeExpiredQuestions(services);
}
