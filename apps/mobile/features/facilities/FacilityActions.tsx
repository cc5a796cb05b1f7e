import type { FacilitySummary } from '@salpim/contract/facilities';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { dialPhone } from '../../lib/links';
import { openDirections } from './navigation';

interface FacilityActionsProps {
  facility: FacilitySummary;
  isCompact?: boolean;
}

export function FacilityActions({ facility, isCompact }: FacilityActionsProps) {
  const { t } = useTranslation('facilities');
  const { name, phone } = facility;
  return (
    <ButtonRow>
      <Button
        variant="tinted"
        icon="navigate"
        label={t('directions')}
        accessibilityLabel={t('directionsTo', { name })}
        isCompact={isCompact}
        onPress={() => openDirections(facility)}
      />
      {!!phone && (
        <Button
          icon="call"
          label={t('call')}
          accessibilityLabel={t('callPlace', { name })}
          isCompact={isCompact}
          onPress={() => dialPhone(phone)}
        />
      )}
    </ButtonRow>
  );
}
