import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  createDetailRow,
  createNmcRow,
  createPlaceRow,
  createPlaceRows,
  createScreeningRow,
} from '../../../../test/import-files';
import { clearImportedTables, countNotes, importFiles } from '../../../../test/imports';
import { startServerForFile } from '../../../../test/vitest-server';
import { facilities, facilityHours, facilityScreenings } from '../../../db/schema/facilities';

const PLACE_COUNT = 30;
const server = await startServerForFile();

beforeEach(async () => {
  await clearImportedTables(server);
  await importFiles(server, { 'places(2026.3.).csv': createPlaceRows(PLACE_COUNT) });
});

const createRows = (createRow) =>
  Array.from({ length: PLACE_COUNT }, (_, index) => createRow(index));

async function listRecords(table) {
  const rows = await server.db
    .select({ record: table, key: facilities.sourceKey })
    .from(table)
    .innerJoin(facilities, eq(facilities.id, table.facilityId))
    .orderBy(facilities.id, table.source);
  return rows.map(({ record, key }) => ({ ...record, key }));
}

describe('hours', () => {
  test('each source keeps its own row', async () => {
    await importFiles(server, { 'details(2026.3.).csv': [createDetailRow(0)] });
    await importFiles(server, { 'hours.csv': [createNmcRow(0)] });
    const records = await listRecords(facilityHours);
    expect(
      records.map(({ source, sourceDate, schedule }) => [source, sourceDate, schedule.hours[0]]),
    ).toEqual([
      ['hira', '2026-03-01', { weekday: 1, open: '09:00', close: '18:00' }],
      ['nmc', '2025-05-20', { weekday: 1, open: '08:30', close: '20:00' }],
    ]);
  });

  test('an older file does not overwrite newer hours', async () => {
    await importFiles(server, { 'details(2026.3.).csv': [createDetailRow(0)] });
    await importFiles(server, {
      'details(2025.3.).csv': [createDetailRow(0, { 휴진안내_일요일: '진료' })],
    });
    expect(await listRecords(facilityHours)).toMatchObject([
      { sundayOpen: false, sourceDate: '2026-03-01' },
    ]);
  });

  test('a file whose timestamps lost their dates in Excel is dated by its name', async () => {
    await importFiles(server, { 'hours_20250601.csv': [createNmcRow(0, { 작업일시: '42:24.0' })] });
    expect(await listRecords(facilityHours)).toMatchObject([{ sourceDate: '2025-06-01' }]);
  });

  test('a namesake more than 100 m away is unmatched', async () => {
    const summary = await importFiles(server, {
      'hours.csv': [createNmcRow(0, { 병원위도: 37.401 })],
    });
    expect(countNotes(summary)).toEqual({ no_match: 1 });
  });

  test('a file whose blanks were filled downwards gives weekday hours only', async () => {
    const sunday = { '진료시간(일요일)S': '1000', '진료시간(일요일)C': '1600' };
    const summary = await importFiles(server, {
      'hours.csv': createRows((index) => createNmcRow(index, sunday)),
    });
    expect(countNotes(summary)).toEqual({ filled_down: PLACE_COUNT });
    expect((await listRecords(facilityHours))[0]).toMatchObject({
      sundayOpen: false,
      schedule: { unknownWeekdays: [0, 6], holidayHours: null },
    });
  });

  test('a file in which a third of the Sundays repeat counts as filled downwards', async () => {
    const getClosingTime = (index) => 1600 + (index % 3 === 2 ? index - 1 : index);
    const summary = await importFiles(server, {
      'hours.csv': createRows((index) =>
        createNmcRow(index, {
          '진료시간(일요일)S': '1000',
          '진료시간(일요일)C': getClosingTime(index),
        }),
      ),
    });
    expect(countNotes(summary)).toEqual({ filled_down: PLACE_COUNT });
  });

  test('a file of Sunday openers with their own times keeps its Sundays', async () => {
    await importFiles(server, {
      'hours.csv': createRows((index) =>
        createNmcRow(index, { '진료시간(일요일)S': '1000', '진료시간(일요일)C': 1600 + index }),
      ),
    });
    expect((await listRecords(facilityHours))[0].sundayOpen).toBe(true);
  });
});

describe('screenings', () => {
  test.each(['지정', 'O', 'y', '대상', '실시', '내원, 출장'])('%j is a yes', async (word) => {
    await importFiles(server, { 'list.csv': [createScreeningRow(0, { 간암: word })] });
    expect(await listRecords(facilityScreenings)).toMatchObject([
      { screenings: ['liver', 'stomach'] },
    ]);
  });

  test.each(['', 'X', 'N', '비대상', '미실시', '해당 없음'])('%j is a no', async (word) => {
    await importFiles(server, { 'list.csv': [createScreeningRow(0, { 간암: word })] });
    expect(await listRecords(facilityScreenings)).toMatchObject([{ screenings: ['stomach'] }]);
  });

  test('any other word is refused by name', async () => {
    await expect(
      importFiles(server, { 'list.csv': [createScreeningRow(0, { 간암: '지정취소' })] }),
    ).rejects.toThrow('list.csv: Row 2 has "지정취소" in the column "간암"');
  });

  test.each([
    ['its normalised name', { 검진기관명: '의료법인 누리의료재단 가람 1 의원', 연락처: '' }],
    ['its phone number and road address', { 검진기관명: '옛이름의원' }],
  ])('a centre matches by %s', async (_description, cells) => {
    await importFiles(server, { 'list.csv': [createScreeningRow(1, cells)] });
    expect(await listRecords(facilityScreenings)).toMatchObject([{ key: 'KEY1' }]);
  });

  test('a namesake in another district is unmatched', async () => {
    const summary = await importFiles(server, {
      'list.csv': [createScreeningRow(0, { 도로명주소: '부산광역시 동구 가람로 1' })],
    });
    expect(countNotes(summary)).toEqual({ no_match: 1 });
  });

  test('the national list matches only names that are unique in their district', async () => {
    await importFiles(server, { 'places.csv': [createPlaceRow(99, { 요양기관명: '가람0의원' })] });
    const rows = ['가람0의원', '가람1의원'].map((name) => ({
      시도명: '인천',
      시군구명: '동구',
      검진기관명: name,
      폐암: 'Y',
    }));
    await importFiles(server, { 'national.csv': rows });
    expect(await listRecords(facilityScreenings)).toMatchObject([
      { key: 'KEY1', source: 'nhis', screenings: ['lung'] },
    ]);
  });

  test.each([
    ['a newer full list withdraws an omitted centre', 1, PLACE_COUNT - 1],
    ['a newer partial list withdraws nothing', 20, PLACE_COUNT],
  ])('%s', async (_description, omittedCount, expectedCount) => {
    const rows = createRows(createScreeningRow);
    await importFiles(server, { 'list_20250717.csv': rows });
    await importFiles(server, { 'list_20260717.csv': rows.slice(omittedCount) });
    expect(await listRecords(facilityScreenings)).toHaveLength(expectedCount);
  });
});
