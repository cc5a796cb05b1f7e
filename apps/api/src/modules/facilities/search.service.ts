import type { Area } from '@salpim/contract/facilities';
import { MAX_FACILITY_RESULTS, type FacilitySearchQuery } from '@salpim/contract/facility-query';
import { DEFAULT_CENTER, getBoxCenter, getEnclosingRadiusM } from '@salpim/domain/distance';
import type { Coordinates } from '@salpim/domain/facility';
import type { Language } from '@salpim/domain/language';
import type { SerializedJson } from '../../common/response';
import type { Services } from '../../common/services';
import { findNamedAreas } from './areas.service';
import { createHoursFilter } from './hours-filter';
import { parseNamePattern } from './search-index/name-index';
import { findNearest, listNearestFacilities } from './search-index/nearest';
import { planQuery } from './search-index/query-plan';
import { listRequiredTags } from './search-index/tags';
import { serializeSearchResponse } from './search-response';

const MAX_FARTHER_RESULTS = 20;

export function getSearchCenter({ lat, lng, bbox }: Partial<FacilitySearchQuery>): Coordinates {
  if (lat !== undefined && lng !== undefined) return { lat, lng };
  return bbox ? getBoxCenter(bbox) : DEFAULT_CENTER;
}

/** A query with a position of its own keeps it, so that the user can choose among the areas. */
function centerOnArea(query: FacilitySearchQuery, area: Area | undefined): FacilitySearchQuery {
  if (!area || query.lat !== undefined || query.bbox) return query;
  return {
    ...query,
    lat: area.lat,
    lng: area.lng,
    q: undefined,
    specialty: query.specialty ?? area.specialty,
  };
}

export function searchFacilities(
  { facilityCatalog, clock }: Services,
  requestQuery: FacilitySearchQuery,
  language: Language,
): SerializedJson {
  const snapshot = facilityCatalog.getSnapshot();
  const { index, terms, holidays } = snapshot;
  const { q, kind, bbox } = requestQuery;
  const textSpecialty = q && kind !== 'pharmacy' ? terms.findSpecialty(q) : undefined;
  const matchedAreas = q ? findNamedAreas(snapshot, q, language) : [];
  const query = textSpecialty ? requestQuery : centerOnArea(requestQuery, matchedAreas[0]);

  const name = query.q ? parseNamePattern(query.q) : undefined;
  const tags = listRequiredTags(query, textSpecialty);
  const center = getSearchCenter(query);
  const radiusM = bbox ? getEnclosingRadiusM(center, bbox) : query.radiusKm * 1000;
  const checkHours = createHoursFilter(query, clock.now(), holidays);

  const { neighbors, isTruncated, unlistedHoursCount } = findNearest(
    planQuery(index, { tags, name, textSpecialty }),
    { center, radiusM, bbox, checkHours, limit: MAX_FACILITY_RESULTS },
  );
  const nationwideQuery = { center, checkHours, limit: MAX_FARTHER_RESULTS };
  const fartherItems =
    name && neighbors.length === 0
      ? listNearestFacilities(planQuery(index, { tags, name }), nationwideQuery)
      : [];

  return serializeSearchResponse(index.table, neighbors, {
    isTruncated,
    unlistedHoursCount,
    matchedSpecialty: textSpecialty ?? null,
    matchedAreas,
    fartherItems,
  });
}
