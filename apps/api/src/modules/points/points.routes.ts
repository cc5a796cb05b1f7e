import type { Route } from '../../common/route';

export const pointRoutes: Route[] = [];
