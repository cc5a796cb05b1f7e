import { toSearchKey } from '@salpim/domain/text';
import { HOUR, MIDNIGHT, NOON, type MinuteRange } from './day-hours';

// Bounds the work of every pattern below.
const MAX_TEXT_LENGTH = 200;

const MERIDIEM = '(오전|오후|낮|정오|저녁|밤|am|pm)?';
const TIME = String.raw`${MERIDIEM}(\d{1,2})(?:[시:;.,]{0,2}(\d\d|반)|시0)?[시분]{0,2}(am|pm)?`;
const TIME_GROUP_COUNT = 4;
const RANGE = String.raw`(?<!\d)${TIME}(?:[-~∼〜–—_]|부터|에서){1,3}${TIME}(?!\d)`;
const RANGE_PATTERN = new RegExp(RANGE, 'g');

function compactText(text: string): string {
  return toSearchKey(text.slice(0, MAX_TEXT_LENGTH).normalize('NFKC'));
}

/** Hours 1 to 6 are in the afternoon even when `meridiem` is absent. */
function toHourOfDay(hour: number, meridiem = ''): number {
  const isEvening = ['저녁', '밤'].includes(meridiem);
  if (hour === 12) return isEvening ? 24 : 12;
  if (hour === 0 || hour > 12) return hour;
  // "밤 1시" is on the next day, which a note's range cannot hold.
  if (meridiem === '밤' && hour < 6) return NaN;
  return isEvening || ['오후', 'pm'].includes(meridiem) || hour <= 6 ? hour + 12 : hour;
}

/** Reads the capture groups of TIME. NaN if invalid. */
function toMinutes([prefix, hourText, minuteText = '0', suffix]: (string | undefined)[]): number {
  const minute = minuteText === '반' ? 30 : Number(minuteText);
  if (minute >= HOUR) return NaN;
  return toHourOfDay(Number(hourText), prefix ?? suffix) * HOUR + minute;
}

function listRanges(text: string): MinuteRange[] {
  return [...text.matchAll(RANGE_PATTERN)]
    .map((match) => ({
      start: toMinutes(match.slice(1)),
      end: toMinutes(match.slice(1 + TIME_GROUP_COUNT)),
    }))
    .filter(({ start, end }) => start < end && end <= MIDNIGHT);
}

const LEADING_NO_LUNCH_PATTERN = /^(점심(시간)?)?없/;
const NO_LUNCH_PATTERN =
  /없|휴진|휴무|오전(진료|근무|만)|(계속|연속|정상)진료|까지(진료|근무)|^(무|x|공란|[-.0]+)$/;

function isPlausibleLunch({ start, end }: MinuteRange): boolean {
  return start >= 11 * HOUR && start <= 16 * HOUR && end - start <= 3 * HOUR;
}

/** Returns the break, 'none' when the text says that there is none, or undefined when unreadable. */
export function parseLunch(text: string): MinuteRange | 'none' | undefined {
  const compact = compactText(text);
  if (LEADING_NO_LUNCH_PATTERN.test(compact)) return 'none';
  return (
    listRanges(compact).find(isPlausibleLunch) ??
    (NO_LUNCH_PATTERN.test(compact) ? 'none' : undefined)
  );
}

export type ClosureNote =
  | { kind: 'blank' | 'closed' | 'open' | 'someWeeks' | 'unclear' }
  | { kind: 'openUntil'; end: number }
  | { kind: 'openBetween'; range: MinuteRange };

const FILLER_PATTERN =
  /매주|(법정)?공휴일은?|일요일은?|전부|전체|전일|종일|모두|항상|정기|외래(진료)?만?|[입합]니다|\.$/g;
const CLOSED_PATTERN =
  /^[,/및]*(휴진+|휴무|휴뮤|휴원|휴업|휴일|진료없음|진료안함)(일|함)?($|[(,./])/;
const EXCEPTION_PATTERN = /\d|단|제외|진료|근무|[째격]|설|추석|명절|일부/;
const OPEN_PATTERN =
  /^((정상|오전|오후)?(진료|근무)(함|가능)?|(365일)?연중무휴|365일진료|휴[진무]없음)$/;
const OPEN_UNTIL_PATTERN = new RegExp(`^${TIME}(?:이후(?:휴진|휴무)?|부터휴진|까지(?:진료함?)?)$`);
const OPEN_BETWEEN_PATTERN = new RegExp(
  String.raw`^(?:(?:정상|오전)?진료(?:시간)?)?\(?${RANGE}\)?(?:까지)?(?:진료함?)?$`,
);
const SOME_WEEKS_PATTERN = /격주|째|마지막|\d주|[홀짝]수/;

/** Classifies a Sunday or holiday note. A note with any further condition is 'unclear'. */
export function parseClosureNote(text: string): ClosureNote {
  if (text === '') return { kind: 'blank' };
  const note = compactText(text).replace(FILLER_PATTERN, '');
  if (CLOSED_PATTERN.test(note) && !EXCEPTION_PATTERN.test(note.replace(CLOSED_PATTERN, ''))) {
    return { kind: 'closed' };
  }
  if (OPEN_PATTERN.test(note)) return { kind: 'open' };

  const end = toMinutes(OPEN_UNTIL_PATTERN.exec(note)?.slice(1) ?? []);
  if (end >= NOON && end <= MIDNIGHT) return { kind: 'openUntil', end };

  // The column lists closures, so a range that starts later may be the closed part of the day.
  const [range] = OPEN_BETWEEN_PATTERN.test(note) ? listRanges(note) : [];
  if (range && range.start > 0 && range.start < 11 * HOUR && range.end >= NOON)
    return { kind: 'openBetween', range };

  return { kind: SOME_WEEKS_PATTERN.test(note) ? 'someWeeks' : 'unclear' };
}
