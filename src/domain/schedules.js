import minBy from 'lodash/minBy';
import {
  getDayIndexes,
  MINUTES_PER_DAY,
  MINUTES_PER_WEEK,
  WEEKDAYS,
  WEEKEND,
} from './week';

export const MAX_ENTRY_COUNT = 7;

const isOvernight = entry => entry.endMinute < entry.startMinute;

/** An entry that ends at 00:00 fills its day but not a minute of the next. */
export const isActiveNextDay = entry =>
  isOvernight(entry) && entry.endMinute > 0;

/**
 * Returns the half-open intervals that `entry` covers, in minutes since Monday
 * 00:00. An overnight entry is split at midnight, so each lies within one day.
 */
export const getIntervals = entry =>
  getDayIndexes(entry.days)
    .flatMap(dayIndex => {
      const dayStart = dayIndex * MINUTES_PER_DAY;
      const start = dayStart + entry.startMinute;
      if (!isOvernight(entry)) {
        return [{start, end: dayStart + entry.endMinute}];
      }
      const midnight = dayStart + MINUTES_PER_DAY;
      const nextDayStart = midnight % MINUTES_PER_WEEK;
      return [
        {start, end: midnight},
        {start: nextDayStart, end: nextDayStart + entry.endMinute},
      ];
    })
    .filter(({start, end}) => start < end);

/** Returns the intervals that both entries cover. */
export const getOverlapIntervals = (entry, otherEntry) => {
  const otherIntervals = getIntervals(otherEntry);
  return getIntervals(entry)
    .flatMap(interval =>
      otherIntervals.map(other => ({
        start: Math.max(interval.start, other.start),
        end: Math.min(interval.end, other.end),
      })),
    )
    .filter(({start, end}) => start < end);
};

const isSameEntry = (entry, otherEntry) =>
  entry.id !== undefined && entry.id === otherEntry.id;

/** Returns the lowest list number that `entry` overlaps, or null. */
export const findOverlapNumber = (entry, entries) => {
  const index = entries.findIndex(
    other =>
      !isSameEntry(entry, other) &&
      getOverlapIntervals(entry, other).length > 0,
  );
  return index === -1 ? null : index + 1;
};

/**
 * Returns {field, message} if `entry` cannot be saved into the list `entries`,
 * or null.
 */
export const validateEntry = (entry, entries) => {
  const isNew = !entries.some(other => isSameEntry(entry, other));
  if (isNew && entries.length >= MAX_ENTRY_COUNT) {
    return {
      field: 'list',
      message: `The list is full at ${MAX_ENTRY_COUNT} schedules. Delete one first.`,
    };
  }
  if (entry.days === 0) {
    return {field: 'days', message: 'Choose at least one day.'};
  }
  if (entry.startMinute === entry.endMinute) {
    return {field: 'times', message: 'Start and end must be different times.'};
  }
  const overlapNumber = findOverlapNumber(entry, entries);
  return overlapNumber
    ? {field: 'times', message: `Overlaps with entry ${overlapNumber}`}
    : null;
};

export const createQuickSetupEntries = ({weekday, weekend, brightness}) => [
  {...weekday, days: WEEKDAYS, brightness, enabled: true},
  {...weekend, days: WEEKEND, brightness, enabled: true},
];

/** Returns {field, message} for an invalid Quick setup, or null. */
export const validateQuickSetup = values => {
  const [weekday, weekend] = createQuickSetupEntries(values);
  const weekdayError = validateEntry(weekday, []);
  if (weekdayError) {
    return {field: 'weekday', message: weekdayError.message};
  }
  if (findOverlapNumber(weekend, [weekday])) {
    return {
      field: 'weekend',
      message: 'Weekday and weekend times overlap after midnight.',
    };
  }
  const weekendError = validateEntry(weekend, []);
  return weekendError && {field: 'weekend', message: weekendError.message};
};

/**
 * Returns the next time that the enabled entries switch the light, as
 * {isOn, weekMinute, minutesUntil}, or null if they never do. A boundary
 * between adjacent entries switches only a light that `isOff` now.
 */
export const getNextChange = (
  entries,
  currentWeekMinute,
  {isOff = false} = {},
) => {
  const intervals = entries
    .filter(entry => entry.enabled)
    .flatMap(getIntervals);
  const starts = intervals.map(({start}) => start);
  const ends = intervals.map(({end}) => end % MINUTES_PER_WEEK);
  const toChange = (weekMinute, isOn) => ({
    isOn,
    weekMinute,
    minutesUntil:
      (weekMinute - currentWeekMinute + MINUTES_PER_WEEK) % MINUTES_PER_WEEK ||
      MINUTES_PER_WEEK,
  });
  const changes = [
    ...starts
      .filter(start => isOff || !ends.includes(start))
      .map(start => toChange(start, true)),
    ...ends
      .filter(end => !starts.includes(end))
      .map(end => toChange(end, false)),
  ];
  return minBy(changes, 'minutesUntil') ?? null;
};
