import {screen} from '@testing-library/react-native';
import {
  getButton,
  getCard,
  getSwitch,
  openCard,
  pressButton,
  toggleSwitch,
} from '../support/actions';
import {advanceTime} from '../support/app';
import {
  BLUETOOTH_ONLY,
  getMemberValues,
  launchLight,
  launchZone,
  LIGHT_NAME,
  POLL_MS,
  TRANSPORTS,
  ZONE_NAME,
} from './fixtures';
import {chooseRadio, getRadio, openAutoMode} from './steps';

const launchAutoMode = async light => {
  const app = await launchLight(light);
  await openAutoMode();
  return app;
};

test.each(TRANSPORTS)(
  'the sensitivity and the limit reach the light over $label',
  async ({device, transport}) => {
    const app = await launchAutoMode({device});

    await toggleSwitch('Auto mode');
    await chooseRadio('High');
    await toggleSwitch('Limit duration');
    await pressButton('One hour more');
    await pressButton('Save');

    const body = {enabled: true, sensitivity: 'high', durationMinutes: 300};
    expect(app.getWrites(LIGHT_NAME)).toMatchObject([{transport, body}]);
  },
);

test('removing the limit sends a null duration', async () => {
  const app = await launchAutoMode({auto: {durationLimited: true}});

  await toggleSwitch('Limit duration');
  await pressButton('Save');

  expect(app.getLight(LIGHT_NAME).auto.durationMinutes).toBeNull();
});

test('the form opens with the saved setting', async () => {
  await launchAutoMode({
    auto: {sensitivity: 'low', durationLimited: true, durationHours: 9},
  });

  expect(getSwitch('Auto mode')).toBeChecked();
  expect(getRadio('Low')).toBeChecked();
  expect(screen.getByText('9 hours')).toBeOnTheScreen();
});

test.each([
  [1, 'One hour less'],
  [12, 'One hour more'],
])('at a limit of %i h, "%s" is disabled', async (durationHours, name) => {
  await launchAutoMode({auto: {durationLimited: true, durationHours}});

  expect(getButton(name)).toBeDisabled();
});

test('the ambient reading follows the light, and 0 is a reading', async () => {
  const app = await launchAutoMode({device: {ambient: 312}});
  expect(screen.getByText('312')).toBeOnTheScreen();

  app.updateLight(LIGHT_NAME, {ambient: 0});
  await advanceTime(POLL_MS);

  expect(screen.getByText('0')).toBeOnTheScreen();
});

test.each([
  {condition: 'without a sensor', device: {ambient: null}, cause: /report/},
  {condition: 'on Bluetooth', device: BLUETOOTH_ONLY, cause: /needs Wi-Fi/},
])('a light $condition has no reading', async ({device, cause}) => {
  await launchAutoMode({device});

  expect(screen.getByText('No reading')).toBeOnTheScreen();
  expect(screen.getByText(cause)).toBeOnTheScreen();
});

test('at the duration limit the light shows off and stays in auto mode', async () => {
  const app = await launchLight({
    on: true,
    auto: {durationLimited: true, durationHours: 1},
    device: {ambient: 0},
  });
  expect(getCard(LIGHT_NAME)).toHaveAccessibleName(/, on, .*Auto$/);

  app.simulator.advanceClock(60);
  await advanceTime(POLL_MS);

  expect(getCard(LIGHT_NAME)).toHaveAccessibleName(/, off, .*Auto$/);
});

test('the setting of a zone replaces that of every member', async () => {
  const app = await launchZone({
    members: [{auto: {sensitivity: 'high'}}, {device: BLUETOOTH_ONLY}],
  });
  await openAutoMode(ZONE_NAME);

  await toggleSwitch('Auto mode');
  await chooseRadio('Low');
  await pressButton('Save');

  const setting = {enabled: true, sensitivity: 'low', durationMinutes: null};
  expect(getMemberValues(app, 'auto')).toEqual([setting, setting]);
});

test('a later edit of one member applies to that member only', async () => {
  const app = await launchZone({auto: {}});
  await openCard(ZONE_NAME);
  await openAutoMode('Ceiling');

  await toggleSwitch('Auto mode');
  await pressButton('Save');

  expect(getMemberValues(app, 'mode')).toEqual(['manual', 'auto']);
});

test('selecting Auto in a zone that is in auto mode keeps the limit of a member', async () => {
  const app = await launchZone({members: [{auto: {durationLimited: true}}]});
  await openCard(ZONE_NAME);

  await chooseRadio('Auto');

  expect(app.getLight('Ceiling').auto.durationMinutes).toBe(240);
});

test('the Auto mode row of a zone counts the members that are in auto mode', async () => {
  await launchZone({members: [{auto: {}}, {}]});

  await openCard(ZONE_NAME);

  expect(screen.getByText('On for 1 of 2 lights')).toBeOnTheScreen();
});

test('the Auto mode row says that the light refused the setting', async () => {
  const app = await launchAutoMode();
  app.updateLight(LIGHT_NAME, {httpStatus: 500});

  await toggleSwitch('Auto mode');
  await pressButton('Save');

  expect(screen.getByText(/^Failed · On/)).toBeOnTheScreen();
});
