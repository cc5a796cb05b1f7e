import { isInsideBox, type BoundingBox } from '@salpim/domain/distance';
import { toTermKey } from '@salpim/domain/medical-terms';
import { addToGroup } from '../maps';
import type { AreaEntry } from './area-entry';

// A region, a city and a district.
const MAX_PARENT_COUNT = 3;
const MAX_KEY_LENGTH = 40;

/** Addresses use legal neighbourhoods (역삼동), which numbered administrative ones (역삼1동) divide. */
function toAreaKey(text: string): string {
  return toTermKey(text).replace(/\d+(동|dong)$/, '$1');
}

/** Whether `text` is a concatenation of at most `maxCount` of `keys`. */
function isComposedOf(text: string, keys: string[], maxCount: number): boolean {
  if (text === '') return true;
  return (
    maxCount > 0 &&
    keys.some(
      (key) => text.startsWith(key) && isComposedOf(text.slice(key.length), keys, maxCount - 1),
    )
  );
}

function sortByWeight(areas: Iterable<AreaEntry>): AreaEntry[] {
  return [...areas].sort((first, second) => second.weight - first.weight);
}

export function createAreaIndex() {
  const areas: AreaEntry[] = [];
  const areasByKey = new Map<string, AreaEntry[]>();
  const areasByPrefix = new Map<string, AreaEntry[]>();

  function addArea(area: AreaEntry): void {
    areas.push(area);
    for (const key of area.keys) {
      addToGroup(areasByKey, key, area);
      for (let length = 1; length <= Math.min(key.length, MAX_KEY_LENGTH); length++) {
        addToGroup(areasByPrefix, key.slice(0, length), area);
      }
    }
  }

  /** Finds the areas for which one part of `text` is in `lookup` and the rest names their parents. */
  function findMatches(text: string, lookup: Map<string, AreaEntry[]>): AreaEntry[] {
    const textKey = toAreaKey(text);
    const isKorean = /[가-힣]/.test(textKey);
    const matches = new Set<AreaEntry>();
    for (let start = 0; start < textKey.length; start++) {
      for (let end = start + 1; end <= textKey.length; end++) {
        const part = textKey.slice(start, end);
        if (!areasByPrefix.has(part)) break;
        // Korean names the parents first, and one syllable after them is too weak a match.
        if (isKorean && (end < textKey.length || (start > 0 && part.length === 1))) continue;
        const rest = textKey.slice(0, start) + textKey.slice(end);
        for (const area of lookup.get(part) ?? []) {
          if (isComposedOf(rest, area.parentKeys, MAX_PARENT_COUNT)) matches.add(area);
        }
      }
    }
    return sortByWeight(matches);
  }

  return {
    addArea,
    findExactMatches: (text: string) => findMatches(text, areasByKey),

    /** Returns exact matches, then prefix matches. */
    searchAreas: (text: string) => [
      ...new Set([...findMatches(text, areasByKey), ...findMatches(text, areasByPrefix)]),
    ],

    /** Returns the neighbourhoods and stations in `box`, largest first. */
    listInsideBox: (box: BoundingBox) =>
      sortByWeight(areas.filter((area) => !area.hasSubareas && isInsideBox(area, box))),
  };
}

export type AreaIndex = ReturnType<typeof createAreaIndex>;
