import { MINUTE_MS } from '@salpim/domain/korea-time';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns the current time, updated at each minute boundary and on return to the foreground. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateNow = () => setNow(new Date());
    const timer = setTimeout(updateNow, MINUTE_MS - (now.getTime() % MINUTE_MS));
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [now]);

  return now;
}
