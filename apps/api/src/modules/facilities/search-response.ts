import type { FacilitySearchResponse } from '@salpim/contract/facilities';
import { SerializedJson } from '../../common/response';
import type { Neighbor } from './search-index/index-entry';

const ITEMS_START = '{"items":[';
const MAX_ITEM_END_LENGTH = ',"distanceM":20015087},'.length;

/** Serialises a response by copying each entry's stored JSON, which avoids encoding it again. */
export function serializeSearchResponse(
  neighbors: Neighbor[],
  otherFields: Omit<FacilitySearchResponse, 'items'>,
): SerializedJson {
  const responseEnd = `],${JSON.stringify(otherFields).slice('{'.length)}`;
  const capacity = neighbors.reduce(
    (byteCount, { entry }) => byteCount + entry.summaryJson.length + MAX_ITEM_END_LENGTH,
    ITEMS_START.length + Buffer.byteLength(responseEnd),
  );

  const buffer = Buffer.allocUnsafe(capacity);
  let offset = buffer.write(ITEMS_START);
  for (const [index, { entry, distanceM }] of neighbors.entries()) {
    buffer.set(entry.summaryJson, offset);
    // The distance field overwrites the summary's closing brace.
    offset += entry.summaryJson.length - '}'.length;
    const separator = index < neighbors.length - 1 ? ',' : '';
    offset += buffer.write(`,"distanceM":${Math.round(distanceM)}}${separator}`, offset, 'ascii');
  }
  offset += buffer.write(responseEnd, offset);
  return new SerializedJson(buffer.subarray(0, offset));
}
