'use client';

import { holidayStaffEndpoints, type StaffHoliday } from '@salpim/contract/holidays-staff';
import { CalendarDays, Plus } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { SearchInput } from '../../components/table/SearchInput';
import { ServerTable } from '../../components/table/ServerTable';
import { CellText, type Column } from '../../components/table/Table';
import { ActionButton } from '../../components/ui/ActionButton';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Checkbox } from '../../components/ui/Checkbox';
import { PageHeader } from '../../components/ui/PageHeader';
import { callApi } from '../../lib/api';
import { useFormatters } from '../../lib/format';
import { useFlagParam, useTextParam } from '../../lib/search-params';
import { useServerList } from '../../lib/server-list';
import { HolidayDialog } from './HolidayDialog';

const EARLIEST_DATE = '1900-01-01';

function useColumns(): Column<StaffHoliday>[] {
  const { t } = useTranslation('holidays');
  const { formatDate, formatWeekday } = useFormatters();
  return [
    { header: t('name'), renderCell: ({ name }) => <CellText title={name} /> },
    { header: t('date'), renderCell: ({ date }) => `${formatDate(date)} (${formatWeekday(date)})` },
    {
      header: t('source'),
      renderCell: ({ source }) => (
        <Badge tone={source === 'operator' ? 'brand' : 'neutral'}>{t(`sources.${source}`)}</Badge>
      ),
    },
  ];
}

export function HolidaysPage() {
  const { t } = useTranslation(['holidays', 'shell']);
  const { formatDate } = useFormatters();
  const [q, setSearchText] = useTextParam('q');
  const [includesPast = false, setIncludesPast] = useFlagParam('past');
  const [isAdding, setIsAdding] = useFlagParam('new');
  const list = useServerList(holidayStaffEndpoints.list, {
    query: { q, from: includesPast ? EARLIEST_DATE : undefined },
  });

  return (
    <>
      <PageHeader title={t('shell:pages.holidays')} description={t('description')}>
        <SearchInput label={t('search')} value={q} onChange={setSearchText} />
        <Button icon={Plus} onClick={() => setIsAdding(true)}>
          {t('add')}
        </Button>
      </PageHeader>
      <ServerTable
        label={t('shell:pages.holidays')}
        list={list}
        columns={useColumns()}
        getKey={({ date }) => date}
        renderActions={({ date, name }) => (
          <ActionButton
            variant="dangerGhost"
            label={t('remove')}
            confirmation={{
              title: t('removeTitle', { name }),
              message: t('removeMessage', { date: formatDate(date) }),
              isDestructive: true,
            }}
            submit={() => callApi(holidayStaffEndpoints.remove, { params: { date } })}
            successMessage={t('removed')}
          />
        )}
        isFiltered={Boolean(q)}
        empty={{ icon: CalendarDays, title: t('empty'), message: t('emptyHint') }}
        toolbar={
          <Checkbox label={t('includePast')} checked={includesPast} onChange={setIncludesPast} />
        }
      />
      {isAdding && <HolidayDialog onClose={() => setIsAdding(false)} />}
    </>
  );
}
