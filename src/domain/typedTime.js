// A typed time is {hourText, minuteText, period}. `period` is 'AM' or 'PM', or
// null on a 24-hour clock.

const parseNumber = (text, min, max) => {
  const value = /^\d+$/.test(text.trim()) ? Number(text) : NaN;
  return value >= min && value <= max ? value : null;
};

export const toTypedTime = (minute, uses24HourClock) => {
  const hour = Math.floor(minute / 60);
  const minuteText = String(minute % 60).padStart(2, '0');
  return uses24HourClock
    ? {hourText: String(hour).padStart(2, '0'), minuteText, period: null}
    : {
        hourText: String(hour % 12 || 12),
        minuteText,
        period: hour < 12 ? 'AM' : 'PM',
      };
};

/** Returns {minute} since midnight, or {error}. */
export const parseTypedTime = ({hourText, minuteText, period}) => {
  const [minHour, maxHour] = period ? [1, 12] : [0, 23];
  const hour = parseNumber(hourText, minHour, maxHour);
  const minutes = parseNumber(minuteText, 0, 59);
  if (hour === null) {
    return {error: `Enter an hour from ${minHour} to ${maxHour}.`};
  }
  if (minutes === null) {
    return {error: 'Enter minutes from 0 to 59.'};
  }
  const hourOfDay = period ? (hour % 12) + (period === 'PM' ? 12 : 0) : hour;
  return {minute: hourOfDay * 60 + minutes};
};
