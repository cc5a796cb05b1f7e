import type { Facility } from '@salpim/contract/facilities';
import type { Coordinates, TimeRange } from '@salpim/domain/facility';
import { groupRangesByDay, type RangesByDay } from '@salpim/domain/opening-hours';
import { toSearchKey } from '@salpim/domain/text';
import { getChoseong } from 'es-hangul';
import { toFacilitySummary } from '../facility-views';
import { getOrCreate } from '../maps';
import type { NameKeys } from './name-index';
import { listFacilityTags, type Tag } from './tags';

export interface IndexedHours {
  rangesByDay: RangesByDay;
  sundayOpen: boolean;
}

/** What the index keeps of one facility. */
export interface IndexEntry extends Coordinates {
  id: number;
  tags: ReadonlySet<Tag>;
  hours: IndexedHours;
  nameKeys: NameKeys;
  /** The `FacilitySummary` as UTF-8 JSON. */
  summaryJson: Buffer;
}

/** Returns a factory whose entries share equal tags and hours, which keeps them in the CPU cache. */
export function createEntryFactory() {
  const sharedTags = new Map<string, ReadonlySet<Tag>>();
  const sharedHours = new Map<string, IndexedHours>();
  const sharedRanges = new Map<string, TimeRange[]>();

  function shareRanges(ranges: TimeRange[]): TimeRange[] {
    return getOrCreate(
      sharedRanges,
      ranges.map(({ open, close }) => open + close).join(),
      () => ranges,
    );
  }

  function shareHours(facility: Facility): IndexedHours {
    const { encodedSchedule, sundayOpen } = facility;
    return getOrCreate(sharedHours, `${encodedSchedule} ${sundayOpen}`, () => ({
      rangesByDay: groupRangesByDay(facility).map((ranges) => ranges && shareRanges(ranges)),
      sundayOpen,
    }));
  }

  return function createEntry(facility: Facility): IndexEntry {
    const tags = listFacilityTags(facility);
    const nameKey = toSearchKey(facility.name);
    return {
      id: Number(facility.id),
      lat: facility.lat,
      lng: facility.lng,
      tags: getOrCreate(sharedTags, tags.join(), () => new Set(tags)),
      hours: shareHours(facility),
      nameKeys: { text: nameKey, initials: getChoseong(nameKey) },
      summaryJson: Buffer.from(JSON.stringify(toFacilitySummary(facility))),
    };
  };
}
