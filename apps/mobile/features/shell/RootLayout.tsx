import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { queryClient } from '../../lib/query-client';
import { AccountEffects } from '../account/AccountEffects';
import { MedicationEffects } from '../medications/MedicationEffects';
import { ConfirmationDialog } from './ConfirmationDialog';
import { SheetHost } from './SheetHost';
import { ThemeProvider } from './ThemeProvider';
import { ToastHost } from './ToastHost';
import { useAppStartup } from './use-app-startup';

export function RootLayout() {
  const isReady = useAppStartup();
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider>
          <SheetHost>
            <Stack screenOptions={{ headerShown: false, animation: 'slide_from_right' }} />
          </SheetHost>
          <AccountEffects />
          <MedicationEffects />
          <ConfirmationDialog />
          <ToastHost />
        </ThemeProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
