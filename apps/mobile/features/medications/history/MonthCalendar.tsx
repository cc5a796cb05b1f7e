import { getWeekday, type IsoDate } from '@salpim/domain/korea-time';
import { getAdherence } from '@salpim/domain/medications/adherence';
import type { Dose } from '@salpim/domain/medications/scheduler';
import { WEEKDAYS } from '@salpim/domain/opening-hours';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/ui/Badge';
import { Column, Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { formatWeekday } from '../../../lib/format';
import { useLanguage } from '../../../lib/i18n';
import { LEVEL_APPEARANCE } from '../appearance';
import { DAY_FONT_SCALE_LIMIT, DayButton, WEEK_MARGIN } from '../doses/DayButton';

const LEGEND_LEVELS = ['full', 'partial', 'none', 'pending'] as const;

interface MonthCalendarProps {
  monthStart: IsoDate;
  days: { date: IsoDate; doses: Dose[] }[];
  today: IsoDate;
  selectedDate: IsoDate;
  onSelect: (date: IsoDate) => void;
}

export function MonthCalendar({
  monthStart,
  days,
  today,
  selectedDate,
  onSelect,
}: MonthCalendarProps) {
  const { t } = useTranslation('medications');
  const language = useLanguage();
  return (
    <Column>
      <Row wrap gap="none" role="radiogroup" style={styles.grid}>
        {WEEKDAYS.map((weekday) => (
          <View key={weekday} aria-hidden style={styles.cell}>
            <Text variant="caption" color="textSubtle" maxFontSizeMultiplier={DAY_FONT_SCALE_LIMIT}>
              {formatWeekday(weekday, language)}
            </Text>
          </View>
        ))}
        {WEEKDAYS.slice(0, getWeekday(monthStart)).map((weekday) => (
          <View key={weekday} style={styles.cell} />
        ))}
        {days.map(({ date, doses }) => (
          <View key={date} style={styles.cell}>
            <DayButton
              date={date}
              level={getAdherence(doses).level}
              isToday={date === today}
              isSelected={date === selectedDate}
              onSelect={onSelect}
            />
          </View>
        ))}
      </Row>
      <Row wrap gap="xs">
        {LEGEND_LEVELS.map((level) => (
          <Badge key={level} {...LEVEL_APPEARANCE[level]} label={t(`history.levels.${level}`)} />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: WEEK_MARGIN },
  // Just under a seventh, so that rounding never wraps the last column.
  cell: { width: '14.28%', flexDirection: 'row', justifyContent: 'center' },
});
