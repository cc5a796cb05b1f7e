import { answerEndpoints } from '@salpim/contract/answers';
import { defineRoute } from '../../common/route';
import { listFacilityAnswers, listOwnAnswers } from './answer-lists.service';
import { correctAnswer, createAnswer, setHelpfulMark } from './answers.service';

export const answerRoutes = [
  defineRoute(answerEndpoints.create, (services, { user, params, body }) =>
    createAnswer(services, user, params.id, body.body),
  ),
  defineRoute(answerEndpoints.correct, (services, { user, params, body }) =>
    correctAnswer(services, user, params.id, body.body),
  ),
  defineRoute(answerEndpoints.markHelpful, (services, { user, params }) =>
    setHelpfulMark(services, user, params.id, { isMarkedHelpful: true }),
  ),
  defineRoute(answerEndpoints.unmarkHelpful, (services, { user, params }) =>
    setHelpfulMark(services, user, params.id, { isMarkedHelpful: false }),
  ),
  defineRoute(answerEndpoints.listMine, ({ db }, { user, query }) =>
    listOwnAnswers(db, user.id, query),
  ),
  defineRoute(answerEndpoints.listForFacility, ({ db }, { params, query }) =>
    listFacilityAnswers(db, params.id, query),
  ),
];
