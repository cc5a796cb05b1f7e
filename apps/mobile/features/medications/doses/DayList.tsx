import { addDaysToDate, type IsoDate } from '@salpim/domain/korea-time';
import {
  groupByMinute,
  isLogged,
  listDoses,
  listNextDoses,
  type Dose,
} from '@salpim/domain/medications/scheduler';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { FLOATING_BUTTON_CLEARANCE } from '../../../components/ui/FloatingButton';
import { Text } from '../../../components/ui/Text';
import { useRefreshControl } from '../../../components/ui/use-refresh-control';
import { SPACING } from '../../../lib/tokens';
import type { MedicationView } from '../data/store';
import { useMedicationText } from '../use-medication-text';
import { refreshMedications } from '../watch-medications';
import { DoseGroup } from './DoseGroup';

const INITIAL_ROW_COUNT = 8;

// In screen heights. A group that was unmounted would return folded and shift the list.
const WINDOW_SIZE = 101;

/** Counts the groups that fill the first screen. */
function countInitialGroups(groups: Dose[][]): number {
  let rowCount = 0;
  for (const [index, doses] of groups.entries()) {
    rowCount += doses.every(isLogged) ? 1 : doses.length;
    if (rowCount >= INITIAL_ROW_COUNT) return index + 1;
  }
  return groups.length;
}

/** A bedtime dose is still due after midnight, so it stays at the top of the new day. */
function listOvernightDoses({ medications, context }: MedicationView): Dose[] {
  const { today, missedCutoff } = context.clock;
  return listDoses(medications, addDaysToDate(today, -1), context).filter(
    (dose) => dose.scheduledAt > missedCutoff,
  );
}

function NoDosesCard({ medications, context }: MedicationView) {
  const { t, describeDoseTime } = useMedicationText();
  const [nextDose] = listNextDoses(medications, context);
  return (
    <View style={styles.item}>
      <Card tone="neutral">
        <Text variant="subheading">{t('dose.none')}</Text>
        {nextDose && (
          <Text color="textMuted">
            {t('dose.next', { when: describeDoseTime(nextDose, context.clock.today) })}
          </Text>
        )}
      </Card>
    </View>
  );
}

interface DayListProps extends MedicationView {
  date: IsoDate;
  hero: ReactNode;
  notices: ReactNode;
  /** The sections below the doses. */
  children: ReactNode;
}

/** On a long day, what lies beyond the first screen is mounted once the user scrolls toward it. */
export function DayList({ date, hero, notices, children, ...view }: DayListProps) {
  const refreshControl = useRefreshControl(refreshMedications);
  const [hasReachedEnd, setHasReachedEnd] = useState(false);
  const { today } = view.context.clock;
  const groups = groupByMinute([
    ...(date === today ? listOvernightDoses(view) : []),
    ...listDoses(view.medications, date, view.context),
  ]);
  const mountedGroups = hasReachedEnd ? groups : groups.slice(0, countInitialGroups(groups));

  return (
    <FlatList
      data={mountedGroups}
      keyExtractor={([dose]) => dose.scheduledAt}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <DoseGroup doses={item} today={today} showsDay={item[0].date !== date} />
        </View>
      )}
      ListHeaderComponent={
        <>
          {hero}
          <View style={styles.notices}>{notices}</View>
        </>
      }
      ListEmptyComponent={<NoDosesCard {...view} />}
      ListFooterComponent={
        <View style={styles.footer}>{mountedGroups.length === groups.length && children}</View>
      }
      onEndReached={() => setHasReachedEnd(true)}
      onEndReachedThreshold={0.25}
      windowSize={WINDOW_SIZE}
      refreshControl={refreshControl}
    />
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACING.md, paddingHorizontal: SPACING.gutter },
  item: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
  footer: {
    gap: SPACING.section,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.md,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
});
