import { View } from 'react-native';
import { useIsLargeText } from '../../lib/text-size';
import { usePalette } from '../../lib/theme';
import type { Tone } from '../../lib/tokens';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  /** Use on a tinted background, where the tile's own tint would vanish. */
  isOnTint?: boolean;
}

/** Decorative, so it is omitted when large text needs the space. */
export function IconTile({ icon, tone = 'brand', size = 44, isOnTint }: IconTileProps) {
  const palette = usePalette();
  if (useIsLargeText()) return null;

  const backgroundColor = isOnTint ? palette.card : palette.tones[tone].soft;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.32,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}
