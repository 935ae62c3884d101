import {useEffect, useReducer} from 'react';

export const CLOCK_INTERVAL_MS = 15000;

/** Returns the current time, and renders again every `intervalMs` unless null. */
export const useNow = (intervalMs = CLOCK_INTERVAL_MS) => {
  const [, requestRender] = useReducer(count => count + 1, 0);
  useEffect(() => {
    if (intervalMs === null) {
      return;
    }
    const timer = setInterval(requestRender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return Date.now();
};
