import type { Route } from '../../common/route';

export const libraryRoutes: Route[] = [];
