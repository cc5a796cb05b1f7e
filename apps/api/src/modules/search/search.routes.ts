import type { Route } from '../../common/route';

export const searchRoutes: Route[] = [];
