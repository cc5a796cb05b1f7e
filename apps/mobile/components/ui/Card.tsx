import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { usePalette } from '../../lib/theme';
import { RADII, SHADOWS, SPACING, type Tone } from '../../lib/tokens';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

function useCardStyle(tone: Tone | undefined): StyleProp<ViewStyle> {
  const palette = usePalette();
  if (tone)
    return [styles.card, { backgroundColor: palette.tones[tone].soft, borderColor: 'transparent' }];
  return [
    styles.card,
    { backgroundColor: palette.card, borderColor: palette.border, boxShadow: SHADOWS.card },
  ];
}

export function Card({ children, tone, style }: CardProps) {
  return <View style={[useCardStyle(tone), style]}>{children}</View>;
}

/** A card that is one control. It must not contain other controls. */
export function PressableCard({
  tone,
  style,
  ...props
}: CardProps & { label: string; onPress: () => void }) {
  return <Touchable {...props} style={[useCardStyle(tone), style]} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.card, borderWidth: 1 },
});
