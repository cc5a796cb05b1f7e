import type { FacilitySearchQuery } from '@salpim/contract/facility-query';
import {
  getCalendarTime,
  getOpenStatus,
  isWeekdayListed,
  SUNDAY,
  type HolidayDates,
} from '@salpim/domain/opening-hours';
import type { IndexEntry } from './search-index/index-entry';

/** `unlisted`: no listed hours exclude the facility, but some that a filter needs are missing. */
type HoursFilter = (entry: IndexEntry) => 'open' | 'closed' | 'unlisted';

export function hasHoursFilter({ sundayOpen, openNow, openAt }: FacilitySearchQuery): boolean {
  return Boolean(sundayOpen || openNow || openAt);
}

/** Combines `sundayOpen`, `openNow` and `openAt`. With none of them, every facility is `open`. */
export function createHoursFilter(
  { sundayOpen, openNow, openAt }: FacilitySearchQuery,
  now: Date,
  holidays: HolidayDates,
): HoursFilter {
  const instants = openNow ? [now] : [];
  if (openAt) instants.push(new Date(openAt));
  const calendarTimes = instants.map((instant) => getCalendarTime(instant, holidays));

  return (entry) => {
    let isUnlisted = false;
    if (sundayOpen && !entry.sundayOpen) {
      if (isWeekdayListed(entry.schedule, SUNDAY)) return 'closed';
      isUnlisted = true;
    }
    for (const calendarTime of calendarTimes) {
      const status = getOpenStatus(entry.schedule, calendarTime);
      if (status === 'closed') return 'closed';
      if (status === 'unlisted') isUnlisted = true;
    }
    return isUnlisted ? 'unlisted' : 'open';
  };
}
