import type { Route } from '../../common/route';

export const quizStaffRoutes: Route[] = [];
