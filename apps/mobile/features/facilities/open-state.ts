import type { FacilitySummary } from '@salpim/contract/facilities';
import type { OpeningSchedule } from '@salpim/domain/facility';
import { addDaysToDate, getKoreaDate, type IsoDate } from '@salpim/domain/korea-time';
import type { Language } from '@salpim/domain/language';
import { getOpenState, type HolidayDates } from '@salpim/domain/opening-hours';
import { decodeSchedule } from '@salpim/domain/schedule-codec';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../lib/i18n';
import type { Tone } from '../../lib/tokens';
import { useNow } from '../../lib/use-now';
import { formatKoreaTime, formatUpcomingDay, type FacilityTranslator } from './format';
import { useHolidayDates } from './queries';

export interface OpenStateLabel {
  text: string;
  tone: Tone;
}

interface LabelContext {
  now: Date;
  /** The instant to describe. */
  at: Date;
  holidays: HolidayDates;
  language: Language;
  t: FacilityTranslator;
}

function formatDayTime(date: IsoDate, time: string, { now, language, t }: LabelContext): string {
  const today = getKoreaDate(now);
  if (date === today) return time;
  if (date === addDaysToDate(today, 1)) return t('state.tomorrowAt', { time });
  return `${formatUpcomingDay(date, now, language)} ${time}`;
}

function formatOpeningTime(instant: Date, context: LabelContext): string {
  return formatDayTime(getKoreaDate(instant), formatKoreaTime(instant), context);
}

function formatClosingTime(instant: Date, context: LabelContext): string {
  if (formatKoreaTime(instant) !== '00:00') return formatOpeningTime(instant, context);
  return formatDayTime(addDaysToDate(getKoreaDate(instant), -1), '24:00', context);
}

export function describeOpenState(
  schedule: OpeningSchedule,
  context: LabelContext,
): OpenStateLabel {
  const { at, holidays, t } = context;
  const state = getOpenState(schedule, at, holidays);
  switch (state.status) {
    case 'unlisted':
      return { text: t('state.unlisted'), tone: 'neutral' };
    case 'holiday-unconfirmed': {
      const isToday = getKoreaDate(at) === getKoreaDate(context.now);
      return { text: t(isToday ? 'state.holidayToday' : 'state.holidayThatDay'), tone: 'amber' };
    }
    case 'open': {
      if (!state.closesAt) return { text: t('state.openAllDay'), tone: 'mint' };
      const time = formatClosingTime(state.closesAt, context);
      return { text: t('state.openUntil', { time }), tone: 'mint' };
    }
    case 'closed': {
      if (!state.opensAt) return { text: t('state.closed'), tone: 'neutral' };
      const time = formatOpeningTime(state.opensAt, context);
      if (getOpenState(schedule, state.opensAt, holidays).status === 'holiday-unconfirmed')
        return { text: t('state.closedUntilHoliday', { time }), tone: 'neutral' };
      return state.isBreak
        ? { text: t('state.breakUntil', { time }), tone: 'amber' }
        : { text: t('state.closedUntil', { time }), tone: 'neutral' };
    }
  }
}

/** Describes a facility now, or at the ISO instant `openAt`. Updates every minute. */
export function useOpenStateLabel(
  facility: FacilitySummary,
  openAt?: string | null,
): OpenStateLabel {
  const { t } = useTranslation('facilities');
  const language = useLanguage();
  const holidays = useHolidayDates();
  const now = useNow();
  if ('closedAt' in facility && facility.closedAt)
    return { text: t('state.permanentlyClosed'), tone: 'rose' };

  const at = openAt ? new Date(openAt) : now;
  const schedule = decodeSchedule(facility.encodedSchedule);
  const label = describeOpenState(schedule, { now, at, holidays, language, t });
  // Listed hours are for outpatients. A bare "Closed" would turn people away from an emergency room.
  return facility.hasEmergencyRoom
    ? { ...label, text: t('state.outpatients', { state: label.text }) }
    : label;
}
