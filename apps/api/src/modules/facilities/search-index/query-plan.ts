import type { Specialty } from '@salpim/domain/specialties';
import type { FacilityTable } from './facility-table';
import { matchesName, type NameIndex, type NamePattern } from './name-index';
import { createLinearIndex, type SpatialIndex } from './spatial-index';
import type { Tag } from './tags';

export interface FacilityIndex {
  table: FacilityTable;
  spatialIndexes: Map<Tag, SpatialIndex>;
  names: NameIndex;
}

interface Criteria {
  /** At least one. */
  tags: Tag[];
  name?: NamePattern;
  /** Facilities that list this specialty match whatever their name. */
  textSpecialty?: Specialty;
}

export interface QueryPlan {
  table: FacilityTable;
  spatialIndex: SpatialIndex;
  /** Tests the criteria that membership of `spatialIndex` does not imply. */
  isMatch: (row: number) => boolean;
}

// A tree search visits roughly this share of its rows when few of them match.
const MAX_LINEAR_SCAN_RATIO = 0.02;

function createPredicate(table: FacilityTable, { tags, name, textSpecialty }: Criteria) {
  const textTag = textSpecialty && (`specialty:${textSpecialty}` as const);
  return (row: number): boolean => {
    for (const tag of tags) if (!table.getTags(row).has(tag)) return false;
    if (textTag && table.getTags(row).has(textTag)) return true;
    return !name || matchesName(table.getNameKeys(row), name);
  };
}

/** Chooses the smallest set of rows that contains every match. */
export function planQuery(
  { table, spatialIndexes, names }: FacilityIndex,
  criteria: Criteria,
): QueryPlan {
  const { tags, name, textSpecialty } = criteria;
  const getTagIndex = (tag: Tag) => spatialIndexes.get(tag) ?? createLinearIndex(table, []);
  const rarestTag = tags.reduce((rarest, tag) =>
    getTagIndex(tag).rowCount < getTagIndex(rarest).rowCount ? tag : rarest,
  );
  const spatialIndex = getTagIndex(rarestTag);

  const nameRows = name && !textSpecialty ? names.listCandidateRows(name) : undefined;
  if (nameRows && nameRows.length <= spatialIndex.rowCount * MAX_LINEAR_SCAN_RATIO) {
    return {
      table,
      spatialIndex: createLinearIndex(table, nameRows),
      isMatch: createPredicate(table, criteria),
    };
  }
  const otherTags = tags.filter((tag) => tag !== rarestTag);
  return { table, spatialIndex, isMatch: createPredicate(table, { ...criteria, tags: otherTags }) };
}
