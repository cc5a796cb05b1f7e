import type { Facility, FacilitySummary } from '@salpim/contract/facilities';
import { getKoreaMinuteOfDay, MINUTE_MS } from '@salpim/domain/korea-time';
import type { TFunction } from 'i18next';
import type { IconName } from '../../components/ui/Icon';
import { formatNumber } from '../../lib/format';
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
