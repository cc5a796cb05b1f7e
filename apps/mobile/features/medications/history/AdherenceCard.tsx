import { getAdherence } from '@salpim/domain/medications/adherence';
import type { Dose } from '@salpim/domain/medications/scheduler';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/IconTile';
import { Column, Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';

export function AdherenceCard({ doses }: { doses: Dose[] }) {
  const { t } = useTranslation('medications');
  const { takenCount, settledCount, percent } = getAdherence(doses);
  return (
    <Card tone="brand">
      <Row gap="md">
        <IconTile icon="stats-chart" isOnTint />
        <Column gap="none" grow>
          {settledCount > 0 && <Text variant="heading">{t('history.percent', { percent })}</Text>}
          <Text color="textMuted">
            {settledCount > 0
              ? t('history.counts', { taken: takenCount, total: settledCount })
              : t('history.empty')}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
