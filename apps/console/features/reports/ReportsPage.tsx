'use client';

import { REPORT_STATUSES, REPORT_TARGET_TYPES } from '@salpim/contract/reports';
import { reportStaffEndpoints, type StaffReport } from '@salpim/contract/reports-staff';
import { Flag } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchInput } from '../../components/table/SearchInput';
import { ServerTable } from '../../components/table/ServerTable';
import { CellText, type Column } from '../../components/table/Table';
import { Badge } from '../../components/ui/Badge';
import { PageHeader } from '../../components/ui/PageHeader';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Select } from '../../components/ui/Select';
import { useFormatters } from '../../lib/format';
import { createOptions } from '../../lib/options';
import { useApiAction } from '../../lib/queries';
import { useEnumParam, useTextParam } from '../../lib/search-params';
import { useServerList } from '../../lib/server-list';
import { PlaceEditor } from '../places/PlaceEditor';
import { ReportActions, resolveReport } from './ReportActions';

function ReportedContent({ report: { target, targetType, resolution } }: { report: StaffReport }) {
  const { t } = useTranslation('reports');
  const outcome = resolution === 'hidden' && !target.isHidden ? 'restored' : resolution;
  return (
    <div className="space-y-1 wrap-anywhere">
      <div className="flex flex-wrap items-center gap-x-2 gap-y-1">
        <Badge tone="sky">{t(`targetTypes.${targetType}`)}</Badge>
        <span className="font-semibold">{target.title}</span>
        {outcome && (
          <Badge tone={outcome === 'hidden' ? 'rose' : 'neutral'}>
            {t(`resolutions.${outcome}`)}
          </Badge>
        )}
      </div>
      <p className="leading-relaxed whitespace-pre-line text-muted">{target.text}</p>
    </div>
  );
}

function useColumns(): Column<StaffReport>[] {
  const { t } = useTranslation('reports');
  const { formatTimeAgo } = useFormatters();
  return [
    { header: t('content'), renderCell: (report) => <ReportedContent report={report} /> },
    {
      header: t('reason'),
      className: 'md:w-56',
      renderCell: ({ reason, detail }) => (
        <CellText title={t(`reasons.${reason}`)} detail={detail} />
      ),
    },
    {
      header: t('reportedAt'),
      className: 'whitespace-nowrap',
      renderCell: ({ createdAt }) => formatTimeAgo(createdAt),
    },
  ];
}

export function ReportsPage() {
  const { t } = useTranslation(['reports', 'shell', 'common']);
  const [q, setSearchText] = useTextParam('q');
  const [status = 'open', setStatus] = useEnumParam('status', REPORT_STATUSES);
  const [targetType, setTargetType] = useEnumParam('type', REPORT_TARGET_TYPES);
  const [reportToCorrect, setReportToCorrect] = useState<StaffReport>();
  const list = useServerList(reportStaffEndpoints.list, { query: { q, status, targetType } });
  const markCorrected = useApiAction({
    submit: (report: StaffReport) => resolveReport(report, 'corrected'),
    successMessage: t('resolved'),
  });

  return (
    <>
      <PageHeader title={t('shell:pages.reports')} description={t('description')}>
        <SearchInput label={t('search')} value={q} onChange={setSearchText} />
      </PageHeader>
      <ServerTable
        label={t('shell:pages.reports')}
        list={list}
        columns={useColumns()}
        getKey={({ id }) => id}
        renderActions={(report) => (
          <ReportActions report={report} onCorrect={() => setReportToCorrect(report)} />
        )}
        isFiltered={Boolean(q ?? targetType)}
        empty={{ icon: Flag, title: t(status === 'open' ? 'emptyOpen' : 'emptyResolved') }}
        toolbar={
          <>
            <SegmentedControl
              label={t('common:status')}
              options={createOptions(REPORT_STATUSES, (value) => t(`statuses.${value}`))}
              value={status}
              onChange={setStatus}
            />
            <Select
              aria-label={t('targetType')}
              emptyLabel={t('allTargetTypes')}
              options={createOptions(REPORT_TARGET_TYPES, (value) => t(`targetTypes.${value}`))}
              value={targetType}
              onChange={setTargetType}
            />
          </>
        }
      />
      {reportToCorrect && (
        <PlaceEditor
          id={reportToCorrect.targetId}
          onSaved={() => markCorrected.mutate(reportToCorrect)}
          onClose={() => setReportToCorrect(undefined)}
        />
      )}
    </>
  );
}
