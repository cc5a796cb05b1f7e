import type { Route } from '../../common/route';

export const libraryStaffRoutes: Route[] = [];
