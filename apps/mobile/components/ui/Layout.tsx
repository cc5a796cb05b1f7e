import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { usePalette } from '../../lib/theme';
import { SPACING } from '../../lib/tokens';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACING | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  grow?: boolean;
}

export function Column({ gap = 'md', align, justify, grow, style, ...props }: ColumnProps) {
  const layout = {
    gap: gap === 'none' ? 0 : SPACING[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...props} style={[layout, grow && styles.grow, style]} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...props
}: ColumnProps & { wrap?: boolean }) {
  return (
    <Column {...props} gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} />
  );
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: usePalette().border }} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
