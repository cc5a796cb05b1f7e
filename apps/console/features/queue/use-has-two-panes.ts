import { useSyncExternalStore } from 'react';

// Tailwind's `md` breakpoint.
const MEDIA_QUERY = '(min-width: 48rem)';

function subscribeToWidth(onChange: () => void) {
  const mediaQuery = matchMedia(MEDIA_QUERY);
  mediaQuery.addEventListener('change', onChange);
  return () => mediaQuery.removeEventListener('change', onChange);
}

export function useHasTwoPanes(): boolean {
  return useSyncExternalStore(subscribeToWidth, () => matchMedia(MEDIA_QUERY).matches);
}
