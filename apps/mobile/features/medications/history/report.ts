import { addDaysToDate } from '@salpim/domain/korea-time';
import { getAdherence } from '@salpim/domain/medications/adherence';
import { groupItems } from '@salpim/domain/collections';
import { listDates } from '@salpim/domain/medications/local-time';
import {
  getMedicationState,
  getSchedule,
  type Medication,
} from '@salpim/domain/medications/medication';
import { isPending, listDoses, type SchedulerContext } from '@salpim/domain/medications/scheduler';
import type { SharedFile } from '../../../device/file-sharer';
import type { MedicationView } from '../data/store';
import { joinParts, type MedicationText } from '../use-medication-text';

const REPORT_DAYS = 30;

// Without a byte order mark, some viewers read Hangul in a legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';

/** Returns nothing for an inactive medicine that had no dose in the period. */
function describeMedication(
  medication: Medication,
  context: SchedulerContext,
  text: MedicationText,
): string[] {
  const { t } = text;
  const { today } = context.clock;
  const doses = listDates(addDaysToDate(today, 1 - REPORT_DAYS), today)
    .flatMap((date) => listDoses([medication], date, context))
    .filter((dose) => !isPending(dose));
  const state = getMedicationState(medication, today);
  if (state !== 'active' && doses.length === 0) return [];

  const { name, kind, memo, product } = medication;
  const schedule = getSchedule(medication);
  const { takenCount, settledCount, percent } = getAdherence(doses);
  const deviations = groupItems(
    doses.filter(({ status }) => status !== 'taken'),
    ({ date }) => date,
  );
  const lines = [
    joinParts([
      name,
      schedule.doseText,
      t(`kinds.${kind}`),
      state !== 'active' && t(`states.${state}`),
    ]),
    !!product?.ingredients.length &&
      t('report.ingredients', { list: product.ingredients.join(', ') }),
    text.describeTimes(schedule),
    text.describePeriod(schedule),
    memo && t('report.memo', { memo }),
    settledCount > 0 && t('report.adherence', { taken: takenCount, total: settledCount, percent }),
    ...[...deviations].map(([date, dayDoses]) => {
      const statuses = dayDoses.map(
        ({ time, status }) => `${text.formatTime(time)} ${t(`statuses.${status}`)}`,
      );
      return `  ${date}: ${statuses.join(', ')}`;
    }),
  ];
  return [lines.filter(Boolean).join('\n')];
}

export function createReport(
  { medications, context }: MedicationView,
  text: MedicationText,
): SharedFile {
  const { today } = context.clock;
  const paragraphs = [
    text.t('report.title', { date: today }),
    text.t('report.source', { days: REPORT_DAYS }),
    ...medications.flatMap((medication) => describeMedication(medication, context, text)),
  ];
  return {
    name: `salpim-medicines-${today}.txt`,
    mimeType: 'text/plain',
    content: `${BYTE_ORDER_MARK}${paragraphs.join('\n\n')}\n`,
  };
}
