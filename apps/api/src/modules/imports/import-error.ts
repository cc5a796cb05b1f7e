import { MAX_IMPORT_FILE_MB } from '@salpim/contract/imports-staff';
import type { LocalizedText } from '@salpim/domain/language';

const MAX_QUOTED_LENGTH = 60;

/** A refusal that an operator can act on. It aborts the whole run. */
export class ImportError extends Error {
  readonly text: LocalizedText;

  constructor(cause: LocalizedText, fileName?: string) {
    const prefix = fileName ? `${fileName}: ` : '';
    const text = {
      ko: `${prefix}${cause.ko} 바뀐 내용은 없어요.`,
      en: `${prefix}${cause.en} Nothing was changed.`,
    };
    super(text.en);
    this.text = text;
  }
}

export function abbreviateValue(value: string): string {
  if (value.length <= MAX_QUOTED_LENGTH) return value;
  return `${Array.from(value).slice(0, MAX_QUOTED_LENGTH).join('')}…`;
}

const DATE_ADVICE = {
  ko: '파일 이름에 "(2026.3.)"처럼 기준 연월을 넣어 주세요.',
  en: 'Put the release date in the file name, as in "(2026.3.)".',
};

export const REFUSALS = {
  inaccessible: {
    ko: '파일이나 폴더가 없거나 읽을 수 없어요.',
    en: 'The file or directory does not exist or cannot be read.',
  },
  noDataFiles: { ko: 'CSV나 xlsx 파일이 없어요.', en: 'The directory has no CSV or xlsx files.' },
  empty: { ko: '빈 파일이에요.', en: 'The file is empty.' },
  tooLarge: {
    ko: `파일이 너무 커요. ${MAX_IMPORT_FILE_MB}MB까지 가져올 수 있어요.`,
    en: `The file is too large. The limit is ${MAX_IMPORT_FILE_MB} MB.`,
  },
  tooMuchContent: {
    ko: '파일에 든 표가 너무 커요. 여러 파일로 나누어 주세요.',
    en: 'The table in the file is too large. Split it into several files.',
  },
  truncated: {
    ko: '파일이 행 중간에서 잘렸어요. 다시 내려받아 주세요.',
    en: 'The file is cut off in the middle of a row. Download it again.',
  },
  damagedWorkbook: {
    ko: '잘렸거나 손상된 파일이거나 xlsx 문서가 아니에요. 압축 파일은 먼저 풀어 주세요.',
    en: 'The file is cut off, damaged or not an xlsx workbook. Unpack a zip archive first.',
  },
  unknownLayout: {
    ko: '아는 머리글이 없어요. 병원·약국, 진료 시간, 검진 기관, 역, 의약품 자료를 CSV나 xlsx로 올려 주세요. 머리글이 맞다면 UTF-8로 다시 저장해 주세요.',
    en: 'No known header row was found. Expected places, hours, screening centres, stations or leaflets, as CSV or xlsx. If the header is right, save the file as UTF-8.',
  },
  noUsableRows: (columns: string) => ({
    ko: `쓸 수 있는 행이 없어요. ${columns} 값이 필요해요.`,
    en: `The file has no usable rows. A row needs a value in ${columns}.`,
  }),
  noUsableCoordinates: {
    ko: '국내 좌표가 있는 행이 없어요. X는 경도, Y는 위도여야 해요.',
    en: 'No row has coordinates in Korea. X must be the longitude and Y the latitude.',
  },
  unorderedRelease: {
    ko: `저장된 기관이 다른 기호로 실려 있는데, 더 새로운 자료인지 알 수 없어요. ${DATE_ADVICE.ko}`,
    en: `The file lists stored places under other keys and is not known to be newer. ${DATE_ADVICE.en}`,
  },
  interrupted: {
    ko: '가져오기가 도중에 멈췄어요. 다시 시도해 주세요.',
    en: 'The import stopped before it finished. Try again.',
  },
  futureDate: (date: string) => ({
    ko: `기준일(${date})이 미래예요. ${DATE_ADVICE.ko}`,
    en: `The file is dated ${date}, which is in the future. ${DATE_ADVICE.en}`,
  }),
  missingColumn: (column: string) => ({
    ko: `"${column}" 열이 없어요.`,
    en: `The column "${column}" is missing.`,
  }),
  repeatedColumn: (column: string) => ({
    ko: `"${column}" 열이 두 번 나와요.`,
    en: `The column "${column}" appears twice.`,
  }),
  extraCells: (rowNumber: number) => ({
    ko: `${rowNumber}행의 칸이 머리글보다 많아요. 구분자가 든 값은 따옴표로 묶어 주세요.`,
    en: `Row ${rowNumber} has more cells than the header. Quote values that contain the separator.`,
  }),
  invalidCell: (rowNumber: number, column: string, value: string, expected: LocalizedText) => ({
    ko: `${rowNumber}행 "${column}" 열의 값 "${abbreviateValue(value)}"을(를) 읽을 수 없어요(필요한 값: ${expected.ko}).`,
    en: `Row ${rowNumber} has "${abbreviateValue(value)}" in the column "${column}". Expected ${expected.en}.`,
  }),
};
