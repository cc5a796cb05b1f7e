import { quizStaffEndpoints } from '@salpim/contract/quiz-staff';
import { defineRoute, OK } from '../../common/route';
import { fillQuizCalendar, listCalendarItems } from './quiz-calendar.service';
import {
  createQuizItem,
  deleteQuizItem,
  getQuizItem,
  listQuizItems,
  publishQuizItems,
  updateQuizItem,
} from './quiz-items.service';

export const quizStaffRoutes = [
  defineRoute(quizStaffEndpoints.list, ({ db }, { query }) => listQuizItems(db, query)),
  defineRoute(quizStaffEndpoints.create, (services, { user, body }) =>
    createQuizItem(services, user.id, body),
  ),
  defineRoute(quizStaffEndpoints.publishMany, async (services, { user, body }) => {
    await publishQuizItems(services, user.id, body.items);
    return OK;
  }),
  defineRoute(quizStaffEndpoints.get, ({ db }, { params }) => getQuizItem(db, params.id)),
  defineRoute(quizStaffEndpoints.update, (services, { user, params, body }) =>
    updateQuizItem(services, user.id, { ...body, ...params }),
  ),
  defineRoute(quizStaffEndpoints.delete, async (services, { user, params, query }) => {
    await deleteQuizItem(services, user.id, { ...params, ...query });
    return OK;
  }),
  defineRoute(quizStaffEndpoints.getCalendar, async ({ db }, { query }) => ({
    items: await listCalendarItems(db, query),
  })),
  defineRoute(quizStaffEndpoints.fillCalendar, (services, { user, body }) =>
    fillQuizCalendar(services, user.id, body),
  ),
];
