import { RADIUS_KM } from '@salpim/contract/facility-query';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { countConditions, NO_CONDITIONS } from './filters';
import { setRadius, updateFilters } from './find-store';
import { HoursAlternatives } from './HoursAlternatives';
import type { ResultViewProps } from './ResultSummary';

const WIDER_RADII_KM = [RADIUS_KM.default, 10, RADIUS_KM.max];

export function NoResults({ results, onEnterArea }: ResultViewProps) {
  const { t } = useTranslation('find');
  const { filters, radiusKm } = results.search;
  const widerRadiusKm = WIDER_RADII_KM.find((candidate) => candidate > radiusKm);
  const mainAction = widerRadiusKm
    ? {
        label: t('results.widen', { radiusKm: widerRadiusKm }),
        onPress: () => setRadius(widerRadiusKm),
      }
    : { label: t('center.change'), onPress: onEnterArea };
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="search" tone="neutral" />
        <Text variant="label" role="heading">
          {widerRadiusKm ? t('results.empty') : t('results.emptyAtMaxRadius', { radiusKm })}
        </Text>
      </Row>
      <ButtonRow>
        <Button isCompact {...mainAction} />
        {countConditions(filters) > 0 && (
          <Button
            isCompact
            variant="tinted"
            label={t('filter.clear')}
            onPress={() => updateFilters(NO_CONDITIONS)}
          />
        )}
      </ButtonRow>
      <HoursAlternatives results={results} />
    </Card>
  );
}
