import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { useFormatters } from '../../lib/format';
import type { WorkQueue } from './use-work-queue';

export interface QueueRow {
  title: string;
  excerpt: string;
  createdAt: string;
  badges: ReactNode;
  hasDraft: boolean;
}

export interface QueueListProps<Item extends { id: string }> {
  label: string;
  queue: WorkQueue<Item>;
  getRow: (item: Item) => QueueRow;
}

export function QueueList<Item extends { id: string }>({
  label,
  queue,
  getRow,
}: QueueListProps<Item>) {
  const { t } = useTranslation('inbox');
  const { formatTimeAgo } = useFormatters();
  const { query, items, selectedId, selectItem } = queue;
  const scrollerRef = useRef<HTMLDivElement>(null);

  // `scrollIntoView` would also scroll the page away from the top of the open item.
  useEffect(() => {
    const scroller = scrollerRef.current;
    const row = scroller?.querySelector<HTMLElement>('[aria-current=true]');
    if (!scroller || !row) return;
    const minScrollTop = row.offsetTop + row.offsetHeight - scroller.clientHeight;
    scroller.scrollTop = Math.min(row.offsetTop, Math.max(minScrollTop, scroller.scrollTop));
  }, [selectedId]);

  return (
    <div ref={scrollerRef} className="relative overflow-y-auto md:max-h-[calc(100dvh-13rem)]">
      <ul aria-label={label} className="divide-y">
        {items.map((item) => {
          const { title, excerpt, createdAt, badges, hasDraft } = getRow(item);
          const isSelected = item.id === selectedId;
          return (
            <li key={item.id}>
              <button
                type="button"
                aria-current={isSelected}
                className="flex w-full flex-col gap-1 px-4 py-3 text-left wrap-anywhere -outline-offset-2 hover:bg-canvas active:opacity-85 aria-[current=true]:bg-brand-tint/60"
                onClick={() => selectItem(item.id)}
              >
                <span className="line-clamp-2 font-semibold">{title}</span>
                <span className="line-clamp-1 text-muted">{excerpt}</span>
                <span className="flex flex-wrap items-center gap-1.5 text-xs text-subtle">
                  {formatTimeAgo(createdAt)}
                  {badges}
                  {hasDraft && !isSelected && <Badge tone="sky">{t('queue.draft')}</Badge>}
                </span>
              </button>
            </li>
          );
        })}
      </ul>
      {query.hasNextPage && (
        <div className="grid border-t p-2">
          <Button
            variant="ghost"
            size="small"
            isLoading={query.isFetchingNextPage}
            onClick={() => void query.fetchNextPage()}
          >
            {t('queue.loadMore')}
          </Button>
        </div>
      )}
    </div>
  );
}
