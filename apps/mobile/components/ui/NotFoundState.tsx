import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export function NotFoundState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="compass"
      tone="neutral"
      title={t('notFound.title')}
      message={t('notFound.message')}
      action={{ label: t('goHome'), onPress: () => router.dismissTo('/') }}
    />
  );
}
