import { specialtySchema } from '@salpim/contract/schemas';
import type { Specialty } from '@salpim/domain/specialties';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Hero } from '../../components/ui/Hero';
import { Column, Row } from '../../components/ui/Layout';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Text } from '../../components/ui/Text';
import { openFind } from '../find/open-find';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { ArtworkTile } from './Artwork';
import { DiseaseRow } from './DiseaseRow';
import { useSpecialtyIndex } from './queries';
import { SymptomBrowser } from './SymptomBrowser';
import { TOPIC_ARTWORKS, useTopicName } from './topics';

const BROWSE_MODES = ['byDisease', 'bySymptom'] as const;

function SpecialtyHero({
  specialty,
  diseaseCount,
}: {
  specialty: Specialty;
  diseaseCount?: number;
}) {
  const { t } = useTranslation('library');
  const artwork = TOPIC_ARTWORKS[specialty];
  return (
    <Hero tone={artwork.tone}>
      <Row gap="md">
        <Column gap="xs" grow>
          <Text variant="title" role="heading">
            {useTopicName(specialty)}
          </Text>
          {!!diseaseCount && (
            <Text variant="small" color="textMuted">
              {t('encyclopedia.diseaseCount', { count: diseaseCount })}
            </Text>
          )}
        </Column>
        <ArtworkTile artwork={artwork} size={72} isOnTint />
      </Row>
    </Hero>
  );
}

function SpecialtyBrowser({ specialty }: { specialty: Specialty }) {
  const { t } = useTranslation('library');
  const [mode, setMode] = useState<(typeof BROWSE_MODES)[number]>('byDisease');
  const query = useSpecialtyIndex(specialty);
  return (
    <Screen
      title={t('segments.encyclopedia')}
      headerTone={TOPIC_ARTWORKS[specialty].tone}
      hero={<SpecialtyHero specialty={specialty} diseaseCount={query.data?.diseases.length} />}
      footer={
        <Button
          variant="tinted"
          icon="location"
          label={t('specialty.findHospitals')}
          onPress={() => openFind({ specialty })}
        />
      }
      onRefresh={query.refetch}
    >
      <QueryView
        query={query}
        empty={{
          isEmpty: ({ diseases }) => diseases.length === 0,
          icon: 'book',
          tone: 'sky',
          title: t('specialty.emptyTitle'),
          message: t('specialty.emptyMessage'),
        }}
      >
        {(index) => (
          <Column>
            <SegmentedControl
              options={BROWSE_MODES.map((value) => ({ value, label: t(`specialty.${value}`) }))}
              value={mode}
              onChange={setMode}
            />
            {mode === 'bySymptom' ? (
              <SymptomBrowser index={index} />
            ) : (
              index.diseases.map((disease) => <DiseaseRow key={disease.id} disease={disease} />)
            )}
          </Column>
        )}
      </QueryView>
    </Screen>
  );
}

export function SpecialtyScreen() {
  const { data: specialty } = specialtySchema.safeParse(useLocalSearchParams().specialty);
  return specialty ? <SpecialtyBrowser specialty={specialty} /> : <NotFoundScreen />;
}
