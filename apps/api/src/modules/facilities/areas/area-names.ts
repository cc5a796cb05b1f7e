import type { ParsedAddress } from '@salpim/domain/address';
import type { LocalizedText } from '@salpim/domain/language';
import { toTermKey } from '@salpim/domain/medical-terms';
import { findRegion, REGION_LONG_NAMES, REGION_NAMES } from '@salpim/domain/regions';
import { romanize } from 'es-hangul';

export interface AreaName {
  officialName: string;
  label: LocalizedText;
  keys: string[];
}

const AREA_NAME_PATTERN = /^(.+?)(\d*)([시군구읍면동가])$/;

export function romanizeName(name: string): string {
  return romanize(name).replace(/^./, (initial) => initial.toUpperCase());
}

/** Returns the names of the region and districts in an address, largest first. */
export function listDistrictPath({ region, district }: ParsedAddress): string[] {
  const districts = district?.split(' ') ?? [];
  return region ? [REGION_LONG_NAMES[region][0], ...districts] : districts;
}

/** Derives labels and search keys. 역삼동 gets the keys 역삼동, 역삼, yeoksamdong and yeoksam. */
export function describeAreaName(officialName: string): AreaName {
  const region = findRegion(officialName);
  if (region) {
    const label = REGION_NAMES[region];
    const longNames = REGION_LONG_NAMES[region];
    const spellings = [label.ko, label.en, ...longNames, ...longNames.map(romanizeName)];
    return { officialName, label, keys: spellings.map(toTermKey) };
  }

  const [, stem = officialName, number, suffix] = AREA_NAME_PATTERN.exec(officialName) ?? [];
  const romanizedStem = romanizeName(stem);
  const englishName = [
    romanizedStem,
    number && ` ${number}`,
    suffix && `-${romanize(suffix)}`,
  ].join('');
  // Nobody shortens 중구 to 중.
  const stems = stem.length > 1 ? [stem, romanizedStem] : [];
  return {
    officialName,
    label: { ko: officialName, en: englishName },
    keys: [officialName, englishName, ...stems].map(toTermKey),
  };
}

/** Korean lists the largest area first, and English lists it last. */
export function formatAreaPath(path: AreaName[]): LocalizedText {
  return {
    ko: path.map(({ label }) => label.ko).join(' '),
    en: path
      .map(({ label }) => label.en)
      .reverse()
      .join(', '),
  };
}
