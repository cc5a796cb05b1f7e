import type { Route } from '../../common/route';

export const doctorStaffRoutes: Route[] = [];
