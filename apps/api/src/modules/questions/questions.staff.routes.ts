import { questionStaffEndpoints } from '@salpim/contract/questions-staff';
import { defineRoute } from '../../common/route';
import {
  approveCleanQuestions,
  approveQuestion,
  changeQuestionSpecialty,
  listModeratedQuestions,
  rejectQuestion,
} from './moderation.service';

export const questionStaffRoutes = [
  defineRoute(questionStaffEndpoints.list, (services, { user, query }) =>
    listModeratedQuestions(services, user, query),
  ),
  defineRoute(questionStaffEndpoints.approveMany, (services, { user, body }) =>
    approveCleanQuestions(services, user, body.ids),
  ),
  defineRoute(questionStaffEndpoints.approve, (services, { user, params }) =>
    approveQuestion(services, user, params.id),
  ),
  defineRoute(questionStaffEndpoints.reject, (services, { user, params, body }) =>
    rejectQuestion(services, user, params.id, body.reason),
  ),
  defineRoute(questionStaffEndpoints.changeSpecialty, (services, { user, params, body }) =>
    changeQuestionSpecialty(services, user, params.id, body),
  ),
];
