import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../../components/ui/EmptyState';
import { usePalette } from '../../lib/theme';
import { SPACING } from '../../lib/tokens';
import { ThemeProvider } from './ThemeProvider';

function CrashMessage({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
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
        action={{ label: t('retry'), onPress: onRetry }}
      />
    </ScrollView>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <ThemeProvider>
      <CrashMessage onRetry={() => void retry()} />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.gutter },
});
