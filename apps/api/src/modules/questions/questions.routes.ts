import type { Route } from '../../common/route';

export const questionRoutes: Route[] = [];
