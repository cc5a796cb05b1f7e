import type { IsoDate } from '@salpim/domain/korea-time';
import { findSharedIngredients } from '@salpim/domain/medications/guides';
import { getMedicationState, type Medication } from '@salpim/domain/medications/medication';
import { forecastSupply } from '@salpim/domain/medications/supply';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { FloatingButton } from '../../components/ui/FloatingButton';
import { FixedScreen, Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { KIND_APPEARANCE } from './appearance';
import { useMedications, type MedicationView } from './data/store';
import { syncMedications } from './data/sync';
import { DayList } from './doses/DayList';
import { WeekStrip } from './doses/WeekStrip';
import { GeneralGuides } from './list/GuideLinks';
import { MedicineCard } from './list/MedicineCard';
import { RefillNotice, SharedIngredientNotice } from './list/MedicineNotices';
import { DownloadNotice, ReminderNotices, UnsentNotice } from './list/StatusNotices';
import { StreakCard } from './list/StreakCard';
import { MedicationsLoader } from './MedicationsLoader';
import { PermissionBanner } from './reminders/PermissionBanner';
import { useReminderStore } from './reminders/refresh-reminders';
import { ReminderControls } from './reminders/ReminderControls';
import { refreshMedications } from './watch-medications';

const openForm = () => router.push('/medications/new');

function MedicationsOverview(view: MedicationView) {
  const { t } = useTranslation('medications');
  const { medications, context } = view;
  const { today } = context.clock;
  const [selectedDate, setSelectedDate] = useState<IsoDate | null>(null);
  const date = selectedDate ?? today;
  const selectDate = useCallback(
    (day: IsoDate) => setSelectedDate(day === today ? null : day),
    [today],
  );
  const getRank = (medication: Medication) =>
    Number(getMedicationState(medication, today) !== 'active');
  const items = [...medications]
    .sort((first, second) => getRank(first) - getRank(second))
    .map((medication) => ({ medication, forecast: forecastSupply(medication, context) }));

  // Returning to the app shows today, so that an old day's ticks are not mistaken for today's.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => setSelectedDate(null));
    return () => subscription.remove();
  }, []);

  return (
    <FixedScreen
      title={t('title')}
      headerTone="brand"
      headerActions={
        <Button
          isCompact
          variant="outline"
          label={t('history.title')}
          onPress={() => router.push('/medications/history')}
        />
      }
      floatingButton={<FloatingButton icon="add" label={t('add')} onPress={openForm} />}
    >
      <DayList
        {...view}
        date={date}
        hero={<WeekStrip {...view} selectedDate={date} onSelect={selectDate} />}
        notices={
          <>
            <ReminderNotices />
            <RefillNotice items={items} />
          </>
        }
      >
        <UnsentNotice />
        <StreakCard {...view} />
        <Section title={t('list.title')}>
          <SharedIngredientNotice items={findSharedIngredients(medications, today)} />
          {items.map((item) => (
            <MedicineCard key={item.medication.id} {...item} today={today} />
          ))}
        </Section>
        <GeneralGuides />
        <ReminderControls />
      </DayList>
    </FixedScreen>
  );
}

export function MedicationsScreen() {
  const { t } = useTranslation('medications');
  const view = useMedications();
  const permission = useReminderStore((state) => state.permission);
  useFocusEffect(useCallback(() => void syncMedications(), []));

  if (view.medications.length > 0) return <MedicationsOverview {...view} />;
  return (
    <Screen title={t('title')} onRefresh={refreshMedications}>
      <MedicationsLoader>
        <DownloadNotice />
        {permission === 'denied' && <PermissionBanner />}
        <EmptyState
          {...KIND_APPEARANCE.medicine}
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('add'), onPress: openForm }}
        />
      </MedicationsLoader>
    </Screen>
  );
}
