import type { TimeRange } from '@salpim/domain/facility';
import { isOvernight } from '@salpim/domain/opening-hours';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { usePalette } from '../../../lib/theme';
import { RADII, SPACING } from '../../../lib/tokens';
import { joinFacts, type FacilityTranslator } from '../format';

function formatRange({ open, close }: TimeRange, t: FacilityTranslator): string {
  if (open === '00:00' && close === '24:00') return t('detail.allDay');
  return isOvernight({ open, close })
    ? t('detail.overnightRange', { open, close })
    : `${open}–${close}`;
}

function formatRanges(ranges: TimeRange[] | null, t: FacilityTranslator): string {
  if (!ranges) return t('detail.dayUnlisted');
  if (ranges.length === 0) return t('detail.dayClosed');
  return ranges.map((range) => formatRange(range, t)).join('\n');
}

interface HoursRowProps {
  dayName: string;
  /** Null when not listed; empty when closed. */
  ranges: TimeRange[] | null;
  isToday: boolean;
}

export function HoursRow({ dayName, ranges, isToday }: HoursRowProps) {
  const { t } = useTranslation('facilities');
  const todayStyle = { backgroundColor: usePalette().tones.brand.soft };
  const variant = isToday ? 'label' : 'body';
  const hoursColor = ranges?.length ? 'text' : 'textSubtle';
  return (
    <Row
      accessible
      role="listitem"
      justify="space-between"
      align="flex-start"
      wrap
      style={[styles.row, isToday && todayStyle]}
    >
      <Text variant={variant} color={isToday ? 'brand' : 'textMuted'}>
        {joinFacts([dayName, isToday && t('detail.today')])}
      </Text>
      <Text
        variant={variant}
        color={isToday ? 'brand' : hoursColor}
        align="right"
        style={styles.times}
      >
        {formatRanges(ranges, t)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADII.md },
  times: { fontVariant: ['tabular-nums'] },
});
