import type { Route } from '../../common/route';

export const leafletRoutes: Route[] = [];
