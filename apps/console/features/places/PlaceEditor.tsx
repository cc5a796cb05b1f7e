import { facilityStaffEndpoints } from '@salpim/contract/facilities-staff';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/ui/Dialog';
import { QueryView } from '../../components/ui/QueryView';
import { useApiQuery } from '../../lib/queries';
import { PlaceDialog } from './PlaceDialog';

interface PlaceEditorProps {
  id: string;
  onSaved?: () => void;
  onClose: () => void;
}

/** Loads a facility afresh and opens its form. */
export function PlaceEditor({ id, onSaved, onClose }: PlaceEditorProps) {
  const { t } = useTranslation();
  const query = useApiQuery(facilityStaffEndpoints.get, { params: { id } }, { gcTime: 0 });
  if (query.data) return <PlaceDialog facility={query.data} onSaved={onSaved} onClose={onClose} />;
  return (
    <Dialog title={t('edit')} isWide onClose={onClose}>
      <QueryView query={query}>{() => null}</QueryView>
    </Dialog>
  );
}
