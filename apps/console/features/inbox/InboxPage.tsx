'use client';

import { useTranslation } from 'react-i18next';
import { SearchInput } from '../../components/table/SearchInput';
import { PageHeader } from '../../components/ui/PageHeader';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { createOptions } from '../../lib/options';
import { useEnumParam, useTextParam } from '../../lib/search-params';
import { QueueHeader } from '../queue/QueuePanes';
import { useQueueFilter } from '../queue/use-queue-filter';
import { INBOX_TABS, InboxQueue } from './InboxQueue';

export function InboxPage() {
  const { t } = useTranslation(['inbox', 'shell', 'common']);
  const [tab = 'open', setTab] = useEnumParam('tab', INBOX_TABS);
  const [q, setSearchText] = useTextParam('q');
  const bindFilter = useQueueFilter();

  return (
    <>
      <QueueHeader>
        <PageHeader title={t('shell:pages.inbox')} description={t('description')}>
          {tab !== 'mine' && (
            <SearchInput label={t('search')} value={q} onChange={bindFilter(setSearchText)} />
          )}
        </PageHeader>
        <SegmentedControl
          label={t('common:status')}
          options={createOptions(INBOX_TABS, (value) => t(`tabs.${value}`))}
          value={tab}
          onChange={bindFilter(setTab)}
        />
      </QueueHeader>
      <InboxQueue key={JSON.stringify([tab, q])} tab={tab} q={q} />
    </>
  );
}
