import { facilityEndpoints } from '@salpim/contract/facilities';
import { defineRoute } from '../../common/route';
import { searchAreas } from './areas.service';
import { getDirectoryPage } from './directory';
import { getFacility } from './facilities.service';
import { searchFacilities } from './search.service';
import { listSuggestions, lookupFacilities } from './suggestions.service';

export const facilityRoutes = [
  defineRoute(facilityEndpoints.search, (services, { query, language }) =>
    searchFacilities(services, query, language),
  ),
  defineRoute(facilityEndpoints.suggest, (services, { query, language }) => ({
    items: listSuggestions(services, query, language),
  })),
  defineRoute(facilityEndpoints.lookup, (services, { query }) => ({
    items: lookupFacilities(services, query),
  })),
  defineRoute(facilityEndpoints.get, ({ db }, { params }) => getFacility(db, params.id)),
  defineRoute(facilityEndpoints.searchAreas, ({ facilityCatalog }, { query, language }) => ({
    items: searchAreas(facilityCatalog.getSnapshot(), query, language),
  })),
  defineRoute(facilityEndpoints.listGeneralHospitals, ({ facilityCatalog }, { query }) => {
    const { index, terms } = facilityCatalog.getSnapshot();
    return getDirectoryPage(index.directory, terms, query);
  }),
];
