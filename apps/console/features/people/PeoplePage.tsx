'use client';

import { peopleStaffEndpoints, type Person } from '@salpim/contract/people-staff';
import { ROLES } from '@salpim/domain/user';
import { Users } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchInput } from '../../components/table/SearchInput';
import { ServerTable } from '../../components/table/ServerTable';
import { CellText, type Column } from '../../components/table/Table';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { PageHeader } from '../../components/ui/PageHeader';
import { Select } from '../../components/ui/Select';
import { useFormatters } from '../../lib/format';
import { createOptions } from '../../lib/options';
import { useEnumParam, useTextParam } from '../../lib/search-params';
import { useServerList } from '../../lib/server-list';
import { PointsDialog } from './PointsDialog';
import { RoleDialog } from './RoleDialog';

const ROLE_TONES = { member: 'neutral', doctor: 'mint', editor: 'sky', operator: 'brand' } as const;

function useColumns(): Column<Person>[] {
  const { t } = useTranslation(['people', 'common']);
  const { formatNumber, formatDate } = useFormatters();
  return [
    {
      header: t('account'),
      renderCell: ({ nickname, email }) => <CellText title={nickname} detail={email} />,
    },
    {
      header: t('role'),
      renderCell: ({ role, deletionRequestedAt }) => (
        <div className="flex flex-wrap gap-1">
          <Badge tone={ROLE_TONES[role]}>{t(`common:roles.${role}`)}</Badge>
          {deletionRequestedAt && <Badge tone="rose">{t('pendingDeletion')}</Badge>}
        </div>
      ),
    },
    { header: t('points.title'), renderCell: ({ pointBalance }) => formatNumber(pointBalance) },
    {
      header: t('joinedAt'),
      className: 'whitespace-nowrap',
      renderCell: ({ createdAt }) => formatDate(createdAt),
    },
  ];
}

export function PeoplePage() {
  const { t } = useTranslation(['people', 'shell', 'common']);
  const [q, setSearchText] = useTextParam('q');
  const [role, setRole] = useEnumParam('role', ROLES);
  const [dialog, setDialog] = useState<{ name: 'role' | 'points'; person: Person }>();
  const list = useServerList(peopleStaffEndpoints.list, { query: { q, role } });
  const closeDialog = () => setDialog(undefined);

  const renderActions = (person: Person) => (
    <>
      <Button variant="secondary" size="small" onClick={() => setDialog({ name: 'role', person })}>
        {t('changeRole')}
      </Button>
      <Button
        variant="secondary"
        size="small"
        onClick={() => setDialog({ name: 'points', person })}
      >
        {t('points.adjust')}
      </Button>
    </>
  );

  return (
    <>
      <PageHeader title={t('shell:pages.people')} description={t('description')}>
        <SearchInput label={t('search')} value={q} onChange={setSearchText} />
      </PageHeader>
      <ServerTable
        label={t('shell:pages.people')}
        list={list}
        columns={useColumns()}
        getKey={({ id }) => id}
        renderActions={renderActions}
        isFiltered={Boolean(q ?? role)}
        empty={{ icon: Users, title: t('empty') }}
        toolbar={
          <Select
            aria-label={t('role')}
            emptyLabel={t('allRoles')}
            options={createOptions(ROLES, (value) => t(`common:roles.${value}`))}
            value={role}
            onChange={setRole}
          />
        }
      />
      {dialog?.name === 'role' && <RoleDialog person={dialog.person} onClose={closeDialog} />}
      {dialog?.name === 'points' && <PointsDialog person={dialog.person} onClose={closeDialog} />}
    </>
  );
}
