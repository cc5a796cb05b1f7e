import type { ImportSummary } from '@salpim/contract/imports-staff';
import type { LocalizedText } from '@salpim/domain/language';
import { abbreviateValue } from './import-error';

type Changes = ImportSummary['changes'][number];
type Note = ImportSummary['notes'][number];

export type Dataset = Changes['dataset'];

const MAX_EXAMPLES = 3;

export const DATASET_LABELS: Record<Dataset, LocalizedText> = {
  places: { ko: '병원·약국', en: 'Places' },
  hours: { ko: '진료 시간', en: 'Hours' },
  screenings: { ko: '암 검진', en: 'Screenings' },
  stations: { ko: '역', en: 'Stations' },
  leaflets: { ko: '의약품 안내문', en: 'Leaflets' },
  samples: { ko: '샘플 자료', en: 'Sample data' },
};

const NOTES = {
  other_table: {
    kind: 'skipped',
    ko: '쓰지 않는 심평원 표라서 건너뛰었어요',
    en: 'passed over: a HIRA table that Salpim does not use',
  },
  other_sheet: {
    kind: 'skipped',
    ko: '아는 머리글이 없는 시트예요',
    en: 'passed over: a sheet with no known header',
  },
  other_file: {
    kind: 'skipped',
    ko: 'CSV나 xlsx 파일이 아니에요',
    en: 'passed over: not a CSV or xlsx file',
  },
  incomplete_row: { kind: 'skipped', ko: '필수 값이 빈 행이에요', en: 'a required value is empty' },
  duplicate_row: {
    kind: 'skipped',
    ko: '같은 항목이 앞에 이미 나왔어요',
    en: 'repeats an earlier entry',
  },
  no_coordinates: {
    kind: 'skipped',
    ko: '좌표가 없거나 국내가 아니에요',
    en: 'no coordinates, or coordinates outside Korea',
  },
  outdated: { kind: 'skipped', ko: '저장된 자료보다 오래됐어요', en: 'older than the stored data' },
  unknown_key: {
    kind: 'unmatched',
    ko: '이 요양기호의 기관이 없어요',
    en: 'no place has this key',
  },
  no_match: {
    kind: 'unmatched',
    ko: '이름과 위치가 맞는 기관이 없어요',
    en: 'no place has this name and location',
  },
  ambiguous_match: {
    kind: 'unmatched',
    ko: '맞는 기관이 여러 곳이에요',
    en: 'more than one place matches',
  },
  reopened: {
    kind: 'notice',
    ko: '다시 실려 영업 중으로 되돌렸어요',
    en: 'listed again and reopened',
  },
  rekeyed: {
    kind: 'notice',
    ko: '기호가 바뀌어 이름과 위치로 찾았어요',
    en: 'key changed; recognised by name and location',
  },
  partial_release: {
    kind: 'notice',
    ko: '파일에 없지만, 더 새로운 전체 자료가 아니어서 그대로 두었어요',
    en: 'not listed but left open, because this is not a newer full release',
  },
  invalid_phone: {
    kind: 'notice',
    ko: '전화번호를 읽을 수 없어 비워 두었어요',
    en: 'unreadable phone number left empty',
  },
  unknown_specialty: {
    kind: 'notice',
    ko: '모르는 진료과목 코드라 이름만 표시해요',
    en: 'unknown specialty code, shown by name only',
  },
  absent_screening: {
    kind: 'notice',
    ko: '열이 없는 검진은 하지 않는 것으로 읽었어요',
    en: 'screening with no column, read as not offered',
  },
  twelve_hour_time: {
    kind: 'notice',
    ko: '12시간제로 적힌 시각을 오후로 읽었어요',
    en: 'days with a 12-hour time read as afternoon',
  },
  invalid_hours: {
    kind: 'notice',
    ko: '시각이 맞지 않아 그 요일은 미확인으로 두었어요',
    en: 'days with senseless times left unknown',
  },
  lunch_read: { kind: 'notice', ko: '점심시간을 읽었어요', en: 'lunch values read' },
  lunch_unread: {
    kind: 'notice',
    ko: '점심시간을 읽지 못해 글로만 표시해요',
    en: 'lunch values not read, shown as text only',
  },
  sunday_note_conflict: {
    kind: 'notice',
    ko: '휴진 안내가 있어 일요일 시간을 뺐어요',
    en: 'Sunday hours dropped, because the note says closed',
  },
  filled_down: {
    kind: 'notice',
    ko: '거의 모든 행에 일요일 시간이 있고 상당수가 윗행과 같아요. 빈칸을 아래로 채운 파일이라 월~금 시간만 가져왔어요',
    en: 'weekday hours only: nearly every row claims Sunday hours and many repeat the row above, so blanks were filled downwards',
  },
} satisfies Record<string, LocalizedText & Pick<Note, 'kind'>>;

type NoteCode = keyof typeof NOTES;
export type AddNote = (code: NoteCode, example?: string) => void;

export interface WriteCounts extends Omit<Changes, 'dataset' | 'label'> {
  /** Unchanged rows whose source date was updated. */
  redated: number;
}

export function hasWrites({ added, changed, removed, redated }: WriteCounts): boolean {
  return added + changed + removed + redated > 0;
}

export function createImportReport() {
  const summary: ImportSummary = { files: [], changes: [], notes: [], hasChanges: false };

  return {
    summary,

    addChanges(dataset: Dataset, counts: WriteCounts): void {
      if (!hasWrites(counts) && counts.unchanged === 0) return;
      const { redated, ...reportedCounts } = counts;
      summary.changes.push({ dataset, label: DATASET_LABELS[dataset], ...reportedCounts });
      summary.hasChanges ||= hasWrites(counts);
    },

    createNoteCollector(fileName: string): AddNote {
      const notes = new Map<NoteCode, Note>();
      return (code, example) => {
        let note = notes.get(code);
        if (!note) {
          const { kind, ...reason } = NOTES[code];
          note = { fileName, code, kind, reason, count: 0, examples: [] };
          notes.set(code, note);
          summary.notes.push(note);
        }
        note.count += 1;
        if (example && note.examples.length < MAX_EXAMPLES) {
          note.examples = [...new Set([...note.examples, abbreviateValue(example)])];
        }
      };
    },
  };
}

export type ImportReport = ReturnType<typeof createImportReport>;
