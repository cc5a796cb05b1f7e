'use client';

import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { Toaster } from 'sonner';
import { ConfirmationDialog } from '../../components/ui/ConfirmationDialog';
import { useLanguage } from '../../lib/i18n';
import { queryClient } from '../../lib/queries';
import { useConfirmationStore } from '../../store/confirmation';
import { watchSession } from '../sign-in/session';

const subscribeToNothing = () => () => undefined;

function useIsHydrated(): boolean {
  return useSyncExternalStore(
    subscribeToNothing,
    () => true,
    () => false,
  );
}

export function AppProviders({ children }: { children: ReactNode }) {
  const language = useLanguage();
  const isHydrated = useIsHydrated();
  const confirmation = useConfirmationStore((state) => state.pending);

  useEffect(() => watchSession(), []);
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  // The exported HTML knows neither the language nor the session.
  if (!isHydrated) return null;
  return (
    <QueryClientProvider client={queryClient}>
      {children}
      {confirmation && <ConfirmationDialog {...confirmation} />}
      <Toaster position="bottom-center" theme="dark" toastOptions={{ className: 'font-sans' }} />
    </QueryClientProvider>
  );
}
