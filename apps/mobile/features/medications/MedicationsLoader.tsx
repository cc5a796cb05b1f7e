import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui/EmptyState';
import { Skeleton } from '../../components/ui/Skeleton';
import { useMedicationStore } from './data/store';
import { refreshMedications } from './watch-medications';

/** Shows `children` once the stored medicines are read. */
export function MedicationsLoader({ children }: { children?: ReactNode }) {
  const { t } = useTranslation(['medications', 'common']);
  const status = useMedicationStore((state) => state.status);
  if (status === 'ready') return children;
  if (status === 'loading') return <Skeleton rowCount={1} />;
  return (
    <EmptyState
      icon="alert-circle"
      tone="rose"
      title={t('loadFailed.title')}
      message={t('loadFailed.message')}
      action={{ label: t('common:retry'), onPress: () => void refreshMedications() }}
    />
  );
}
