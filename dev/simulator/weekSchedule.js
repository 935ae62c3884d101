import {MINUTES_PER_DAY, toWeekMinute} from './clock';

// The firmware's schedule arithmetic. It shares no code with src/domain, so a
// defect in the app's rules is not mirrored by the light.

const DAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];

const hasDay = (days, dayIndex) => Math.floor(days / 2 ** dayIndex) % 2 === 1;

/** Expands the enabled `entries` into one interval per start day. */
export const toIntervals = entries =>
  entries
    .filter(entry => entry.enabled)
    .flatMap(({days, start, end, brightness}) =>
      DAY_INDEXES.filter(dayIndex => hasDay(days, dayIndex)).map(dayIndex => ({
        startMinute: dayIndex * MINUTES_PER_DAY + start,
        durationMinutes: (end - start + MINUTES_PER_DAY) % MINUTES_PER_DAY,
        brightness,
      })),
    );

export const findActiveInterval = (intervals, minute) =>
  intervals.find(
    ({startMinute, durationMinutes}) =>
      toWeekMinute(minute - startMinute) < durationMinutes,
  );

/** True if an interval starts or ends in (`fromMinute`, `toMinute`]. */
export const hasBoundaryBetween = (intervals, fromMinute, toMinute) =>
  intervals.some(({startMinute, durationMinutes}) =>
    [startMinute, startMinute + durationMinutes].some(
      boundary => toWeekMinute(toMinute - boundary) < toMinute - fromMinute,
    ),
  );
