import { libraryEndpoints } from '@salpim/contract/library';
import { defineRoute } from '../../common/route';
import { searchLibrary } from './search.service';

export const searchRoutes = [
  defineRoute(libraryEndpoints.search, ({ db }, { query, language }) =>
    searchLibrary(db, query.q, language),
  ),
];
