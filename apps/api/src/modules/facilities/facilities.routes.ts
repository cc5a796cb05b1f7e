import type { Route } from '../../common/route';

export const facilityRoutes: Route[] = [];
