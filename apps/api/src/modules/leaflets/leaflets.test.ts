import { beforeEach, expect, test } from 'vitest';
import { createLeafletRow, createWorkbook } from '../../../test/import-files';
import { clearImportedTables, importFiles } from '../../../test/imports';
import { startServerForFile } from '../../../test/vitest-server';
import { leaflets } from '../../db/schema/leaflets';

const server = await startServerForFile();
beforeEach(() => clearImportedTables(server));

const importLeaflets = (...rows) => importFiles(server, { 'leaflets.xlsx': createWorkbook(rows) });
const getLeaflet = async (id) => (await server.guest.get(`/v1/leaflets/${id}`)).body;

test.each([
  ['해 열정500MG', ['가람해열정 500mg']],
  ['가람', ['가람정', '가람해열정 500mg', '어린이가람시럽']],
  ['%', []],
  [' ', []],
])('the text %j suggests %j', async (text, expectedNames) => {
  await importLeaflets(
    createLeafletRow(1, { 제품명: '어린이가람시럽' }),
    createLeafletRow(2),
    createLeafletRow(3, { 제품명: '가람정' }),
  );
  const { body } = await server.guest.get(`/v1/leaflets?q=${encodeURIComponent(text)}`);
  expect(body.items.map(({ name }) => name)).toEqual(expectedNames);
});

test('a leaflet has its source, its date and clean paragraphs', async () => {
  await importLeaflets(
    createLeafletRow(1, {
      '이 약은 어떻게 사용합니까?':
        '1회\u00A00.5정 복용합니다.&gamma;-GTP를 확인하십시오.\n\n물과 함께 드십시오.\n',
    }),
  );
  expect(await getLeaflet(1)).toMatchObject({
    source: 'mfds',
    sourceDate: '2024-01-16',
    sections: [
      { kind: 'uses', paragraphs: ['이 약은 두통에 사용합니다.'] },
      {
        kind: 'directions',
        paragraphs: ['1회 0.5정 복용합니다.', 'γ-GTP를 확인하십시오.', '물과 함께 드십시오.'],
      },
    ],
  });
});

test.each([
  ['아세트아미노펜 제피세립,아세트아미노펜(미분화),아세트아미노펜과립', ['아세트아미노펜']],
  ['아스코르브산 과립97%,무수카페인,카페인무수물', ['아스코르브산', '카페인']],
  ['이부프로펜,덱시부프로펜,이부프로펜피코놀', ['이부프로펜', '덱시부프로펜', '이부프로펜피코놀']],
  [
    '메틸-N,S-디아세틸시스테인,비타민E,L-시스테인',
    ['메틸-N,S-디아세틸시스테인', '비타민E', 'L-시스테인'],
  ],
])('the ingredients %j read as %j', async (text, expected) => {
  await importLeaflets(createLeafletRow(1, { 주성분: text }));
  expect((await getLeaflet(1)).ingredients).toEqual(expected);
});

test('an older revision does not replace a newer one', async () => {
  await importLeaflets(createLeafletRow(1));
  await importLeaflets(createLeafletRow(1, { 업체명: '옛제약', 수정일자: '2021-01-01' }));
  expect((await getLeaflet(1)).company).toBe('가람제약');
});

test('a real import removes the sample leaflets', async () => {
  await importLeaflets(createLeafletRow(1));
  await server.db.update(leaflets).set({ source: 'sample' });
  await importLeaflets(createLeafletRow(2));
  expect((await getLeaflet(1)).error.code).toBe('not_found');
});
