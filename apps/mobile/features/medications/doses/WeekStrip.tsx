import { addDaysToDate, getWeekday, type IsoDate } from '@salpim/domain/korea-time';
import { getAdherence } from '@salpim/domain/medications/adherence';
import { listDates } from '@salpim/domain/medications/local-time';
import { isTaken, listDoses } from '@salpim/domain/medications/scheduler';
import { Hero } from '../../../components/ui/Hero';
import { Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { formatWeekday } from '../../../lib/format';
import { useLanguage } from '../../../lib/i18n';
import type { MedicationView } from '../data/store';
import { useMedicationText } from '../use-medication-text';
import { DayButton, WEEK_MARGIN } from './DayButton';

const DAYS_EACH_SIDE = 3;

interface WeekStripProps extends MedicationView {
  selectedDate: IsoDate;
  onSelect: (date: IsoDate) => void;
}

export function WeekStrip({ medications, context, selectedDate, onSelect }: WeekStripProps) {
  const { t, describeDay } = useMedicationText();
  const language = useLanguage();
  const { today } = context.clock;
  const dates = listDates(
    addDaysToDate(today, -DAYS_EACH_SIDE),
    addDaysToDate(today, DAYS_EACH_SIDE),
  );
  const doses = listDoses(medications, selectedDate, context);
  return (
    <Hero tone="brand">
      <Row role="radiogroup" gap="none" style={{ marginHorizontal: WEEK_MARGIN }}>
        {dates.map((date) => (
          <DayButton
            key={date}
            date={date}
            caption={formatWeekday(getWeekday(date), language)}
            level={getAdherence(listDoses(medications, date, context)).level}
            isToday={date === today}
            isSelected={date === selectedDate}
            onSelect={onSelect}
          />
        ))}
      </Row>
      <Row justify="space-between" wrap>
        <Text variant="label">{describeDay(selectedDate, today)}</Text>
        {doses.length > 0 && (
          <Text variant="label" color="brand">
            {t('dose.progress', { taken: doses.filter(isTaken).length, total: doses.length })}
          </Text>
        )}
      </Row>
    </Hero>
  );
}
