import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { watchConnectivity } from '../../lib/connectivity';
import { persistOfflineQueries, restoreOfflineCache } from '../../lib/offline-cache';
import { usePreferences } from '../../store/preferences';
import { restoreSession } from '../../store/session';

/** A step that fails leaves its default state, so the app still opens and reminders still work. */
async function restoreAppState(): Promise<void> {
  await Promise.allSettled([
    usePreferences.persist.rehydrate(),
    restoreSession(),
    restoreOfflineCache(),
    loadAsync(Ionicons.font),
  ]);
}

/** Returns true once stored state is loaded and the first screen can be drawn. */
export function useAppStartup(): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => watchConnectivity(), []);
  useEffect(() => persistOfflineQueries(), []);
  useEffect(() => void restoreAppState().then(() => setIsReady(true)), []);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return isReady;
}
