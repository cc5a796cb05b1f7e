import { MAX_FACILITY_RESULTS, type FacilitySearchQuery } from '@salpim/contract/facility-query';
import {
  DEFAULT_CENTER,
  getBoxCenter,
  getEnclosingRadiusM,
  isInsideBox,
} from '@salpim/domain/distance';
import type { Coordinates } from '@salpim/domain/facility';
import type { Language } from '@salpim/domain/language';
import type { SerializedJson } from '../../common/response';
import type { Services } from '../../common/services';
import { findNamedAreas } from './areas.service';
import { createHoursFilter, hasHoursFilter } from './hours-filter';
import { toFacilityResult, type IndexEntry } from './search-index/index-entry';
import { parseNamePattern } from './search-index/name-index';
import { planQuery } from './search-index/query-plan';
import type { Circle } from './search-index/spatial-index';
import { listRequiredTags } from './search-index/tags';
import { serializeSearchResponse } from './search-response';

const MAX_FARTHER_RESULTS = 20;

export function getSearchCenter({ lat, lng, bbox }: Partial<FacilitySearchQuery>): Coordinates {
  if (lat !== undefined && lng !== undefined) return { lat, lng };
  return bbox ? getBoxCenter(bbox) : DEFAULT_CENTER;
}

function getSearchCircle(query: FacilitySearchQuery): Circle {
  const center = getSearchCenter(query);
  const radiusM = query.bbox ? getEnclosingRadiusM(center, query.bbox) : query.radiusKm * 1000;
  return { center, radiusM };
}

export function searchFacilities(
  { facilityCatalog, clock }: Services,
  query: FacilitySearchQuery,
  language: Language,
): SerializedJson {
  const { q, kind, bbox } = query;
  const snapshot = facilityCatalog.getSnapshot();
  const name = q ? parseNamePattern(q) : undefined;
  const textSpecialty = q && kind !== 'pharmacy' ? snapshot.terms.findSpecialty(q) : undefined;
  const tags = listRequiredTags(query, textSpecialty);
  const circle = getSearchCircle(query);
  const checkHours = createHoursFilter(query, clock.now(), snapshot.holidays);
  const { spatialIndex, isMatch } = planQuery(snapshot.index, { tags, name, textSpecialty });
  const isCandidate = (entry: IndexEntry) => (!bbox || isInsideBox(entry, bbox)) && isMatch(entry);

  const matches = spatialIndex.findNearest(
    circle,
    MAX_FACILITY_RESULTS + 1,
    (entry) => isCandidate(entry) && checkHours(entry) === 'open',
  );
  const results = matches.slice(0, MAX_FACILITY_RESULTS);
  const isTruncated = matches.length > results.length;

  function countUnlistedHours(): number {
    // Past the last result of a truncated list, a facility is omitted whatever its hours.
    const lastResult = isTruncated ? results.at(-1) : undefined;
    return spatialIndex.countWithin(
      { center: circle.center, radiusM: lastResult?.distanceM ?? circle.radiusM },
      (entry) => isCandidate(entry) && checkHours(entry) === 'unlisted',
    );
  }

  function findFartherItems() {
    const namePlan = planQuery(snapshot.index, { tags, name });
    const neighbors = namePlan.spatialIndex.findNearest(
      { center: circle.center, radiusM: Infinity },
      MAX_FARTHER_RESULTS,
      (entry) => namePlan.isMatch(entry) && checkHours(entry) === 'open',
    );
    return neighbors.map(toFacilityResult);
  }

  return serializeSearchResponse(results, {
    isTruncated,
    unlistedHoursCount: hasHoursFilter(query) ? countUnlistedHours() : 0,
    matchedSpecialty: textSpecialty ?? null,
    matchedAreas: q ? findNamedAreas(snapshot, q, language) : [],
    fartherItems: name && results.length === 0 ? findFartherItems() : [],
  });
}
