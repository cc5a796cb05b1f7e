import type { FacilitySummary } from '@salpim/contract/facilities';
import { toUnitVector, type UnitVector } from './chord';
import type { IndexedHours, IndexEntry } from './index-entry';
import type { NameKeys } from './name-index';
import type { Tag } from './tags';

/**
 * Stores index entries by column. Nearby facilities are appended together, so a search reads
 * contiguous memory, which is several times faster than visiting an object for each facility.
 */
export class FacilityTable {
  private readonly ids: number[] = [];
  private readonly lats: number[] = [];
  private readonly lngs: number[] = [];
  /** Three components for each row. */
  private readonly unitVectors: number[] = [];
  private readonly tags: ReadonlySet<Tag>[] = [];
  private readonly hours: IndexedHours[] = [];
  private readonly nameKeys: NameKeys[] = [];
  private readonly summaryOffsets = [0];
  private readonly summaries: Buffer;

  constructor(summaryByteCount: number) {
    this.summaries = Buffer.alloc(summaryByteCount);
  }

  /** Returns the number of the new row. */
  appendRow(entry: IndexEntry): number {
    const row = this.ids.length;
    const { x, y, z } = toUnitVector(entry);
    const summaryOffset = this.getSummaryOffset(row);
    this.ids.push(entry.id);
    this.lats.push(entry.lat);
    this.lngs.push(entry.lng);
    this.unitVectors.push(x, y, z);
    this.tags.push(entry.tags);
    this.hours.push(entry.hours);
    this.nameKeys.push(entry.nameKeys);
    this.summaries.set(entry.summaryJson, summaryOffset);
    this.summaryOffsets.push(summaryOffset + entry.summaryJson.length);
    return row;
  }

  getId(row: number): number {
    return this.ids[row] as number;
  }

  getLat(row: number): number {
    return this.lats[row] as number;
  }

  getLng(row: number): number {
    return this.lngs[row] as number;
  }

  getTags(row: number): ReadonlySet<Tag> {
    return this.tags[row] as ReadonlySet<Tag>;
  }

  getHours(row: number): IndexedHours {
    return this.hours[row] as IndexedHours;
  }

  getNameKeys(row: number): NameKeys {
    return this.nameKeys[row] as NameKeys;
  }

  getSquaredChord(row: number, origin: UnitVector): number {
    const x = (this.unitVectors[3 * row] as number) - origin.x;
    const y = (this.unitVectors[3 * row + 1] as number) - origin.y;
    const z = (this.unitVectors[3 * row + 2] as number) - origin.z;
    return x * x + y * y + z * z;
  }

  getSummary(row: number): FacilitySummary {
    const json = this.summaries.toString(
      'utf8',
      this.getSummaryOffset(row),
      this.getSummaryOffset(row + 1),
    );
    return JSON.parse(json) as FacilitySummary;
  }

  getSummaryByteCount(row: number): number {
    return this.getSummaryOffset(row + 1) - this.getSummaryOffset(row);
  }

  /** Copies the summary's JSON into `target` and returns the number of bytes copied. */
  copySummary(row: number, target: Buffer, targetOffset: number): number {
    return this.summaries.copy(
      target,
      targetOffset,
      this.getSummaryOffset(row),
      this.getSummaryOffset(row + 1),
    );
  }

  private getSummaryOffset(row: number): number {
    return this.summaryOffsets[row] as number;
  }
}
