import { useEffect, useEffectEvent, useState } from 'react';
import { TRIAL_LEAD_MS } from './timing/run-controller';

const FIRST_COUNT = 3;
const COUNTDOWN_DURATION_MS = 3000;
/** The countdown's last `TRIAL_LEAD_MS` show the empty board, like the time before any other trial. */
const COUNT_DURATION_MS = (COUNTDOWN_DURATION_MS - TRIAL_LEAD_MS) / FIRST_COUNT;

/** Counts 3, 2, 1, and then calls `onFinish` once. */
export function useCountdown(onFinish: () => void): number {
  const [count, setCount] = useState(FIRST_COUNT);
  const advanceCount = useEffectEvent(() => (count > 1 ? setCount(count - 1) : onFinish()));
  useEffect(() => {
    const timer = setTimeout(advanceCount, COUNT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [count]);
  return count;
}
