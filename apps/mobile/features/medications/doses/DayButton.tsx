import type { IsoDate } from '@salpim/domain/korea-time';
import type { AdherenceLevel } from '@salpim/domain/medications/adherence';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { usePalette } from '../../../lib/theme';
import { RADII, SPACING } from '../../../lib/tokens';
import { LEVEL_APPEARANCE } from '../appearance';
import { useMedicationText } from '../use-medication-text';

const ICON_SIZE = 16;

/** Seven columns share the width, so their text cannot grow as far as other text. */
export const DAY_FONT_SCALE_LIMIT = 1.3;

/** Extends a row of seven days over the gutter, so that each is 44 points wide on a 320 screen. */
export const WEEK_MARGIN = -14;

interface DayButtonProps {
  date: IsoDate;
  level: AdherenceLevel;
  caption?: string;
  isToday: boolean;
  isSelected: boolean;
  onSelect: (date: IsoDate) => void;
}

export const DayButton = memo(function DayButton({
  date,
  level,
  caption,
  isToday,
  isSelected,
  onSelect,
}: DayButtonProps) {
  const { t, formatDay } = useMedicationText();
  const palette = usePalette();
  const appearance = LEVEL_APPEARANCE[level];
  const textProps = {
    color: isSelected ? 'onSolid' : 'text',
    maxFontSizeMultiplier: DAY_FONT_SCALE_LIMIT,
  } as const;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={`${formatDay(date)}, ${t(`history.levels.${level}`)}`}
      onPress={() => onSelect(date)}
      style={[
        styles.day,
        { borderColor: isToday ? palette.solid : 'transparent' },
        isSelected && { backgroundColor: palette.solid },
      ]}
    >
      {!!caption && (
        <Text variant="caption" {...textProps}>
          {caption}
        </Text>
      )}
      <Text variant="subheading" {...textProps}>
        {Number(date.slice(8))}
      </Text>
      <View style={styles.level}>
        {appearance && (
          <Icon
            name={appearance.icon}
            size={ICON_SIZE}
            color={isSelected ? 'onSolid' : appearance.tone}
          />
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: 2,
  },
  level: { height: ICON_SIZE + 2 },
});
