// Builds small files of invented places in the publishers' layouts.
import { strToU8, zipSync } from 'fflate';

const WEEKDAYS = ['월요일', '화요일', '수요일', '목요일', '금요일'];
const DAYS = [...WEEKDAYS, '토요일', '일요일'];

function toMatrix(rows: object[]) {
  const header = [...new Set(rows.flatMap(Object.keys))];
  return [header, ...rows.map((row) => header.map((name) => row[name] ?? ''))];
}

export function formatCsv(rows: object[], delimiter = ','): string {
  const formatCell = (cell) => (/[",;\n]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell);
  return toMatrix(rows)
    .map((cells) => `${cells.map(formatCell).join(delimiter)}\r\n`)
    .join('');
}

export function createWorkbook(rows: object[]): Buffer {
  const formatCell = (value, reference) =>
    typeof value === 'number'
      ? `<c r="${reference}"><v>${value}</v></c>`
      : `<c r="${reference}" t="inlineStr"><is><t>${value.replaceAll('&', '&amp;')}</t></is></c>`;
  const rowXml = toMatrix(rows).map((cells, rowIndex) => {
    const cellXml = cells.map((value, index) =>
      formatCell(value, String.fromCharCode(65 + index) + (rowIndex + 1)),
    );
    return `<row r="${rowIndex + 1}">${cellXml.join('')}</row>`;
  });
  const namespace = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  return Buffer.from(
    zipSync({
      'xl/workbook.xml': strToU8(
        `<workbook xmlns:r="${namespace}"><sheets><sheet name="Sheet1" sheetId="1" r:id="rId1"/></sheets></workbook>`,
      ),
      'xl/_rels/workbook.xml.rels': strToU8(
        `<Relationships><Relationship Id="rId1" Type="${namespace}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
      ),
      'xl/worksheets/sheet1.xml': strToU8(
        `<worksheet><sheetData>${rowXml.join('')}</sheetData></worksheet>`,
      ),
    }),
  );
}

/** Consecutive indexes are about 220 m apart. */
export function createPlaceRow(index: number, overrides = {}) {
  return {
    암호화요양기호: `KEY${index}`,
    요양기관명: `가람${index}의원`,
    종별코드명: '의원',
    읍면동: '송림동',
    주소: `인천광역시 동구 가람로 ${index + 1}, 2층 (송림동)`,
    전화번호: `032-000-${1000 + index}`,
    '좌표(X)': 126.64,
    '좌표(Y)': (37.4 + index * 0.002).toFixed(7),
    ...overrides,
  };
}

export function createPlaceRows(count: number, getOverrides = (_index: number) => ({})) {
  return Array.from({ length: count }, (_, index) => createPlaceRow(index, getOverrides(index)));
}

export function createBedRow(index: number, overrides = {}) {
  return {
    암호화요양기호: `KEY${index}`,
    일반입원실상급병상수: 0,
    일반입원실일반병상수: 0,
    응급실병상수: 0,
    ...overrides,
  };
}

export function createSpecialtyRow(index: number, code: string, name: string, specialistCount = 0) {
  return {
    암호화요양기호: `KEY${index}`,
    진료과목코드: code,
    진료과목코드명: name,
    '과목별 전문의수': specialistCount,
  };
}

function createDayCells(getColumnName: (day: string) => string, weekdayValue: string) {
  return Object.fromEntries(
    DAYS.map((day) => [getColumnName(day), WEEKDAYS.includes(day) ? weekdayValue : '']),
  );
}

export function createDetailRow(index: number, overrides = {}) {
  return {
    암호화요양기호: `KEY${index}`,
    ...createDayCells((day) => `진료시작시간_${day}`, '900'),
    ...createDayCells((day) => `진료종료시간_${day}`, '1800'),
    ...overrides,
  };
}

export function createNmcRow(index: number, overrides = {}) {
  const place = createPlaceRow(index);
  return {
    기관명: place.요양기관명,
    ...createDayCells((day) => `진료시간(${day})C`, '2000'),
    '진료시간(공휴일)C': '',
    ...createDayCells((day) => `진료시간(${day})S`, '0830'),
    '진료시간(공휴일)S': '',
    병원경도: place['좌표(X)'],
    병원위도: place['좌표(Y)'],
    작업일시: '2025-05-20 17:42:24.0',
    ...overrides,
  };
}

export function createScreeningRow(index: number, overrides = {}) {
  const place = createPlaceRow(index);
  return {
    검진기관명: place.요양기관명,
    도로명주소: place.주소,
    연락처: place.전화번호,
    위암: '지정',
    간암: '',
    대장암: '',
    유방암: '',
    자궁경부암: '지정',
    폐암: '',
    ...overrides,
  };
}

export function createStationRow(overrides = {}) {
  return {
    역사_ID: '0150',
    역사명: '가람',
    호선: '1호선',
    위도: 37.47,
    경도: 126.63,
    ...overrides,
  };
}

export function createLeafletRow(id: number, overrides = {}) {
  return {
    품목일련번호: id,
    제품명: '가람해열정 500mg',
    업체명: '가람제약',
    주성분: '아세트아미노펜',
    '이 약의 효능은 무엇입니까?': '이 약은 두통에 사용합니다.',
    '이 약은 어떻게 사용합니까?': '물과 함께 복용합니다.',
    '이 약을 사용하기 전에 반드시 알아야 할 내용은 무엇입니가?': '',
    '이 약의 사용상 주의사항은 무엇입니까?': '',
    '이 약을 사용하는 동안 주의해야 할 약 또는 음식은 무엇입니까?': '',
    '이 약은 어떤 이상반응이 나타날 수 있습니까?': '',
    '이 약은 어떻게 보관해야 합니까?': '',
    수정일자: '2024-01-16',
    ...overrides,
  };
}
