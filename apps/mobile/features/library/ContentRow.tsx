import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PressableCard } from '../../components/ui/Card';
import { Column } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { useIsLargeText } from '../../lib/text-size';
import { RADII, SPACING } from '../../lib/tokens';

interface ContentRowProps {
  picture: ReactNode;
  eyebrow?: string;
  title: string;
  description: string;
  onPress: () => void;
}

export function ContentRow({ picture, eyebrow, title, description, onPress }: ContentRowProps) {
  const isLargeText = useIsLargeText();
  const label = [title, eyebrow, description].filter(Boolean).join(', ');
  return (
    <PressableCard label={label} onPress={onPress} style={styles.row}>
      {!isLargeText && picture}
      <Column gap="none" grow>
        {!!eyebrow && (
          <Text variant="caption" color="textSubtle">
            {eyebrow}
          </Text>
        )}
        <Text variant="label">{title}</Text>
        <Text variant="small" color="textMuted" numberOfLines={2}>
          {description}
        </Text>
      </Column>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md, borderRadius: RADII.row },
});
