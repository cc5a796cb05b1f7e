export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Korea has no daylight saving time, so a fixed offset is exact and needs no time zone database.
const KOREA_OFFSET_MS = 9 * HOUR_MS;

/** A calendar date in YYYY-MM-DD format. */
export type IsoDate = string;

export function getKoreaDate(instant: Date): IsoDate {
  return new Date(instant.getTime() + KOREA_OFFSET_MS).toISOString().slice(0, 10);
}

export function getKoreaDayStart(date: IsoDate): Date {
  return new Date(Date.parse(date) - KOREA_OFFSET_MS);
}

export function getKoreaMinuteOfDay(instant: Date): number {
  const shifted = new Date(instant.getTime() + KOREA_OFFSET_MS);
  return shifted.getUTCHours() * 60 + shifted.getUTCMinutes();
}

export function addDaysToDate(date: IsoDate, dayCount: number): IsoDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: IsoDate): number {
  return new Date(date).getUTCDay();
}

export function getLatestDate(dates: (IsoDate | null | undefined)[]): IsoDate | null {
  return dates.filter(Boolean).sort().at(-1) ?? null;
}

/** Converts an "HH:mm" time to minutes since midnight. */
export function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}
