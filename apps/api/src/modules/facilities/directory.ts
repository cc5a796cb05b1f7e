import type { DirectoryQuery, Facility, GeneralHospital } from '@salpim/contract/facilities';
import { parseAddress } from '@salpim/domain/address';
import type { TermDictionary } from '@salpim/domain/medical-terms';
import { REGION_NAMES, REGIONS } from '@salpim/domain/regions';
import { toSearchKey } from '@salpim/domain/text';
import { romanize } from 'es-hangul';
import { toFacilitySummary } from './facility-views';
import type { IndexEntry } from './search-index/index-entry';
import { matchesName, parseNamePattern } from './search-index/name-index';

/** A general or advanced hospital in the national directory. */
export interface DirectoryEntry extends Pick<IndexEntry, 'nameKeys' | 'tags'> {
  hospital: GeneralHospital;
  /** Searchable text other than the Korean name. */
  searchKeys: string[];
}

export function createDirectoryEntry(
  { nameKeys, tags }: IndexEntry,
  facility: Facility,
): DirectoryEntry {
  const { name, address, bedCount, departments } = facility;
  const { region, district } = parseAddress(address);
  const regionNames = region ? Object.values(REGION_NAMES[region]) : [];
  const romanizedNames = [romanize(name), romanize(district ?? '')];
  return {
    hospital: { ...toFacilitySummary(facility), region, bedCount, departments },
    nameKeys,
    tags,
    searchKeys: [address, ...departments, ...regionNames, ...romanizedNames].map(toSearchKey),
  };
}

function getRegionOrder({ region }: GeneralHospital): number {
  return region ? REGIONS.indexOf(region) : REGIONS.length;
}

/** Sorts by region and then by bed count, descending. Ties keep their id order. */
export function sortDirectory(directory: DirectoryEntry[]): DirectoryEntry[] {
  return directory.toSorted(
    ({ hospital: first }, { hospital: second }) =>
      getRegionOrder(first) - getRegionOrder(second) ||
      (second.bedCount ?? 0) - (first.bedCount ?? 0),
  );
}

function searchDirectory(directory: DirectoryEntry[], terms: TermDictionary, text: string) {
  const pattern = parseNamePattern(text);
  const specialty = terms.findSpecialty(text);
  return directory
    .filter(
      ({ nameKeys, tags, searchKeys }) =>
        matchesName(nameKeys, pattern) ||
        searchKeys.some((key) => key.includes(pattern.key)) ||
        (specialty && tags.has(`specialty:${specialty}`)),
    )
    .map((entry) => entry.hospital);
}

export function getDirectoryPage(
  directory: DirectoryEntry[],
  terms: TermDictionary,
  query: DirectoryQuery,
) {
  const matches = searchDirectory(directory, terms, query.q ?? '');
  const regionCounts = REGIONS.map((region) => ({
    region,
    count: matches.filter((hospital) => hospital.region === region).length,
  }));
  const hospitals = matches.filter(({ region }) => !query.region || region === query.region);
  const startIndex = Number(query.cursor ?? 0);
  const endIndex = startIndex + query.limit;
  return {
    items: hospitals.slice(startIndex, endIndex),
    nextCursor: endIndex < hospitals.length ? String(endIndex) : undefined,
    totalCount: hospitals.length,
    regions: regionCounts.filter(({ count }) => count > 0),
  };
}
