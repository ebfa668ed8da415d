import { useEffect, useState } from 'react';
import { useServices } from './services-context';

const MINUTE_MS = 60_000;

/** Updates at the start of each minute, and when the app returns to the foreground. */
export function useCurrentDate(): Date {
  const { clock, lifecycle } = useServices();
  const [now, setNow] = useState(() => clock.getCurrentDate());

  useEffect(() => {
    const timer = setTimeout(() => setNow(clock.getCurrentDate()), MINUTE_MS - (now.getTime() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [clock, now]);

  useEffect(() => lifecycle.subscribeToForeground(() => setNow(clock.getCurrentDate())), [clock, lifecycle]);

  return now;
}
