import { useEffect, useState } from 'react';

const REFRESH_INTERVAL_MS = 15_000;

/** The current time in milliseconds, for text that shows elapsed or remaining minutes. */
export function useCurrentTime(): number {
  const [currentTime, setCurrentTime] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setCurrentTime(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  return currentTime;
}
