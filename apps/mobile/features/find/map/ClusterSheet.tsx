import type { FacilityResult } from '@salpim/contract/facilities';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet } from '../../../components/ui/Sheet';
import { FacilityRow, type SearchContext } from '../../facilities/FacilityRow';
import { openFacility } from '../../facilities/navigation';

interface ClusterSheetProps {
  isOpen: boolean;
  places: FacilityResult[];
  rowContext: SearchContext;
  onClose: () => void;
}

export function ClusterSheet({ isOpen, places, rowContext, onClose }: ClusterSheetProps) {
  const { t } = useTranslation('find');
  // A sheet is drawn above every screen, so it would cover the detail.
  const closeAndOpen = (id: string) => {
    onClose();
    openFacility(id);
  };
  return (
    <Sheet
      isOpen={isOpen}
      title={t('map.cluster', { placeCount: places.length })}
      onClose={onClose}
    >
      <View>
        {places.map((place) => (
          <FacilityRow
            key={place.id}
            facility={place}
            distanceM={place.distanceM}
            onOpen={closeAndOpen}
            {...rowContext}
          />
        ))}
      </View>
    </Sheet>
  );
}
