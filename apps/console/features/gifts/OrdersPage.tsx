'use client';

import { ORDER_STATUSES } from '@salpim/contract/gifts';
import { giftStaffEndpoints, type StaffGiftOrder } from '@salpim/contract/gifts-staff';
import { PackageCheck } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchInput } from '../../components/table/SearchInput';
import { ServerTable } from '../../components/table/ServerTable';
import { CellText, type Column } from '../../components/table/Table';
import { Button } from '../../components/ui/Button';
import { PageHeader } from '../../components/ui/PageHeader';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useFormatters } from '../../lib/format';
import { createOptions } from '../../lib/options';
import { useEnumParam, useTextParam } from '../../lib/search-params';
import { useServerList } from '../../lib/server-list';
import { OrderDecisionDialog, type OrderDecision } from './OrderDecisionDialog';

function useColumns(): Column<StaffGiftOrder>[] {
  const { t } = useTranslation('gifts');
  const { formatNumber, formatDateTime } = useFormatters();
  return [
    {
      header: t('gift'),
      renderCell: ({ giftName, cost, message }) => (
        <>
          <CellText title={giftName} detail={t('points', { points: formatNumber(cost) })} />
          {message && (
            <p className="mt-2 w-fit rounded-lg bg-canvas px-3 py-2 wrap-anywhere whitespace-pre-line">
              {message}
            </p>
          )}
        </>
      ),
    },
    {
      header: t('orders.member'),
      renderCell: ({ nickname, email }) => <CellText title={nickname} detail={email} />,
    },
    {
      header: t('orders.orderedAt'),
      className: 'whitespace-nowrap',
      renderCell: ({ createdAt }) => formatDateTime(createdAt),
    },
  ];
}

export function OrdersPage() {
  const { t } = useTranslation(['gifts', 'shell', 'common']);
  const [q, setSearchText] = useTextParam('q');
  const [status = 'requested', setStatus] = useEnumParam('status', ORDER_STATUSES);
  const [decision, setDecision] = useState<OrderDecision>();
  const list = useServerList(giftStaffEndpoints.listOrders, { query: { q, status } });

  const renderActions = (order: StaffGiftOrder) =>
    order.status === 'requested' && (
      <>
        <Button
          variant="tinted"
          size="small"
          onClick={() => setDecision({ action: 'send', order })}
        >
          {t('orders.send.label')}
        </Button>
        <Button
          variant="dangerGhost"
          size="small"
          onClick={() => setDecision({ action: 'cancel', order })}
        >
          {t('orders.cancel.label')}
        </Button>
      </>
    );

  return (
    <>
      <PageHeader title={t('shell:pages.orders')} description={t('orders.description')}>
        <SearchInput label={t('orders.search')} value={q} onChange={setSearchText} />
      </PageHeader>
      <ServerTable
        label={t('shell:pages.orders')}
        list={list}
        columns={useColumns()}
        getKey={({ id }) => id}
        renderActions={renderActions}
        isFiltered={Boolean(q)}
        empty={{
          icon: PackageCheck,
          title: t(status === 'requested' ? 'orders.emptyRequested' : 'orders.empty'),
        }}
        toolbar={
          <SegmentedControl
            label={t('common:status')}
            options={createOptions(ORDER_STATUSES, (value) => t(`orders.statuses.${value}`))}
            value={status}
            onChange={setStatus}
          />
        }
      />
      {decision && <OrderDecisionDialog {...decision} onClose={() => setDecision(undefined)} />}
    </>
  );
}
