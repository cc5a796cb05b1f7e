import {
  IMPORT_STATUSES,
  importStaffEndpoints,
  type ImportRunListItem,
} from '@salpim/contract/imports-staff';
import { DatabaseZap } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { SearchInput } from '../../components/table/SearchInput';
import { ServerTable } from '../../components/table/ServerTable';
import { CellText, type Column } from '../../components/table/Table';
import { Badge } from '../../components/ui/Badge';
import { ButtonLink } from '../../components/ui/Button';
import { Select } from '../../components/ui/Select';
import { useFormatters } from '../../lib/format';
import { createOptions } from '../../lib/options';
import { useEnumParam, useTextParam } from '../../lib/search-params';
import { useServerList } from '../../lib/server-list';

const STATUS_TONES = {
  draft: 'neutral',
  previewing: 'sky',
  previewed: 'amber',
  applying: 'sky',
  applied: 'mint',
  failed: 'rose',
} as const;

function useColumns(): Column<ImportRunListItem>[] {
  const { t } = useTranslation(['imports', 'common']);
  const { formatDateTime } = useFormatters();
  return [
    {
      header: t('files'),
      renderCell: ({ files }) => (
        <CellText
          title={files[0]?.name ?? t('noFiles')}
          detail={files.length > 1 && t('moreFiles', { count: files.length - 1 })}
        />
      ),
    },
    {
      header: t('common:status'),
      renderCell: ({ status }) => (
        <Badge tone={STATUS_TONES[status]}>{t(`statuses.${status}`)}</Badge>
      ),
    },
    {
      header: t('startedAt'),
      renderCell: ({ createdAt, creatorNickname }) => (
        <CellText title={formatDateTime(createdAt)} detail={creatorNickname} />
      ),
    },
  ];
}

export function ImportHistory() {
  const { t } = useTranslation(['imports', 'common']);
  const [q, setSearchText] = useTextParam('q');
  const [status, setStatus] = useEnumParam('status', IMPORT_STATUSES);
  const list = useServerList(importStaffEndpoints.list, { query: { q, status } });

  return (
    <ServerTable
      label={t('history')}
      list={list}
      columns={useColumns()}
      getKey={({ id }) => id}
      renderActions={({ id }) => (
        <ButtonLink href={`/imports/?id=${id}`} variant="secondary" size="small">
          {t('open')}
        </ButtonLink>
      )}
      isFiltered={Boolean(q ?? status)}
      empty={{ icon: DatabaseZap, title: t('empty') }}
      toolbar={
        <>
          <h2 className="grow pl-1 text-base font-bold">{t('history')}</h2>
          <Select
            aria-label={t('common:status')}
            emptyLabel={t('allStatuses')}
            options={createOptions(IMPORT_STATUSES, (value) => t(`statuses.${value}`))}
            value={status}
            onChange={setStatus}
          />
          <SearchInput label={t('search')} value={q} onChange={setSearchText} />
        </>
      }
    />
  );
}
