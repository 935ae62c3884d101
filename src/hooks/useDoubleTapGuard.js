import {useRef} from 'react';

const DOUBLE_TAP_MS = 400;

/**
 * For buttons that replace each other in one position. Returns a function that
 * wraps their handlers, so that the second tap of a double tap is ignored.
 */
export const useDoubleTapGuard = () => {
  const lastPressMs = useRef(0);

  return onPress => () => {
    if (Math.abs(Date.now() - lastPressMs.current) >= DOUBLE_TAP_MS) {
      lastPressMs.current = Date.now();
      onPress();
    }
  };
};
