'use client';

import { doctorStaffEndpoints, type StaffDoctor } from '@salpim/contract/doctors-staff';
import { DOCTOR_STATUSES } from '@salpim/contract/user';
import { SPECIALTIES } from '@salpim/domain/specialties';
import { Stethoscope } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchInput } from '../../components/table/SearchInput';
import { ServerTable } from '../../components/table/ServerTable';
import { SpecialtyFilter } from '../../components/table/SpecialtyFilter';
import { CellText, type Column } from '../../components/table/Table';
import { Button } from '../../components/ui/Button';
import { PageHeader } from '../../components/ui/PageHeader';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useFormatters } from '../../lib/format';
import { createOptions } from '../../lib/options';
import { useEnumParam, useTextParam } from '../../lib/search-params';
import { useServerList } from '../../lib/server-list';
import { ReasonedDecisionDialog, VerifyButton, type ReasonedDecision } from './decisions';

function useColumns(): Column<StaffDoctor>[] {
  const { t } = useTranslation(['doctors', 'common']);
  const { formatSpecialty, formatDate } = useFormatters();
  return [
    {
      header: t('doctor'),
      className: 'xl:min-w-56',
      renderCell: ({ realName, email, reason }) => (
        <>
          <CellText title={realName} detail={email} />
          {reason && <p className="mt-1 wrap-anywhere text-rose">{reason}</p>}
        </>
      ),
    },
    {
      header: t('common:specialty'),
      renderCell: ({ specialty, licenceNumber }) => (
        <CellText
          title={formatSpecialty(specialty)}
          detail={t('licence', { number: licenceNumber })}
        />
      ),
    },
    {
      header: t('hospital'),
      renderCell: ({ hospital: { name, address, phone } }) => (
        <>
          <CellText title={name} detail={address} />
          {phone && (
            <a href={`tel:${phone}`} className="text-brand underline">
              {phone}
            </a>
          )}
        </>
      ),
    },
    {
      header: t('appliedAt'),
      className: 'whitespace-nowrap',
      renderCell: ({ appliedAt }) => formatDate(appliedAt),
    },
  ];
}

export function DoctorsPage() {
  const { t } = useTranslation(['doctors', 'shell', 'common']);
  const [q, setSearchText] = useTextParam('q');
  const [status = 'pending', setStatus] = useEnumParam('status', DOCTOR_STATUSES);
  const [specialty, setSpecialty] = useEnumParam('specialty', SPECIALTIES);
  const [decision, setDecision] = useState<ReasonedDecision>();
  const list = useServerList(doctorStaffEndpoints.list, { query: { q, status, specialty } });

  function renderActions(doctor: StaffDoctor) {
    if (doctor.status !== 'pending' && doctor.status !== 'verified') return null;
    const action = doctor.status === 'pending' ? 'refuse' : 'revoke';
    return (
      <>
        {doctor.status === 'pending' && <VerifyButton doctor={doctor} />}
        <Button variant="dangerGhost" size="small" onClick={() => setDecision({ action, doctor })}>
          {t(`${action}.label`)}
        </Button>
      </>
    );
  }

  return (
    <>
      <PageHeader title={t('shell:pages.doctors')} description={t('description')}>
        <SearchInput label={t('search')} value={q} onChange={setSearchText} />
      </PageHeader>
      <ServerTable
        label={t('shell:pages.doctors')}
        list={list}
        columns={useColumns()}
        getKey={({ id }) => id}
        renderActions={renderActions}
        isFiltered={Boolean(q ?? specialty)}
        empty={
          status === 'pending'
            ? { icon: Stethoscope, title: t('emptyPending'), message: t('emptyPendingHint') }
            : { icon: Stethoscope, title: t('empty') }
        }
        toolbar={
          <>
            <SegmentedControl
              label={t('common:status')}
              options={createOptions(DOCTOR_STATUSES, (value) => t(`statuses.${value}`))}
              value={status}
              onChange={setStatus}
            />
            <SpecialtyFilter value={specialty} onChange={setSpecialty} />
          </>
        }
      />
      {decision && <ReasonedDecisionDialog {...decision} onClose={() => setDecision(undefined)} />}
    </>
  );
}
