import type { Facility, FacilitySummary } from '@salpim/contract/facilities';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ui/ListRow';
import { Notice } from '../../../components/ui/Notice';
import { RowGroup } from '../../../components/ui/RowGroup';
import { dialPhone, openLink } from '../../../lib/links';
import { openDirections } from '../navigation';

export function ContactRows({ facility }: { facility: FacilitySummary & Partial<Facility> }) {
  const { t } = useTranslation('facilities');
  const { phone, emergencyPhone, website } = facility;
  return (
    <>
      <RowGroup>
        <ListRow
          icon="location"
          title={facility.address}
          subtitle={t('detail.address')}
          onPress={() => openDirections(facility)}
        />
        {!!phone && (
          <ListRow
            icon="call"
            title={phone}
            subtitle={t('detail.phone')}
            onPress={() => dialPhone(phone)}
          />
        )}
        {!!emergencyPhone && (
          <ListRow
            icon="pulse"
            tone="rose"
            title={emergencyPhone}
            subtitle={t('detail.emergencyPhone')}
            onPress={() => dialPhone(emergencyPhone)}
          />
        )}
        {!!website && (
          <ListRow
            icon="globe"
            tone="sky"
            title={t('detail.website')}
            subtitle={website}
            onPress={() => openLink(website)}
          />
        )}
      </RowGroup>
      {!phone && <Notice tone="neutral" icon="call" message={t('noPhone')} />}
    </>
  );
}
