import type { Route } from '../../common/route';

export const reportRoutes: Route[] = [];
