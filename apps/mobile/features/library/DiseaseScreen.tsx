import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Section } from '../../components/ui/Section';
import { openFind } from '../find/open-find';
import { MarkdownText } from './MarkdownText';
import { useDisease } from './queries';
import { ReadingScreen } from './ReadingScreen';
import { RelatedContent } from './RelatedContent';
import { SearchChips } from './SearchChips';
import { EmergencyCallButton, SeekCareSection } from './SeekCareSection';

export function DiseaseScreen() {
  const { t } = useTranslation('library');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ReadingScreen
      query={useDisease(id)}
      getHeading={({ name, aliases }) => ({
        title: name,
        subtitle:
          aliases.length > 0 ? t('disease.aliases', { names: aliases.join(', ') }) : undefined,
      })}
      headerActions={<EmergencyCallButton variant="outline" />}
      renderFooter={({ specialty }) => (
        <Button
          icon="location"
          label={t('disease.findHospitals')}
          onPress={() => openFind({ specialty })}
        />
      )}
    >
      {(disease) => (
        <>
          <Section title={t('disease.overview')}>
            <MarkdownText>{disease.overview}</MarkdownText>
          </Section>
          <Section title={t('disease.symptoms')}>
            <SearchChips terms={disease.symptoms} />
          </Section>
          <SeekCareSection seekCare={disease.seekCare} />
          <Section title={t('disease.care')}>
            <Card>
              <MarkdownText>{disease.care}</MarkdownText>
            </Card>
          </Section>
          <RelatedContent disease={disease} />
        </>
      )}
    </ReadingScreen>
  );
}
