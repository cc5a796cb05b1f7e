import { pointStaffEndpoints } from '@salpim/contract/points-staff';
import { defineRoute } from '../../common/route';
import { adjustPoints, listPointEntries } from './points.service';

export const pointStaffRoutes = [
  defineRoute(pointStaffEndpoints.list, ({ db }, { params, query }) =>
    listPointEntries(db, params.id, query),
  ),
  defineRoute(pointStaffEndpoints.adjust, (services, { user, params, body }) =>
    adjustPoints(services, user.id, params.id, body),
  ),
];
