'use client';

import { giftStaffEndpoints, type StaffGift } from '@salpim/contract/gifts-staff';
import { Gift, Plus } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchInput } from '../../components/table/SearchInput';
import { ServerTable } from '../../components/table/ServerTable';
import { CellText, type Column } from '../../components/table/Table';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { PageHeader } from '../../components/ui/PageHeader';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useFormatters } from '../../lib/format';
import { createOptions } from '../../lib/options';
import { useEnumParam, useFlagParam, useTextParam } from '../../lib/search-params';
import { useServerList } from '../../lib/server-list';
import { GiftDialog } from './GiftDialog';

const STATUS_FILTERS = ['all', 'active', 'inactive'] as const;

function StatusBadge({ gift }: { gift: StaffGift }) {
  const { t } = useTranslation('gifts');
  if (!gift.active) return <Badge>{t('statuses.inactive')}</Badge>;
  if (gift.stock === 0) return <Badge tone="amber">{t('statuses.soldOut')}</Badge>;
  return <Badge tone="mint">{t('statuses.active')}</Badge>;
}

function useColumns(): Column<StaffGift>[] {
  const { t } = useTranslation(['gifts', 'common']);
  const { formatNumber } = useFormatters();
  return [
    {
      header: t('gift'),
      renderCell: ({ name, englishName }) => <CellText title={name} detail={englishName} />,
    },
    { header: t('category'), renderCell: ({ category }) => t(`categories.${category}`) },
    { header: t('cost'), renderCell: ({ cost }) => formatNumber(cost) },
    { header: t('stock'), renderCell: ({ stock }) => formatNumber(stock) },
    { header: t('common:status'), renderCell: (gift) => <StatusBadge gift={gift} /> },
  ];
}

export function GiftsPage() {
  const { t } = useTranslation(['gifts', 'shell', 'common']);
  const [q, setSearchText] = useTextParam('q');
  const [status = 'all', setStatus] = useEnumParam('status', STATUS_FILTERS);
  const [isAdding, setIsAdding] = useFlagParam('new');
  const [editedGift, setEditedGift] = useState<StaffGift>();
  const active = status === 'all' ? undefined : status === 'active';
  const list = useServerList(giftStaffEndpoints.list, { query: { q, active } });

  return (
    <>
      <PageHeader title={t('shell:pages.gifts')} description={t('description')}>
        <SearchInput label={t('search')} value={q} onChange={setSearchText} />
        <Button icon={Plus} onClick={() => setIsAdding(true)}>
          {t('add')}
        </Button>
      </PageHeader>
      <ServerTable
        label={t('shell:pages.gifts')}
        list={list}
        columns={useColumns()}
        getKey={({ id }) => id}
        renderActions={(gift) => (
          <Button variant="secondary" size="small" onClick={() => setEditedGift(gift)}>
            {t('common:edit')}
          </Button>
        )}
        isFiltered={Boolean(q) || status !== 'all'}
        empty={{ icon: Gift, title: t('empty'), message: t('emptyHint') }}
        toolbar={
          <SegmentedControl
            label={t('common:status')}
            options={createOptions(STATUS_FILTERS, (value) =>
              t(value === 'all' ? 'common:all' : `statuses.${value}`),
            )}
            value={status}
            onChange={setStatus}
          />
        }
      />
      {isAdding && <GiftDialog onClose={() => setIsAdding(false)} />}
      {editedGift && (
        <GiftDialog
          // The refetched row supplies the latest version after an edit conflict.
          gift={list.items.find(({ id }) => id === editedGift.id) ?? editedGift}
          onClose={() => setEditedGift(undefined)}
        />
      )}
    </>
  );
}
