/**
 * Calls `callback` after `delayMs`, or synchronously and without a timer when
 * `delayMs` is 0. Returns the function that cancels the call.
 */
export const runAfterDelay = (delayMs, callback) => {
  if (delayMs === 0) {
    callback();
    return () => {};
  }
  const timer = setTimeout(callback, delayMs);
  return () => clearTimeout(timer);
};

/** Native events reach JavaScript asynchronously; this needs no timer. */
export const runAsynchronously = callback => {
  Promise.resolve().then(callback);
};
