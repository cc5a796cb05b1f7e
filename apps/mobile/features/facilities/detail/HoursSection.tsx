import type { Facility, FacilitySummary } from '@salpim/contract/facilities';
import { getCalendarTime, getWeekdayRanges } from '@salpim/domain/opening-hours';
import { decodeSchedule } from '@salpim/domain/schedule-codec';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../../../components/ui/Notice';
import { Section } from '../../../components/ui/Section';
import { formatWeekday } from '../../../lib/format';
import { useLanguage } from '../../../lib/i18n';
import { useNow } from '../../../lib/use-now';
import { useHolidayDates } from '../queries';
import { HoursRow } from './HoursRow';

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];
const NOTE_FIELDS = ['lunchNote', 'sundayNote', 'holidayNote'] as const;

export function HoursSection({ facility }: { facility: FacilitySummary & Partial<Facility> }) {
  const { t } = useTranslation('facilities');
  const language = useLanguage();
  const { today } = getCalendarTime(useNow(), useHolidayDates());
  const schedule = decodeSchedule(facility.encodedSchedule);
  const { holidayHours } = schedule;
  const usesHolidayHours = today.isHoliday && holidayHours !== null;
  const notes = NOTE_FIELDS.filter((field) => facility[field]).map(
    (field) => `${t(`detail.${field}`)}: ${facility[field]}`,
  );

  return (
    <Section title={t('detail.hours')}>
      {today.isHoliday && !usesHolidayHours && schedule.hours.length > 0 && (
        <Notice tone="amber" icon="calendar" message={t('holidayNotice')} />
      )}
      {schedule.hours.length > 0 || holidayHours?.length ? (
        <View role="list">
          {WEEKDAYS_FROM_MONDAY.map((weekday) => (
            <HoursRow
              key={weekday}
              dayName={formatWeekday(weekday, language, 'wide')}
              ranges={getWeekdayRanges(schedule, weekday)}
              isToday={weekday === today.weekday && !usesHolidayHours}
            />
          ))}
          {holidayHours && (
            <HoursRow
              dayName={t('detail.holidays')}
              ranges={holidayHours}
              isToday={usesHolidayHours}
            />
          )}
        </View>
      ) : (
        <Notice tone="amber" icon="time" message={t('state.unlisted')} />
      )}
      {notes.length > 0 && <Notice tone="neutral" message={notes.join('\n')} />}
    </Section>
  );
}
