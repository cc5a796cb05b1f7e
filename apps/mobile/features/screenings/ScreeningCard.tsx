import type { Screening } from '@salpim/domain/facility';
import type { ScreeningOffer } from '@salpim/domain/screening-programme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Column, Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { openFind } from '../find/open-find';
import { ArtworkTile } from '../library/Artwork';
import type { Artwork } from '../library/topics';

const ARTWORKS: Record<Screening, Artwork> = {
  stomach: { tone: 'brand', drawing: 'stomach' },
  breast: { tone: 'rose', drawing: 'ribbon' },
  colorectal: { tone: 'mint', drawing: 'colon' },
  liver: { tone: 'amber', drawing: 'liver' },
  lung: { tone: 'sky', drawing: 'lungs' },
};

interface OfferBadgeProps {
  offer: ScreeningOffer;
  currentYear: number;
}

export function OfferBadge({ offer: { dueYear, requiresHighRisk }, currentYear }: OfferBadgeProps) {
  const { t } = useTranslation('screenings');
  if (dueYear === null) return <Badge label={t('status.notOffered')} />;
  if (dueYear > currentYear) {
    const label = t(requiresHighRisk ? 'status.laterIfHighRisk' : 'status.later', {
      year: dueYear,
    });
    return <Badge icon="calendar" label={label} />;
  }
  if (requiresHighRisk)
    return <Badge tone="amber" icon="alert-circle" label={t('status.dueIfHighRisk')} />;
  return <Badge tone="mint" icon="checkmark-circle" label={t('status.due')} />;
}

export function ScreeningCard({ screening, badge }: { screening: Screening; badge?: ReactNode }) {
  const { t } = useTranslation('screenings');
  const name = t(`cancers.${screening}.name`);
  return (
    <View role="group" aria-label={name}>
      <Card>
        <Row gap="md">
          <ArtworkTile artwork={ARTWORKS[screening]} size={52} />
          <Column gap="none" grow>
            <Text variant="subheading" role="heading">
              {name}
            </Text>
            <Text variant="small" color="textSubtle">
              {t(`cancers.${screening}.rule`)}
            </Text>
          </Column>
        </Row>
        {badge}
        <Text color="textMuted">{t(`cancers.${screening}.detail`)}</Text>
        <Button
          isCompact
          variant="tinted"
          icon="location"
          label={t('findCentres')}
          accessibilityLabel={`${t('findCentres')}: ${name}`}
          onPress={() => openFind({ screening })}
        />
      </Card>
    </View>
  );
}
