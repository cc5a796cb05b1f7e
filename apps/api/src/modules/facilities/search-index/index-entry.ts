import type { Facility, FacilityResult, FacilitySummary } from '@salpim/contract/facilities';
import type { Coordinates, OpeningSchedule } from '@salpim/domain/facility';
import { decodeSchedule } from '@salpim/domain/schedule-codec';
import { toSearchKey } from '@salpim/domain/text';
import { getChoseong } from 'es-hangul';
import { toFacilitySummary } from '../facility-views';
import { getOrCreate } from '../maps';
import { listFacilityTags, type Tag } from './tags';

/** What the index keeps of one facility. */
export interface IndexEntry extends Coordinates {
  id: number;
  tags: ReadonlySet<Tag>;
  schedule: OpeningSchedule;
  sundayOpen: boolean;
  nameKey: string;
  nameInitials: string;
  /** The `FacilitySummary` as UTF-8 JSON. */
  summaryJson: Buffer;
}

export type EntryPredicate = (entry: IndexEntry) => boolean;

export interface Neighbor {
  entry: IndexEntry;
  distanceM: number;
}

/** Returns a factory whose entries share equal tag sets and schedules, to save memory. */
export function createEntryFactory() {
  const tagSets = new Map<string, ReadonlySet<Tag>>();
  const schedules = new Map<string | undefined, OpeningSchedule>();

  return function createEntry(facility: Facility): IndexEntry {
    const { encodedSchedule } = facility;
    const tags = listFacilityTags(facility);
    const nameKey = toSearchKey(facility.name);
    return {
      id: Number(facility.id),
      lat: facility.lat,
      lng: facility.lng,
      tags: getOrCreate(tagSets, tags.join(), () => new Set(tags)),
      schedule: getOrCreate(schedules, encodedSchedule, () => decodeSchedule(encodedSchedule)),
      sundayOpen: facility.sundayOpen,
      nameKey,
      nameInitials: getChoseong(nameKey),
      summaryJson: Buffer.from(JSON.stringify(toFacilitySummary(facility))),
    };
  };
}

export function parseSummary(entry: IndexEntry): FacilitySummary {
  return JSON.parse(entry.summaryJson.toString()) as FacilitySummary;
}

export function toFacilityResult({ entry, distanceM }: Neighbor): FacilityResult {
  return { ...parseSummary(entry), distanceM: Math.round(distanceM) };
}
