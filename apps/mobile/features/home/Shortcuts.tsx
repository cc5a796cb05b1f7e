import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { PressableCard } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { Row } from '../../components/ui/Layout';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { RADII, SPACING } from '../../lib/tokens';
import { openFind } from '../find/open-find';
import { openAsk } from '../questions/navigation';

// Two tiles fit a row at normal text size, and one at large text sizes.
const MIN_TILE_WIDTH = 130;

const SHORTCUTS = [
  {
    name: 'openNow',
    icon: 'time',
    tone: 'brand',
    onPress: () => openFind({ kind: 'hospital', openNow: true }),
  },
  {
    name: 'pharmacy',
    icon: 'bandage',
    tone: 'mint',
    onPress: () => openFind({ kind: 'pharmacy' }),
  },
  {
    name: 'sunday',
    icon: 'sunny',
    tone: 'amber',
    onPress: () => openFind({ kind: 'hospital', sundayOpen: true }),
  },
  {
    name: 'emergency',
    icon: 'pulse',
    tone: 'rose',
    onPress: () => openFind({ kind: 'hospital', emergency: true }),
  },
  {
    name: 'screening',
    icon: 'shield-checkmark',
    tone: 'sky',
    onPress: () => router.push('/screenings'),
  },
  { name: 'ask', icon: 'chatbubble-ellipses', tone: 'brand', onPress: () => openAsk() },
] as const;

export function Shortcuts() {
  const { t } = useTranslation('home');
  const flexBasis = MIN_TILE_WIDTH * Math.max(1, useWindowDimensions().fontScale);
  return (
    <Section title={t('shortcuts.title')}>
      <Row wrap align="stretch">
        {SHORTCUTS.map(({ name, icon, tone, onPress }) => (
          <PressableCard
            key={name}
            label={t(`shortcuts.${name}`)}
            onPress={onPress}
            style={[styles.tile, { flexBasis }]}
          >
            <IconTile icon={icon} tone={tone} size={36} />
            <Text variant="small" style={styles.label}>
              {t(`shortcuts.${name}`)}
            </Text>
          </PressableCard>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingRight: SPACING.xs,
    borderRadius: RADII.row,
  },
  label: { fontWeight: '700' },
});
