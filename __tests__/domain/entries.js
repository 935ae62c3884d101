import {DAYS} from '../../dev/scenarios';

const toMinute = time => {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
};

export const createEntry = (days, startTime, endTime, overrides) => ({
  days,
  startMinute: toMinute(startTime),
  endMinute: toMinute(endTime),
  brightness: 80,
  enabled: true,
  ...overrides,
});

export const MONDAY_EVENING = createEntry(DAYS.monday, '18:00', '22:00');
export const FRIDAY_MORNING = createEntry(DAYS.friday, '06:30', '08:00');
// Screen tests start on Wednesday at 12:00.
export const ACTIVE_ENTRY = createEntry(DAYS.wednesday, '11:00', '22:00');

/** Returns `count` entries, one on each day from Monday. */
export const createDailyEntries = count =>
  Array.from({length: count}, (_, dayIndex) =>
    createEntry(2 ** dayIndex, '18:00', '22:00'),
  );

/** Returns `entry` in the form that a light holds. */
export const toPayload = ({startMinute, endMinute, ...fields}) => ({
  ...fields,
  start: startMinute,
  end: endMinute,
});
