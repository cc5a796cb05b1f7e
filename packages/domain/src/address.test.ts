import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseAddress } from './address';

test.each([
  ['서울특별시 강남구 느티로 12, 3층 (역삼동, 느티빌딩)', 'seoul', '강남구', '역삼동', '느티로 12'],
  [
    '경기도 성남시 분당구 꽃담로8번길 5-12 (서현동)',
    'gyeonggi',
    '성남시 분당구',
    '서현동',
    '꽃담로8번길 5-12',
  ],
  ['인천 강화군 강화읍 꽃담로 8번길 27-0', 'incheon', '강화군', '강화읍', '꽃담로8번길 27'],
  ['세종특별자치시  물빛로96, 상가동 2층(일부) (나성동)', 'sejong', null, '나성동', '물빛로 96'],
  ['서울시 종로구 종로 지하 129 (종로3가)(가동)', 'seoul', '종로구', '종로3가', '종로 129'],
  ['울산광역시 중구 달빛거리 17', 'ulsan', '중구', null, '달빛거리 17'],
  ['강원도 춘천시 효자동 17-1', 'gangwon', '춘천시', '효자동', null],
  ['광주시 버들로 3', null, '광주시', null, '버들로 3'],
  ['', null, null, null, null],
])('parses "%s"', (address, region, district, neighborhood, roadAddress) => {
  expect(parseAddress(address)).toEqual({ region, district, neighborhood, roadAddress });
});

test('any text after the building number leaves the region, district and road unchanged', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 2000, size: 'max' }), (text) => {
      expect(parseAddress(`부산광역시 중구 느티로 7, ${text}`)).toMatchObject({
        region: 'busan',
        district: '중구',
        roadAddress: '느티로 7',
      });
    }),
  );
});
