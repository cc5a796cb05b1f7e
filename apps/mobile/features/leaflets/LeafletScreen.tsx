import type { Leaflet } from '@salpim/contract/leaflets';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Column, Divider } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { formatDate } from '../../lib/format';
import { useLanguage } from '../../lib/i18n';
import { openFind } from '../find/open-find';
import { LeafletSectionView } from './LeafletSectionView';
import { useLeaflet } from './queries';

function LeafletContent({ leaflet }: { leaflet: Leaflet }) {
  const { t } = useTranslation('leaflets');
  const language = useLanguage();
  return (
    <>
      <Column>
        <Column gap="xs">
          <Text variant="title" role="heading" accessibilityLanguage="ko" selectable>
            {leaflet.name}
          </Text>
          <Text color="textMuted" accessibilityLanguage="ko">
            {leaflet.company}
          </Text>
        </Column>
        {leaflet.ingredients.length > 0 && (
          <Card>
            <Column gap="xs">
              <Text variant="label" color="textMuted">
                {t('ingredients')}
              </Text>
              <Text variant="prose" accessibilityLanguage="ko" selectable>
                {leaflet.ingredients.join(', ')}
              </Text>
            </Column>
          </Card>
        )}
        <Notice message={t(`notice.${leaflet.source}`)} />
      </Column>
      {leaflet.sections.map((section) => (
        <LeafletSectionView key={section.kind} {...section} />
      ))}
      <Divider />
      <Column>
        <Text variant="prose" color="textMuted">
          {t('advice')}
        </Text>
        <Button
          variant="outline"
          icon="location"
          label={t('findPharmacy')}
          onPress={() => openFind({ kind: 'pharmacy' })}
        />
      </Column>
      <Column gap="none">
        <Text variant="small" color="textMuted">
          {t(`source.${leaflet.source}`)}
        </Text>
        <Text variant="small" color="textMuted">
          {t('revised', { date: formatDate(leaflet.sourceDate, language) })}
        </Text>
      </Column>
    </>
  );
}

export function LeafletScreen() {
  const { t } = useTranslation('leaflets');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLeaflet(id);
  return (
    <Screen title={t('title')} onRefresh={query.refetch}>
      <QueryView query={query}>{(leaflet) => <LeafletContent leaflet={leaflet} />}</QueryView>
    </Screen>
  );
}
