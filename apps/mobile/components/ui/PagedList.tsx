import type { Page } from '@salpim/contract/schemas';
import { FlashList } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../lib/tokens';
import { useRefetchOnFocus } from '../../lib/use-refetch-on-focus';
import { Button } from './Button';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { Column } from './Layout';
import { QueryFallback, StaleDataNotice } from './QueryView';
import { Skeleton } from './Skeleton';
import { useRefreshControl } from './use-refresh-control';

type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  empty: EmptyStateProps;
  header?: ReactNode;
}

function NextPageStatus({ query }: { query: PagedQuery<unknown> }) {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) return <Skeleton rowCount={1} />;
  if (!query.isFetchNextPageError) return null;
  return (
    <Button
      variant="outline"
      icon="refresh"
      label={t('retry')}
      onPress={() => void query.fetchNextPage()}
    />
  );
}

/** A cursor-paged list with pull to refresh and every query state. Use in a `FixedScreen`. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
}: PagedListProps<Item>) {
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  const refreshControl = useRefreshControl(query.refetch);
  useRefetchOnFocus(query.refetch);

  const loadNextPage = () => {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError)
      void query.fetchNextPage();
  };
  const hasHeader = !!header || query.isRefetchError;

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      ListHeaderComponent={
        <Column style={hasHeader && styles.item}>
          {header}
          {query.isRefetchError && <StaleDataNotice query={query} />}
        </Column>
      }
      ListEmptyComponent={query.data ? <EmptyState {...empty} /> : <QueryFallback query={query} />}
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={loadNextPage}
      refreshControl={refreshControl}
      // New items arrive at the top, and must be visible there.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xs,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  item: { paddingBottom: SPACING.md },
});
