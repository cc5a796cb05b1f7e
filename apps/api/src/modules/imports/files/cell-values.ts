import type { Coordinates } from '@salpim/domain/facility';
import { addDaysToDate, type IsoDate } from '@salpim/domain/korea-time';
import { isExists } from 'date-fns/isExists';

const INTEGER_PATTERN = /^(\d{1,15}|\d{1,3}(?:[,.' ]\d{3}){1,4})(?:[.,]00?)?$/;
const DATE_PATTERN = /^((?:19|20)\d\d)(?:[-./년] ?(\d\d?)[-./월] ?(\d\d?)(?!\d)|(\d\d)(\d\d))/;
const SERIAL_DATE_PATTERN = /^\d{5}(\.\d+)?$/;
const SPREADSHEET_EPOCH = '1899-12-30';
const NAME_DATE_PATTERN =
  /(?<![\da-z])(20\d\d)(?:[-._년] ?(\d\d?)(?:[-._월] ?(\d\d?))?|(\d\d)(\d\d)?)(?![\da-z])/i;

/** Reads a non-negative integer, also as a spreadsheet formats it: "1,830" or "900.0". */
export function parseInteger(text: string): number | undefined {
  const digits = INTEGER_PATTERN.exec(text.normalize('NFKC'))?.[1];
  return digits === undefined ? undefined : Number(digits.replace(/\D/g, ''));
}

/** Returns undefined unless the point is within Korea's bounding box. */
export function parseCoordinates(latText: string, lngText: string): Coordinates | undefined {
  // Seven decimals are about 1 cm, and survive a spreadsheet's rounding to 15 digits.
  const parseDegrees = (text: string) =>
    Number(Number(text.normalize('NFKC').replace(',', '.')).toFixed(7));
  const lat = parseDegrees(latText);
  const lng = parseDegrees(lngText);
  return lat >= 33 && lat <= 39 && lng >= 124 && lng <= 132 ? { lat, lng } : undefined;
}

function toIsoDate(match: RegExpExecArray | null): IsoDate | undefined {
  const [year, month, day = '1'] = match?.slice(1).filter(Boolean) ?? [];
  if (!year || !month || !isExists(Number(year), Number(month) - 1, Number(day))) return undefined;
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** Reads a year-first date or a spreadsheet's serial number. Other orders are ambiguous. */
export function parseDate(text: string): IsoDate | undefined {
  if (SERIAL_DATE_PATTERN.test(text))
    return addDaysToDate(SPREADSHEET_EPOCH, Math.floor(Number(text)));
  return toIsoDate(DATE_PATTERN.exec(text));
}

/** Finds "2026.3.", "2026-03" or "20250717" in a name. A month stands for its first day. */
export function findDateInName(name: string): IsoDate | undefined {
  return toIsoDate(NAME_DATE_PATTERN.exec(name));
}
