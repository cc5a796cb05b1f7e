import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../lib/theme';
import { RADII, SPACING } from '../../lib/tokens';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, because the platform control alone is under 44 points high. */
export function SwitchRow({ label, description, value, onChange, isDisabled }: SwitchRowProps) {
  const palette = usePalette();
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={description}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column gap="none" grow>
        <Text variant="label">{label}</Text>
        {!!description && (
          <Text variant="small" color="textSubtle">
            {description}
          </Text>
        )}
      </Column>
      <View
        style={[
          styles.track,
          {
            backgroundColor: value ? palette.solid : palette.controlBorder,
            alignItems: value ? 'flex-end' : 'flex-start',
          },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: palette.onSolid }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, paddingVertical: SPACING.md },
  track: { width: 50, padding: 3, borderRadius: RADII.pill },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill },
});
