import { addDaysToDate, type IsoDate } from '@salpim/domain/korea-time';
import { listDates } from '@salpim/domain/medications/local-time';
import { groupByMinute, listDoses } from '@salpim/domain/medications/scheduler';
import { useState } from 'react';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Column, Row } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { getDevice } from '../../device/device';
import { showErrorToast } from '../../lib/errors';
import { useMedications } from './data/store';
import { DoseGroup } from './doses/DoseGroup';
import { AdherenceCard } from './history/AdherenceCard';
import { MonthCalendar } from './history/MonthCalendar';
import { createReport } from './history/report';
import { MedicationsLoader } from './MedicationsLoader';
import { useMedicationText } from './use-medication-text';

const getMonthStart = (date: IsoDate): IsoDate => `${date.slice(0, 7)}-01`;

export function HistoryScreen() {
  const text = useMedicationText();
  const { t } = text;
  const view = useMedications();
  const { medications, context } = view;
  const { today } = context.clock;
  const [selectedDate, setSelectedDate] = useState(today);
  const monthStart = getMonthStart(selectedDate);
  const nextMonthStart = getMonthStart(addDaysToDate(monthStart, 31));
  const days = listDates(monthStart, addDaysToDate(nextMonthStart, -1)).map((date) => ({
    date,
    doses: listDoses(medications, date, context),
  }));
  const selectedDoses = listDoses(medications, selectedDate, context);
  const shareReport = () => {
    getDevice().fileSharer.shareFile(createReport(view, text)).catch(showErrorToast);
  };

  return (
    <Screen
      title={t('history.title')}
      footer={
        medications.length > 0 && (
          <Button icon="share-outline" label={t('history.share')} onPress={shareReport} />
        )
      }
    >
      <MedicationsLoader>
        <Column gap="lg">
          <Row justify="space-between">
            <IconButton
              icon="chevron-back"
              label={t('history.previousMonth')}
              onPress={() => setSelectedDate(addDaysToDate(monthStart, -1))}
            />
            <Text variant="heading" role="heading" align="center">
              {text.formatMonth(monthStart)}
            </Text>
            <IconButton
              icon="chevron-forward"
              label={t('history.nextMonth')}
              disabled={nextMonthStart > today}
              onPress={() => setSelectedDate(nextMonthStart)}
            />
          </Row>
          <AdherenceCard doses={days.flatMap(({ doses }) => doses)} />
          <MonthCalendar
            monthStart={monthStart}
            days={days}
            today={today}
            selectedDate={selectedDate}
            onSelect={setSelectedDate}
          />
        </Column>
        <Section title={text.describeDay(selectedDate, today)}>
          {selectedDoses.length === 0 && <Text color="textMuted">{t('dose.none')}</Text>}
          {groupByMinute(selectedDoses).map((doses) => (
            <DoseGroup key={doses[0].scheduledAt} doses={doses} today={today} />
          ))}
        </Section>
      </MedicationsLoader>
    </Screen>
  );
}
