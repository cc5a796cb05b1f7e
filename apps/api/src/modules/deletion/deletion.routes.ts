import type { Route } from '../../common/route';

export const deletionRoutes: Route[] = [];
