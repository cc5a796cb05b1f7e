import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

// Starting a fetch renders the screen again, which must not delay its first frame.
const REFETCH_DELAY_MS = 200;

/** Refetches when the user returns to a screen that stayed mounted, such as a tab. */
export function useRefetchOnFocus(refetch: () => unknown): void {
  const hasFocusedBefore = useRef(false);
  useFocusEffect(
    useCallback(() => {
      const timer = hasFocusedBefore.current
        ? setTimeout(() => refetch(), REFETCH_DELAY_MS)
        : undefined;
      hasFocusedBefore.current = true;
      return () => clearTimeout(timer);
    }, [refetch]),
  );
}
