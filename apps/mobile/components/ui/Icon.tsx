import Ionicons from '@expo/vector-icons/Ionicons';
import { usePalette } from '../../lib/theme';
import { getForegroundColor, type ForegroundColor } from './foreground-color';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  return (
    <Ionicons aria-hidden name={name} size={size} color={getForegroundColor(usePalette(), color)} />
  );
}
