import { SearchX } from 'lucide-react';
import { Fragment, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CARD_CLASSES } from '../../components/ui/Card';
import { EmptyState, type EmptyStateProps } from '../../components/ui/EmptyState';
import { QueryView } from '../../components/ui/QueryView';
import { QueueList, type QueueListProps } from './QueueList';
import { QueueNavigation } from './QueueNavigation';

/** Wraps a page's header and filters, which give way to the open item at phone width. */
export function QueueHeader({ children }: { children: ReactNode }) {
  return (
    <div className="flex flex-col gap-5 max-md:has-[+[data-open=true]]:hidden">{children}</div>
  );
}

interface QueuePanesProps<Item extends { id: string }> extends QueueListProps<Item> {
  isFiltered: boolean;
  empty: EmptyStateProps;
  renderDetail: (id: string) => ReactNode;
}

/** Shows the list beside the open item, or one of them at phone width. */
export function QueuePanes<Item extends { id: string }>({
  isFiltered,
  empty,
  renderDetail,
  ...listProps
}: QueuePanesProps<Item>) {
  const { t } = useTranslation();
  const { query, items, selectedId, previousId, nextId, selectItem } = listProps.queue;
  const noMatches = {
    icon: SearchX,
    title: t('table.noMatches'),
    message: t('table.noMatchesHint'),
  };

  useEffect(() => {
    window.scrollTo({ top: 0 });
  }, [selectedId]);

  return (
    <div
      data-open={Boolean(selectedId)}
      className="group grid items-start gap-4 md:data-[open=true]:grid-cols-[16rem_1fr] 2xl:data-[open=true]:grid-cols-[21rem_1fr]"
    >
      <div
        className={`${CARD_CLASSES} overflow-hidden max-md:group-data-[open=true]:hidden md:sticky md:top-16 lg:top-8`}
      >
        <QueryView query={query}>
          {() =>
            items.length > 0 ? (
              <QueueList {...listProps} />
            ) : (
              <EmptyState {...(isFiltered ? noMatches : empty)} />
            )
          }
        </QueryView>
      </div>
      {selectedId && (
        <div className="flex min-w-0 flex-col gap-4">
          <QueueNavigation previousId={previousId} nextId={nextId} selectItem={selectItem} />
          <Fragment key={selectedId}>{renderDetail(selectedId)}</Fragment>
        </div>
      )}
    </div>
  );
}
