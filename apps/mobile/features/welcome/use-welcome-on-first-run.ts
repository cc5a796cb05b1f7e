import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { usePreferences } from '../../store/preferences';

/** A launch from a deep link goes to its target, and leaves the welcome for a later launch. */
export function useWelcomeOnFirstRun(): void {
  const [launchPath] = useState(usePathname());

  useEffect(() => {
    if (launchPath === '/' && !usePreferences.getState().hasSeenWelcome) router.push('/welcome');
  }, [launchPath]);
}
