import { differenceInSeconds } from 'date-fns';
import { useEffect, useState } from 'react';

/** Counts down to `deadlineMs` by the wall clock, so that time spent in another app counts too. */
export function useSecondsLeft(deadlineMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  const secondsLeft = Math.max(0, differenceInSeconds(deadlineMs, nowMs, { roundingMethod: 'ceil' }));
  const counting = secondsLeft > 0;
  useEffect(() => {
    if (!counting) return;
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [counting]);
  return secondsLeft;
}
