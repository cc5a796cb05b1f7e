import type { FacilitySummary } from '@salpim/contract/facilities';
import type { Language } from '@salpim/domain/language';
import { SPECIALTY_NAMES, type Specialty } from '@salpim/domain/specialties';
import type { Tone } from '../../lib/tokens';
import type { FacilityTranslator } from './format';

export interface FacilityBadge {
  label: string;
  tone: Tone;
}

export function listFeatureBadges(
  facility: FacilitySummary,
  t: FacilityTranslator,
): FacilityBadge[] {
  const badges: FacilityBadge[] = [];
  if (facility.hasEmergencyRoom) badges.push({ label: t('badge.emergencyRoom'), tone: 'rose' });
  if (facility.sundayOpen) badges.push({ label: t('badge.sundayOpen'), tone: 'sky' });
  if (facility.isSample) badges.push({ label: t('badge.sample'), tone: 'neutral' });
  return badges;
}

/** When a specialty is searched, only a specialist in that specialty earns the badge. */
export function listSpecialistBadges(
  { specialists = [] }: FacilitySummary,
  searchedSpecialty: Specialty | null | undefined,
  language: Language,
  t: FacilityTranslator,
): FacilityBadge[] {
  const [first, ...others] = searchedSpecialty
    ? specialists.filter((specialty) => specialty === searchedSpecialty)
    : specialists;
  if (!first) return [];
  const specialty = SPECIALTY_NAMES[first][language];
  const label =
    others.length > 0
      ? t('badge.moreSpecialists', { specialty, otherCount: others.length })
      : t('badge.specialists', { specialty });
  return [{ label, tone: 'brand' }];
}
