import { leaflets } from '../../src/db/schema/leaflets';
import { issueSession } from '../../src/modules/auth/session.service';
import { createFacility } from '../facilities';
import { createPlaceRows, formatCsv } from '../import-files';
import { createArticle, createDisease, createVideo } from '../library';
import { syncSampleMedication } from '../personal-data';
import { createAnsweredQuestion, createOpenQuestion, createPendingQuestion } from '../questions';
import { createGift, createQuizItem, createUserWithPoints } from '../rewards';
import type { TestServer } from '../server';
import { requestCode } from '../sign-in';
import { createDoctor, createUser } from '../users';

export const TODAY = '2027-03-10';
export const PLACES_CSV = formatCsv(createPlaceRows(2));

async function postRecord(client, path: string, input?) {
  const { status, body } = await client.post(path, input);
  if (status >= 400) throw new Error(`POST ${path} failed: ${JSON.stringify(body)}`);
  return body;
}

async function createCallers(server: TestServer, hospitalId: string) {
  const callers = {
    guest: server.guest,
    member: await createUserWithPoints(server, 500),
    otherMember: await createUser(server),
    unverifiedDoctor: await createDoctor(server, { hospitalId, status: 'pending' }),
    doctor: await createDoctor(server, { hospitalId }),
    editor: await createUser(server, { role: 'editor' }),
    operator: await createUser(server, { role: 'operator' }),
    pendingDeletion: await createUser(server, { deletionRequestedAt: server.clock.now() }),
  };
  // A client's first request stores its session.
  for (const caller of Object.values(callers)) await caller.get('/v1/me');
  return callers;
}

async function createQuestionRecords(server: TestServer, { member, doctor, operator }) {
  const reportAnswer = ({ answer }) =>
    postRecord(member, '/v1/reports', {
      targetType: 'answer',
      targetId: answer.id,
      reason: 'other',
      detail: 'Private report',
    });
  const answeredQuestion = await createAnsweredQuestion(server, { author: member, doctor });
  const resolvedReport = await reportAnswer(await createAnsweredQuestion(server, { doctor }));
  await postRecord(operator, `/v1/staff/reports/${resolvedReport.id}/resolve`, {
    resolution: 'hidden',
  });
  return {
    pendingQuestion: await createPendingQuestion(server, {
      author: member,
      title: 'Private question',
    }),
    openQuestion: await createOpenQuestion(server, { author: member }),
    answeredQuestion,
    answer: answeredQuestion.answer,
    openReport: await reportAnswer(answeredQuestion),
    resolvedReport,
    notification: (await member.get('/v1/me/notifications')).body.items[0],
  };
}

async function createLibraryRecords(server: TestServer) {
  const leaflet = {
    id: '1',
    source: 'sample',
    sourceDate: TODAY,
    name: '가람해열정',
    searchKey: '가람해열정',
    company: '가람제약',
    ingredients: ['아세트아미노펜'],
    sections: [],
  };
  await server.db.insert(leaflets).values(leaflet);
  return {
    leaflet,
    disease: await createDisease(server),
    article: await createArticle(server, { isMedicationGuide: true }),
    video: await createVideo(server),
    draftDisease: await createDisease(server, { status: 'draft' }),
    draftArticle: await createArticle(server, { status: 'draft' }),
    draftVideo: await createVideo(server, { status: 'draft' }),
  };
}

async function createPreviewedImport(server: TestServer, operator) {
  const { id } = await postRecord(operator, '/v1/staff/imports');
  const run = await postRecord(
    operator,
    `/v1/staff/imports/${id}/files?name=places.csv`,
    PLACES_CSV,
  );
  await server.db.$client.query("UPDATE import_runs SET status = 'previewed'");
  return run;
}

/** Creates a record for every route. `member` owns the personal ones, whose text says "Private". */
export async function createRecords(server: TestServer) {
  server.clock.setTime(`${TODAY}T12:00+09:00`);
  const facility = await createFacility(server, {
    hours: [{ weekday: 3, open: '09:00', close: '18:00' }],
    screenings: ['stomach'],
  });
  const callers = await createCallers(server, facility.id);
  const secondOperator = await createUser(server, { role: 'operator' });
  const gift = await createGift(server);
  return {
    callers,
    facility,
    gift,
    order: await postRecord(callers.member, `/v1/gifts/${gift.id}/orders`),
    quizItem: await createQuizItem(server),
    draftQuizItem: await createQuizItem(server, { date: null, status: 'draft' }),
    syncedRecords: (await syncSampleMedication(server, callers.member)).body,
    importRun: await createPreviewedImport(server, callers.operator),
    session: await issueSession(server.services, server.db, secondOperator.id),
    credentials: {
      email: secondOperator.email,
      code: await requestCode(server, secondOperator.email),
    },
    ...(await createQuestionRecords(server, callers)),
    ...(await createLibraryRecords(server)),
  };
}
