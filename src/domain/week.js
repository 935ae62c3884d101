export const MINUTES_PER_DAY = 1440;
export const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

export const DAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];
export const SHORT_DAY_NAMES = DAY_NAMES.map(name => name.slice(0, 3));

// A day mask has bit 0 for Monday and bit 6 for Sunday.
export const WEEKDAYS = 0b0011111;
export const WEEKEND = 0b1100000;
export const EVERY_DAY = 0b1111111;

/* eslint-disable no-bitwise -- the protocol defines `days` as a bitmask */
export const hasDay = (days, dayIndex) => (days & (1 << dayIndex)) !== 0;
export const toggleDay = (days, dayIndex) => days ^ (1 << dayIndex);
/* eslint-enable no-bitwise */

export const getDayIndexes = days =>
  [...DAY_NAMES.keys()].filter(dayIndex => hasDay(days, dayIndex));

export const getDayIndex = weekMinute =>
  Math.floor(weekMinute / MINUTES_PER_DAY);

/** Returns the minutes since Monday 00:00 in the phone's time zone. */
export const getWeekMinute = timestampMs => {
  const date = new Date(timestampMs);
  const dayIndex = (date.getDay() + 6) % 7;
  return dayIndex * MINUTES_PER_DAY + date.getHours() * 60 + date.getMinutes();
};
