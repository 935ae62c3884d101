import {DAYS} from '../../dev/scenarios';
import {
  getIntervals,
  validateEntry,
  validateQuickSetup,
} from '../../src/domain/schedules';
import {createDailyEntries, createEntry, MONDAY_EVENING} from './entries';

const assignIds = entries => entries.map((entry, id) => ({...entry, id}));

describe('getIntervals', () => {
  test('splits a Sunday night into Sunday and Monday', () => {
    expect(getIntervals(createEntry(DAYS.sunday, '23:00', '02:00'))).toEqual([
      {start: 10020, end: 10080},
      {start: 0, end: 120},
    ]);
  });

  test('covers nothing of the next day for an end of 00:00', () => {
    expect(getIntervals(createEntry(DAYS.monday, '23:00', '00:00'))).toEqual([
      {start: 1380, end: 1440},
    ]);
  });
});

describe('validateEntry', () => {
  test('rejects an entry without a day', () => {
    expect(validateEntry({...MONDAY_EVENING, days: 0}, []).field).toBe('days');
  });

  test('rejects equal times', () => {
    const entry = createEntry(DAYS.monday, '00:00', '00:00');

    expect(validateEntry(entry, []).field).toBe('times');
  });

  test('rejects an eighth entry', () => {
    const entry = createEntry(DAYS.monday, '01:00', '02:00');

    expect(validateEntry(entry, createDailyEntries(6))).toBeNull();
    expect(validateEntry(entry, createDailyEntries(7)).field).toBe('list');
  });

  test('accepts a saved entry of a full list', () => {
    const entries = assignIds(createDailyEntries(7));

    expect(validateEntry(entries[3], entries)).toBeNull();
  });

  test('reports the lowest of several overlapped entries', () => {
    const entry = createEntry(DAYS.tuesday + DAYS.friday, '19:00', '20:00');

    expect(validateEntry(entry, createDailyEntries(6)).message).toBe(
      'Overlaps with entry 2',
    );
  });
});

describe('validateQuickSetup', () => {
  test.each([
    [['07:00', '08:00'], ['07:00', '08:00'], undefined],
    [['07:00', '07:00'], ['09:00', '11:00'], 'weekday'],
    [['07:00', '08:00'], ['09:00', '09:00'], 'weekend'],
    [['22:00', '02:00'], ['01:00', '03:00'], 'weekend'],
    [['01:00', '03:00'], ['22:00', '02:00'], 'weekend'],
  ])('for weekdays %j and weekends %j blames %s', (weekday, weekend, field) => {
    const error = validateQuickSetup({
      weekday: createEntry(DAYS.weekdays, ...weekday),
      weekend: createEntry(DAYS.weekend, ...weekend),
      brightness: 70,
    });

    expect(error?.field).toBe(field);
  });
});
