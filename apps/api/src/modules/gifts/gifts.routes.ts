import type { Route } from '../../common/route';

export const giftRoutes: Route[] = [];
