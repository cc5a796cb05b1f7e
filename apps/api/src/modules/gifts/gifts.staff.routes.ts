import type { Route } from '../../common/route';

export const giftStaffRoutes: Route[] = [];
