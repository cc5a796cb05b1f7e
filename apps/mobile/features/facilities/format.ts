import type { Facility, FacilitySummary } from '@salpim/contract/facilities';
import {
  addDaysToDate,
  getKoreaDate,
  getKoreaMinuteOfDay,
  getWeekday,
  MINUTE_MS,
  type IsoDate,
} from '@salpim/domain/korea-time';
import type { Language } from '@salpim/domain/language';
import { findRegion, REGION_NAMES } from '@salpim/domain/regions';
import type { TFunction } from 'i18next';
import type { IconName } from '../../components/ui/Icon';
import { formatDate, formatNumber, formatWeekday } from '../../lib/format';
import type { Tone } from '../../lib/tokens';

export type FacilityTranslator = TFunction<'facilities'>;

type FacilityType = Pick<FacilitySummary, 'kind' | 'category'>;

export function isGeneralHospital({ category }: FacilityType): boolean {
  return category === 'general' || category === 'advanced';
}

export function getFacilityAppearance(facility: FacilityType): { icon: IconName; tone: Tone } {
  if (facility.kind === 'pharmacy') return { icon: 'bandage', tone: 'mint' };
  return { icon: facility.category === 'clinic' ? 'medkit' : 'business', tone: 'brand' };
}

export function formatFacilityType(
  { kind, category }: FacilityType,
  t: FacilityTranslator,
): string {
  return kind === 'pharmacy' ? t('kind.pharmacy') : t(`category.${category}`);
}

export function joinFacts(facts: (string | false | null | undefined)[], separator = ' · '): string {
  return facts.filter(Boolean).join(separator);
}

export function formatCapacity(
  { bedCount, departments }: Pick<Facility, 'bedCount' | 'departments'>,
  t: FacilityTranslator,
): string {
  return joinFacts([
    !!bedCount && t('bedCount', { count: bedCount, formattedCount: formatNumber(bedCount) }),
    departments.length > 0 && t('departmentCount', { count: departments.length }),
  ]);
}

export function formatDistance(distanceM: number): string {
  const roundedM = Math.round(distanceM / 10) * 10;
  if (roundedM < 1000) return `${roundedM} m`;
  return `${(distanceM / 1000).toFixed(roundedM < 10_000 ? 1 : 0)} km`;
}

/** Returns "HH:mm" in Korea time. */
export function formatKoreaTime(instant: Date): string {
  return new Date(getKoreaMinuteOfDay(instant) * MINUTE_MS).toISOString().slice(11, 16);
}

/** Names the weekday within the coming week, and the date after that. */
export function formatUpcomingDay(date: IsoDate, now: Date, language: Language): string {
  const isWithinWeek = date < addDaysToDate(getKoreaDate(now), 7);
  return isWithinWeek ? formatWeekday(getWeekday(date), language) : formatDate(date, language);
}

/** Shortens the province's name, so that one line reaches the street. */
export function shortenAddress(address: string): string {
  return address.replace(/^\S+/, (firstWord) => {
    const region = findRegion(firstWord);
    return region ? REGION_NAMES[region].ko : firstWord;
  });
}
