import type { Facility } from '@salpim/contract/facilities';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { formatDate } from '../../../lib/format';
import { useLanguage } from '../../../lib/i18n';

export function SourceSection({ facility }: { facility: Facility }) {
  const { t } = useTranslation('facilities');
  const language = useLanguage();
  return (
    <Card tone="neutral">
      <Column gap="xs">
        <Text variant="label" role="heading">
          {t('source.title')}
        </Text>
        {facility.sources.map(({ subject, source, date }) => (
          <Text key={`${subject}:${source}`} variant="small" color="textMuted">
            {t('source.line', {
              subject: t(`source.subject.${subject}`),
              source: t(`source.name.${source}`),
              date: formatDate(date, language),
            })}
          </Text>
        ))}
      </Column>
      <Button
        isCompact
        variant="outline"
        icon="flag-outline"
        label={t('detail.report')}
        onPress={() => router.push(`/report?targetType=facility&targetId=${facility.id}`)}
      />
    </Card>
  );
}
