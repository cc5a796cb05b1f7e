import type { Route } from '../../common/route';

export const holidayRoutes: Route[] = [];
