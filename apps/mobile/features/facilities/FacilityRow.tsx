import type { FacilitySummary } from '@salpim/contract/facilities';
import type { Specialty } from '@salpim/domain/specialties';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconTile } from '../../components/ui/IconTile';
import { Column } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useLanguage } from '../../lib/i18n';
import { SPACING } from '../../lib/tokens';
import { BadgeList } from './BadgeList';
import { listFeatureBadges, listSpecialistBadges } from './badges';
import {
  formatDistance,
  formatFacilityType,
  getFacilityAppearance,
  joinFacts,
  shortenAddress,
} from './format';
import { openFacility } from './navigation';
import { useOpenStateLabel } from './open-state';
import { OpenStateText } from './OpenStateText';

export interface SearchContext {
  specialty?: Specialty | null;
  /** The ISO instant whose open state is shown, in place of the current one. */
  openAt?: string | null;
}

interface FacilityRowProps extends SearchContext {
  facility: FacilitySummary;
  distanceM?: number;
  onOpen?: (id: string) => void;
}

/** A borderless row, for a divided list or a `RowGroup`. */
export const FacilityRow = memo(function FacilityRow({
  facility,
  distanceM,
  specialty,
  openAt,
  onOpen = openFacility,
}: FacilityRowProps) {
  const { t } = useTranslation('facilities');
  const openState = useOpenStateLabel(facility, openAt);
  const badges = [
    ...listSpecialistBadges(facility, specialty, useLanguage(), t),
    ...listFeatureBadges(facility, t),
  ];
  const facts = joinFacts([
    distanceM !== undefined && formatDistance(distanceM),
    formatFacilityType(facility, t),
    shortenAddress(facility.address),
  ]);
  const labelParts = [facility.name, openState.text, facts, ...badges.map(({ label }) => label)];

  return (
    <Touchable label={labelParts.join(', ')} onPress={() => onOpen(facility.id)} style={styles.row}>
      <IconTile {...getFacilityAppearance(facility)} />
      <Column gap="xs" grow>
        <Column gap="none">
          <Text variant="label" numberOfLines={2}>
            {facility.name}
          </Text>
          <OpenStateText {...openState} />
          <Text variant="small" color="textSubtle" numberOfLines={1}>
            {facts}
          </Text>
        </Column>
        <BadgeList badges={badges} />
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
});
