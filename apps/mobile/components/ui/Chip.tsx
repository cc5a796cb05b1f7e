import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MAX_PINNED_FONT_SCALE, MaxFontScaleContext } from '../../lib/text-size';
import { usePalette } from '../../lib/theme';
import { RADII, SPACING } from '../../lib/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** `button` is for a chip that opens a sheet or another screen. */
  role?: 'checkbox' | 'radio' | 'button';
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'checkbox',
  icon,
  trailingIcon,
}: ChipProps) {
  const palette = usePalette();
  const color = isSelected ? 'onSolid' : 'textMuted';
  const leadingIcon = isSelected ? 'checkmark' : icon;
  const colors = isSelected
    ? { backgroundColor: palette.solid, borderColor: palette.solid }
    : { backgroundColor: palette.card, borderColor: palette.border };
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, colors]}>
        {leadingIcon && <Icon name={leadingIcon} size={15} color={color} />}
        <Text variant="small" color={color} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

/** One scrolling line of chips. It extends over its parent's gutter to the screen's edges. */
export function ChipRow({ children, ref }: { children: ReactNode; ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>{children}</MaxFontScaleContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', paddingVertical: SPACING.xs, flexShrink: 1 },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.hero,
    borderWidth: 1,
  },
  label: { fontWeight: '600' },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.gutter },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
});
