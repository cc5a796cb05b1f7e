import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { usePalette } from '../../../lib/theme';
import { MIN_TOUCH_SIZE, RADII, type Tone } from '../../../lib/tokens';

interface MarkerDiscProps {
  size: number;
  backgroundColor: string;
  borderColor: string;
  children?: ReactNode;
}

function MarkerDisc({ size, children, ...colors }: MarkerDiscProps) {
  return (
    // Android sizes a marker's bitmap from its first native child, so this view is not flattened.
    <View collapsable={false} style={styles.frame}>
      <View style={[styles.disc, colors, { width: size, height: size }]}>{children}</View>
    </View>
  );
}

interface PlaceMarkerProps {
  icon: IconName;
  tone: Tone;
  isSelected: boolean;
}

export function PlaceMarker({ icon, tone, isSelected }: PlaceMarkerProps) {
  const palette = usePalette();
  if (isSelected) {
    return (
      <MarkerDisc size={44} backgroundColor={palette.solid} borderColor={palette.onSolid}>
        <Icon name={icon} size={22} color="onSolid" />
      </MarkerDisc>
    );
  }
  return (
    <MarkerDisc size={32} backgroundColor={palette.card} borderColor={palette.tones[tone].strong}>
      <Icon name={icon} size={16} color={tone} />
    </MarkerDisc>
  );
}

export function ClusterMarker({ count }: { count: number }) {
  const palette = usePalette();
  return (
    <MarkerDisc
      size={count < 10 ? 32 : 40}
      backgroundColor={palette.solid}
      borderColor={palette.card}
    >
      <Text variant="caption" color="onSolid" maxFontSizeMultiplier={1.3}>
        {count}
      </Text>
    </MarkerDisc>
  );
}

export function PositionMarker() {
  const palette = usePalette();
  const colors = { backgroundColor: palette.tones.sky.strong, borderColor: palette.onSolid };
  return <View collapsable={false} style={[styles.disc, styles.position, colors]} />;
}

const styles = StyleSheet.create({
  frame: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADII.pill,
  },
  position: { width: 18, height: 18, borderWidth: 3 },
});
