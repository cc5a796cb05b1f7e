'use client';

import { auditStaffEndpoints, type AuditEntry } from '@salpim/contract/audit-staff';
import { ScrollText, X } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { SearchInput } from '../../components/table/SearchInput';
import { ServerTable } from '../../components/table/ServerTable';
import { CellText, type Column } from '../../components/table/Table';
import { Button } from '../../components/ui/Button';
import { PageHeader } from '../../components/ui/PageHeader';
import { Select } from '../../components/ui/Select';
import { useFormatters } from '../../lib/format';
import { createOptions } from '../../lib/options';
import { useApiQuery } from '../../lib/queries';
import { useTextParam } from '../../lib/search-params';
import { useServerList } from '../../lib/server-list';
import { useAuditFormatters } from './use-audit-formatters';

function FilterButton({ label, onClick }: { label: string; onClick: () => void }) {
  return (
    <button type="button" className="text-left text-brand hover:underline" onClick={onClick}>
      {label}
    </button>
  );
}

export function AuditPage() {
  const { t } = useTranslation(['audit', 'shell']);
  const { formatDateTime } = useFormatters();
  const { formatAction, formatDetails } = useAuditFormatters();
  const [action, setAction] = useTextParam('action');
  const [actorId, setActorId] = useTextParam('actor');
  const [targetId, setTargetId] = useTextParam('target');
  const list = useServerList(auditStaffEndpoints.list, { query: { action, actorId, targetId } });
  const actions = useApiQuery(auditStaffEndpoints.listActions, {}).data?.items ?? [];

  const columns: Column<AuditEntry>[] = [
    {
      header: t('action'),
      renderCell: (entry) => (
        <CellText title={formatAction(entry.action)} detail={formatDetails(entry.details)} />
      ),
    },
    {
      header: t('actor'),
      renderCell: ({ actor }) =>
        actor ? (
          <CellText
            title={<FilterButton label={actor.nickname} onClick={() => setActorId(actor.id)} />}
            detail={actor.email}
          />
        ) : (
          <span className="text-subtle">{t('noActor')}</span>
        ),
    },
    {
      header: t('target'),
      renderCell: ({ targetId: id }) =>
        id ? <FilterButton label={id} onClick={() => setTargetId(id)} /> : '–',
    },
    { header: t('at'), className: 'whitespace-nowrap', renderCell: ({ at }) => formatDateTime(at) },
  ];

  return (
    <>
      <PageHeader title={t('shell:pages.audit')} description={t('description')}>
        <SearchInput label={t('search')} value={targetId} onChange={setTargetId} />
      </PageHeader>
      <ServerTable
        label={t('shell:pages.audit')}
        list={list}
        columns={columns}
        getKey={({ id }) => id}
        isFiltered={Boolean(action ?? actorId ?? targetId)}
        empty={{ icon: ScrollText, title: t('empty') }}
        toolbar={
          <>
            <Select
              aria-label={t('action')}
              emptyLabel={t('allActions')}
              options={createOptions(actions, formatAction)}
              value={action}
              onChange={setAction}
            />
            {actorId && (
              <Button variant="tinted" size="small" icon={X} onClick={() => setActorId(undefined)}>
                {t('everyone')}
              </Button>
            )}
          </>
        }
      />
    </>
  );
}
