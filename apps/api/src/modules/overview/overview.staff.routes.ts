import type { Route } from '../../common/route';

export const overviewStaffRoutes: Route[] = [];
