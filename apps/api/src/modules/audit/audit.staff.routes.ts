import type { Route } from '../../common/route';

export const auditStaffRoutes: Route[] = [];
