import { LEAFLET_SECTIONS, type LeafletSectionKind } from '@salpim/contract/leaflets';
import { getLatestDate } from '@salpim/domain/korea-time';
import { toSearchKey } from '@salpim/domain/text';
import { decodeHTMLStrict } from 'entities';
import { parseInteger } from '../files/cell-values';
import type { Row, Table } from '../files/table';
import { parseIngredients } from './ingredients';

const SECTION_COLUMNS: Record<LeafletSectionKind, [string, ...string[]]> = {
  uses: ['이 약의 효능은 무엇입니까?'],
  directions: ['이 약은 어떻게 사용합니까?'],
  // The publisher misspells the last syllable.
  warnings: [
    '이 약을 사용하기 전에 반드시 알아야 할 내용은 무엇입니가?',
    '이 약을 사용하기 전에 반드시 알아야 할 내용은 무엇입니까?',
  ],
  precautions: ['이 약의 사용상 주의사항은 무엇입니까?'],
  interactions: ['이 약을 사용하는 동안 주의해야 할 약 또는 음식은 무엇입니까?'],
  sideEffects: ['이 약은 어떤 이상반응이 나타날 수 있습니까?'],
  storage: ['이 약은 어떻게 보관해야 합니까?'],
};

// Many cells lost their line breaks: "보관하십시오.어린이의 …".
const JOINED_SENTENCE_PATTERN = /(?<=(?:니다|시오)\.)(?=[\p{L}\d])/u;

const EXPECTED_ID = { ko: '숫자로만 된 품목일련번호', en: 'an item number in plain digits' };

export function parseLeaflets(table: Table) {
  const idColumn = table.requireColumn('품목일련번호', '품목기준코드');
  const nameColumn = table.requireColumn('제품명');
  const companyColumn = table.requireColumn('업체명');
  const ingredientColumn = table.requireColumn('주성분');
  const revisionDateColumn = table.findColumn('수정일자');
  const publicationDateColumn = table.findColumn('공개일자');
  const sectionColumns = LEAFLET_SECTIONS.map((kind) => ({
    kind,
    column: table.requireColumn(...SECTION_COLUMNS[kind]),
  }));

  function readLeaflet(row: Row) {
    const name = decodeHTMLStrict(nameColumn.readText(row));
    const sections = sectionColumns.map(({ kind, column }) => ({
      kind,
      paragraphs: column
        .readLines(row)
        .flatMap((line) => decodeHTMLStrict(line).split(JOINED_SENTENCE_PATTERN)),
    }));
    return {
      id: String(parseInteger(idColumn.readText(row)) ?? idColumn.rejectCell(row, EXPECTED_ID)),
      name,
      searchKey: toSearchKey(name),
      company: companyColumn.readText(row),
      ingredients: parseIngredients(decodeHTMLStrict(ingredientColumn.readText(row))),
      sections: sections.filter((section) => section.paragraphs.length > 0),
      revisionDate: revisionDateColumn.readDate(row) ?? publicationDateColumn.readDate(row),
    };
  }

  const leaflets = table.listCompleteRows(idColumn, nameColumn).map(readLeaflet);
  return {
    layout: 'leaflets' as const,
    records: table.indexRecords(leaflets.map((leaflet) => [leaflet.id, leaflet] as const)),
    statedDate: getLatestDate(leaflets.map((leaflet) => leaflet.revisionDate)),
  };
}
