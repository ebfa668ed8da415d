import { useEffect, useState } from 'react';
import { useServices } from './services-context';

const MINUTE_MS = 60_000;

/** Updates at the start of each minute, and when the app returns to the foreground. */
export function useCurrentDate(): Date {
  const { clock, lifecycle } = useServices();
  const [now, setNow] = useState(() => clock.getCurrentDate());

  useEffect(() => {
    const nextMinuteMs = now.getTime() - (now.getTime() % MINUTE_MS) + MINUTE_MS;
    // `now` is outdated when this effect resumes after a run, and is in the future if the clock was set back.
    const delayMs = Math.min(Math.max(nextMinuteMs - clock.getCurrentDate().getTime(), 0), MINUTE_MS);
    const timer = setTimeout(() => setNow(clock.getCurrentDate()), delayMs);
    return () => clearTimeout(timer);
  }, [clock, now]);

  useEffect(() => lifecycle.subscribeToForeground(() => setNow(clock.getCurrentDate())), [clock, lifecycle]);

  return now;
}
