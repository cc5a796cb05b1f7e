import { onlineManager } from '@tanstack/react-query';
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { queryClient } from '../../lib/query-client';
import { usePalette } from '../../lib/theme';
import { SPACING } from '../../lib/tokens';
import { ThemeProvider } from './ThemeProvider';

interface CrashMessageProps extends Pick<ErrorBoundaryProps, 'retry'> {
  /** Further buttons. */
  children?: ReactNode;
}

export function CrashMessage({ retry, children }: CrashMessageProps) {
  const { t } = useTranslation();
  const retryWithFreshData = () => {
    // A cached response that made the screen throw would make it throw again. Offline, it is kept.
    if (onlineManager.isOnline()) queryClient.removeQueries({ type: 'inactive' });
    void retry();
  };
  return (
    <ScrollView
      style={{ backgroundColor: usePalette().page }}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        icon="bandage"
        tone="rose"
        title={t('crash.title')}
        message={t('crash.message')}
      />
      <Button label={t('retry')} onPress={retryWithFreshData} />
      {children}
    </ScrollView>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <ThemeProvider>
      <CrashMessage retry={retry} />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm, padding: SPACING.gutter },
});
