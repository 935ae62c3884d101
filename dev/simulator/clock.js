export const MINUTES_PER_DAY = 1440;
export const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;
export const MS_PER_MINUTE = 60000;

// The Unix epoch is a Thursday.
const EPOCH_WEEK_MINUTE = 3 * MINUTES_PER_DAY;

/** Wraps `minute` into 0-10079, where 0 is Monday 00:00. */
export const toWeekMinute = minute =>
  ((minute % MINUTES_PER_WEEK) + MINUTES_PER_WEEK) % MINUTES_PER_WEEK;

/** The clock that all lights share: local time plus an offset, with no timer. */
export const createClock = () => {
  let elapsedOffsetMs = 0;
  let wallOffsetMs = 0;

  const getElapsedMs = () => Date.now() + elapsedOffsetMs;
  const getWallMs = () =>
    getElapsedMs() +
    wallOffsetMs +
    (EPOCH_WEEK_MINUTE - new Date().getTimezoneOffset()) * MS_PER_MINUTE;

  return {
    /** Measures durations: `setWeekMinute` does not affect it. */
    getElapsedMs,
    /** Minutes since a Monday 00:00, not wrapped at the end of the week. */
    getWallMinute: () => Math.floor(getWallMs() / MS_PER_MINUTE),
    advanceMinutes: minutes => {
      elapsedOffsetMs += minutes * MS_PER_MINUTE;
    },
    setWeekMinute: weekMinute => {
      wallOffsetMs += weekMinute * MS_PER_MINUTE - getWallMs();
    },
  };
};
