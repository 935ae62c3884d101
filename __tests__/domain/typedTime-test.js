import range from 'lodash/range';
import {parseTypedTime, toTypedTime} from '../../src/domain/typedTime';
import {MINUTES_PER_DAY} from '../../src/domain/week';

test.each([true, false])(
  'every minute survives being typed, with uses24HourClock=%s',
  uses24HourClock => {
    const minutes = range(MINUTES_PER_DAY);

    const parsedMinutes = minutes.map(
      minute => parseTypedTime(toTypedTime(minute, uses24HourClock)).minute,
    );

    expect(parsedMinutes).toEqual(minutes);
  },
);

test.each([
  {hourText: '', period: null, expected: 'Enter an hour from 0 to 23.'},
  {hourText: '24', period: null, expected: 'Enter an hour from 0 to 23.'},
  {hourText: '1.', period: null, expected: 'Enter an hour from 0 to 23.'},
  {hourText: '0', period: 'AM', expected: 'Enter an hour from 1 to 12.'},
  {hourText: '18', period: 'PM', expected: 'Enter an hour from 1 to 12.'},
])(
  'hour "$hourText" with period $period is rejected',
  ({hourText, period, expected}) => {
    expect(parseTypedTime({hourText, minuteText: '00', period})).toEqual({
      error: expected,
    });
  },
);

test('minute 60 is rejected', () => {
  expect(
    parseTypedTime({hourText: '7', minuteText: '60', period: null}),
  ).toEqual({
    error: 'Enter minutes from 0 to 59.',
  });
});
