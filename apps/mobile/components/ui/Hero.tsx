import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../lib/theme';
import { RADII, SPACING, type Tone } from '../../lib/tokens';
import { getHeaderColor } from './ScreenHeader';

/** A coloured band that the page overlaps like a sheet. Pair it with the same `headerTone`. */
export function Hero({ tone, children }: { tone: Tone | 'solid'; children: ReactNode }) {
  const palette = usePalette();
  return (
    <View style={{ backgroundColor: getHeaderColor(palette, tone) }}>
      <View style={styles.content}>{children}</View>
      <View style={[styles.sheetEdge, { backgroundColor: palette.page }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.gutter,
  },
  sheetEdge: {
    height: RADII.sheet,
    marginBottom: -SPACING.md,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
});
