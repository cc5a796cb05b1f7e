import type { Route } from '../../common/route';

export const notificationRoutes: Route[] = [];
