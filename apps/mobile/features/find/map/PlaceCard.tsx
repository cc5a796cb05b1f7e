import type { FacilityResult } from '@salpim/contract/facilities';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { SPACING } from '../../../lib/tokens';
import { FacilityActions } from '../../facilities/FacilityActions';
import { formatDistance, formatFacilityType, joinFacts } from '../../facilities/format';
import { openFacility } from '../../facilities/navigation';
import { useOpenStateLabel } from '../../facilities/open-state';
import { OpenStateText } from '../../facilities/OpenStateText';
import { getFacilityQuery } from '../../facilities/queries';
import type { FindFilters } from '../filters';

interface PlaceCardProps {
  place: FacilityResult;
  filters: FindFilters;
  onClose: () => void;
}

export function PlaceCard({ place, filters, onClose }: PlaceCardProps) {
  const { t } = useTranslation('facilities');
  const openState = useOpenStateLabel(place, filters.openAt);
  // Only the detail has the emergency room's direct line.
  const { data: detail } = useQuery({ ...getFacilityQuery(place.id), enabled: filters.emergency });
  const emergencyPhone = filters.emergency ? detail?.emergencyPhone : undefined;
  const facts = joinFacts([
    formatDistance(place.distanceM),
    place.hasEmergencyRoom ? t('badge.emergencyRoom') : formatFacilityType(place, t),
    place.isSample && t('badge.sample'),
  ]);
  return (
    <Card style={styles.card}>
      <Row gap="none" align="flex-start">
        <Touchable
          label={[place.name, openState.text, facts].join(', ')}
          onPress={() => openFacility(place.id)}
          style={styles.summary}
        >
          <Row gap="xs">
            <Text variant="subheading" numberOfLines={1}>
              {place.name}
            </Text>
            <Icon name="chevron-forward" size={16} color="textSubtle" />
          </Row>
          <OpenStateText {...openState} />
          <Text variant="small" color="textSubtle">
            {facts}
          </Text>
        </Touchable>
        <IconButton
          isPlain
          icon="close"
          color="textSubtle"
          label={t('close', { ns: 'common' })}
          onPress={onClose}
          style={styles.closeButton}
        />
      </Row>
      <FacilityActions facility={place} emergencyPhone={emergencyPhone} isCompact />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md },
  summary: { flex: 1, paddingLeft: SPACING.xs },
  closeButton: { margin: -SPACING.sm, marginLeft: 0 },
});
