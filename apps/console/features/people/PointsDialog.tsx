import type { Person } from '@salpim/contract/people-staff';
import type { PointEntry } from '@salpim/contract/points';
import { pointAdjustmentSchema, pointStaffEndpoints } from '@salpim/contract/points-staff';
import { Coins } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField } from '../../components/form/fields';
import { FormDialog } from '../../components/form/FormDialog';
import { ServerTable } from '../../components/table/ServerTable';
import type { Column } from '../../components/table/Table';
import { callApi } from '../../lib/api';
import { useFormatters } from '../../lib/format';
import { useApiForm } from '../../lib/forms';
import { useServerList } from '../../lib/server-list';

const HISTORY_PAGE_SIZE = 5;

function useColumns(): Column<PointEntry>[] {
  const { t } = useTranslation('people');
  const { locale, formatDateTime } = useFormatters();
  return [
    {
      header: t('points.reason'),
      renderCell: ({ reason, amount }) =>
        t(`points.reasons.${reason === 'redeem' && amount > 0 ? 'refund' : reason}`),
    },
    {
      header: t('points.title'),
      renderCell: ({ amount }) => amount.toLocaleString(locale, { signDisplay: 'always' }),
    },
    { header: t('points.at'), renderCell: ({ at }) => formatDateTime(at) },
  ];
}

export function PointsDialog({ person, onClose }: { person: Person; onClose: () => void }) {
  const { t } = useTranslation('people');
  const { formatNumber } = useFormatters();
  const params = { id: person.id };
  const history = useServerList(pointStaffEndpoints.list, {
    params,
    query: { limit: HISTORY_PAGE_SIZE },
  });
  // A retry after a lost response must not apply the adjustment twice.
  const [idempotencyKey] = useState(() => crypto.randomUUID());
  const form = useApiForm({
    schema: pointAdjustmentSchema,
    defaultValues: { idempotencyKey },
    submit: (body) => callApi(pointStaffEndpoints.adjust, { params, body }),
    successMessage: t('points.adjusted'),
    onSuccess: onClose,
  });

  return (
    <FormDialog
      form={form}
      title={t('points.adjust')}
      description={t('points.balance', {
        nickname: person.nickname,
        points: formatNumber(person.pointBalance),
      })}
      submitLabel={t('points.adjust')}
      onClose={onClose}
    >
      <NumberField
        control={form.control}
        name="amount"
        label={t('points.amount')}
        hint={t('points.amountHint')}
      />
      <ServerTable
        label={t('points.history')}
        list={history}
        columns={useColumns()}
        getKey={({ id }) => id}
        empty={{ icon: Coins, title: t('points.empty') }}
      />
    </FormDialog>
  );
}
