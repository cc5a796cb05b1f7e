import type { Route } from '../../common/route';

export const importStaffRoutes: Route[] = [];
