import { webUrlSchema } from '@salpim/contract/schemas';
import { parseAddress } from '@salpim/domain/address';
import type { FacilityCategory, FacilityKind } from '@salpim/domain/facility';
import { getLatestDate } from '@salpim/domain/korea-time';
import { normalizePhone } from '@salpim/domain/phone';
import { parseCoordinates, parseDate } from '../files/cell-values';
import type { Row, Table } from '../files/table';
import { ImportError, REFUSALS } from '../import-error';

export const HIRA_KEY_COLUMN = '암호화요양기호';

const MAX_KEY_LENGTH = 200;
const EXPECTED_KEY = {
  ko: `${MAX_KEY_LENGTH}자 이하의 기호`,
  en: `a key of at most ${MAX_KEY_LENGTH} characters`,
};

function getCategory(typeName: string): FacilityCategory {
  if (typeName.startsWith('상급종합')) return 'advanced';
  if (typeName === '종합병원') return 'general';
  return typeName.endsWith('병원') || typeName === '보건의료원' ? 'hospital' : 'clinic';
}

/** Removes what HIRA's template leaves of empty parts: "129-0, (옥천동)" and "()". */
function cleanAddress(address: string): string {
  return address
    .replace(/(\d)-0(?!\d)/, '$1')
    .replace(/ ?\( ?\)/, '')
    .replace(/ ?,(?= \(|$)/, '');
}

function normalizeWebsite(text: string): string | null {
  if (!/^[^\s@]+\.[^\s.]/.test(text) || text.includes(' ')) return null;
  return webUrlSchema.safeParse(text.includes('://') ? text : `http://${text}`).data ?? null;
}

export function parseHiraPlaces(table: Table) {
  const keyColumn = table.requireColumn(HIRA_KEY_COLUMN);
  const nameColumn = table.requireColumn('요양기관명');
  const typeColumn = table.requireColumn('종별코드명');
  const addressColumn = table.requireColumn('주소');
  const phoneColumn = table.requireColumn('전화번호');
  const lngColumn = table.requireColumn('좌표(X)', 'X좌표');
  const latColumn = table.requireColumn('좌표(Y)', 'Y좌표');
  const neighborhoodColumn = table.findColumn('읍면동');
  const websiteColumn = table.findColumn('병원홈페이지', '병원URL');
  const openingDateColumn = table.findColumn('개설일자');

  function readKey(row: Row): string {
    const key = keyColumn.readText(row);
    return key.length <= MAX_KEY_LENGTH ? key : keyColumn.rejectCell(row, EXPECTED_KEY);
  }

  function readPlace(row: Row) {
    const typeName = typeColumn.readText(row);
    const kind: FacilityKind = typeName.endsWith('약국') ? 'pharmacy' : 'hospital';
    const address = cleanAddress(addressColumn.readText(row));
    const phoneText = phoneColumn.readText(row);
    const phone = normalizePhone(phoneText, address);
    if (phoneText && !phone) table.addNote('invalid_phone', phoneText);
    return {
      coordinates: parseCoordinates(latColumn.readText(row), lngColumn.readText(row)),
      values: {
        kind,
        category: getCategory(typeName),
        typeName,
        name: nameColumn.readText(row),
        address,
        neighborhood: neighborhoodColumn.readText(row) || parseAddress(address).neighborhood,
        phone,
        website: normalizeWebsite(websiteColumn.readText(row)),
      },
    };
  }

  const rows = table.listCompleteRows(keyColumn, nameColumn, typeColumn, addressColumn);
  const records = table.indexRecords(rows.map((row) => [readKey(row), readPlace(row)] as const));
  if (![...records.values()].some((record) => record.coordinates)) {
    throw new ImportError(REFUSALS.noUsableCoordinates, table.name);
  }

  // New places open every week, so the latest opening date gives the month of the release.
  const latestOpening = getLatestDate(
    rows.map((row) => parseDate(openingDateColumn.readText(row))),
  );
  const inferredDate = latestOpening && `${latestOpening.slice(0, 7)}-01`;
  return { layout: 'places' as const, records, inferredDate };
}
