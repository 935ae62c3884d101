import {useEffect, useReducer} from 'react';

const DEFAULT_INTERVAL_MS = 15000;

/** Returns the current time, and renders again every `intervalMs`. */
export const useNow = (intervalMs = DEFAULT_INTERVAL_MS) => {
  const [, requestRender] = useReducer(count => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(requestRender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return Date.now();
};
