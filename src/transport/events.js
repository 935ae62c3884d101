/**
 * Resolves with the first value that `subscribe` emits, or with null after
 * `timeoutMs` or once `signal` aborts. `subscribe` takes a listener, must not
 * call it synchronously, and returns the function that unsubscribes.
 */
export const waitForEvent = ({subscribe, timeoutMs, signal}) =>
  new Promise(resolve => {
    if (signal?.aborted) {
      resolve(null);
      return;
    }
    const settleWith = value => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', settleEmpty);
      unsubscribe?.();
      resolve(value);
    };
    const settleEmpty = () => settleWith(null);
    const timer = timeoutMs && setTimeout(settleEmpty, timeoutMs);
    signal?.addEventListener('abort', settleEmpty);
    const unsubscribe = subscribe?.(settleWith);
  });

export const waitForDelay = (timeoutMs, signal) =>
  waitForEvent({timeoutMs, signal});

/** Adds `listener` to the set and returns the function that removes it. */
export const addListener = (listeners, listener) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

export const emitEvent = (listeners, event) =>
  [...listeners].forEach(listener => listener(event));
