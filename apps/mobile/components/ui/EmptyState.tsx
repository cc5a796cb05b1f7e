import { StyleSheet } from 'react-native';
import { SPACING, type Tone } from '../../lib/tokens';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps) {
  return (
    <Column gap="gutter" align="center" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={72} />
      <Column gap="sm" style={styles.fullWidth}>
        <Text variant="heading" align="center" role="heading" numberOfLines={4}>
          {title}
        </Text>
        {!!message && (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        )}
      </Column>
      {action && <Button {...action} style={styles.fullWidth} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.section * 1.5 },
  fullWidth: { alignSelf: 'stretch' },
});
