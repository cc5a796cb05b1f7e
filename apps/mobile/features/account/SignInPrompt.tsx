import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState, type EmptyStateProps } from '../../components/ui/EmptyState';

/** Shown to a guest in place of content that needs an account. Signing in returns here. */
export function SignInPrompt(props: Omit<EmptyStateProps, 'action'>) {
  const { t } = useTranslation();
  return (
    <EmptyState
      {...props}
      action={{ label: t('signIn'), onPress: () => router.push('/sign-in') }}
    />
  );
}
