import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { usePalette } from '../../lib/theme';
import { MIN_TOUCH_SIZE, RADII, SPACING, type Palette } from '../../lib/tokens';
import { getForegroundColor, type ForegroundColor } from './foreground-color';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'tinted' | 'outline' | 'plain' | 'danger' | 'dangerTinted';

interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers, where the same label repeats on a screen. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface ButtonColors {
  background: string;
  foreground: ForegroundColor;
  border?: string;
}

function getVariantColors(palette: Palette): Record<ButtonVariant, ButtonColors> {
  return {
    primary: { background: palette.solid, foreground: 'onSolid' },
    tinted: { background: palette.tones.brand.soft, foreground: 'brand' },
    outline: { background: palette.card, foreground: 'text', border: palette.border },
    plain: { background: 'transparent', foreground: 'brand' },
    danger: { background: palette.solidDanger, foreground: 'onSolid' },
    dangerTinted: { background: palette.tones.rose.soft, foreground: 'rose' },
  };
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps) {
  const palette = usePalette();
  const { background, foreground, border = 'transparent' } = getVariantColors(palette)[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: background, borderColor: border },
        style,
      ]}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden color={getForegroundColor(palette, foreground)} />
      )}
      {icon && !isLoading && <Icon name={icon} size={18} color={foreground} />}
      <Text variant="label" color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1,
    maxWidth: '100%',
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md, borderRadius: RADII.md },
});
