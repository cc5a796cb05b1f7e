import type { DiseaseSummary } from '@salpim/contract/library';
import { router } from 'expo-router';
import { ArtworkTile } from './Artwork';
import { ContentRow } from './ContentRow';
import { TOPIC_ARTWORKS } from './topics';

export function DiseaseRow({ disease }: { disease: DiseaseSummary }) {
  return (
    <ContentRow
      picture={<ArtworkTile artwork={TOPIC_ARTWORKS[disease.specialty]} size={48} />}
      title={disease.name}
      description={disease.symptoms.join(', ')}
      onPress={() => router.push(`/diseases/${disease.id}`)}
    />
  );
}
