// One valid request for each route that needs input, keyed by method and OpenAPI path.
import {
  buildArticleTranslation,
  buildDiseaseTranslation,
  buildVideoTranslation,
} from '../library';
import { ANSWER_BODY, EVIDENCE_NOTE, QUESTION_INPUT } from '../questions';
import { QUIZ_INPUT } from '../rewards';
import { PLACES_CSV, TODAY } from './records';

const version = 1;
const reason = 'The details do not match.';

const buildRequest = ({ id }, body?) => ({ params: { id }, body });

function buildAccountSamples({ callers, credentials, session, facility, notification }) {
  const { member, doctor, unverifiedDoctor, pendingDeletion } = callers;
  const { refreshToken } = session;
  const headers = { Cookie: `salpim_refresh=${refreshToken}` };
  const application = { realName: '박지우', licenceNumber: '12345', specialty: 'urology' };
  const roleChange = { role: 'editor', expectedRole: 'member' };
  return {
    'POST /v1/auth/code': { body: { email: credentials.email } },
    'POST /v1/auth/sign-in': { body: credentials },
    'POST /v1/auth/refresh': { body: { refreshToken } },
    'POST /v1/auth/sign-out': { body: { refreshToken } },
    'POST /v1/auth/console/sign-in': { body: credentials },
    'POST /v1/auth/console/refresh': { headers },
    'POST /v1/auth/console/sign-out': { headers },
    'PATCH /v1/me': { body: { nickname: 'Bada' } },
    'PUT /v1/me/doctor-application': { body: { ...application, hospitalId: facility.id } },
    'POST /v1/me/notifications/{id}/read': buildRequest(notification),
    'POST /v1/staff/deletions/{id}/erase': buildRequest(pendingDeletion),
    'POST /v1/staff/doctors/{id}/verify': buildRequest(unverifiedDoctor, { version }),
    'POST /v1/staff/doctors/{id}/refuse': buildRequest(unverifiedDoctor, { version, reason }),
    'POST /v1/staff/doctors/{id}/revoke': buildRequest(doctor, { version, reason }),
    'PUT /v1/staff/people/{id}/role': buildRequest(member, roleChange),
    'GET /v1/staff/people/{id}/points': buildRequest(member),
    'POST /v1/staff/people/{id}/points': buildRequest(member, { amount: 10 }),
  };
}

function buildQuestionSamples(records) {
  const { pendingQuestion, openQuestion, answeredQuestion, answer } = records;
  const { openReport, resolvedReport } = records;
  const specialtyChange = { specialty: 'urology', expectedSpecialty: 'dermatology' };
  const report = { targetType: 'answer', targetId: answer.id, reason: 'advertising' };
  return {
    'GET /v1/questions/similar': { query: { title: QUESTION_INPUT.title } },
    'POST /v1/questions': { body: QUESTION_INPUT },
    'GET /v1/questions/{id}': buildRequest(pendingQuestion),
    'POST /v1/questions/{id}/close': buildRequest(answeredQuestion),
    'POST /v1/questions/{id}/withdraw': buildRequest(pendingQuestion),
    'POST /v1/questions/{id}/answers': buildRequest(openQuestion, { body: ANSWER_BODY }),
    'PATCH /v1/answers/{id}': buildRequest(answer, { body: `${ANSWER_BODY} Do not scratch.` }),
    'PUT /v1/answers/{id}/helpful': buildRequest(answer),
    'DELETE /v1/answers/{id}/helpful': buildRequest(answer),
    'POST /v1/reports': { body: report },
    'POST /v1/staff/questions/approve': { body: { ids: [pendingQuestion.id] } },
    'POST /v1/staff/questions/{id}/approve': buildRequest(pendingQuestion),
    'POST /v1/staff/questions/{id}/reject': buildRequest(pendingQuestion, { reason }),
    'PUT /v1/staff/questions/{id}/specialty': buildRequest(openQuestion, specialtyChange),
    'GET /v1/staff/answers/{id}': buildRequest(answer),
    'PUT /v1/staff/answers/{id}/evidence-note': buildRequest(answer, { ...EVIDENCE_NOTE, version }),
    'POST /v1/staff/reports/{id}/resolve': buildRequest(openReport, { resolution: 'hidden' }),
    'POST /v1/staff/reports/{id}/restore': buildRequest(resolvedReport),
  };
}

function buildFacilitySamples({ facility, importRun }) {
  const centre = { lat: facility.lat, lng: facility.lng };
  const hours = { open: '09:00', close: '13:00' };
  const schedule = { hours: [{ weekday: 1, ...hours }], holidayHours: [hours] };
  return {
    'GET /v1/facilities': { query: centre },
    'GET /v1/facilities/suggestions': { query: { ...centre, q: '시청' } },
    'GET /v1/facilities/lookup': { query: { ...centre, q: '시청' } },
    'GET /v1/facilities/{id}': buildRequest(facility),
    'GET /v1/facilities/{id}/answers': buildRequest(facility),
    'GET /v1/areas': { query: { q: '중구' } },
    'GET /v1/staff/facilities/{id}': buildRequest(facility),
    'PATCH /v1/staff/facilities/{id}': buildRequest(facility, { version: 0, schedule }),
    'POST /v1/staff/holidays': { body: { date: TODAY, name: '임시공휴일' } },
    'DELETE /v1/staff/holidays/{date}': { params: { date: '2027-05-05' } },
    'GET /v1/staff/imports/{id}': buildRequest(importRun),
    'DELETE /v1/staff/imports/{id}': buildRequest(importRun),
    'POST /v1/staff/imports/{id}/files': {
      ...buildRequest(importRun, PLACES_CSV),
      query: { name: 'clinics.csv' },
    },
    'DELETE /v1/staff/imports/{id}/files/{fileId}': {
      params: { id: importRun.id, fileId: importRun.files[0].id },
    },
    'POST /v1/staff/imports/{id}/preview': buildRequest(importRun),
    'POST /v1/staff/imports/{id}/apply': buildRequest(importRun, { version: importRun.version }),
  };
}

function buildEditingSamples(collection: string, draft, input) {
  const path = `/v1/staff/${collection}`;
  return {
    [`POST ${path}`]: { body: input },
    [`POST ${path}/publish`]: { body: { items: [{ id: draft.id, version }] } },
    [`GET ${path}/{id}`]: buildRequest(draft),
    [`PUT ${path}/{id}`]: buildRequest(draft, { ...input, version }),
    [`DELETE ${path}/{id}`]: { ...buildRequest(draft), query: { version } },
  };
}

function buildLibrarySamples(records) {
  const { disease, article, video, draftDisease, draftArticle, draftVideo, leaflet } = records;
  const { doseLogs } = records.syncedRecords;
  // A merge across accounts would return the member's later edit in place of this one.
  const medications = records.syncedRecords.medications.map((record) => ({
    ...record,
    name: 'Aspirin',
    editedAt: 0,
  }));
  const cursor = { medications: 0, doseLogs: 0 };
  return {
    'GET /v1/search': { query: { q: 'knee' } },
    'GET /v1/encyclopedia/{specialty}': { params: { specialty: disease.specialty } },
    'GET /v1/diseases/{id}': buildRequest(disease),
    'GET /v1/articles/{id}': buildRequest(article),
    'GET /v1/videos/{id}': buildRequest(video),
    'GET /v1/leaflets': { query: { q: leaflet.name } },
    'GET /v1/leaflets/{id}': buildRequest(leaflet),
    'POST /v1/medications/sync': { body: { utcOffsetMinutes: 540, medications, doseLogs, cursor } },
    'PATCH /v1/staff/diseases/{id}': buildRequest(disease, { version, isReviewed: true }),
    'PATCH /v1/staff/articles/{id}': buildRequest(article, { version, isReviewed: true }),
    'PATCH /v1/staff/videos/{id}': buildRequest(video, { version, isReviewed: true }),
    ...buildEditingSamples('diseases', draftDisease, {
      specialty: disease.specialty,
      translations: { en: buildDiseaseTranslation() },
    }),
    ...buildEditingSamples('articles', draftArticle, {
      translations: { en: buildArticleTranslation() },
    }),
    ...buildEditingSamples('videos', draftVideo, {
      translations: { en: buildVideoTranslation() },
      streamUrl: 'https://example.test/video.mp4',
      durationSec: 30,
    }),
  };
}

function buildRewardSamples({ gift, order, quizItem, draftQuizItem }) {
  const giftInput = { name: '보리차', cost: 50, stock: 5 };
  const week = { from: TODAY, dayCount: 7 };
  return {
    'POST /v1/quiz/{id}/attempts': buildRequest(quizItem, { choiceIndex: 1 }),
    'POST /v1/gifts/{id}/orders': buildRequest(gift),
    'POST /v1/me/orders/{id}/cancel': buildRequest(order),
    'POST /v1/staff/gifts': { body: giftInput },
    'PUT /v1/staff/gifts/{id}': buildRequest(gift, { ...giftInput, version: gift.version + 1 }),
    'POST /v1/staff/orders/{id}/send': buildRequest(order, { message: 'Voucher 1234' }),
    'POST /v1/staff/orders/{id}/cancel': buildRequest(order),
    'GET /v1/staff/quiz-calendar': { query: week },
    'POST /v1/staff/quiz-calendar/fill': { body: week },
    ...buildEditingSamples('quiz-items', draftQuizItem, QUIZ_INPUT),
  };
}

export function buildSamples(records) {
  return {
    ...buildAccountSamples(records),
    ...buildQuestionSamples(records),
    ...buildFacilitySamples(records),
    ...buildLibrarySamples(records),
    ...buildRewardSamples(records),
  };
}
