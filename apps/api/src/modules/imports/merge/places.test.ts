import { eq, isNotNull } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { createFacility } from '../../../../test/facilities';
import {
  createBedRow,
  createDetailRow,
  createLeafletRow,
  createNmcRow,
  createPlaceRow,
  createPlaceRows,
  createScreeningRow,
  createSpecialtyRow,
  createStationRow,
} from '../../../../test/import-files';
import {
  clearImportedTables,
  countNotes,
  importFiles,
  snapshotImportedTables,
} from '../../../../test/imports';
import { startServerForFile } from '../../../../test/vitest-server';
import { facilities, facilityOverrides, stations } from '../../../db/schema/facilities';

const server = await startServerForFile();
beforeEach(() => clearImportedTables(server));

const listPlaces = (condition?) =>
  server.db.select().from(facilities).where(condition).orderBy(facilities.id);
const listClosedKeys = async () =>
  (await listPlaces(isNotNull(facilities.closedAt))).map((place) => place.sourceKey);

const EVERY_LAYOUT = {
  'screenings.csv': [createScreeningRow(0)],
  'hours.csv': [createNmcRow(0)],
  'details.csv': [createDetailRow(0)],
  'beds.csv': [createBedRow(0, { 일반입원실일반병상수: 9 })],
  'specialties.csv': [createSpecialtyRow(0, '01', '내과')],
  'places(2026.3.).csv': createPlaceRows(3),
  'stations.csv': [createStationRow()],
  'leaflets.csv': [createLeafletRow(1)],
};

describe('reading places', () => {
  test.each([
    [{ 종별코드명: '상급종합' }, { category: 'advanced' }],
    [{ 종별코드명: '종합병원' }, { category: 'general' }],
    [{ 종별코드명: '요양병원' }, { category: 'hospital' }],
    [{ 종별코드명: '보건의료원' }, { category: 'hospital' }],
    [{ 종별코드명: '약국' }, { kind: 'pharmacy' }],
    [{ 전화번호: '200-0000' }, { phone: '032-200-0000' }],
    [{ 전화번호: '-' }, { phone: null }],
    [{ 병원홈페이지: 'www.example.test' }, { website: 'http://www.example.test' }],
    [{ 병원홈페이지: 'http://' }, { website: null }],
    [{ 병원홈페이지: 'ftp://example.test' }, { website: null }],
    [
      { 주소: '인천광역시 동구 가람로 129-0,  (송림동)' },
      { address: '인천광역시 동구 가람로 129 (송림동)' },
    ],
  ])('%j is stored as %j', async (cells, expected) => {
    await importFiles(server, { 'places.csv': [createPlaceRow(0, cells)] });
    expect(await listPlaces()).toMatchObject([expected]);
  });

  test('a place without coordinates is skipped with the reason', async () => {
    const summary = await importFiles(server, {
      'places.csv': [createPlaceRow(0), createPlaceRow(1, { '좌표(X)': '' })],
    });
    expect(summary).toMatchObject({
      changes: [{ added: 1 }],
      notes: [{ code: 'no_coordinates', examples: ['가람1의원'] }],
    });
  });

  test('bedCount holds only inpatient beds', async () => {
    const beds = {
      일반입원실일반병상수: '1,000',
      성인중환자병상수: 20,
      격리병실병상수: 3,
      정신과폐쇄일반병상수: 400,
      수술실병상수: 7,
      응급실병상수: 7,
    };
    await importFiles(server, {
      'places.csv': createPlaceRows(1),
      'beds.csv': [createBedRow(0, beds)],
    });
    expect(await listPlaces()).toMatchObject([{ bedCount: 1423 }]);
  });

  test.each([
    ['종합병원', 5, true],
    ['종합병원', 0, false],
    ['치과병원', 5, false],
  ])(
    '%s with %i emergency beds has an emergency room: %s',
    async (typeName, bedCount, expected) => {
      await importFiles(server, {
        'places.csv': [createPlaceRow(0, { 종별코드명: typeName })],
        'beds.csv': [createBedRow(0, { 응급실병상수: bedCount })],
      });
      expect(await listPlaces()).toMatchObject([{ hasEmergencyRoom: expected }]);
    },
  );

  test('specialties with a specialist are told apart from listed ones', async () => {
    const listings = [
      createSpecialtyRow(0, '52', '치과교정과'),
      createSpecialtyRow(0, '14', '피부과'),
      createSpecialtyRow(0, '1', '내과', 2),
    ];
    await importFiles(server, { 'places.csv': createPlaceRows(1), 'specialties.csv': listings });
    expect(await listPlaces()).toMatchObject([
      {
        specialties: ['internal-medicine', 'dermatology', 'dentistry'],
        specialistSpecialties: ['internal-medicine'],
        departments: ['내과', '피부과', '치과교정과'],
      },
    ]);
  });
});

describe('a run', () => {
  test('writes nothing when repeated on a later day', async () => {
    await importFiles(server, EVERY_LAYOUT);
    const snapshot = await snapshotImportedTables(server);
    const summary = await importFiles(server, EVERY_LAYOUT, { now: new Date('2027-02-01') });
    expect(summary.hasChanges).toBe(false);
    expect(await snapshotImportedTables(server)).toEqual(snapshot);
  });

  test('as a dry run writes nothing and gives the real summary', async () => {
    const preview = await importFiles(server, EVERY_LAYOUT, { isDryRun: true });
    expect((await snapshotImportedTables(server)).flat()).toEqual([]);
    expect(await importFiles(server, EVERY_LAYOUT)).toEqual(preview);
  });

  test('rolls back when its last step fails', async () => {
    const onComplete = () => Promise.reject(new Error('last step failed'));
    await expect(importFiles(server, EVERY_LAYOUT, { onComplete })).rejects.toThrow(
      'last step failed',
    );
    expect((await snapshotImportedTables(server)).flat()).toEqual([]);
  });

  test('is serialised with a concurrent run', async () => {
    const summaries = await Promise.all([
      importFiles(server, EVERY_LAYOUT),
      importFiles(server, EVERY_LAYOUT),
    ]);
    expect(summaries.map((summary) => summary.hasChanges).sort()).toEqual([false, true]);
  });

  test('keeps what other tables and an operator supplied', async () => {
    await importFiles(server, EVERY_LAYOUT);
    const [{ id }] = await listPlaces();
    await server.db
      .insert(facilityOverrides)
      .values({ facilityId: id, phone: '032-000-9999', updatedAt: new Date() });
    await importFiles(server, {
      'places(2026.6.).csv': [createPlaceRow(0, { 요양기관명: '새가람의원' })],
    });
    await server.services.facilityCatalog.refresh();

    const { body } = await server.guest.get(`/v1/facilities/${id}`);
    expect(body).toMatchObject({
      name: '새가람의원',
      phone: '032-000-9999',
      bedCount: 9,
      specialties: ['internal-medicine'],
      screenings: ['stomach'],
    });
  });

  test('retires sample places and stations', async () => {
    await createFacility(server, { source: 'sample', sourceKey: 'sample-1' });
    await server.db
      .insert(stations)
      .values({ sourceKey: 'sample:1', name: '가람', line: '1호선', lat: 37, lng: 127 });
    await importFiles(server, { 'places.csv': createPlaceRows(1) });
    expect(await listClosedKeys()).toEqual(['sample-1']);
    expect(await server.db.$count(stations)).toBe(0);
  });
});

describe('after the release of March 2026', () => {
  // The last 20 of the 300 places are in another district.
  const rows = createPlaceRows(300, (index) =>
    index >= 280 ? { 주소: `인천광역시 서구 가람로 ${index}` } : {},
  );
  const rekeyedRows = rows.map((row) => ({ ...row, 암호화요양기호: `OTHER${row.암호화요양기호}` }));
  beforeEach(() => importFiles(server, { 'places(2026.3.).csv': rows }));

  test('a newer full release closes a missing place', async () => {
    const summary = await importFiles(server, { 'places(2026.6.).csv': rows.slice(1) });
    expect(summary.changes).toMatchObject([{ added: 0, changed: 0, unchanged: 299, removed: 1 }]);
    expect(await listClosedKeys()).toEqual(['KEY0']);
  });

  test.each([
    ['a partial file', 'places(2026.6.).csv', rows.slice(100)],
    ['a file that lacks a whole district', 'places(2026.6.).csv', rows.slice(0, 280)],
    ['a file of the same date', 'places(2026.3.).csv', rows.slice(1)],
    ['an undated file', 'places.csv', rows.slice(1)],
    [
      'a list of pharmacies',
      'places(2026.6.).csv',
      rekeyedRows.map((row) => ({ ...row, 종별코드명: '약국' })),
    ],
    [
      'a row that lost its coordinates',
      'places(2026.6.).csv',
      rows.with(0, createPlaceRow(0, { '좌표(X)': '' })),
    ],
  ])('%s closes nothing', async (_description, fileName, fileRows) => {
    await importFiles(server, { [fileName]: fileRows });
    expect(await listClosedKeys()).toEqual([]);
  });

  test('a returning place reopens under its id', async () => {
    const [{ id }] = await listPlaces();
    await importFiles(server, { 'places(2026.6.).csv': rows.slice(1) });
    await importFiles(server, { 'places(2026.9.).csv': rows });
    expect(await listPlaces(eq(facilities.sourceKey, 'KEY0'))).toMatchObject([
      { id, closedAt: null },
    ]);
  });

  test('an older release does not reopen a place', async () => {
    await importFiles(server, { 'places(2026.6.).csv': rows.slice(1) });
    await importFiles(server, { 'places(2026.3.).csv': rows });
    expect(await listClosedKeys()).toEqual(['KEY0']);
  });

  test('an older release with other keys, dated by its opening dates, changes nothing', async () => {
    const snapshot = await snapshotImportedTables(server);
    const olderRows = [
      ...rekeyedRows,
      createPlaceRow(300, { 주소: '가람로 1', 개설일자: '2023-03-28' }),
    ];
    expect(countNotes(await importFiles(server, { 'places.csv': olderRows }))).toEqual({
      outdated: 301,
    });
    expect(await snapshotImportedTables(server)).toEqual(snapshot);
  });

  test('a superseded release adds nothing in a province that the newer one lacks', async () => {
    const olderRows = [...rows, createPlaceRow(300, { 주소: '세종특별자치시 가람로 1' })];
    expect((await importFiles(server, { 'places(2025.12.).csv': olderRows })).hasChanges).toBe(
      false,
    );
  });

  test('an older file of another province is added', async () => {
    const summary = await importFiles(server, {
      'places(2025.12.).csv': [createPlaceRow(300, { 주소: '세종특별자치시 가람로 1' })],
    });
    expect(summary.changes).toMatchObject([{ added: 1 }]);
  });

  test('a newer release with other keys keeps the ids', async () => {
    const ids = (await listPlaces()).map(({ id }) => ({ id, closedAt: null }));
    await importFiles(server, { 'places(2026.6.).csv': rekeyedRows });
    expect(await listPlaces()).toMatchObject(ids);
  });

  test('an undated release with other keys is refused', async () => {
    await expect(importFiles(server, { 'places.csv': rekeyedRows })).rejects.toThrow(
      /^places\.csv: .*release date in the file name/,
    );
  });
});
