import type { Specialty } from '@salpim/domain/specialties';
import type { SearchIndex } from './build-index';
import type { EntryPredicate } from './index-entry';
import { matchesName, type NamePattern } from './name-index';
import { createLinearIndex, type SpatialIndex } from './spatial-index';
import type { Tag } from './tags';

interface Criteria {
  /** At least one. */
  tags: Tag[];
  name?: NamePattern;
  /** Facilities that list this specialty match whatever their name. */
  textSpecialty?: Specialty;
}

interface QueryPlan {
  spatialIndex: SpatialIndex;
  /** Tests the criteria that membership of `spatialIndex` does not imply. */
  isMatch: EntryPredicate;
}

// A tree search visits roughly this share of its entries when few of them match.
const MAX_LINEAR_SCAN_RATIO = 0.03;
const EMPTY_INDEX = createLinearIndex([]);

function createPredicate({ tags, name, textSpecialty }: Criteria): EntryPredicate {
  const textTag = textSpecialty && (`specialty:${textSpecialty}` as const);
  return (entry) => {
    for (const tag of tags) if (!entry.tags.has(tag)) return false;
    if (textTag && entry.tags.has(textTag)) return true;
    return !name || matchesName(entry, name);
  };
}

/** Chooses the smallest set of entries that contains every match. */
export function planQuery(index: SearchIndex, criteria: Criteria): QueryPlan {
  const { tags, name, textSpecialty } = criteria;
  const getTagIndex = (tag: Tag) => index.spatialIndexes.get(tag) ?? EMPTY_INDEX;
  const rarestTag = tags.reduce((rarest, tag) =>
    getTagIndex(tag).size < getTagIndex(rarest).size ? tag : rarest,
  );
  const spatialIndex = getTagIndex(rarestTag);

  if (name && !textSpecialty) {
    const candidates = index.names.listCandidates(name);
    if (candidates.length <= spatialIndex.size * MAX_LINEAR_SCAN_RATIO) {
      return { spatialIndex: createLinearIndex(candidates), isMatch: createPredicate(criteria) };
    }
  }
  const otherTags = tags.filter((tag) => tag !== rarestTag);
  return { spatialIndex, isMatch: createPredicate({ ...criteria, tags: otherTags }) };
}
