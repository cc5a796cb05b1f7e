import { specialtySchema } from '@salpim/contract/schemas';
import type { Specialty } from '@salpim/domain/specialties';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Layout';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { openFind } from '../find/open-find';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { DiseaseRow } from './DiseaseRow';
import { useSpecialtyIndex } from './queries';
import { SymptomBrowser } from './SymptomBrowser';
import { TopicHero } from './TopicHero';
import { TOPIC_ARTWORKS, useTopicName } from './topics';

const BROWSE_MODES = ['byDisease', 'bySymptom'] as const;

function SpecialtyBrowser({ specialty }: { specialty: Specialty }) {
  const { t } = useTranslation('library');
  const [mode, setMode] = useState<(typeof BROWSE_MODES)[number]>('byDisease');
  const query = useSpecialtyIndex(specialty);
  const subtitle =
    query.data && t('encyclopedia.diseaseCount', { count: query.data.diseases.length });
  return (
    <Screen
      title={t('segments.encyclopedia')}
      headerTone={TOPIC_ARTWORKS[specialty].tone}
      hero={<TopicHero topic={specialty} title={useTopicName(specialty)} subtitle={subtitle} />}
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
