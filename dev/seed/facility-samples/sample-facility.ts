import { findAreaCode } from '@salpim/domain/phone';
import { SPECIALTY_NAMES } from '@salpim/domain/specialties';
import { createSampleHours, type SampleHours } from './hours';
import type { Neighborhood } from './locations';
import { pickProfile, type Profile } from './profiles';
import type { Random } from './random';

const NAME_PREFIXES =
  '가온 나래 누리 다솜 다온 도담 라온 마루 맑은 미르 바른 보람 새론 소담 슬기 아람 여울 온새 윤슬 이든 초롱 푸른 하람 해든'.split(
    ' ',
  );
const NAME_STEMS = '봄 솔 샘 숲 별 빛 뜰 결 들 터 나무 마음 하늘 아침 언덕 햇살 이음 둥지'.split(
  ' ',
);
const ROAD_NAMES = '느티로 솔바람로 은행뜰로 꽃담로 물빛로 달맞이로 새싹대로 버들로'.split(' ');
const SPREAD_DEGREES = 0.007;

function createPosition(random: Random, center: Neighborhood) {
  const angle = random.nextFraction() * 2 * Math.PI;
  const offset = Math.sqrt(random.nextFraction()) * SPREAD_DEGREES;
  return {
    lat: Number((center.lat + offset * Math.sin(angle)).toFixed(7)),
    lng: Number((center.lng + offset * Math.cos(angle)).toFixed(7)),
  };
}

export function createBuilding(random: Random, neighborhood: Neighborhood) {
  const sideStreet = random.nextBoolean(0.3) ? `${random.nextInteger(1, 40)}길` : '';
  const road = random.pickItem(ROAD_NAMES) + sideStreet;
  return {
    roadAddress: `${neighborhood.district} ${road} ${random.nextInteger(1, 240)}`,
    neighborhood: neighborhood.name,
    ...createPosition(random, neighborhood),
  };
}

/** No exchange number starts with 0, so the result reaches nobody. */
function createPhone(random: Random, address: string): string {
  return `${findAreaCode(address)}-000-${random.nextInteger(1000, 9999)}`;
}

export function createSampleFacility(
  random: Random,
  { roadAddress, ...location }: ReturnType<typeof createBuilding>,
  { nameSuffix, screenings, ...profile }: Profile,
  hours: SampleHours | undefined,
) {
  const floor = profile.kind === 'pharmacy' ? 1 : random.nextInteger(2, 9);
  const unit = profile.category === 'clinic' ? `, ${floor}층` : '';
  const columns = {
    specialistSpecialties: [],
    hasEmergencyRoom: false,
    ...profile,
    ...location,
    name: random.pickItem(NAME_PREFIXES) + random.pickItem(NAME_STEMS) + nameSuffix,
    address: `${roadAddress}${unit} (${location.neighborhood})`,
    phone: createPhone(random, roadAddress),
    emergencyPhone: profile.hasEmergencyRoom ? createPhone(random, roadAddress) : null,
    departments: profile.specialties.map((specialty) => SPECIALTY_NAMES[specialty].ko),
  };
  return { columns, hours, screenings };
}

export type SampleFacility = ReturnType<typeof createSampleFacility>;

/** Creates clinics, hospitals and pharmacies, about half of which share a building. */
export function populateNeighborhood(
  random: Random,
  neighborhood: Neighborhood,
  listedHoursRatio: number,
): SampleFacility[] {
  const length = neighborhood.facilityCount;
  const buildings = Array.from({ length }, () => createBuilding(random, neighborhood));
  return Array.from({ length }, () => {
    const profile = pickProfile(random);
    const hours = random.nextBoolean(listedHoursRatio)
      ? createSampleHours(random, profile.kind === 'hospital')
      : undefined;
    return createSampleFacility(random, random.pickItem(buildings), profile, hours);
  });
}
