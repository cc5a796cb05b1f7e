import { matchGuides } from '@salpim/domain/medications/guides';
import type { MedicationDetails } from '@salpim/domain/medications/medication';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/ui/Chip';
import { Row } from '../../../components/ui/Layout';
import { ListRow } from '../../../components/ui/ListRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import { Section } from '../../../components/ui/Section';
import { useMedicationGuides } from '../../library/queries';

/** Links to one medicine's official leaflet and to the guides that match it. */
export function GuideLinks({ name, product }: Pick<MedicationDetails, 'name' | 'product'>) {
  const { t } = useTranslation('medications');
  const guides = matchGuides({ name, product }, useMedicationGuides().data?.items ?? []);
  if (!product && guides.length === 0) return null;
  return (
    <Row wrap gap="xs">
      {product && (
        <Chip
          role="button"
          icon="document-text-outline"
          label={t('list.leaflet')}
          onPress={() => router.push(`/leaflets/${product.id}`)}
        />
      )}
      {guides.map(({ id, title }) => (
        <Chip
          key={id}
          role="button"
          icon="book-outline"
          label={title}
          onPress={() => router.push(`/articles/${id}`)}
        />
      ))}
    </Row>
  );
}

export function GeneralGuides() {
  const { t } = useTranslation('medications');
  const guides = useMedicationGuides().data?.items.filter(
    (guide) => guide.guideAliases.length === 0,
  );
  if (!guides?.length) return null;
  return (
    <Section title={t('list.guides')}>
      <RowGroup>
        {guides.map(({ id, title }) => (
          <ListRow
            key={id}
            icon="book"
            tone="sky"
            title={title}
            onPress={() => router.push(`/articles/${id}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
