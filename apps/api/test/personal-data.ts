import { randomUUID } from 'node:crypto';
import { addDaysToDate, getKoreaDate } from '@salpim/domain/korea-time';
import { createAnsweredQuestion, createPendingQuestion } from './questions';
import { createGift, createQuizItem, createUserWithPoints } from './rewards';
import { requestCode } from './sign-in';
import type { TestServer } from './server';

/** Stores a daily medicine named "Private medicine", with yesterday's dose taken. */
export function syncSampleMedication(server: TestServer, user) {
  const id = randomUUID();
  const date = addDaysToDate(getKoreaDate(server.clock.now()), -1);
  const editedAt = Date.parse(`${date}T07:00+09:00`);
  const schedule = {
    doseText: '',
    times: ['08:00'],
    daysOfWeek: [0, 1, 2, 3, 4, 5, 6],
    startDate: date,
    endDate: null,
    active: true,
  };
  const revisions = [{ editedAt, effectiveAfter: `${date}T07:00`, schedule }];
  const details = { name: 'Private medicine', kind: 'medicine', memo: '' };
  const marks = [{ status: 'taken', loggedAt: Date.parse(`${date}T08:00+09:00`) }];
  return user.post('/v1/medications/sync', {
    utcOffsetMinutes: 540,
    medications: [{ ...details, id, editedAt, revisions, product: null, supply: null }],
    doseLogs: [{ medicationId: id, date, time: '08:00', marks }],
  });
}

/** Creates a member with a row in every table that can hold personal data. */
export async function createActiveMember(server: TestServer) {
  const member = await createUserWithPoints(server, 100);
  await member.patch('/v1/me', { nickname: 'Private nickname', emailNotifications: true });
  await requestCode(server, member.email);

  await createPendingQuestion(server, { author: member, title: 'Private pending title' });
  const question = await createAnsweredQuestion(server, {
    author: member,
    anonymous: false,
    sex: 'female',
    ageBand: '30s',
  });
  await member.put(`/v1/answers/${question.answer.id}/helpful`);
  await member.post('/v1/reports', {
    targetType: 'answer',
    targetId: question.answer.id,
    reason: 'other',
    detail: 'Private report',
  });
  await member.put('/v1/me/doctor-application', {
    realName: 'Private name',
    licenceNumber: '1',
    specialty: 'urology',
    hospitalId: question.doctor.hospitalId,
  });

  const gift = await createGift(server, { stock: 1 });
  await member.post(`/v1/gifts/${gift.id}/orders`);
  await member.post(`/v1/quiz/${(await createQuizItem(server)).id}/attempts`, { choiceIndex: 1 });
  await syncSampleMedication(server, member);
  return { member, question, gift };
}
