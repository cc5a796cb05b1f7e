import type { Route } from '../../common/route';

export const doctorRoutes: Route[] = [];
