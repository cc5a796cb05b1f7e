import type { Route } from '../../common/route';

export const quizRoutes: Route[] = [];
