import type { Facility } from '@salpim/contract/facilities';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/ui/IconButton';
import { showErrorToast } from '../../../lib/errors';
import { showToast } from '../../../store/toast';
import { MAX_SAVED_PLACES, toggleSavedPlace, useSavedPlace } from '../saved-places';

export function SaveButton({ facility }: { facility: Facility }) {
  const { t } = useTranslation('facilities');
  const isSaved = useSavedPlace(facility.id) !== undefined;
  const handlePress = () => {
    toggleSavedPlace(facility).then(
      (outcome) => showToast(t(`saved.${outcome}`, { max: MAX_SAVED_PLACES })),
      showErrorToast,
    );
  };
  return (
    <IconButton
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      color={isSaved ? 'brand' : 'text'}
      label={t(isSaved ? 'saved.remove' : 'saved.add')}
      onPress={handlePress}
    />
  );
}
