import type { GeneralHospital } from '@salpim/contract/facilities';
import { formatDepartments } from '@salpim/domain/departments';
import { useTranslation } from 'react-i18next';
import { PressableCard } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { Column, Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { useLanguage } from '../../lib/i18n';
import { BadgeList } from './BadgeList';
import { listFeatureBadges, type FacilityBadge } from './badges';
import { formatCapacity, formatFacilityType, getFacilityAppearance, joinFacts } from './format';
import { openFacility } from './navigation';

export function GeneralHospitalCard({ hospital }: { hospital: GeneralHospital }) {
  const { t } = useTranslation('facilities');
  const language = useLanguage();
  const { name, address, departments } = hospital;
  const capacity = formatCapacity(hospital, t);
  const badges: FacilityBadge[] = [
    { label: formatFacilityType(hospital, t), tone: 'brand' },
    ...listFeatureBadges(hospital, t),
  ];
  return (
    <PressableCard
      label={joinFacts([name, capacity, address, ...badges.map(({ label }) => label)], ', ')}
      onPress={() => openFacility(hospital.id)}
    >
      <Row gap="md">
        <IconTile {...getFacilityAppearance(hospital)} />
        <Column gap="none" grow>
          <Text variant="label">{name}</Text>
          <Text variant="small" color="textSubtle" numberOfLines={1}>
            {address}
          </Text>
        </Column>
      </Row>
      {!!capacity && (
        <Column gap="none">
          <Text>{capacity}</Text>
          <Text variant="small" color="textSubtle" numberOfLines={1}>
            {formatDepartments(departments, language)}
          </Text>
        </Column>
      )}
      <BadgeList badges={badges} />
    </PressableCard>
  );
}
