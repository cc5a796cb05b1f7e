import type { Route } from '../../common/route';

export const facilityStaffRoutes: Route[] = [];
