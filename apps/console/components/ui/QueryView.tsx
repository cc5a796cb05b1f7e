import type { UseQueryResult } from '@tanstack/react-query';
import { CircleAlert, WifiOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage, isOfflineError } from '../../lib/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';

const SKELETON_ROW_COUNT = 4;

function Skeleton() {
  const { t } = useTranslation();
  return (
    <div role="status" aria-label={t('loading')} className="space-y-3 p-5">
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <div key={index} className="h-12 rounded-xl bg-ink/5 motion-safe:animate-pulse" />
      ))}
    </div>
  );
}

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Draws the loading, error and offline states. After a failed refetch, the data stays mounted. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  const { t } = useTranslation();
  const retryButton = (
    <Button
      variant="secondary"
      size="small"
      isLoading={query.isFetching}
      onClick={() => void query.refetch()}
    >
      {t('retry')}
    </Button>
  );

  if (query.data !== undefined) {
    return (
      <>
        {query.error && (
          <div className="p-3">
            <Notice tone="amber" actions={retryButton}>
              {getErrorMessage(query.error)}
            </Notice>
          </div>
        )}
        {children(query.data)}
      </>
    );
  }
  if (!query.error) return <Skeleton />;

  const isOffline = isOfflineError(query.error);
  return (
    <EmptyState
      icon={isOffline ? WifiOff : CircleAlert}
      tone={isOffline ? 'amber' : 'rose'}
      title={t(isOffline ? 'error.offlineTitle' : 'error.loadFailed')}
      message={getErrorMessage(query.error)}
      action={retryButton}
    />
  );
}
