import type { FacilityKind, Screening } from '@salpim/domain/facility';
import type { Specialty } from '@salpim/domain/specialties';

export interface FindFilters {
  kind: FacilityKind;
  q: string;
  openNow: boolean;
  /** An ISO instant. Never set together with `openNow`. */
  openAt: string | null;
  sundayOpen: boolean;
  specialty: Specialty | null;
  specialist: boolean;
  screenings: Screening[];
  general: boolean;
  emergency: boolean;
}

const NO_HOSPITAL_CONDITIONS = {
  specialty: null,
  specialist: false,
  screenings: [],
  general: false,
  emergency: false,
} satisfies Partial<FindFilters>;

export const NO_HOURS_CONDITIONS = { openNow: false, openAt: null, sundayOpen: false };

export const NO_CONDITIONS = { ...NO_HOSPITAL_CONDITIONS, ...NO_HOURS_CONDITIONS };

export const DEFAULT_FILTERS: FindFilters = { kind: 'hospital', q: '', ...NO_CONDITIONS };

/** Returns the filters that apply: hospital conditions do not filter pharmacies. */
export function getApplicableFilters(filters: FindFilters): FindFilters {
  return filters.kind === 'pharmacy' ? { ...filters, ...NO_HOSPITAL_CONDITIONS } : filters;
}

export function countConditions(filters: FindFilters): number {
  const { kind, q, screenings, ...conditions } = getApplicableFilters(filters);
  return screenings.length + Object.values(conditions).filter(Boolean).length;
}

export function mergeFilters(filters: FindFilters, changes: Partial<FindFilters>): FindFilters {
  return {
    ...filters,
    // Listed hours are for outpatients, so they would hide emergency rooms at night.
    ...(changes.emergency && NO_HOURS_CONDITIONS),
    ...(changes.openNow && { openAt: null }),
    ...(changes.openAt && { openNow: false }),
    ...changes,
  };
}

export function hasOpenAtPassed({ openAt }: FindFilters, now: Date): boolean {
  return openAt !== null && new Date(openAt) <= now;
}
