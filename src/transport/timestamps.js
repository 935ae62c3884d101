/**
 * True if `timestampMs` is less than `lifetimeMs` from now. The distance is
 * absolute, so that a timestamp also expires when the phone's clock is set back.
 */
export const isRecent = (timestampMs, lifetimeMs) =>
  Math.abs(Date.now() - timestampMs) < lifetimeMs;
