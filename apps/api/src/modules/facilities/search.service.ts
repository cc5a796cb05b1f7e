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

export function searchFacilities(
  { facilityCatalog, clock }: Services,
  query: FacilitySearchQuery,
  language: Language,
): SerializedJson {
  const { q, kind, bbox } = query;
  const snapshot = facilityCatalog.getSnapshot();
  const { index, terms, holidays } = snapshot;
  const name = q ? parseNamePattern(q) : undefined;
  const textSpecialty = q && kind !== 'pharmacy' ? terms.findSpecialty(q) : undefined;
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
    matchedAreas: q ? findNamedAreas(snapshot, q, language) : [],
    fartherItems,
  });
}
