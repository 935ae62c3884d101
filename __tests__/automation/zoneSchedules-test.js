import {screen} from '@testing-library/react-native';
import {
  chooseMenuItem,
  getSwitch,
  openCard,
  pressButton,
} from '../support/actions';
import {
  BLUETOOTH_ONLY,
  FRIDAY_MORNING,
  getMemberValues,
  launchZone,
  LIGHT_NAME,
  MONDAY_EVENING,
  toPayload,
  TRANSPORTS,
  ZONE_NAME,
} from './fixtures';
import {
  addEntry,
  chooseRadio,
  deleteEntry,
  getEntry,
  goBack,
  openSchedules,
  pressButtonTwice,
} from './steps';

const OWN_SCHEDULES = {schedules: [FRIDAY_MORNING]};

const launchMemberSchedules = async zone => {
  const app = await launchZone(zone);
  await openCard(ZONE_NAME);
  await openSchedules('Ceiling');
  return app;
};

const chooseZone = async (lightName, zoneName) => {
  await openCard(lightName);
  await chooseMenuItem('Move to zone');
  await chooseRadio(new RegExp(zoneName));
};

test('an entry of a zone replaces the list on every member', async () => {
  const app = await launchZone({
    members: [OWN_SCHEDULES, {device: BLUETOOTH_ONLY}],
  });
  await openSchedules(ZONE_NAME);

  await addEntry('Mon');

  const list = [{days: MONDAY_EVENING.days}];
  expect(getMemberValues(app, 'schedules')).toMatchObject([list, list]);
});

test('deleting the last entry of a zone restores those of its members', async () => {
  const app = await launchZone({
    schedules: [MONDAY_EVENING],
    members: [OWN_SCHEDULES, {}],
  });
  await openSchedules(ZONE_NAME);

  await deleteEntry(1);

  expect(getMemberValues(app, 'schedules')).toEqual([
    [toPayload(FRIDAY_MORNING)],
    [],
  ]);
});

describe('the list of a member', () => {
  const zone = {schedules: [MONDAY_EVENING], members: [OWN_SCHEDULES]};

  test('shows the entries of the zone read-only', async () => {
    await launchMemberSchedules(zone);

    expect(screen.getByText('18:00 – 22:00')).toBeOnTheScreen();
    expect(getSwitch('Entry 1 enabled')).toHaveProp('disabled', true);
    expect(
      screen.queryByRole('button', {name: /^(Add|Quick setup|Entry 1,.*)$/}),
    ).toBeNull();
  });

  test('links to the editable list of the zone', async () => {
    await launchMemberSchedules(zone);

    await pressButton('Open zone schedules');

    expect(getEntry(1)).toHaveAccessibleName(/18:00 – 22:00/);
  });

  test('opens the list of the zone once on a double tap', async () => {
    await launchMemberSchedules(zone);

    await pressButtonTwice('Open zone schedules');
    await goBack();

    expect(screen.getByText(`From ${ZONE_NAME}`)).toBeOnTheScreen();
  });

  test('is its own while the zone has no entry', async () => {
    await launchMemberSchedules({members: [OWN_SCHEDULES]});

    expect(getEntry(1)).toHaveAccessibleName(/06:30 – 08:00/);
  });
});

describe.each(TRANSPORTS)('over $label', ({device, transport}) => {
  test('a light that joins a zone receives its schedules', async () => {
    const app = await launchZone({
      schedules: [MONDAY_EVENING],
      otherLights: [{name: LIGHT_NAME, ...OWN_SCHEDULES, device}],
    });

    await chooseZone(LIGHT_NAME, ZONE_NAME);
    await pressButton('Save');

    expect(app.getWrites(LIGHT_NAME)).toMatchObject([
      {transport, body: [toPayload(MONDAY_EVENING)]},
    ]);
  });

  test('a light that leaves a zone receives its own schedules again', async () => {
    const app = await launchZone({
      schedules: [MONDAY_EVENING],
      members: [{...OWN_SCHEDULES, device}],
    });
    await openCard(ZONE_NAME);

    await chooseZone('Ceiling', 'No zone');
    await pressButton('Save');

    expect(app.getWrites('Ceiling')).toMatchObject([
      {transport, body: [toPayload(FRIDAY_MORNING)]},
    ]);
  });
});

test('Move to zone says which schedules will apply', async () => {
  await launchZone({
    schedules: [MONDAY_EVENING],
    otherLights: [{name: LIGHT_NAME, ...OWN_SCHEDULES}],
  });

  await chooseZone(LIGHT_NAME, ZONE_NAME);
  expect(screen.getByText(/the 1 schedule of Kitchen/)).toBeOnTheScreen();

  await chooseRadio('No zone');
  expect(screen.getByText(/its own 1 schedule/)).toBeOnTheScreen();
});

test('Move to zone says that auto mode keeps the schedules paused', async () => {
  await launchZone({
    schedules: [MONDAY_EVENING],
    otherLights: [{name: LIGHT_NAME, auto: {}}],
  });

  await chooseZone(LIGHT_NAME, ZONE_NAME);

  expect(
    screen.getByText(/Auto mode, so the schedules are paused/),
  ).toBeOnTheScreen();
});

test('Move to zone says that a light leaves a paused zone in manual mode', async () => {
  await launchZone({
    schedules: [MONDAY_EVENING],
    members: [{...OWN_SCHEDULES, areSchedulesPaused: true}],
  });
  await openCard(ZONE_NAME);

  await chooseZone('Ceiling', 'No zone');

  expect(
    screen.getByText(/Manual mode, so the schedules are paused/),
  ).toBeOnTheScreen();
});

test.each([
  {result: 'inherits an enabled', enabled: true, sensitivity: 'high'},
  {result: 'ignores a disabled', enabled: false, sensitivity: 'low'},
])('a joining light $result auto setting', async ({enabled, sensitivity}) => {
  const app = await launchZone({
    auto: {enabled, sensitivity: 'high'},
    otherLights: [{name: LIGHT_NAME, auto: {sensitivity: 'low'}}],
  });

  await chooseZone(LIGHT_NAME, ZONE_NAME);
  await pressButton('Save');

  expect(app.getLight(LIGHT_NAME).auto).toMatchObject({
    enabled: true,
    sensitivity,
  });
});
