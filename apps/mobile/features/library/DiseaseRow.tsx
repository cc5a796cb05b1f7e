import type { DiseaseSummary } from '@salpim/contract/library';
import { router } from 'expo-router';
import { ContentRow } from './ContentRow';
import { TopicTile } from './TopicArtwork';

export function DiseaseRow({ disease }: { disease: DiseaseSummary }) {
  return (
    <ContentRow
      picture={<TopicTile topic={disease.specialty} size={48} />}
      title={disease.name}
      description={disease.symptoms.join(' · ')}
      onPress={() => router.push(`/diseases/${disease.id}`)}
    />
  );
}
