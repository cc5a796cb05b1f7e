import type { LocalizedText } from './language';

/** The provinces and metropolitan cities, by their short names. */
export const REGION_NAMES = {
  seoul: { ko: '서울', en: 'Seoul' },
  gyeonggi: { ko: '경기', en: 'Gyeonggi' },
  incheon: { ko: '인천', en: 'Incheon' },
  busan: { ko: '부산', en: 'Busan' },
  daegu: { ko: '대구', en: 'Daegu' },
  gwangju: { ko: '광주', en: 'Gwangju' },
  daejeon: { ko: '대전', en: 'Daejeon' },
  ulsan: { ko: '울산', en: 'Ulsan' },
  sejong: { ko: '세종', en: 'Sejong' },
  gangwon: { ko: '강원', en: 'Gangwon' },
  chungbuk: { ko: '충북', en: 'Chungbuk' },
  chungnam: { ko: '충남', en: 'Chungnam' },
  jeonbuk: { ko: '전북', en: 'Jeonbuk' },
  jeonnam: { ko: '전남', en: 'Jeonnam' },
  gyeongbuk: { ko: '경북', en: 'Gyeongbuk' },
  gyeongnam: { ko: '경남', en: 'Gyeongnam' },
  jeju: { ko: '제주', en: 'Jeju' },
} as const satisfies Record<string, LocalizedText>;

export type Region = keyof typeof REGION_NAMES;

/** In display order. */
export const REGIONS = Object.keys(REGION_NAMES) as [Region, ...Region[]];

/** The official name, followed by former and informal ones. */
export const REGION_LONG_NAMES: Record<Region, [string, ...string[]]> = {
  seoul: ['서울특별시', '서울시'],
  gyeonggi: ['경기도'],
  incheon: ['인천광역시', '인천시'],
  busan: ['부산광역시', '부산시'],
  daegu: ['대구광역시', '대구시'],
  // 광주시 is a different city, in Gyeonggi.
  gwangju: ['광주광역시'],
  daejeon: ['대전광역시', '대전시'],
  ulsan: ['울산광역시', '울산시'],
  sejong: ['세종특별자치시', '세종시'],
  gangwon: ['강원특별자치도', '강원도'],
  chungbuk: ['충청북도'],
  chungnam: ['충청남도'],
  jeonbuk: ['전북특별자치도', '전라북도'],
  jeonnam: ['전라남도'],
  gyeongbuk: ['경상북도'],
  gyeongnam: ['경상남도'],
  jeju: ['제주특별자치도', '제주도'],
};

const REGIONS_BY_NAME = new Map(
  REGIONS.flatMap((region) =>
    [REGION_NAMES[region].ko, ...REGION_LONG_NAMES[region]].map((name) => [name, region] as const),
  ),
);

/** Accepts a short, official or former Korean name. */
export function findRegion(name: string): Region | null {
  return REGIONS_BY_NAME.get(name) ?? null;
}
