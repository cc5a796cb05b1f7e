import { questionEndpoints } from '@salpim/contract/questions';
import { defineRoute } from '../../common/route';
import {
  listAnsweredQuestions,
  listInboxQuestions,
  listOwnQuestions,
} from './question-lists.service';
import { closeQuestion, createQuestion, getQuestion } from './questions.service';
import { listSimilarQuestions } from './similar-questions.service';

export const questionRoutes = [
  defineRoute(questionEndpoints.list, (services, { query }) =>
    listAnsweredQuestions(services, query),
  ),
  defineRoute(questionEndpoints.listSimilar, (services, { query }) =>
    listSimilarQuestions(services, query.title),
  ),
  defineRoute(questionEndpoints.get, (services, { user, params }) =>
    getQuestion(services, user, params.id),
  ),
  defineRoute(questionEndpoints.create, (services, { user, body }) =>
    createQuestion(services, user, body),
  ),
  defineRoute(questionEndpoints.close, (services, { user, params }) =>
    closeQuestion(services, user, params.id, { shouldWithdraw: false }),
  ),
  defineRoute(questionEndpoints.withdraw, (services, { user, params }) =>
    closeQuestion(services, user, params.id, { shouldWithdraw: true }),
  ),
  defineRoute(questionEndpoints.listMine, (services, { user, query }) =>
    listOwnQuestions(services, user, query),
  ),
  defineRoute(questionEndpoints.listInbox, (services, { user, query }) =>
    listInboxQuestions(services, user, query),
  ),
];
