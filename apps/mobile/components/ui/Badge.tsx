import { StyleSheet } from 'react-native';
import { usePalette } from '../../lib/theme';
import { RADII, SPACING, type Tone } from '../../lib/tokens';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: usePalette().tones[tone].soft }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text variant="caption" color={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
});
