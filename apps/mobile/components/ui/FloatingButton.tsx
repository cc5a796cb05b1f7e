import { StyleSheet } from 'react-native';
import { MAX_PINNED_FONT_SCALE } from '../../lib/text-size';
import { usePalette } from '../../lib/theme';
import { RADII, SHADOWS, SPACING } from '../../lib/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Bottom padding that keeps the end of a list clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 96;

interface FloatingButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

export function FloatingButton({ label, icon, onPress }: FloatingButtonProps) {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: usePalette().solid }]}
    >
      <Icon name={icon} color="onSolid" />
      <Text variant="label" color="onSolid" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.gutter,
    bottom: SPACING.gutter,
    height: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.floating,
  },
});
