import type { FacilitySearchQuery } from '@salpim/contract/facility-query';
import {
  getCalendarTime,
  getOpenStatus,
  SUNDAY,
  type HolidayDates,
} from '@salpim/domain/opening-hours';
import type { IndexedHours } from './search-index/index-entry';

/** `unlisted`: no listed hours exclude the facility, but some that a filter needs are missing. */
export type HoursFilter = (hours: IndexedHours) => 'open' | 'closed' | 'unlisted';

/** Combines `sundayOpen`, `openNow` and `openAt`. Returns undefined when none of them is set. */
export function createHoursFilter(
  { sundayOpen, openNow, openAt }: FacilitySearchQuery,
  now: Date,
  holidays: HolidayDates,
): HoursFilter | undefined {
  if (!sundayOpen && !openNow && !openAt) return undefined;
  const instants = openNow ? [now] : [];
  if (openAt) instants.push(new Date(openAt));
  const calendarTimes = instants.map((instant) => getCalendarTime(instant, holidays));

  return (hours) => {
    let isUnlisted = false;
    if (sundayOpen && !hours.sundayOpen) {
      if (hours.rangesByDay[SUNDAY]) return 'closed';
      isUnlisted = true;
    }
    for (const calendarTime of calendarTimes) {
      const status = getOpenStatus(hours.rangesByDay, calendarTime);
      if (status === 'closed') return 'closed';
      if (status === 'unlisted') isUnlisted = true;
    }
    return isUnlisted ? 'unlisted' : 'open';
  };
}
