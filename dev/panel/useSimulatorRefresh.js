import throttle from 'lodash/throttle';
import {useEffect, useReducer} from 'react';

const THROTTLE_MS = 150;
// The simulator emits no event when its clock reaches a schedule boundary.
const CLOCK_REFRESH_MS = 1000;

/**
 * Renders the calling component again when `simulator` changes. The returned
 * function does so at once, as a controlled input requires.
 */
export const useSimulatorRefresh = simulator => {
  const [, forceRender] = useReducer(renderCount => renderCount + 1, 0);
  useEffect(() => {
    const throttledRender = throttle(forceRender, THROTTLE_MS);
    const unsubscribe = simulator.subscribe(throttledRender);
    const timer = setInterval(throttledRender, CLOCK_REFRESH_MS);
    return () => {
      unsubscribe();
      clearInterval(timer);
      throttledRender.cancel();
    };
  }, [simulator]);
  return forceRender;
};
