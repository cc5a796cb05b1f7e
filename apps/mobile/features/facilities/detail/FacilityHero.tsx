import type { Facility, FacilitySummary } from '@salpim/contract/facilities';
import { useTranslation } from 'react-i18next';
import { Hero } from '../../../components/ui/Hero';
import { IconTile } from '../../../components/ui/IconTile';
import { Column, Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import {
  formatCapacity,
  formatFacilityType,
  getFacilityAppearance,
  isGeneralHospital,
  joinFacts,
} from '../format';
import { useOpenStateLabel } from '../open-state';

interface FacilityHeroProps {
  summary: FacilitySummary;
  detail: Facility | undefined;
}

export function FacilityHero({ summary, detail }: FacilityHeroProps) {
  const { t, i18n } = useTranslation('facilities');
  const appearance = getFacilityAppearance(summary);
  const openState = useOpenStateLabel(summary);
  const typeLabel = formatFacilityType(summary, t);
  const isTypeRepeated =
    detail?.typeName === formatFacilityType(summary, i18n.getFixedT('ko', 'facilities'));
  const publishedType = !isTypeRepeated && detail?.typeName;
  const capacity = detail && formatCapacity(detail, t);
  return (
    <Hero tone={appearance.tone}>
      <Row gap="lg" align="flex-start">
        <IconTile {...appearance} size={56} isOnTint />
        <Column gap="xs" grow>
          <Text variant="heading" role="heading" selectable>
            {summary.name}
          </Text>
          <Text variant="small" color="textMuted">
            {joinFacts([typeLabel, isGeneralHospital(summary) ? capacity : publishedType])}
          </Text>
          <Text variant="label" color={openState.tone}>
            {openState.text}
          </Text>
        </Column>
      </Row>
    </Hero>
  );
}
