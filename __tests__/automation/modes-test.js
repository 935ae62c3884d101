import {screen} from '@testing-library/react-native';
import {
  getCard,
  getSwitch,
  openCard,
  pressButton,
  toggleSwitch,
} from '../support/actions';
import {advanceTime} from '../support/app';
import {
  ACTIVE_ENTRY,
  BLUETOOTH_ONLY,
  FRIDAY_MORNING,
  getMemberValues,
  launchLight,
  launchZone,
  LIGHT_NAME,
  MONDAY_EVENING,
  OFFLINE,
  POLL_MS,
  toPayload,
  TRANSPORTS,
  ZONE_NAME,
} from './fixtures';
import {
  addEntry,
  chooseRadio,
  getHeading,
  getRadio,
  goBack,
  openAutoMode,
} from './steps';

const PAUSED_LIGHT = {schedules: [MONDAY_EVENING], areSchedulesPaused: true};

const launchDetail = async light => {
  const app = await launchLight(light);
  await openCard(LIGHT_NAME);
  return app;
};

const expectMode = (app, label) => {
  expect(getRadio(label)).toBeChecked();
  expect(app.getLight(LIGHT_NAME).mode).toBe(label.toLowerCase());
};

describe.each(TRANSPORTS)('over $label', ({device}) => {
  test('Auto enables auto mode and leaves the schedules on the light', async () => {
    const app = await launchDetail({schedules: [MONDAY_EVENING], device});

    await chooseRadio('Auto');

    expectMode(app, 'Auto');
    expect(app.getLight(LIGHT_NAME).schedules).toEqual([
      toPayload(MONDAY_EVENING),
    ]);
  });

  test('Manual disables auto mode and sends the entries as disabled', async () => {
    const schedules = [MONDAY_EVENING];
    const app = await launchDetail({schedules, auto: {}, device});

    await chooseRadio('Manual');

    expectMode(app, 'Manual');
    expect(app.getLight(LIGHT_NAME).schedules).toMatchObject([
      {enabled: false},
    ]);
  });

  test('Schedule disables auto mode and resumes the entries', async () => {
    const app = await launchDetail({...PAUSED_LIGHT, auto: {}, device});

    await chooseRadio('Schedule');

    expectMode(app, 'Schedule');
  });
});

test('Schedule opens Schedules when no entry is enabled', async () => {
  await launchDetail({schedules: [{...MONDAY_EVENING, enabled: false}]});

  await chooseRadio('Schedule');

  expect(getHeading('Schedules')).toBeOnTheScreen();
});

test.each(['Manual', 'Auto'])(
  'in %s mode, Schedules says that it is paused and keeps its toggles',
  async label => {
    await launchDetail({schedules: [MONDAY_EVENING]});

    await chooseRadio(label);
    await pressButton(/Schedules/);

    expect(
      screen.getByText(`They don’t run while ${label} mode is on.`),
    ).toBeOnTheScreen();
    expect(getSwitch('Entry 1 enabled')).toBeChecked();
  },
);

test.each([
  {action: 'saving an enabled entry', runAction: () => addEntry('Sun')},
  {action: 'Resume schedules', runAction: () => pressButton(/^Resume/)},
])('$action resumes paused schedules', async ({runAction}) => {
  const app = await launchDetail(PAUSED_LIGHT);
  await pressButton(/Schedules/);

  await runAction();

  expect(screen.queryByText('Schedules are paused')).toBeNull();
  expect(app.getLight(LIGHT_NAME).schedules[0].enabled).toBe(true);
});

test('disabling an entry does not resume the others', async () => {
  const schedules = [MONDAY_EVENING, FRIDAY_MORNING];
  const app = await launchDetail({...PAUSED_LIGHT, schedules});
  await pressButton(/Schedules/);

  await toggleSwitch('Entry 1 enabled');

  expect(getSwitch('Entry 1 enabled')).not.toBeChecked();
  expect(app.getLight(LIGHT_NAME).mode).toBe('manual');
});

test.each([
  {light: PAUSED_LIGHT, condition: 'with an enabled entry', label: 'Schedule'},
  {light: {}, condition: 'without an entry', label: 'Manual'},
])('disabling auto mode $condition gives $label', async ({light, label}) => {
  const app = await launchLight({...light, auto: {}});
  await openAutoMode();

  await toggleSwitch('Auto mode');
  await pressButton('Save');

  expectMode(app, label);
});

test('the badge changes with an edit that is still pending', async () => {
  await launchLight({device: OFFLINE});
  await openAutoMode();

  await toggleSwitch('Auto mode');
  await pressButton('Save');
  await goBack();

  expect(getCard(LIGHT_NAME)).toHaveAccessibleName(/Offline, Auto$/);
});

test('the badge shows the reported mode once nothing is pending', async () => {
  const app = await launchLight({schedules: [MONDAY_EVENING]});

  app.updateLight(LIGHT_NAME, {schedules: []});
  await advanceTime(POLL_MS);

  expect(getCard(LIGHT_NAME)).toHaveAccessibleName(/, Manual$/);
});

test('selecting the saved mode restores it on a light that lost it', async () => {
  const app = await launchDetail({schedules: [MONDAY_EVENING]});
  app.updateLight(LIGHT_NAME, {schedules: []});
  await advanceTime(POLL_MS);

  await chooseRadio('Schedule');

  expectMode(app, 'Schedule');
});

test('a mode set over Bluetooth replaces the one last reported over Wi-Fi', async () => {
  const app = await launchDetail();
  app.updateLight(LIGHT_NAME, BLUETOOTH_ONLY);
  await advanceTime(2 * POLL_MS);

  await chooseRadio('Auto');

  expectMode(app, 'Auto');
});

test('dimming keeps the mode, and lasts until the next boundary', async () => {
  const app = await launchDetail({schedules: [ACTIVE_ENTRY], on: true});

  await pressButton('20%');
  await advanceTime(POLL_MS);
  expectMode(app, 'Schedule');
  expect(app.getLight(LIGHT_NAME).brightness).toBe(20);

  app.simulator.advanceClock(10 * 60);
  await advanceTime(POLL_MS);
  expect(getSwitch(`${LIGHT_NAME} power`)).not.toBeChecked();
});

test('the mode of a zone applies to every member', async () => {
  const app = await launchZone({
    schedules: [MONDAY_EVENING],
    members: [{auto: {}}, {device: BLUETOOTH_ONLY}],
  });
  await openCard(ZONE_NAME);

  await chooseRadio('Manual');

  expect(getMemberValues(app, 'mode')).toEqual(['manual', 'manual']);
});
