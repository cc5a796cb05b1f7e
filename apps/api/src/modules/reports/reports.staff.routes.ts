import type { Route } from '../../common/route';

export const reportStaffRoutes: Route[] = [];
