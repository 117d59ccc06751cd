import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

const REFRESH_INTERVAL_MS = 60_000;

/**
 * Returns the time, and re-renders each minute and on return to the foreground. Without it, a card
 * whose data is unchanged would still say "Tomorrow" the next morning.
 */
export function useCurrentTime(): number {
  const [now, setNow] = useState(() => Date.now());

  useEffect(() => {
    const refreshTime = () => setNow(Date.now());
    const timer = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    const unsubscribeFocus = focusManager.subscribe(refreshTime);
    return () => {
      clearInterval(timer);
      unsubscribeFocus();
    };
  }, []);

  return now;
}
