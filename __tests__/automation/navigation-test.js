import {screen} from '@testing-library/react-native';
import {
  chooseMenuItem,
  getButton,
  openCard,
  pressButton,
  toggleSwitch,
  typeText,
} from '../support/actions';
import {launchZone, LIGHT_NAME, MONDAY_EVENING, ZONE_NAME} from './fixtures';
import {
  chooseRadio,
  deleteEntry,
  fillNewEntry,
  getHeading,
  goBack,
  launchSchedules,
  openAutoMode,
  openEntry,
  openSchedules,
} from './steps';

const EDITS = [
  {
    title: 'New schedule',
    makeEdit: async () => {
      await openSchedules();
      await fillNewEntry('Mon');
    },
  },
  {
    title: 'Auto mode',
    makeEdit: async () => {
      await openAutoMode();
      await toggleSwitch('Auto mode');
    },
  },
  {
    title: 'New zone',
    makeEdit: async () => {
      await pressButton('New zone');
      typeText('Name', 'Study');
    },
  },
  {
    title: 'Move to zone',
    makeEdit: async () => {
      await openCard(LIGHT_NAME);
      await chooseMenuItem('Move to zone');
      await chooseRadio(/Kitchen/);
    },
  },
];

const removeOpenLight = async () => {
  await chooseMenuItem('Remove light');
  await pressButton('Remove');
};

describe('the unsaved-changes guard', () => {
  test.each(EDITS)(
    'asks before $title discards an edit',
    async ({title, makeEdit}) => {
      const app = await launchZone({otherLights: [{name: LIGHT_NAME}]});
      await makeEdit();

      await goBack();
      await pressButton('Discard');

      expect(screen.queryByRole('heading', {name: title})).toBeNull();
      expect(app.getWrites(LIGHT_NAME)).toEqual([]);
    },
  );

  test('keeps the edit on Keep editing', async () => {
    await launchSchedules([]);
    await fillNewEntry('Mon');

    await goBack();
    await pressButton('Keep editing');

    expect(getButton('Mon')).toBeSelected();
  });

  test('does not ask once an edit is reversed', async () => {
    await launchSchedules([MONDAY_EVENING]);
    await openEntry(1);
    await pressButton('Tue');
    await pressButton('Tue');

    await goBack();

    expect(getHeading('Schedules')).toBeOnTheScreen();
  });
});

describe('after a light is removed', () => {
  test('its screen closes to its zone', async () => {
    await launchZone({members: [{}]});
    await openCard(ZONE_NAME);
    await openCard('Ceiling');

    await removeOpenLight();

    expect(screen.getByText('No lights in this zone')).toBeOnTheScreen();
  });

  test('the entries of its zone remain, and its own do not', async () => {
    const app = await launchZone({
      schedules: [MONDAY_EVENING],
      members: [{schedules: [MONDAY_EVENING]}],
    });
    await openCard(ZONE_NAME);
    await openCard('Ceiling');

    await removeOpenLight();

    expect(app.readRecords('Schedule')).toMatchObject([{targetType: 'zone'}]);
  });

  test('no Undo can restore one of its entries', async () => {
    const app = await launchSchedules([MONDAY_EVENING]);
    await deleteEntry(1);
    await goBack();

    await removeOpenLight();

    expect(screen.queryByRole('button', {name: 'Undo'})).toBeNull();
    expect(app.readRecords('Schedule')).toEqual([]);
  });
});

test('Undo restores no entry of a zone that has been deleted', async () => {
  const app = await launchZone({schedules: [MONDAY_EVENING]});
  await openSchedules(ZONE_NAME);
  await deleteEntry(1);
  await goBack();
  await pressButton('Edit');
  await pressButton('Delete zone');
  await pressButton('Delete');

  await pressButton('Undo');

  expect(screen.getByText(/has been removed/)).toBeOnTheScreen();
  expect(app.readRecords('Schedule')).toEqual([]);
});
