import type { Route } from '../../common/route';

export const questionStaffRoutes: Route[] = [];
