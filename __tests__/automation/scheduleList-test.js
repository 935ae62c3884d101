import {screen} from '@testing-library/react-native';
import {DAYS} from '../../dev/scenarios';
import {
  dragSlider,
  getButton,
  getSwitch,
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
  deleteEntry,
  getEntry,
  getHeading,
  goBack,
  launchSchedules,
  openEntry,
  pressButtonTwice,
} from './steps';

describe('the list', () => {
  test('says when it is empty', async () => {
    await launchSchedules([]);

    expect(screen.getByText('No schedules yet')).toBeOnTheScreen();
  });

  test('says why nothing can be added at 7 entries', async () => {
    await launchSchedules(createDailyEntries(7));

    expect(screen.getByText(/The list is full/)).toBeOnTheScreen();
  });

  test('shows the times, days, brightness and toggle of an entry', async () => {
    await launchSchedules([FRIDAY_MORNING]);

    expect(getEntry(1)).toHaveTextContent(/06:30 – 08:00.*Fri · 80%/);
    expect(getSwitch('Entry 1 enabled')).toBeChecked();
  });

  test('sends an entry as disabled when its toggle is switched off', async () => {
    const app = await launchSchedules([MONDAY_EVENING, FRIDAY_MORNING]);

    await toggleSwitch('Entry 2 enabled');

    expect(app.getLight(LIGHT_NAME).schedules).toMatchObject([
      {enabled: true},
      {enabled: false},
    ]);
  });
});

describe('Delete', () => {
  test.each(TRANSPORTS)(
    'removes the entry from the light over $label',
    async ({device, transport}) => {
      const app = await launchSchedules([MONDAY_EVENING, FRIDAY_MORNING], {
        device,
      });

      await deleteEntry(1);

      expect(app.getWrites(LIGHT_NAME)).toMatchObject([
        {transport, body: [toPayload(FRIDAY_MORNING)]},
      ]);
    },
  );

  test('removes one entry and closes one screen on a double tap', async () => {
    const app = await launchSchedules([MONDAY_EVENING, FRIDAY_MORNING]);
    await openEntry(1);

    await pressButtonTwice('Delete');

    expect(app.readRecords('Schedule')).toMatchObject([FRIDAY_MORNING]);
    expect(getHeading('Schedules')).toBeOnTheScreen();
  });
});

describe('Undo', () => {
  test('restores the saved entry at its number, also on the light', async () => {
    const app = await launchSchedules([MONDAY_EVENING, FRIDAY_MORNING]);
    await openEntry(1);
    await dragSlider([5]);
    await pressButton('Delete');

    await pressButton('Undo');

    expect(getEntry(1)).toHaveAccessibleName(/Mon · 80%/);
    expect(app.getLight(LIGHT_NAME).schedules).toEqual(
      [MONDAY_EVENING, FRIDAY_MORNING].map(toPayload),
    );
  });

  test('restores the entry ahead of one that was created later', async () => {
    await launchSchedules(createDailyEntries(2));
    await deleteEntry(1);
    await deleteEntry(1);
    await addEntry('Sun');

    await pressButton('Undo');

    expect(getEntry(1)).toHaveAccessibleName(/Tue/);
  });

  test('refuses an entry that now overlaps another', async () => {
    const app = await launchSchedules([MONDAY_EVENING]);
    await deleteEntry(1);
    await addEntry('Mon');

    await pressButton('Undo');

    expect(screen.getByText(/Overlaps with entry 1/)).toBeOnTheScreen();
    expect(app.readRecords('Schedule')).toHaveLength(1);
  });

  test('refuses an eighth entry', async () => {
    const app = await launchSchedules([
      FRIDAY_MORNING,
      ...createDailyEntries(6),
    ]);
    await deleteEntry(1);
    await addEntry('Sun');

    await pressButton('Undo');

    expect(screen.getByText(/full at 7 schedules/)).toBeOnTheScreen();
    expect(app.readRecords('Schedule')).toHaveLength(7);
  });
});

describe('Quick setup', () => {
  const launchQuickSetup = async (schedules, light) => {
    const app = await launchSchedules(schedules, light);
    await pressButton('Quick setup');
    return app;
  };

  test.each(TRANSPORTS)(
    'replaces the list with the chosen values in one push over $label',
    async ({device, transport}) => {
      const app = await launchQuickSetup([MONDAY_EVENING], {device});

      await pickTime('Weekday start', '05:30');
      await pickTime('Weekend end', '13:00');
      await dragSlider([45]);
      await pressButton('Apply');
      await pressButton('Replace');

      const entries = [
        createEntry(DAYS.weekdays, '05:30', '08:00', {brightness: 45}),
        createEntry(DAYS.weekend, '09:00', '13:00', {brightness: 45}),
      ];
      expect(app.getWrites(LIGHT_NAME)).toMatchObject([
        {transport, body: entries.map(toPayload)},
      ]);
    },
  );

  test('changes nothing when its confirmation is cancelled', async () => {
    const app = await launchQuickSetup([MONDAY_EVENING]);
    await pressButton('Apply');
    expect(getHeading('Replace 1 schedule?')).toBeOnTheScreen();

    await pressButton('Cancel');

    expect(app.readRecords('Schedule')).toMatchObject([MONDAY_EVENING]);
  });

  test('refuses a Friday night that runs into the weekend times', async () => {
    await launchQuickSetup([]);

    await pickTime('Weekday start', '23:00');
    await pickTime('Weekday end', '09:30');

    expect(screen.getByText(/times overlap/)).toBeOnTheScreen();
    expect(getButton('Apply')).toBeDisabled();
  });

  test('creates two entries on a double tap', async () => {
    const app = await launchQuickSetup([]);
    await pressButton('Apply');

    await pressButtonTwice('Create');

    expect(app.readRecords('Schedule')).toHaveLength(2);
  });

  test('lets Back leave Schedules once the sheet is closed', async () => {
    await launchQuickSetup([]);

    await pressButton('Close');
    await goBack();

    expect(getHeading(LIGHT_NAME)).toBeOnTheScreen();
  });
});
