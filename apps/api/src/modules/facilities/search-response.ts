import type { FacilitySearchResponse } from '@salpim/contract/facilities';
import { SerializedJson } from '../../common/response';
import type { FacilityTable } from './search-index/facility-table';
import { getRoundedDistanceM, type Neighbor } from './search-index/nearest';

const ITEMS_START = '{"items":[';
const MAX_ITEM_END_LENGTH = ',"distanceM":20015087},'.length;

/** Serialises a response by copying each row's stored JSON, which avoids encoding it again. */
export function serializeSearchResponse(
  table: FacilityTable,
  neighbors: Neighbor[],
  otherFields: Omit<FacilitySearchResponse, 'items'>,
): SerializedJson {
  const responseEnd = `],${JSON.stringify(otherFields).slice('{'.length)}`;
  const capacity = neighbors.reduce(
    (byteCount, { row }) => byteCount + table.getSummaryByteCount(row) + MAX_ITEM_END_LENGTH,
    ITEMS_START.length + Buffer.byteLength(responseEnd),
  );

  const buffer = Buffer.allocUnsafe(capacity);
  let offset = buffer.write(ITEMS_START);
  for (const [index, neighbor] of neighbors.entries()) {
    // The distance field overwrites the summary's closing brace.
    offset += table.copySummary(neighbor.row, buffer, offset) - '}'.length;
    const separator = index < neighbors.length - 1 ? ',' : '';
    const itemEnd = `,"distanceM":${getRoundedDistanceM(neighbor)}}${separator}`;
    offset += buffer.write(itemEnd, offset, 'ascii');
  }
  offset += buffer.write(responseEnd, offset);
  return new SerializedJson(buffer.subarray(0, offset));
}
