import { quizEndpoints } from '@salpim/contract/quiz';
import { defineRoute } from '../../common/route';
import { attemptQuiz, getDailyQuiz } from './quiz.service';

export const quizRoutes = [
  defineRoute(quizEndpoints.getToday, (services, { user, language }) =>
    getDailyQuiz(services, user?.id, language),
  ),
  defineRoute(quizEndpoints.attempt, (services, { user, params, body, language }) =>
    attemptQuiz(services, user.id, { quizItemId: params.id, ...body }, language),
  ),
];
