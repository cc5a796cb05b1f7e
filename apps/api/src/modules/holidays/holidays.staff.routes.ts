import type { Route } from '../../common/route';

export const holidayStaffRoutes: Route[] = [];
