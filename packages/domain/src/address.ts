import { findRegion, type Region } from './regions';
import { normalizeText } from './text';

export interface ParsedAddress {
  region: Region | null;
  /** The 시, 군 or 구, such as "강남구" or "성남시 분당구". Sejong has none. */
  district: string | null;
  /** The 읍, 면 or 동. */
  neighborhood: string | null;
  /** The road and building number in one spelling, such as "동일로140길 19-27". */
  roadAddress: string | null;
}

const MAX_ADDRESS_LENGTH = 300;
const MAX_DISTRICT_WORDS = 2;
const DISTRICT_PATTERN = /^[가-힣]+[시군구]$/;
const NEIGHBORHOOD_PATTERN = /^[가-힣][가-힣\d.·]*([읍면동]|\d가)$/;
// Wings of a building, such as 상가동 and 제1동, end like neighbourhoods.
const BUILDING_WING_PATTERN =
  /^([가나다라비씨]|에이|제\d+|.*(상가|빌딩|아파트|타워|본관|별관).*|.*\d{3})동$/;
const ROAD_PATTERN =
  /(\S+(?:로|길|거리)(?: \d+[가-힣]{0,2}길)?) ?(?:지하 ?)?(\d+)(?:-(\d+))?(?![\d가-힣])/;

function isNeighborhood(word: string): boolean {
  return NEIGHBORHOOD_PATTERN.test(word) && !BUILDING_WING_PATTERN.test(word);
}

/** The neighbourhood follows the district or, in a road address, starts the last parenthesis. */
function findNeighborhood(words: string[]): string | null {
  const parenthesized = Array.from(
    words.join(' ').matchAll(/\( ?([^(), ]+)/g),
    (match) => match[1],
  );
  const candidates = [words[0], ...parenthesized.reverse()];
  return candidates.find((word) => word !== undefined && isNeighborhood(word)) ?? null;
}

function findRoadAddress(words: string[]): string | null {
  const [, road, mainNumber, subNumber] = ROAD_PATTERN.exec(words.join(' ')) ?? [];
  if (!road) return null;
  const suffix = Number(subNumber) > 0 ? `-${subNumber}` : '';
  return `${road.replace(' ', '')} ${mainNumber}${suffix}`;
}

/** Parses a Korean road or lot address. A part that is absent is null. */
export function parseAddress(address: string): ParsedAddress {
  const words = normalizeText(address).slice(0, MAX_ADDRESS_LENGTH).split(/\s+/);
  const region = findRegion(words[0] ?? '');
  if (region) words.shift();

  const districtWords: string[] = [];
  for (const word of words.slice(0, MAX_DISTRICT_WORDS)) {
    if (!DISTRICT_PATTERN.test(word)) break;
    districtWords.push(word);
  }
  const remainingWords = words.slice(districtWords.length);
  return {
    region,
    district: districtWords.join(' ') || null,
    neighborhood: findNeighborhood(remainingWords),
    roadAddress: findRoadAddress(remainingWords),
  };
}
