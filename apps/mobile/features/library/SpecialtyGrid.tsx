import { SPECIALTY_NAMES, type Specialty } from '@salpim/domain/specialties';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PressableCard } from '../../components/ui/Card';
import { Column } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { useLanguage } from '../../lib/i18n';
import { SPACING } from '../../lib/tokens';
import { ArtworkTile } from './Artwork';
import { TOPIC_ARTWORKS } from './topics';

// Fits the longest word of a name ("Ophthalmology") at the default text size.
const MIN_CELL_WIDTH = 118;

interface SpecialtyCount {
  specialty: Specialty;
  diseaseCount: number;
}

function SpecialtyCard({ specialty, diseaseCount }: SpecialtyCount) {
  const { t } = useTranslation('library');
  const name = SPECIALTY_NAMES[specialty][useLanguage()];
  const countLabel = t('encyclopedia.diseaseCount', { count: diseaseCount });
  return (
    <PressableCard
      label={`${name}, ${countLabel}`}
      onPress={() => router.push(`/specialties/${specialty}`)}
      style={styles.card}
    >
      <ArtworkTile artwork={TOPIC_ARTWORKS[specialty]} size={56} />
      <Column gap="none" style={styles.text}>
        <Text variant="small" align="center" style={styles.name}>
          {name}
        </Text>
        <Text variant="caption" color="textSubtle" align="center">
          {countLabel}
        </Text>
      </Column>
    </PressableCard>
  );
}

export function SpecialtyGrid({ items }: { items: SpecialtyCount[] }) {
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = width - 2 * (SPACING.gutter - SPACING.xs);
  const columnCount = Math.max(
    1,
    Math.min(3, Math.floor(gridWidth / (MIN_CELL_WIDTH * fontScale))),
  );
  return (
    <View style={styles.grid}>
      {items.map((item) => (
        <View
          key={item.specialty}
          style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
        >
          <SpecialtyCard {...item} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  text: { alignSelf: 'stretch' },
  name: { fontWeight: '700', letterSpacing: -0.2 },
});
