import { SearchX } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ServerList } from '../../lib/server-list';
import { CARD_CLASSES } from '../ui/Card';
import { EmptyState, type EmptyStateProps } from '../ui/EmptyState';
import { QueryView } from '../ui/QueryView';
import { Pagination } from './Pagination';
import { Table, type TableProps } from './Table';

interface ServerTableProps<Item> extends Omit<TableProps<Item>, 'items'> {
  list: ServerList<Item>;
  /** Filters and bulk actions, shown above the rows. */
  toolbar?: ReactNode;
  /** With a search or filter applied, no rows means no matches rather than `empty`. */
  isFiltered?: boolean;
  empty: EmptyStateProps;
}

export function ServerTable<Item>({
  list,
  toolbar,
  isFiltered,
  empty,
  ...tableProps
}: ServerTableProps<Item>) {
  const { t } = useTranslation();
  const noMatches = {
    icon: SearchX,
    title: t('table.noMatches'),
    message: t('table.noMatchesHint'),
  };
  return (
    <div className={`${CARD_CLASSES} shrink-0 overflow-hidden`}>
      {toolbar && <div className="flex flex-wrap items-center gap-3 border-b p-3">{toolbar}</div>}
      {/* The previous rows stay while the next ones load, but must not be acted on. */}
      <div inert={list.query.isPlaceholderData} className="transition-opacity inert:opacity-50">
        <QueryView query={list.query}>
          {({ items }) =>
            items.length > 0 ? (
              <Table items={items} {...tableProps} />
            ) : (
              <EmptyState {...(isFiltered ? noMatches : empty)} />
            )
          }
        </QueryView>
      </div>
      <Pagination list={list} />
    </div>
  );
}
