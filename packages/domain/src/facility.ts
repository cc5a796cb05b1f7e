export const FACILITY_KINDS = ['hospital', 'pharmacy'] as const;
export type FacilityKind = (typeof FACILITY_KINDS)[number];

export const FACILITY_CATEGORIES = ['clinic', 'hospital', 'general', 'advanced'] as const;
export type FacilityCategory = (typeof FACILITY_CATEGORIES)[number];

export const SCREENINGS = ['liver', 'stomach', 'lung', 'colorectal', 'breast'] as const;
export type Screening = (typeof SCREENINGS)[number];

export interface Coordinates {
  lat: number;
  lng: number;
}

/**
 * A half-open range of "HH:mm" times in Korea time. `close` may be "24:00". A `close` earlier than
 * `open` ends on the next day.
 */
export interface TimeRange {
  open: string;
  close: string;
}

export interface HoursRow extends TimeRange {
  /** 0 is Sunday. */
  weekday: number;
}

export interface OpeningSchedule {
  hours: HoursRow[];
  /** Weekdays with no usable data. Any other weekday without a row in `hours` is closed. */
  unknownWeekdays: number[];
  /** Null when not listed; empty when closed on public holidays. */
  holidayHours: TimeRange[] | null;
}
