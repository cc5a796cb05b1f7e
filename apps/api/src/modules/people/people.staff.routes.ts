import type { Route } from '../../common/route';

export const peopleStaffRoutes: Route[] = [];
