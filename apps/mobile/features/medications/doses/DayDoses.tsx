import { addDaysToDate, type IsoDate } from '@salpim/domain/korea-time';
import { listDoses, listNextDoses } from '@salpim/domain/medications/scheduler';
import { Card } from '../../../components/ui/Card';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';
import type { MedicationView } from '../data/store';
import { useMedicationText } from '../use-medication-text';
import { DoseList } from './DoseList';

function NoDosesCard({ medications, context }: MedicationView) {
  const { t, describeDoseTime } = useMedicationText();
  const [nextDose] = listNextDoses(medications, context);
  return (
    <Card tone="neutral">
      <Text variant="subheading">{t('dose.none')}</Text>
      {nextDose && (
        <Text color="textMuted">
          {t('dose.next', { when: describeDoseTime(nextDose, context.clock.today) })}
        </Text>
      )}
    </Card>
  );
}

export function DayDoses({ date, ...view }: MedicationView & { date: IsoDate }) {
  const { t } = useMedicationText();
  const { medications, context } = view;
  const { today, missedCutoff } = context.clock;
  const doses = listDoses(medications, date, context);
  const content =
    doses.length > 0 ? <DoseList doses={doses} today={today} /> : <NoDosesCard {...view} />;

  // A bedtime dose is still due after midnight, so it stays at the top of the new day.
  const overnightDoses = listDoses(medications, addDaysToDate(today, -1), context).filter(
    (dose) => dose.scheduledAt > missedCutoff,
  );
  if (date !== today || overnightDoses.length === 0) return content;
  return (
    <>
      <Section title={t('yesterday')}>
        <DoseList doses={overnightDoses} today={today} />
      </Section>
      <Section title={t('today')}>{content}</Section>
    </>
  );
}
