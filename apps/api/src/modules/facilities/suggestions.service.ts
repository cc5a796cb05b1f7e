import type { FacilityResult, Suggestion } from '@salpim/contract/facilities';
import type { NameQuery } from '@salpim/contract/facility-query';
import type { Language } from '@salpim/domain/language';
import type { Services } from '../../common/services';
import { findNamedAreas, searchAreas } from './areas.service';
import type { CatalogSnapshot } from './facility-catalog';
import { parseNamePattern } from './search-index/name-index';
import { listNearestFacilities } from './search-index/nearest';
import { planQuery } from './search-index/query-plan';
import { listRequiredTags } from './search-index/tags';
import { getSearchCenter } from './search.service';

const MAX_TERM_SUGGESTIONS = 4;
const MAX_PARTIAL_AREA_SUGGESTIONS = 5;

// While a syllable is being typed, the text ends with its first consonant, as in "서울ㄷ".
const INCOMPLETE_SYLLABLE_PATTERN = /(?<=[가-힣] ?)[ㄱ-ㅎ]$/;

/** Finds facilities anywhere in the country: exact names first, then the rest, each by distance. */
export function lookupFacilities(
  { facilityCatalog }: Services,
  query: NameQuery,
): FacilityResult[] {
  const name = parseNamePattern(query.q);
  if (!name.key) return [];
  const { index } = facilityCatalog.getSnapshot();
  const tags = listRequiredTags(query);
  const nearestQuery = { center: getSearchCenter(query), limit: query.limit };

  const exactPlan = planQuery(index, { tags, name: { type: 'exact', key: name.key } });
  const exactMatches = listNearestFacilities(exactPlan, nearestQuery);
  const otherMatches = listNearestFacilities(planQuery(index, { tags, name }), nearestQuery).filter(
    ({ id }) => !exactMatches.some((match) => match.id === id),
  );
  return [...exactMatches, ...otherMatches].slice(0, query.limit);
}

/** Every exact match is suggested, so that each area with a repeated name can be chosen. */
function suggestAreas(snapshot: CatalogSnapshot, q: string, language: Language) {
  const exactAreas = findNamedAreas(snapshot, q, language);
  const bestAreas = searchAreas(snapshot, { q }, language).slice(0, MAX_PARTIAL_AREA_SUGGESTIONS);
  return exactAreas.length > bestAreas.length ? exactAreas : bestAreas;
}

export function listSuggestions(
  services: Services,
  query: NameQuery,
  language: Language,
): Suggestion[] {
  const q = query.q.replace(INCOMPLETE_SYLLABLE_PATTERN, '');
  const snapshot = services.facilityCatalog.getSnapshot();
  const terms = query.kind === 'pharmacy' ? [] : snapshot.terms.suggestTerms(q);
  const facilities = lookupFacilities(services, { ...query, q });
  return [
    ...terms
      .slice(0, MAX_TERM_SUGGESTIONS)
      .map(({ type, name, specialty }) => ({ type, label: name[language], specialty })),
    ...suggestAreas(snapshot, q, language),
    ...facilities.map((facility) => ({ type: 'facility' as const, ...facility })),
  ];
}
