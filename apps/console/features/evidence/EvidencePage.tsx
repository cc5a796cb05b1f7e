'use client';

import { SPECIALTIES } from '@salpim/domain/specialties';
import { useTranslation } from 'react-i18next';
import { SearchInput } from '../../components/table/SearchInput';
import { SpecialtyFilter } from '../../components/table/SpecialtyFilter';
import { PageHeader } from '../../components/ui/PageHeader';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { createOptions } from '../../lib/options';
import { useEnumParam, useTextParam } from '../../lib/search-params';
import { QueueHeader } from '../queue/QueuePanes';
import { useQueueFilter } from '../queue/use-queue-filter';
import { EvidenceQueue } from './EvidenceQueue';

const STATUSES = ['waiting', 'done'] as const;

export function EvidencePage() {
  const { t } = useTranslation(['evidence', 'shell', 'common']);
  const [status = 'waiting', setStatus] = useEnumParam('status', STATUSES);
  const [specialty, setSpecialty] = useEnumParam('specialty', SPECIALTIES);
  const [q, setSearchText] = useTextParam('q');
  const bindFilter = useQueueFilter();
  const filters = { status, specialty, q };

  return (
    <>
      <QueueHeader>
        <PageHeader title={t('shell:pages.evidence')} description={t('description')}>
          <SearchInput label={t('search')} value={q} onChange={bindFilter(setSearchText)} />
        </PageHeader>
        <div className="flex flex-wrap items-center gap-3">
          <SegmentedControl
            label={t('common:status')}
            options={createOptions(STATUSES, (value) => t(`statuses.${value}`))}
            value={status}
            onChange={bindFilter(setStatus)}
          />
          <SpecialtyFilter value={specialty} onChange={bindFilter(setSpecialty)} />
        </div>
      </QueueHeader>
      <EvidenceQueue key={JSON.stringify(filters)} filters={filters} />
    </>
  );
}
