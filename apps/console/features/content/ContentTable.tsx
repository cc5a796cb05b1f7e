import { CONTENT_STATUSES } from '@salpim/contract/content';
import { FilePlus } from 'lucide-react';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ServerTable } from '../../components/table/ServerTable';
import { CellText, type Column } from '../../components/table/Table';
import { Checkbox } from '../../components/ui/Checkbox';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { createOptions } from '../../lib/options';
import { useRowSelection } from '../../lib/row-selection';
import { useEnumParam } from '../../lib/search-params';
import type { ServerList } from '../../lib/server-list';
import { getEditorPath, type ContentItem, type ContentKind } from './kinds';
import { PublishButton } from './PublishButton';
import { StateBadges } from './StateBadges';

export const useStatusParam = () => useEnumParam('status', CONTENT_STATUSES);

interface ContentTableProps<Item> {
  kind: ContentKind;
  list: ServerList<Item>;
  getHeading: (item: Item) => { title: string; detail: string };
  /** The columns between the title and the state. */
  columns: Column<Item>[];
  /** Filters other than the status. */
  filters: ReactNode;
  isFiltered: boolean;
}

/** A list of content with its status filter, links to the editor and bulk publishing. */
export function ContentTable<Item extends ContentItem>({
  kind,
  list,
  getHeading,
  columns,
  filters,
  isFiltered,
}: ContentTableProps<Item>) {
  const { t } = useTranslation(['content', 'shell', 'common']);
  const [status, setStatus] = useStatusParam();
  const drafts = list.items.filter((item) => item.status === 'draft');
  const selection = useRowSelection(list.query.isPlaceholderData ? [] : drafts.map(({ id }) => id));
  const selectedItems = drafts.filter(({ id }) => selection.selectedIds.includes(id));

  function renderHeading(item: Item) {
    const { title, detail } = getHeading(item);
    const link = (
      <Link
        href={getEditorPath(kind, item.id)}
        prefetch={false}
        className="-my-3 block py-3 text-brand hover:underline"
      >
        {title}
      </Link>
    );
    return <CellText title={link} detail={detail} />;
  }

  function renderSelection(item: Item) {
    return (
      <Checkbox
        isLabelHidden
        label={t('bulk.select', { title: getHeading(item).title })}
        disabled={item.status !== 'draft'}
        checked={selectedItems.includes(item)}
        onChange={(isSelected) => selection.setSelected(item.id, isSelected)}
      />
    );
  }

  return (
    <ServerTable
      label={t(`shell:pages.${kind}`)}
      list={list}
      getKey={({ id }) => id}
      columns={[
        {
          header: t(`kinds.${kind}.titleColumn`),
          renderCell: renderHeading,
          className: columns.length > 1 ? 'md:w-2/5' : 'md:w-3/5',
        },
        ...columns,
        { header: t('common:status'), renderCell: (item) => <StateBadges item={item} /> },
      ]}
      renderSelection={drafts.length > 0 ? renderSelection : undefined}
      isFiltered={isFiltered || Boolean(status)}
      empty={{
        icon: FilePlus,
        title: t(`kinds.${kind}.empty`),
        message: t('emptyHint', { action: t(`kinds.${kind}.create`) }),
      }}
      toolbar={
        <>
          <SegmentedControl
            label={t('common:status')}
            options={createOptions(['all', ...CONTENT_STATUSES], (value) =>
              t(value === 'all' ? 'common:all' : `statuses.${value}`),
            )}
            value={status ?? 'all'}
            onChange={(value) => setStatus(value === 'all' ? undefined : value)}
          />
          {filters}
          {drafts.length > 0 && (
            <div className="flex w-full flex-wrap items-center justify-between gap-2 pl-1">
              <Checkbox
                label={t('bulk.selectAll')}
                checked={selection.isAllSelected}
                onChange={selection.setAllSelected}
              />
              <PublishButton
                kind={kind}
                label={t('bulk.publish', { count: selectedItems.length })}
                items={selectedItems}
              />
            </div>
          )}
        </>
      }
    />
  );
}
