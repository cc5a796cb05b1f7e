import { parseAddress } from '@salpim/domain/address';
import { groupItems } from '@salpim/domain/collections';
import { getDistanceM } from '@salpim/domain/distance';
import type { Coordinates } from '@salpim/domain/facility';
import { normalizePhone } from '@salpim/domain/phone';
import { findRegion, type Region } from '@salpim/domain/regions';
import type { facilities } from '../../../db/schema/facilities';

const MAX_MATCH_DISTANCE_M = 100;

const PARENTHESIZED_PATTERN = /\([^()]*\)/g;
const LEGAL_FORM_PATTERN = /^(의료|재단|사단|학교|사회복지)법인/;
const OWNER_PREFIX_PATTERN = /^.*(재단|조합|학원)(?=.{3})/;

export type MatchablePlace = Pick<
  typeof facilities.$inferSelect,
  'kind' | 'name' | 'address' | 'phone' | 'lat' | 'lng'
>;

/** Drops case, spacing, punctuation, remarks such as "(의)" and the owning foundation. */
function toNameKey(name: string): string {
  const letters = name
    .normalize('NFKC')
    .toLowerCase()
    .replace(PARENTHESIZED_PATTERN, '')
    .replace(/[^\p{L}\p{N}]/gu, '');
  return letters.replace(LEGAL_FORM_PATTERN, '').replace(OWNER_PREFIX_PATTERN, '') || name;
}

export function getRegion({ address }: { address: string }): Region | null {
  return findRegion(address.split(' ', 1).join(''));
}

/** A city's key is a prefix of its wards' keys: "gyeonggi:성남시" of "gyeonggi:성남시분당구". */
export function getDistrictKey({ address }: { address: string }): string {
  const { region, district } = parseAddress(address);
  if (region === 'sejong') return region;
  return `${region ?? 'unknown'}:${district?.replace(' ', '') ?? 'unknown'}`;
}

export function createPlaceMatcher<Place extends MatchablePlace>(places: Place[]) {
  const placesByName = groupItems(places, (place) => toNameKey(place.name));
  const placesByPhone = groupItems(places, (place) => place.phone ?? '');
  const listByName = (name: string) => placesByName.get(toNameKey(name)) ?? [];

  return {
    listNearby(name: string, point: Coordinates): Place[] {
      const nearby = listByName(name).filter(
        (place) => getDistanceM(place, point) <= MAX_MATCH_DISTANCE_M,
      );
      const exactMatches = nearby.filter((place) => place.name === name);
      return exactMatches.length > 0 ? exactMatches : nearby;
    },

    /** Matches by name or, where the name is not unique, by phone number with road address. */
    listInDistrict(entry: { name: string; address: string; phoneText: string }): Place[] {
      const districtKey = getDistrictKey(entry);
      const isInDistrict = (place: Place) =>
        place.kind === 'hospital' && getDistrictKey(place).startsWith(districtKey);
      const namesakes = listByName(entry.name).filter(isInDistrict);
      const phone = normalizePhone(entry.phoneText, entry.address);
      const { roadAddress } = parseAddress(entry.address);
      if (namesakes.length === 1 || !phone || !roadAddress) return namesakes;

      const colocated = (placesByPhone.get(phone) ?? []).filter(
        (place) => isInDistrict(place) && parseAddress(place.address).roadAddress === roadAddress,
      );
      return colocated.length > 0 ? colocated : namesakes;
    },
  };
}
