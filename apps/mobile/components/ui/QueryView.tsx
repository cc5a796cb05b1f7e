import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage, isNotFoundError, isOfflineError } from '../../lib/errors';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { NotFoundState } from './NotFoundState';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

/** The part of a TanStack Query result that decides what to draw. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch: () => unknown;
}

/** Draws a query that has no data: loading, offline, not found or failed. */
export function QueryFallback({
  query,
  skeletonRows,
}: {
  query: QueryState<unknown>;
  skeletonRows?: number;
}) {
  const { t } = useTranslation();
  const { error } = query;
  if (!error || query.isFetching) return <Skeleton rowCount={skeletonRows} />;
  if (isNotFoundError(error)) return <NotFoundState />;

  const action = { label: t('retry'), onPress: () => void query.refetch() };
  if (isOfflineError(error)) {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="neutral"
        title={t('offline.title')}
        message={t('offline.message')}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle"
      tone="rose"
      title={t('error.title')}
      message={getErrorMessage(error)}
      action={action}
    />
  );
}

/** Says that the data on screen is a saved copy, when its last refresh failed. */
export function StaleDataNotice({ query }: { query: QueryState<unknown> }) {
  const { t } = useTranslation();
  if (!query.error || query.data === undefined) return null;
  return (
    <Notice
      tone="neutral"
      icon="cloud-offline"
      message={t(isOfflineError(query.error) ? 'offline.savedCopy' : 'error.savedCopy')}
    />
  );
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeletonRows?: number;
  empty?: EmptyStateProps & { isEmpty: (data: Data) => boolean };
  children: (data: Data) => ReactNode;
}

export function QueryView<Data>({ query, skeletonRows, empty, children }: QueryViewProps<Data>) {
  const wasRemoved = isNotFoundError(query.error);
  if (query.data === undefined || wasRemoved)
    return <QueryFallback query={query} skeletonRows={skeletonRows} />;
  return (
    <>
      <StaleDataNotice query={query} />
      {empty?.isEmpty(query.data) ? <EmptyState {...empty} /> : children(query.data)}
    </>
  );
}
