import { groupItems } from '@salpim/domain/collections';
import { SPECIALTIES, type Specialty } from '@salpim/domain/specialties';
import type { Table } from '../files/table';
import { HIRA_KEY_COLUMN } from './hira-places';

const SPECIALTIES_BY_CODE: Record<number, Specialty> = {
  1: 'internal-medicine',
  2: 'neurology',
  3: 'psychiatry',
  4: 'general-surgery',
  5: 'orthopaedics',
  6: 'neurosurgery',
  7: 'cardiothoracic-surgery',
  8: 'plastic-surgery',
  9: 'pain-medicine',
  10: 'obstetrics-gynaecology',
  11: 'paediatrics',
  12: 'ophthalmology',
  13: 'otolaryngology',
  14: 'dermatology',
  15: 'urology',
  16: 'radiology',
  17: 'radiation-oncology',
  18: 'pathology',
  19: 'laboratory-medicine',
  20: 'tuberculosis',
  21: 'rehabilitation',
  22: 'nuclear-medicine',
  23: 'family-medicine',
  24: 'emergency-medicine',
  25: 'occupational-medicine',
  26: 'preventive-medicine',
};

function findSpecialty(code: number): Specialty | undefined {
  if (code >= 49 && code <= 61) return 'dentistry';
  if (code >= 80 && code <= 88) return 'korean-medicine';
  return SPECIALTIES_BY_CODE[code];
}

interface Listing {
  code: number;
  name: string;
  hasSpecialist: boolean;
}

function listSpecialties(listings: Listing[]): Specialty[] {
  const listed = new Set(listings.map(({ code }) => findSpecialty(code)));
  return SPECIALTIES.filter((specialty) => listed.has(specialty));
}

function summarizeListings(listings: Listing[]) {
  const sorted = listings.toSorted((first, second) => first.code - second.code);
  return {
    specialties: listSpecialties(listings),
    specialistSpecialties: listSpecialties(listings.filter((listing) => listing.hasSpecialist)),
    departments: [...new Set(sorted.map((listing) => listing.name))],
  };
}

export function parseHiraSpecialties(table: Table) {
  const keyColumn = table.requireColumn(HIRA_KEY_COLUMN);
  const codeColumn = table.requireColumn('진료과목코드');
  const nameColumn = table.requireColumn('진료과목코드명');
  const specialistColumn = table.requireColumn('과목별 전문의수');

  const rows = table.listCompleteRows(keyColumn, codeColumn, nameColumn);
  const records = new Map<string, ReturnType<typeof summarizeListings>>();
  for (const [key, placeRows] of groupItems(rows, keyColumn.readText)) {
    const listings = placeRows.map((row) => ({
      code: codeColumn.readCount(row),
      name: nameColumn.readText(row),
      hasSpecialist: specialistColumn.readCount(row) > 0,
    }));
    for (const { code, name } of listings) {
      if (!findSpecialty(code)) table.addNote('unknown_specialty', `${code} ${name}`);
    }
    records.set(key, summarizeListings(listings));
  }
  return { layout: 'specialties' as const, records };
}
