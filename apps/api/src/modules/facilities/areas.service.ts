import type { Area } from '@salpim/contract/facilities';
import type { AreaQuery } from '@salpim/contract/facility-query';
import { isInsideBox } from '@salpim/domain/distance';
import type { Language } from '@salpim/domain/language';
import { toArea } from './areas/area-entry';
import type { CatalogSnapshot } from './facility-catalog';

const MAX_AREA_RESULTS = 40;

export function searchAreas(
  { index }: CatalogSnapshot,
  { q, bbox }: AreaQuery,
  language: Language,
): Area[] {
  const areas = bbox && !q ? index.areas.listInsideBox(bbox) : index.areas.searchAreas(q);
  return areas
    .filter((area) => !bbox || isInsideBox(area, bbox))
    .slice(0, MAX_AREA_RESULTS)
    .map((area) => toArea(area, language));
}

/** Returns the areas that `text` names in full, alone or before a specialty ("역삼동 소아과"). */
export function findNamedAreas(
  { index, terms }: CatalogSnapshot,
  text: string,
  language: Language,
): Area[] {
  const words = text.split(/\s+/);
  for (let wordCount = words.length; wordCount > 0; wordCount--) {
    const specialty = terms.findSpecialty(words.slice(wordCount).join(' '));
    if (!specialty && wordCount < words.length) continue;
    const areas = index.areas.findExactMatches(words.slice(0, wordCount).join(' '));
    if (areas.length === 0) continue;
    return areas
      .slice(0, MAX_AREA_RESULTS)
      .map((area) => ({ ...toArea(area, language), specialty }));
  }
  return [];
}
