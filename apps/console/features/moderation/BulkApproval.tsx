import { questionStaffEndpoints } from '@salpim/contract/questions-staff';
import { CheckCheck } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import { Button } from '../../components/ui/Button';
import { Checkbox } from '../../components/ui/Checkbox';
import { callApi } from '../../lib/api';
import { useApiAction } from '../../lib/queries';
import type { RowSelection } from '../../lib/row-selection';

export function BulkApproval({ selection }: { selection: RowSelection }) {
  const { t } = useTranslation('moderation');
  const { selectedIds, isAllSelected, setAllSelected } = selection;
  const approval = useApiAction({
    submit: () => callApi(questionStaffEndpoints.approveMany, { body: { ids: selectedIds } }),
    onSuccess: ({ approvedIds, skippedIds }) => {
      setAllSelected(false);
      if (approvedIds.length > 0) toast.success(t('approvedMany', { count: approvedIds.length }));
      if (skippedIds.length > 0) toast.warning(t('skipped', { count: skippedIds.length }));
    },
  });

  return (
    <div className="flex w-full flex-wrap items-center justify-between gap-2 pl-1">
      <Checkbox label={t('selectAll')} checked={isAllSelected} onChange={setAllSelected} />
      <Button
        size="small"
        icon={CheckCheck}
        disabled={selectedIds.length === 0}
        isLoading={approval.isPending}
        onClick={() => approval.mutate()}
      >
        {t('approveSelected', { count: selectedIds.length })}
      </Button>
    </div>
  );
}
