import {act, screen} from '@testing-library/react-native';
import {
  chooseMenuItem,
  expectToast,
  getButton,
  openCard,
  pressButton,
} from '../support/actions';
import {advanceTime, launchApp} from '../support/app';
import {
  getPhoneEventTypes,
  NO_CONNECTION,
  NO_WIFI,
  OFFLINE_MS,
  openDeskLamp,
  POLL_MS,
  sendCredentials,
  typeCorrectPassword,
} from '../support/setup';
import {launchConnectedApp} from '../support/wholeHome';

const SUMMARY = /See what needs attention/;
const SETTINGS = {schedules: [{}], auto: {durationLimited: true}};

const createHome = (hallDevice = {}, shedDevice = {}) => ({
  lights: [
    {name: 'Hall', device: hallDevice},
    {name: 'Shed', device: shedDevice},
  ],
});

const openAttention = async (home, phone) => {
  const app = await launchConnectedApp(home, {phone});
  await pressButton(SUMMARY);
  return app;
};

// A repair button is named "‹action›: ‹problem›".
const getRepairNames = () =>
  screen
    .getAllByRole('button', {name: /: /})
    .map(button => button.props.accessibilityLabel);

const resetLight = (app, name) =>
  act(async () => app.simulator.resetDevice(app.getDeviceId(name)));

describe('the Home summary is plain text', () => {
  test.each([
    ['while every light is on Wi-Fi', {}],
    ['on Bluetooth while the phone has no Wi-Fi', {networkType: 'cellular'}],
  ])('%s', async (_, phone) => {
    await launchConnectedApp(createHome(), {phone});
    expect(screen.getByText('0 of 2 on')).toBeVisible();
    expect(screen.queryByRole('button', {name: SUMMARY})).toBeNull();
  });
});

test('lists each light with its cause and one repair', async () => {
  const {lights} = createHome(NO_CONNECTION, NO_WIFI);
  await openAttention({lights: [...lights, {name: 'Porch'}]});
  expect(getRepairNames()).toEqual([
    'Retry: Hall is offline',
    'Re-provision Wi-Fi: Shed is on Bluetooth only',
  ]);
});

test.each([
  [
    'the phone’s Wi-Fi being off',
    createHome(NO_CONNECTION, NO_CONNECTION),
    {networkType: 'none'},
    'Retry: Your phone isn’t on Wi-Fi',
  ],
  [
    'a replaced router',
    createHome(NO_WIFI, NO_WIFI),
    {},
    'Change Wi-Fi for all lights: No light answers on this Wi-Fi',
  ],
  [
    'a denied Local Network permission',
    createHome(),
    {hasLocalNetworkSetting: true, isLocalNetworkAllowed: false},
    'Open Settings: Duskline can’t use your Wi-Fi',
  ],
])('states %s once', async (_, home, phone, expectedRepair) => {
  await openAttention(home, phone);
  expect(getRepairNames()).toEqual([expectedRepair]);
});

describe('repairs', () => {
  test.each([
    ['Bluetooth', {bluetoothState: 'PoweredOff'}, 'openBluetoothSettings'],
    ['its permission', {bluetoothPermission: 'blocked'}, 'openAppSettings'],
  ])('Open Settings leads to %s', async (_, phone, expectedEventType) => {
    const app = await openAttention(createHome(NO_WIFI), phone);
    await pressButton(/^Open Settings/);
    expect(getPhoneEventTypes(app)).toEqual([expectedEventType]);
  });

  test('Retry clears only the light that has returned', async () => {
    const {lights} = createHome(NO_CONNECTION, NO_CONNECTION);
    const app = await openAttention({lights: [...lights, {name: 'Porch'}]});
    // The poll in flight started while the light was still unreachable.
    await app.updateLight('Hall', {isWifiReachable: true});
    await pressButton('Retry: Hall is offline');
    await advanceTime(1500);
    expect(getRepairNames()).toEqual(['Retry: Shed is offline']);
  });

  test('Retry stays available while the light is offline', async () => {
    await openAttention(createHome(NO_CONNECTION));
    await pressButton('Retry: Hall is offline');
    await advanceTime(2000);
    expect(getButton('Retry: Hall is offline')).toBeEnabled();
  });

  test('Re-provision Wi-Fi resolves Bluetooth only', async () => {
    const app = await openAttention(createHome(NO_WIFI));
    await pressButton(/^Re-provision Wi-Fi/);
    typeCorrectPassword(app);
    await sendCredentials();
    await advanceTime(750);
    expect(screen.getByText('All good')).toBeVisible();
  });

  test('Retry sends settings that the light refused', async () => {
    const app = await openDeskLamp({
      ...SETTINGS,
      device: {...NO_WIFI, isBleWriteRefused: true},
    });
    await resetLight(app, 'Desk lamp');
    await chooseMenuItem('Send settings again');
    await pressButton('Back');
    await advanceTime(POLL_MS);
    await pressButton(SUMMARY);
    await app.updateLight('Desk lamp', {isBleWriteRefused: false});
    await pressButton('Retry: Desk lamp didn’t accept its settings');
    expect(app.getLight('Desk lamp').schedules).toHaveLength(1);
  });
});

describe('Send settings again', () => {
  const launchAndReset = async (light = SETTINGS) => {
    const app = await launchApp({lights: [{name: 'Hall', ...light}]});
    const {schedules, auto} = app.getLight('Hall');
    await resetLight(app, 'Hall');
    await advanceTime(POLL_MS);
    return {app, expectedSettings: {schedules, auto}};
  };

  test.each([
    ['schedules', {schedules: [{}]}],
    ['schedules and auto mode', SETTINGS],
  ])('is the repair for a light that lost its %s', async (_, light) => {
    const {app, expectedSettings} = await launchAndReset(light);
    await pressButton(SUMMARY);
    await pressButton(/^Send settings again/);
    expect(app.getLight('Hall')).toMatchObject(expectedSettings);
    expect(screen.getByText('All good')).toBeVisible();
  });

  test('waits for an offline light to return', async () => {
    const {app, expectedSettings} = await launchAndReset();
    await app.updateLight('Hall', NO_CONNECTION);
    await advanceTime(OFFLINE_MS);
    await openCard('Hall');
    await chooseMenuItem('Send settings again');
    expectToast(/gets its settings when it’s back/);
    await app.updateLight('Hall', {isWifiReachable: true});
    await advanceTime(2 * POLL_MS);
    expect(app.getLight('Hall')).toMatchObject(expectedSettings);
  });
});
