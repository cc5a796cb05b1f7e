import type { Route } from '../../common/route';

export const medicationRoutes: Route[] = [];
