import {screen, within} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {DAYS} from '../../dev/scenarios';
import {
  openCard,
  pickTime,
  pressButton,
  toggleSwitch,
} from '../support/actions';
import {advanceTime} from '../support/app';
import {
  ACTIVE_ENTRY,
  createEntry,
  FRIDAY_MORNING,
  launchLight,
  launchZone,
  LIGHT_NAME,
  MONDAY_EVENING,
  ZONE_NAME,
} from './fixtures';
import {
  fillNewEntry,
  getEntry,
  getRadio,
  launchSchedules,
  openEntry,
  openSchedules,
} from './steps';

const TWELVE_HOUR_PHONE = {phone: {uses24HourClock: false}};

const getTimeline = () => screen.getByLabelText(/^Week timeline/);

/** Returns the style of each mark in the row of `dayName`. */
const getMarks = dayName =>
  getTimeline()
    .findAllByType('View')
    .findLast(view => within(view).queryByText(dayName))
    .findAllByType('View')
    .map(view => StyleSheet.flatten(view.props.style))
    .filter(style => style?.left !== undefined);

describe('the drawing of the week timeline', () => {
  test('has an overnight entry on both days', async () => {
    await launchSchedules([createEntry(DAYS.sunday, '18:00', '03:00')]);

    expect(getMarks('Sun')).toMatchObject([{left: '75%', width: '25%'}]);
    expect(getMarks('Mon')).toMatchObject([{left: '0%', width: '12.5%'}]);
  });

  test('marks the current time on the current day only', async () => {
    await launchSchedules([MONDAY_EVENING]);

    expect(getMarks('Wed')).toMatchObject([{left: '50%'}]);
    expect(getMarks('Thu')).toEqual([]);
  });

  test('covers the conflicting period of an edit in another color', async () => {
    await launchSchedules([createEntry(DAYS.monday, '12:00', '21:00')]);

    await fillNewEntry('Mon');

    const [saved, , conflict] = getMarks('Mon');
    expect(conflict).toMatchObject({left: '75%', width: '12.5%'});
    expect(conflict.backgroundColor).not.toBe(saved.backgroundColor);
  });
});

describe('the text of the week timeline', () => {
  test('gives the periods of each day', async () => {
    await launchSchedules([MONDAY_EVENING]);

    expect(getTimeline()).toHaveAccessibleName(
      /Monday: 18:00 – 22:00 at 80%\. Tuesday: nothing scheduled\./,
    );
  });

  test('has an overnight entry on both days', async () => {
    await launchSchedules([createEntry(DAYS.friday, '19:00', '01:00')]);

    expect(getTimeline()).toHaveAccessibleName(
      /Friday: 19:00 – 01:00 at 80%\. Saturday: until 01:00 at 80%\./,
    );
  });

  test('includes the entry that is being edited', async () => {
    await launchSchedules([MONDAY_EVENING]);

    await fillNewEntry('Tue');

    expect(getTimeline()).toHaveAccessibleName(
      /Monday: 18:00 – 22:00 .* Tuesday: 18:00 – 22:00/,
    );
  });
});

describe('the next change', () => {
  test('is the end of the active entry', async () => {
    await launchLight({schedules: [ACTIVE_ENTRY], on: true});

    await openCard(LIGHT_NAME);

    expect(screen.getByText('On until 22:00')).toBeOnTheScreen();
  });

  test('is the start of an adjacent entry once the light is switched off', async () => {
    const nextEntry = createEntry(DAYS.wednesday, '22:00', '23:00');
    await launchLight({schedules: [ACTIVE_ENTRY, nextEntry], on: true});
    await openCard(LIGHT_NAME);

    await toggleSwitch(`${LIGHT_NAME} power`);

    expect(screen.getByText('Turns on Wed 22:00')).toBeOnTheScreen();
  });

  test('is the next start on Zone detail', async () => {
    await launchZone({schedules: [MONDAY_EVENING, FRIDAY_MORNING]});

    await openCard(ZONE_NAME);

    expect(screen.getByText('Turns on Fri 06:30')).toBeOnTheScreen();
  });

  test('advances when a boundary passes', async () => {
    await launchLight({
      schedules: [createEntry(DAYS.wednesday, '12:01', '13:00')],
    });
    await openCard(LIGHT_NAME);
    expect(screen.getByText('Turns on Wed 12:01')).toBeOnTheScreen();

    jest.setSystemTime(Date.now() + 60000);
    await advanceTime(15000);

    expect(screen.getByText('On until 13:00')).toBeOnTheScreen();
  });

  test('is absent while the schedules are paused', async () => {
    await launchLight({schedules: [FRIDAY_MORNING], areSchedulesPaused: true});

    await openCard(LIGHT_NAME);

    expect(screen.getByText('Stays as you set it')).toBeOnTheScreen();
  });

  test('is not ruled out for a zone whose members run their own schedules', async () => {
    await launchZone({members: [{schedules: [FRIDAY_MORNING]}]});

    await openCard(ZONE_NAME);

    expect(getRadio('Schedule')).toBeChecked();
    expect(screen.queryByText('Stays as you set it')).toBeNull();
  });
});

describe('with a 12-hour clock', () => {
  test('the next change and the list use AM and PM', async () => {
    await launchLight({schedules: [MONDAY_EVENING]}, TWELVE_HOUR_PHONE);

    await openCard(LIGHT_NAME);
    expect(screen.getByText('Turns on Mon 6:00 PM')).toBeOnTheScreen();

    await pressButton(/Schedules/);
    expect(getEntry(1)).toHaveAccessibleName(/6:00 PM – 10:00 PM/);
  });

  test.each([
    {entry: MONDAY_EVENING, time: '7:30', label: '7:30 PM', minute: 1170},
    {entry: MONDAY_EVENING, time: '12:30', label: '12:30 PM', minute: 750},
    {entry: FRIDAY_MORNING, time: '12:30', label: '12:30 AM', minute: 30},
  ])('$label is sent as minute $minute', async ({entry, time, minute}) => {
    const app = await launchLight({schedules: [entry]}, TWELVE_HOUR_PHONE);
    await openSchedules();
    await openEntry(1);

    await pickTime('Start', time);
    await pressButton('Save');

    expect(app.getLight(LIGHT_NAME).schedules).toMatchObject([{start: minute}]);
  });
});

test('a typed hour that does not exist gets a message and stays typed', async () => {
  await launchLight({schedules: [MONDAY_EVENING]});
  await openSchedules();
  await openEntry(1);

  await pickTime('Start', '25:00');

  expect(screen.getByText('Enter an hour from 0 to 23.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Hour')).toHaveDisplayValue('25');
});
