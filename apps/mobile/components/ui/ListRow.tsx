import { StyleSheet } from 'react-native';
import { SPACING, type Tone } from '../../lib/tokens';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon: IconName;
  tone?: Tone;
  onPress: () => void;
}

export function ListRow({ title, subtitle, icon, tone, onPress }: ListRowProps) {
  return (
    <Touchable
      label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={onPress}
      style={styles.row}
    >
      <IconTile icon={icon} tone={tone} size={40} />
      <Column gap="none" grow>
        <Text variant="label">{title}</Text>
        {!!subtitle && (
          <Text variant="small" color="textSubtle" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </Column>
      <Icon name="chevron-forward" size={18} color="textSubtle" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
});
