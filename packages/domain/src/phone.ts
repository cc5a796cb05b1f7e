import { parseAddress } from './address';
import type { Region } from './regions';

const REGION_AREA_CODES: Record<Region, string> = {
  seoul: '02',
  gyeonggi: '031',
  incheon: '032',
  gangwon: '033',
  chungnam: '041',
  daejeon: '042',
  chungbuk: '043',
  sejong: '044',
  busan: '051',
  ulsan: '052',
  daegu: '053',
  gyeongbuk: '054',
  gyeongnam: '055',
  jeonnam: '061',
  gwangju: '062',
  jeonbuk: '063',
  jeju: '064',
};

/** Cities that use the area code of a neighbouring region. */
const CITY_AREA_CODES: Record<string, string> = {
  과천시: '02',
  광명시: '02',
  부천시: '032',
  계룡시: '042',
  경산시: '053',
};

// Each pattern ignores a trailing extension or second line, such as "~3" or ",4".
const FULL_NUMBER_PATTERN = /^(02|050\d|0[13-8]\d)-?(\d{3,4})-?(\d{4})(?!\d|-\d{3})/;
const NATIONAL_NUMBER_PATTERN = /^(?:(?:02|0[3-6]\d)-?)?(1[568]\d\d)-?(\d{4})(?!\d|-\d{3})/;
const LOCAL_NUMBER_PATTERN = /^([2-9]\d{2,3})-?(\d{4})(?!\d|-\d{3})/;

export function findAreaCode(address: string): string | null {
  const { region, district } = parseAddress(address);
  const [city = ''] = district?.split(' ') ?? [];
  return CITY_AREA_CODES[city] ?? (region && REGION_AREA_CODES[region]);
}

/**
 * Returns a hyphenated number that can be dialled from anywhere in Korea, or null if `text` holds
 * none. `address` supplies a missing area code. National numbers (15xx, 16xx, 18xx) take none.
 */
export function normalizePhone(text: string, address = ''): string | null {
  const hyphenated = text
    .normalize('NFKC')
    .replace(/[\s().–-]+/g, '-')
    .replace(/^-/, '')
    .replace(/^\+82-?0?/, '0');

  const completeMatch =
    NATIONAL_NUMBER_PATTERN.exec(hyphenated) ?? FULL_NUMBER_PATTERN.exec(hyphenated);
  if (completeMatch) return completeMatch.slice(1).join('-');

  const localMatch = LOCAL_NUMBER_PATTERN.exec(hyphenated);
  if (!localMatch) return null;
  const areaCode = findAreaCode(address);
  return areaCode && [areaCode, ...localMatch.slice(1)].join('-');
}
