import type { Route } from '../../common/route';

export const pointStaffRoutes: Route[] = [];
