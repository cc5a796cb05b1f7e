import type { facilities } from '@salpim/api/db/schema/facilities';
import { SCREENINGS, type Screening } from '@salpim/domain/facility';
import { SPECIALTIES, SPECIALTY_NAMES, type Specialty } from '@salpim/domain/specialties';
import type { Random } from './random';

type ProfileColumn =
  'kind' | 'category' | 'typeName' | 'specialistSpecialties' | 'bedCount' | 'hasEmergencyRoom';

/** What a facility offers, apart from its location and hours. */
export interface Profile extends Pick<typeof facilities.$inferInsert, ProfileColumn> {
  nameSuffix: string;
  specialties: Specialty[];
  screenings: Screening[];
}

const COMMON_SPECIALTIES = SPECIALTIES.slice(0, 12);

// Repeated items make the mix resemble the national one.
const CLINIC_SPECIALTIES: Specialty[] = [
  ...SPECIALTIES.slice(0, 17),
  ...SPECIALTIES.slice(0, 5),
  ...new Array<Specialty>(3).fill('internal-medicine'),
  ...new Array<Specialty>(9).fill('dentistry'),
  ...new Array<Specialty>(7).fill('korean-medicine'),
];

export const PHARMACY_PROFILE: Profile = {
  kind: 'pharmacy',
  category: 'clinic',
  typeName: '약국',
  nameSuffix: '약국',
  specialties: [],
  screenings: [],
};

export function createClinicProfile(random: Random, specialty: Specialty): Profile {
  const clinic = {
    kind: 'hospital' as const,
    category: 'clinic' as const,
    specialties: [specialty],
    screenings: [],
  };
  if (specialty === 'dentistry' || specialty === 'korean-medicine') {
    const typeName = specialty === 'dentistry' ? '치과의원' : '한의원';
    const specialistSpecialties = random.pickSubset([specialty], 0.3);
    return { ...clinic, typeName, nameSuffix: typeName, specialistSpecialties };
  }
  const otherSpecialties = random
    .pickSubset(COMMON_SPECIALTIES, 0.15)
    .filter((other) => other !== 'dentistry');
  const offersScreening = specialty === 'internal-medicine' || specialty === 'general-surgery';
  return {
    ...clinic,
    typeName: '의원',
    nameSuffix: `${SPECIALTY_NAMES[specialty].ko}의원`,
    specialties: [...new Set([specialty, ...otherSpecialties])],
    specialistSpecialties: [specialty],
    screenings: offersScreening
      ? random.pickSubset(['liver', 'stomach', 'colorectal', 'breast'] as const, 0.5)
      : [],
  };
}

function createHospitalProfile(random: Random): Profile {
  const specialties = [
    ...new Set(['internal-medicine' as const, ...random.pickSubset(COMMON_SPECIALTIES, 0.4)]),
  ];
  return {
    kind: 'hospital',
    category: 'hospital',
    typeName: '병원',
    nameSuffix: '병원',
    specialties,
    specialistSpecialties: specialties.slice(0, 3),
    bedCount: random.nextInteger(30, 99),
    screenings: random.pickSubset(SCREENINGS, 0.5),
  };
}

export function createGeneralHospitalProfile(
  random: Random,
  category: 'general' | 'advanced',
): Profile {
  const isAdvanced = category === 'advanced';
  const specialties = isAdvanced ? SPECIALTIES : SPECIALTIES.slice(0, random.nextInteger(19, 24));
  return {
    kind: 'hospital',
    category,
    typeName: isAdvanced ? '상급종합' : '종합병원',
    nameSuffix: isAdvanced ? '대학교병원' : '종합병원',
    specialties,
    specialistSpecialties: specialties,
    bedCount: isAdvanced ? random.nextInteger(700, 1500) : random.nextInteger(150, 600),
    hasEmergencyRoom: true,
    screenings: [...SCREENINGS],
  };
}

export function pickProfile(random: Random): Profile {
  if (random.nextBoolean(0.25)) return PHARMACY_PROFILE;
  if (random.nextBoolean(0.04)) return createHospitalProfile(random);
  return createClinicProfile(random, random.pickItem(CLINIC_SPECIALTIES));
}
