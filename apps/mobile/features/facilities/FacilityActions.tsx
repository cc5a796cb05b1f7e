import type { FacilitySummary } from '@salpim/contract/facilities';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { dialPhone } from '../../lib/links';
import { openDirections } from './navigation';

interface FacilityActionsProps {
  facility: FacilitySummary;
  /** Dialled in place of the main number. */
  emergencyPhone?: string | null;
  isCompact?: boolean;
}

export function FacilityActions({ facility, emergencyPhone, isCompact }: FacilityActionsProps) {
  const { t } = useTranslation('facilities');
  const { name } = facility;
  const phone = emergencyPhone || facility.phone;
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
          label={t(emergencyPhone ? 'callEmergencyRoom' : 'call')}
          accessibilityLabel={emergencyPhone ? undefined : t('callPlace', { name })}
          isCompact={isCompact}
          onPress={() => dialPhone(phone)}
        />
      )}
    </ButtonRow>
  );
}
