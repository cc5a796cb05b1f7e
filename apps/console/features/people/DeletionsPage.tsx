'use client';

import { deletionStaffEndpoints, type DeletionRequest } from '@salpim/contract/deletion-staff';
import { ERASURE_DELAY_DAYS } from '@salpim/domain/deletion';
import { UserX } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { SearchInput } from '../../components/table/SearchInput';
import { ServerTable } from '../../components/table/ServerTable';
import { CellText, type Column } from '../../components/table/Table';
import { ActionButton } from '../../components/ui/ActionButton';
import { PageHeader } from '../../components/ui/PageHeader';
import { callApi } from '../../lib/api';
import { useFormatters } from '../../lib/format';
import { useTextParam } from '../../lib/search-params';
import { useServerList } from '../../lib/server-list';

function useColumns(): Column<DeletionRequest>[] {
  const { t } = useTranslation(['people', 'common']);
  const { formatDateTime } = useFormatters();
  return [
    {
      header: t('account'),
      renderCell: ({ nickname, email }) => <CellText title={nickname} detail={email} />,
    },
    { header: t('role'), renderCell: ({ role }) => t(`common:roles.${role}`) },
    {
      header: t('deletions.requestedAt'),
      renderCell: ({ requestedAt }) => formatDateTime(requestedAt),
    },
    {
      header: t('deletions.dueAt'),
      renderCell: ({ erasureDueAt }) => formatDateTime(erasureDueAt),
    },
  ];
}

export function DeletionsPage() {
  const { t } = useTranslation(['people', 'shell']);
  const [q, setSearchText] = useTextParam('q');
  const list = useServerList(deletionStaffEndpoints.list, { query: { q } });

  return (
    <>
      <PageHeader
        title={t('shell:pages.deletions')}
        description={t('deletions.description', { days: ERASURE_DELAY_DAYS })}
      >
        <SearchInput label={t('search')} value={q} onChange={setSearchText} />
      </PageHeader>
      <ServerTable
        label={t('shell:pages.deletions')}
        list={list}
        columns={useColumns()}
        getKey={({ id }) => id}
        renderActions={({ id, email }) => (
          <ActionButton
            variant="dangerGhost"
            label={t('deletions.erase')}
            confirmation={{
              title: t('deletions.eraseTitle', { email }),
              message: t('deletions.eraseMessage'),
              isDestructive: true,
            }}
            submit={() => callApi(deletionStaffEndpoints.erase, { params: { id } })}
            successMessage={t('deletions.erased')}
          />
        )}
        isFiltered={Boolean(q)}
        empty={{ icon: UserX, title: t('deletions.empty') }}
      />
    </>
  );
}
