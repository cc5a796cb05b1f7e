import type { Route } from '../../common/route';

export const answerRoutes: Route[] = [];
