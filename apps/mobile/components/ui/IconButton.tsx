import { StyleSheet } from 'react-native';
import { usePalette } from '../../lib/theme';
import { MIN_TOUCH_SIZE, RADII } from '../../lib/tokens';
import type { ForegroundColor } from './foreground-color';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  color?: ForegroundColor;
  /** Omits the outlined disc. */
  isPlain?: boolean;
}

export function IconButton({ icon, color, isPlain, style, ...props }: IconButtonProps) {
  const palette = usePalette();
  const disc = { backgroundColor: palette.card, borderColor: palette.border, borderWidth: 1 };
  return (
    <Touchable {...props} style={[styles.button, !isPlain && disc, style]}>
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
