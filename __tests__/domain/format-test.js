import {DAYS} from '../../dev/scenarios';
import {
  formatConnection,
  formatDays,
  formatHour,
  formatNames,
  formatNextChange,
  formatTime,
  formatWeek,
} from '../../src/domain/format';
import {getWeekMinute} from '../../src/domain/week';
import {createEntry, FRIDAY_MORNING} from './entries';

test.each([
  [0, '00:00', '12:00 AM'],
  [720, '12:00', '12:00 PM'],
  [1439, '23:59', '11:59 PM'],
])('minute %i is %s or %s', (minute, longTime, shortTime) => {
  expect(formatTime(minute, true)).toBe(longTime);
  expect(formatTime(minute, false)).toBe(shortTime);
});

test('the 12-hour axis starts and ends at midnight', () => {
  const labels = [0, 6, 12, 18, 24].map(hour => formatHour(hour, false));

  expect(labels).toEqual(['12a', '6a', '12p', '6p', '12a']);
});

test.each([
  [DAYS.everyDay, 'Every day'],
  [DAYS.weekdays, 'Weekdays'],
  [DAYS.weekend, 'Weekends'],
  [DAYS.weekdays - DAYS.friday, 'Mon–Thu'],
  [DAYS.friday + DAYS.saturday, 'Fri, Sat'],
  [DAYS.monday + DAYS.tuesday + DAYS.sunday, 'Mon, Tue, Sun'],
])('day mask %i is "%s"', (days, text) => {
  expect(formatDays(days)).toBe(text);
});

test.each([
  ['A', 'A'],
  ['AB', 'A and B'],
  ['ABC', 'A, B and C'],
  ['ABCD', 'A, B and 2 more'],
])('the names %s are "%s"', (names, text) => {
  expect(formatNames([...names].map(name => ({name})))).toBe(text);
});

test.each([
  [null, 'Offline'],
  [599000, 'Offline – last seen just now'],
  [0, 'Offline – last seen 10 min ago'],
])('a light last seen at %s ms is "%s"', (offlineLastSeenAt, text) => {
  const summary = {connection: 'offline', offlineLastSeenAt};

  expect(formatConnection(summary, 600000)).toBe(text);
});

test.each([
  [false, true, 60, 'Turns on Mon 06:30'],
  [true, true, 60, 'Schedule starts Mon 06:30'],
  [true, false, 60, 'On until 06:30'],
  [true, false, 1440, 'On until Mon 06:30'],
  [false, false, 60, 'Schedule ends 06:30'],
])(
  'a change from isOn=%s to isOn=%s in %i minutes is "%s"',
  (isOn, isOnAfterChange, minutesUntil, text) => {
    const change = {isOn: isOnAfterChange, weekMinute: 390, minutesUntil};

    expect(formatNextChange(change, {isOn, uses24HourClock: true})).toBe(text);
  },
);

describe('formatWeek', () => {
  test('starts Monday with the rest of a Sunday night', () => {
    const entries = [
      createEntry(DAYS.monday, '06:00', '07:00'),
      createEntry(DAYS.sunday, '23:00', '02:00', {brightness: 10}),
    ];

    expect(formatWeek(entries, true)).toContain(
      'Monday: until 02:00 at 10%, 06:00 – 07:00 at 80%.',
    );
  });

  test('leaves the day after an end of 00:00 empty', () => {
    const entries = [createEntry(DAYS.monday, '23:00', '00:00')];

    expect(formatWeek(entries, true)).toContain('Tuesday: nothing scheduled.');
  });

  test('omits a disabled entry', () => {
    const entries = [{...FRIDAY_MORNING, enabled: false}];

    expect(formatWeek(entries, true)).toContain('Friday: nothing scheduled.');
  });
});

test('the week runs from Monday 00:00 to Sunday 23:59, local time', () => {
  expect(getWeekMinute(new Date(2027, 0, 4, 0, 0).getTime())).toBe(0);
  expect(getWeekMinute(new Date(2027, 0, 10, 23, 59).getTime())).toBe(10079);
});
