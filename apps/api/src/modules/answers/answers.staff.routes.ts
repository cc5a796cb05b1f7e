import type { Route } from '../../common/route';

export const answerStaffRoutes: Route[] = [];
