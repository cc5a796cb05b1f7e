import { StyleSheet, View } from 'react-native';
import { MAX_SHARED_ROW_FONT_SCALE } from '../../lib/text-size';
import { usePalette } from '../../lib/theme';
import { RADII, SHADOWS, SPACING } from '../../lib/tokens';
import type { Option } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const palette = usePalette();
  const selectedStyle = { backgroundColor: palette.page, boxShadow: SHADOWS.card };
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: palette.fill }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && selectedStyle]}
          >
            <Text
              variant={isSelected ? 'label' : 'body'}
              color={isSelected ? 'brand' : 'textMuted'}
              align="center"
              maxFontSizeMultiplier={MAX_SHARED_ROW_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 3, borderRadius: RADII.control },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control - 3,
  },
});
