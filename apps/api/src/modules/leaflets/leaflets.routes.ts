import { leafletEndpoints } from '@salpim/contract/leaflets';
import { defineRoute, type Route } from '../../common/route';
import { getLeaflet, suggestProducts } from './leaflets.service';

export const leafletRoutes: Route[] = [
  defineRoute(leafletEndpoints.suggest, async ({ db }, { query }) => ({
    items: await suggestProducts(db, query.q),
  })),
  defineRoute(leafletEndpoints.get, ({ db }, { params }) => getLeaflet(db, params.id)),
];
