import type { Route } from '../../common/route';

export const deletionStaffRoutes: Route[] = [];
