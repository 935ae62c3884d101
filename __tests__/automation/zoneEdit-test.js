import {screen} from '@testing-library/react-native';
import {
  chooseMenuItem,
  getCard,
  openCard,
  pressButton,
  typeText,
} from '../support/actions';
import {
  FRIDAY_MORNING,
  launchHome,
  launchLight,
  launchZone,
  LIGHT_NAME,
  MONDAY_EVENING,
  toPayload,
  ZONE_NAME,
} from './fixtures';
import {
  chooseRadio,
  getHeading,
  goBack,
  pressButtonTwice,
  provisionNewLight,
  toggleCheckbox,
} from './steps';

const openZoneEdit = async () => {
  await openCard(ZONE_NAME);
  await pressButton('Edit');
};

const deleteZone = async () => {
  await pressButton('Delete zone');
  await pressButton('Delete');
};

describe('Zone edit', () => {
  test('creates a zone from Home with the checked lights', async () => {
    await launchHome({lights: [{name: 'Ceiling'}, {name: LIGHT_NAME}]});

    await pressButton('New zone');
    typeText('Name', '  Study ');
    await toggleCheckbox(/Ceiling/);
    await pressButton('Save');

    expect(getCard('Study')).toHaveAccessibleName(/1 light,/);
    expect(getCard(LIGHT_NAME)).toBeOnTheScreen();
  });

  test('creates one zone on a double tap', async () => {
    const app = await launchLight();
    await pressButton('New zone');
    typeText('Name', 'Study');

    await pressButtonTwice('Save');

    expect(app.readRecords('Zone')).toHaveLength(1);
  });

  test.each([
    {problem: 'blank', name: '  ', message: 'Enter a name.'},
    {problem: 'duplicate', name: 'KITCHEN ', message: /already have a zone/},
    {problem: 'long', name: 'x'.repeat(31), message: /30 characters or fewer/},
  ])('rejects a $problem name and keeps it', async ({name, message}) => {
    const app = await launchZone();
    await pressButton('New zone');

    typeText('Name', name);
    await pressButton('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveProp('value', name);
    expect(app.readRecords('Zone')).toHaveLength(1);
  });

  test('renames a zone, also by case alone', async () => {
    await launchZone();
    await openZoneEdit();

    typeText('Name', 'KITCHEN');
    await pressButton('Save');

    expect(getHeading('KITCHEN')).toBeOnTheScreen();
  });

  test('ungroups an unchecked member', async () => {
    await launchZone();
    await openZoneEdit();

    await toggleCheckbox(/Counter/);
    await pressButton('Save');
    await goBack();

    expect(getCard('Counter')).toBeOnTheScreen();
    expect(getCard(ZONE_NAME)).toHaveAccessibleName(/1 light,/);
  });

  test('takes a checked light out of its former zone', async () => {
    await launchZone();
    await pressButton('New zone');

    typeText('Name', 'Study');
    await toggleCheckbox(/Counter/);
    await pressButton('Save');

    expect(getCard(ZONE_NAME)).toHaveAccessibleName(/1 light,/);
    expect(getCard('Study')).toHaveAccessibleName(/1 light,/);
  });
});

describe('deleting a zone', () => {
  test('closes its screens, even with unsaved changes', async () => {
    await launchZone();
    await openZoneEdit();
    typeText('Name', 'Study');

    await deleteZone();

    expect(getHeading('Lights')).toBeOnTheScreen();
  });

  test('ungroups its members', async () => {
    await launchZone();
    await openZoneEdit();

    await deleteZone();

    expect(getCard('Ceiling')).toBeOnTheScreen();
  });

  test('deletes its schedules only', async () => {
    const app = await launchZone({
      schedules: [MONDAY_EVENING],
      members: [{schedules: [FRIDAY_MORNING]}, {}],
    });
    await openZoneEdit();

    await deleteZone();

    expect(app.readRecords('Schedule')).toMatchObject([FRIDAY_MORNING]);
  });

  test('gives members their own schedules', async () => {
    const app = await launchZone({
      schedules: [MONDAY_EVENING],
      members: [{schedules: [FRIDAY_MORNING]}, {}],
    });
    await openZoneEdit();

    await deleteZone();

    expect(app.getLight('Ceiling').schedules).toEqual([
      toPayload(FRIDAY_MORNING),
    ]);
    expect(app.getLight('Counter').schedules).toEqual([]);
  });

  test('can be cancelled', async () => {
    const app = await launchZone();
    await openZoneEdit();

    await pressButton('Delete zone');
    await pressButton('Cancel');

    expect(app.readRecords('Zone')).toHaveLength(1);
  });
});

test('Move to zone can create a zone that holds the light', async () => {
  await launchLight();
  await openCard(LIGHT_NAME);
  await chooseMenuItem('Move to zone');

  await pressButton('New zone');
  typeText('Name', 'Study');
  await pressButton('Save');
  await goBack();

  expect(getCard('Study')).toHaveAccessibleName(/1 light,/);
});

describe('adding a light', () => {
  const launchNameStep = async zone => {
    const app = await launchHome({
      zones: [{name: ZONE_NAME, ...zone}],
      newDeviceCount: 1,
    });
    await provisionNewLight(app);
    typeText('Name', LIGHT_NAME);
    return app;
  };

  test('to a zone without settings pushes nothing', async () => {
    const app = await launchNameStep();

    await chooseRadio(/Kitchen/);
    await pressButton('Save');

    expect(getCard(ZONE_NAME)).toHaveAccessibleName(/Wi-Fi, 1 light,/);
    expect(app.getWrites(LIGHT_NAME)).toMatchObject([{path: 'provision'}]);
  });

  test('to a zone with settings gives it those settings', async () => {
    const app = await launchNameStep({schedules: [MONDAY_EVENING], auto: {}});

    await chooseRadio(/Kitchen/);
    await pressButton('Save');

    expect(app.getLight(LIGHT_NAME)).toMatchObject({
      schedules: [toPayload(MONDAY_EVENING)],
      auto: {enabled: true},
    });
  });

  test('to a new zone creates it once on a double tap', async () => {
    const app = await launchNameStep();
    await chooseRadio('New zone');
    typeText('Zone name', 'Study');

    await pressButtonTwice('Save');

    expect(getCard('Study')).toHaveAccessibleName(/1 light,/);
    expect(app.readRecords('Zone')).toHaveLength(2);
  });

  test('to a new zone with a duplicate name saves nothing', async () => {
    const app = await launchNameStep();
    await chooseRadio('New zone');

    typeText('Zone name', 'kitchen');
    await pressButton('Save');

    expect(screen.getByText(/already have a zone/)).toBeOnTheScreen();
    expect(app.readRecords('Light')).toEqual([]);
  });
});
