import { pointEndpoints } from '@salpim/contract/points';
import { defineRoute } from '../../common/route';
import { listPointEntries } from './points.service';

export const pointRoutes = [
  defineRoute(pointEndpoints.listMine, ({ db }, { user, query }) =>
    listPointEntries(db, user.id, query),
  ),
];
