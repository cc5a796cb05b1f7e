import { SCREENINGS, type Screening } from './facility';
import type { Sex } from './user';

interface ProgrammeRule {
  minAge: number;
  maxAge?: number;
  sex?: Sex;
  /** Offered only in years with the same parity as the birth year. */
  isBiennial?: true;
  requiresHighRisk?: true;
}

/** Korea's National Cancer Screening Programme as of 2026. Age is the year less the birth year. */
const PROGRAMME_RULES: Record<Screening, ProgrammeRule> = {
  stomach: { minAge: 40, isBiennial: true },
  breast: { minAge: 40, isBiennial: true, sex: 'female' },
  colorectal: { minAge: 50 },
  liver: { minAge: 40, requiresHighRisk: true },
  lung: { minAge: 54, maxAge: 74, isBiennial: true, requiresHighRisk: true },
};

export interface ScreeningProfile {
  birthYear: number;
  sex: Sex;
}

export interface ScreeningOffer {
  screening: Screening;
  /** The first year, from the current one on, in which it is offered. Null if there is none. */
  dueYear: number | null;
  requiresHighRisk: boolean;
}

function getDueYear(
  rule: ProgrammeRule,
  { birthYear, sex }: ScreeningProfile,
  currentYear: number,
): number | null {
  if (rule.sex && rule.sex !== sex) return null;
  const earliestAge = Math.max(currentYear - birthYear, rule.minAge);
  const dueAge = rule.isBiennial ? earliestAge + (earliestAge % 2) : earliestAge;
  return dueAge > (rule.maxAge ?? Infinity) ? null : birthYear + dueAge;
}

/** Lists all five screenings, soonest first, with unconditional ones before high-risk ones. */
export function listScreeningOffers(
  profile: ScreeningProfile,
  currentYear: number,
): ScreeningOffer[] {
  const getSortYear = (offer: ScreeningOffer) => offer.dueYear ?? Number.MAX_SAFE_INTEGER;
  return SCREENINGS.map((screening) => ({
    screening,
    dueYear: getDueYear(PROGRAMME_RULES[screening], profile, currentYear),
    requiresHighRisk: PROGRAMME_RULES[screening].requiresHighRisk ?? false,
  })).sort(
    (first, second) =>
      getSortYear(first) - getSortYear(second) ||
      Number(first.requiresHighRisk) - Number(second.requiresHighRisk),
  );
}
