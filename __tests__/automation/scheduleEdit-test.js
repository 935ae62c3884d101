import {screen} from '@testing-library/react-native';
import {DAYS} from '../../dev/scenarios';
import {
  dragSlider,
  getButton,
  pickTime,
  pressButton,
  toggleSwitch,
} from '../support/actions';
import {
  createDailyEntries,
  createEntry,
  FRIDAY_MORNING,
  LIGHT_NAME,
  MONDAY_EVENING,
  toPayload,
  TRANSPORTS,
} from './fixtures';
import {
  addEntry,
  fillNewEntry,
  getEntry,
  getHeading,
  launchSchedules,
  openEntry,
  pressButtonTwice,
} from './steps';

const expectRejection = (app, message, entryCount) => {
  expect(screen.getAllByText(message)).not.toHaveLength(0);
  expect(app.readRecords('Schedule')).toHaveLength(entryCount);
  expect(app.getWrites(LIGHT_NAME)).toEqual([]);
};

test.each(TRANSPORTS)(
  'a new entry reaches the light with the complete list over $label',
  async ({device, transport}) => {
    const app = await launchSchedules([MONDAY_EVENING], {device});

    await fillNewEntry('Tue', '06:15', '07:45');
    await pressButton('Sun');
    await dragSlider([25]);
    await pressButton('Save');

    const entry = createEntry(DAYS.tuesday + DAYS.sunday, '06:15', '07:45', {
      brightness: 25,
    });
    expect(app.getWrites(LIGHT_NAME)).toMatchObject([
      {transport, body: [MONDAY_EVENING, entry].map(toPayload)},
    ]);
  },
);

test('an edited entry keeps its number and does not conflict with itself', async () => {
  await launchSchedules([MONDAY_EVENING, FRIDAY_MORNING]);

  await openEntry(1);
  await pickTime('End', '23:30');
  await pressButton('Save');

  expect(getEntry(1)).toHaveAccessibleName(/18:00 – 23:30, Mon/);
});

test('an entry can be saved as disabled', async () => {
  const app = await launchSchedules([]);

  await fillNewEntry('Mon');
  await toggleSwitch('Enabled');
  await pressButton('Save');

  expect(app.getLight(LIGHT_NAME).schedules).toMatchObject([{enabled: false}]);
});

test('Sun 23:00–02:00 conflicts with Mon 01:00–03:00', async () => {
  const app = await launchSchedules([
    createEntry(DAYS.monday, '01:00', '03:00'),
  ]);

  await addEntry('Sun', '23:00', '02:00');

  expectRejection(app, 'Overlaps with entry 1', 1);
});

test('18:00–22:00 and 22:00–23:00 do not conflict', async () => {
  await launchSchedules([MONDAY_EVENING]);

  await addEntry('Mon', '22:00', '23:00');

  expect(getEntry(2)).toHaveAccessibleName(/22:00 – 23:00, Mon/);
});

test('an end time of 00:00 is valid', async () => {
  const app = await launchSchedules([]);

  await addEntry('Mon', '20:00', '00:00');

  expect(app.getLight(LIGHT_NAME).schedules).toMatchObject([
    {start: 1200, end: 0},
  ]);
});

test('an end before the start says that the entry ends the next day', async () => {
  await launchSchedules([]);

  await addEntry('Fri', '23:00', '01:00');

  expect(getEntry(1)).toHaveAccessibleName(/Ends next day/);
});

test('an entry without a day is rejected', async () => {
  const app = await launchSchedules([]);

  await pressButton('Add');
  await pressButton('Save');

  expectRejection(app, 'Choose at least one day.', 0);
});

test('equal start and end times are rejected', async () => {
  const app = await launchSchedules([]);

  await addEntry('Mon', '22:00', '22:00');

  expectRejection(app, 'Start and end must be different times.', 0);
});

test('an overlap with a disabled entry is rejected by its list number', async () => {
  const app = await launchSchedules([
    FRIDAY_MORNING,
    {...MONDAY_EVENING, enabled: false},
  ]);

  await addEntry('Mon');

  expectRejection(app, 'Overlaps with entry 2', 2);
});

test('a rejected entry keeps its values in the form', async () => {
  await launchSchedules([MONDAY_EVENING]);

  await addEntry('Mon', '21:00', '23:00');

  expect(getButton('Mon')).toBeSelected();
  expect(getButton('Start, 21:00')).toBeOnTheScreen();
  expect(getButton('End, 23:00')).toBeOnTheScreen();
});

test('a conflict shows before Save, and clears once it is resolved', async () => {
  await launchSchedules([MONDAY_EVENING]);

  await fillNewEntry('Mon');
  expect(screen.getByText('Overlaps with entry 1')).toBeOnTheScreen();

  await pressButton('Mon');
  expect(screen.queryByText('Overlaps with entry 1')).toBeNull();
});

test('an entry of a full list can still be edited', async () => {
  await launchSchedules(createDailyEntries(7));

  await openEntry(7);
  await dragSlider([15]);
  await pressButton('Save');

  expect(getEntry(7)).toHaveAccessibleName(/15%/);
});

test('a double tap on Save creates one entry and closes one screen', async () => {
  const app = await launchSchedules([]);
  await fillNewEntry('Mon');

  await pressButtonTwice('Save');

  expect(app.readRecords('Schedule')).toHaveLength(1);
  expect(getHeading('Schedules')).toBeOnTheScreen();
});
