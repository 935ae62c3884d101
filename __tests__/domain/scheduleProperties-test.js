import fc from 'fast-check';
import {findOverlapNumber, getNextChange} from '../../src/domain/schedules';

// The reference walks the week minute by minute, with no code from src/.

const DAY_MINUTES = 1440;
const WEEK_MINUTES = 10080;
const RUN_OPTIONS = {seed: 20270106, numRuns: 200};

const listCoveredMinutes = ({days, startMinute, endMinute}) => {
  const minutes = [];
  for (let dayIndex = 0; dayIndex < 7; dayIndex += 1) {
    const isStartDay = Math.floor(days / 2 ** dayIndex) % 2 === 1;
    let minute = dayIndex * DAY_MINUTES + startMinute;
    while (isStartDay && minute % DAY_MINUTES !== endMinute) {
      minutes.push(minute % WEEK_MINUTES);
      minute += 1;
    }
  }
  return minutes;
};

const findReferenceOverlapNumber = (entry, entries) => {
  const coveredMinutes = new Set(listCoveredMinutes(entry));
  const index = entries.findIndex(other =>
    listCoveredMinutes(other).some(minute => coveredMinutes.has(minute)),
  );
  return index === -1 ? null : index + 1;
};

const findReferenceChange = (entries, currentMinute) => {
  const litMinutes = new Set(
    entries.filter(entry => entry.enabled).flatMap(listCoveredMinutes),
  );
  for (let minutesUntil = 1; minutesUntil <= WEEK_MINUTES; minutesUntil += 1) {
    const weekMinute = (currentMinute + minutesUntil) % WEEK_MINUTES;
    const isOn = litMinutes.has(weekMinute);
    if (isOn !== litMinutes.has(currentMinute)) {
      return {isOn, weekMinute, minutesUntil};
    }
  }
  return null;
};

/** Keeps the entries that a list would accept in this order. */
const dropOverlaps = entries =>
  entries.reduce(
    (kept, entry) =>
      findReferenceOverlapNumber(entry, kept) ? kept : [...kept, entry],
    [],
  );

// The constants make adjacent entries and midnight boundaries frequent.
const minuteArbitrary = fc.oneof(
  fc.constantFrom(0, 1, 720, 1439),
  fc.integer({min: 0, max: DAY_MINUTES - 1}),
);

const entryArbitrary = fc
  .record({
    days: fc.oneof(
      fc.constantFrom(1, 2, 32, 64, 127),
      fc.integer({min: 1, max: 127}),
    ),
    startMinute: minuteArbitrary,
    endMinute: minuteArbitrary,
    enabled: fc.boolean(),
  })
  .filter(entry => entry.startMinute !== entry.endMinute);

const listArbitrary = fc.array(entryArbitrary, {maxLength: 7});

const weekMinuteArbitrary = fc
  .tuple(fc.integer({min: 0, max: 6}), minuteArbitrary)
  .map(([dayIndex, minute]) => dayIndex * DAY_MINUTES + minute);

test('overlap detection agrees with the reference', () => {
  fc.assert(
    fc.property(entryArbitrary, listArbitrary, (entry, entries) => {
      expect(findOverlapNumber(entry, entries)).toBe(
        findReferenceOverlapNumber(entry, entries),
      );
    }),
    RUN_OPTIONS,
  );
});

test('the next change agrees with the reference', () => {
  fc.assert(
    fc.property(
      listArbitrary.map(dropOverlaps),
      weekMinuteArbitrary,
      (entries, weekMinute) => {
        expect(getNextChange(entries, weekMinute)).toEqual(
          findReferenceChange(entries, weekMinute),
        );
      },
    ),
    RUN_OPTIONS,
  );
});

test('entries that cover the whole week have no next change', () => {
  const entries = [
    {days: 127, startMinute: 360, endMinute: 1080, enabled: true},
    {days: 127, startMinute: 1080, endMinute: 360, enabled: true},
  ];

  expect(getNextChange(entries, 0)).toBeNull();
});
