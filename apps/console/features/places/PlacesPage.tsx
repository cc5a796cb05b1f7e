'use client';

import { facilityStaffEndpoints, type StaffFacility } from '@salpim/contract/facilities-staff';
import { FACILITY_KINDS } from '@salpim/domain/facility';
import { Hospital } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { SearchInput } from '../../components/table/SearchInput';
import { ServerTable } from '../../components/table/ServerTable';
import { CellText, type Column } from '../../components/table/Table';
import { Badge } from '../../components/ui/Badge';
import { Button, ButtonLink } from '../../components/ui/Button';
import { Checkbox } from '../../components/ui/Checkbox';
import { PageHeader } from '../../components/ui/PageHeader';
import { Select } from '../../components/ui/Select';
import { createOptions } from '../../lib/options';
import { useEnumParam, useFlagParam, useTextParam } from '../../lib/search-params';
import { useServerList } from '../../lib/server-list';
import { PlaceEditor } from './PlaceEditor';

function useColumns(): Column<StaffFacility>[] {
  const { t } = useTranslation(['places', 'common']);
  return [
    {
      header: t('place'),
      renderCell: ({ name, address }) => <CellText title={name} detail={address} />,
    },
    {
      header: t('fields.phone'),
      className: 'whitespace-nowrap',
      renderCell: ({ phone }) => phone ?? '–',
    },
    {
      header: t('fields.screenings'),
      renderCell: ({ screenings }) =>
        screenings.map((screening) => t(`screenings.${screening}`)).join(', ') || '–',
    },
    {
      header: t('common:status'),
      renderCell: ({ kind, closedAt, hours, overriddenFields }) => (
        <div className="flex flex-wrap gap-1">
          <Badge tone={kind === 'pharmacy' ? 'mint' : 'sky'}>{t(`kinds.${kind}`)}</Badge>
          {closedAt && <Badge tone="rose">{t('closedDown')}</Badge>}
          {hours.length === 0 && <Badge>{t('noHours')}</Badge>}
          {overriddenFields.length > 0 && <Badge tone="brand">{t('corrected')}</Badge>}
        </div>
      ),
    },
  ];
}

export function PlacesPage() {
  const { t } = useTranslation(['places', 'shell', 'common']);
  const [q, setSearchText] = useTextParam('q');
  const [kind, setKind] = useEnumParam('kind', FACILITY_KINDS);
  const [overridden, setOverridden] = useFlagParam('corrected');
  const [closed, setClosed] = useFlagParam('closed');
  const [editedId, setEditedId] = useTextParam('id');
  const list = useServerList(facilityStaffEndpoints.list, {
    query: { q, kind, overridden, closed },
  });

  return (
    <>
      <PageHeader title={t('shell:pages.places')} description={t('description')}>
        <SearchInput label={t('search')} value={q} onChange={setSearchText} />
      </PageHeader>
      <ServerTable
        label={t('shell:pages.places')}
        list={list}
        columns={useColumns()}
        getKey={({ id }) => id}
        renderActions={({ id }) => (
          <Button variant="secondary" size="small" onClick={() => setEditedId(id)}>
            {t('common:edit')}
          </Button>
        )}
        isFiltered={Boolean(q ?? kind ?? overridden ?? closed)}
        empty={{
          icon: Hospital,
          title: t('empty'),
          message: t('emptyHint'),
          action: <ButtonLink href="/imports/">{t('shell:pages.imports')}</ButtonLink>,
        }}
        toolbar={
          <>
            <Select
              aria-label={t('kind')}
              emptyLabel={t('allKinds')}
              options={createOptions(FACILITY_KINDS, (value) => t(`kinds.${value}`))}
              value={kind}
              onChange={setKind}
            />
            <Checkbox
              label={t('correctedOnly')}
              checked={overridden === true}
              onChange={setOverridden}
            />
            <Checkbox label={t('closedOnly')} checked={closed === true} onChange={setClosed} />
          </>
        }
      />
      {editedId && (
        <PlaceEditor key={editedId} id={editedId} onClose={() => setEditedId(undefined)} />
      )}
    </>
  );
}
