import {act, screen} from '@testing-library/react-native';
import {createHomeOfSize, SCENARIOS} from '../../dev/scenarios';
import {
  getButton,
  getCard,
  pressButton,
  pressControl,
  typeText,
} from '../support/actions';
import {advanceTime, launchApp} from '../support/app';
import {
  expectBluetoothReleased,
  getFieldValue,
  getProvisionWrites,
  JOIN_MS,
  NO_CONNECTION,
  NO_WIFI,
  OFFLINE_MS,
  openChangeWifi,
  POLL_MS,
  typeCorrectPassword,
} from '../support/setup';

const NEW_CREDENTIALS = {ssid: 'Réseau 2', password: 'a new router 🔑'};
const OUT_OF_RANGE_MS = 10000;

const createHome = (hallDevice = {}) => ({
  lights: [{name: 'Attic'}, {name: 'Hall', device: hallDevice}, {name: 'Shed'}],
});

const getRow = name => screen.getByRole('checkbox', {name: new RegExp(name)});

const toggleLight = name => pressControl('checkbox', new RegExp(name));

const getWifiStates = ({simulator}) =>
  simulator.getDevices().map(({isOnWifi}) => isOnWifi);

const replaceRouter = async (home = createHome()) => {
  const app = await launchApp(home);
  await act(async () => app.simulator.updateAccessPoint(NEW_CREDENTIALS));
  await openChangeWifi();
  typeCorrectPassword(app);
  return app;
};

const sendToLights = async (lightCount, extraMs = 0) => {
  await pressButton(new RegExp(`^(Send to|Retry) ${lightCount} light`));
  await advanceTime(lightCount * JOIN_MS + extraMs);
};

test('one password entry restores the home with its settings', async () => {
  const app = await replaceRouter(SCENARIOS.home);
  const readSettings = () => ({
    records: ['Zone', 'Schedule', 'AutoSetting', 'Scene'].map(app.readRecords),
    lights: app.readRecords('Light').map(({name, zoneId}) => [name, zoneId]),
    devices: app.simulator
      .getDevices()
      .map(({schedules, auto}) => ({schedules, auto})),
  });
  const expectedSettings = readSettings();
  await sendToLights(9, OUT_OF_RANGE_MS);
  expect(getWifiStates(app)).toEqual(
    app.simulator.getDevices().map(({isBleReachable}) => isBleReachable),
  );
  expect(readSettings()).toEqual(expectedSettings);
});

test('reaches each of 25 lights despite the phone’s scan limit', async () => {
  const app = await replaceRouter(createHomeOfSize(25));
  await sendToLights(25, OUT_OF_RANGE_MS);
  expect(getWifiStates(app)).toEqual(Array(25).fill(true));
});

test('Home shows the lights on Wi-Fi afterwards', async () => {
  await replaceRouter();
  await sendToLights(3);
  await pressButton('Done');
  await pressButton('Back');
  await advanceTime(POLL_MS);
  expect(getCard('Shed')).toHaveAccessibleName(/Wi-Fi/);
  expect(screen.getByText('0 of 3 on')).toBeVisible();
});

test('provisions one light after another', async () => {
  await replaceRouter();
  await pressButton('Send to 3 lights');
  await advanceTime(JOIN_MS);
  expect(getRow('Attic')).toHaveTextContent(/Joined Réseau 2/);
  expect(getRow('Hall')).toHaveTextContent(/Joining…/);
  expect(getRow('Shed')).toHaveTextContent(/Waiting/);
});

test('leaves out a light that is not chosen', async () => {
  const app = await replaceRouter();
  await toggleLight('Hall');
  await sendToLights(2);
  expect(getWifiStates(app)).toEqual([true, false, true]);
});

test('rejects an invalid password before contacting a light', async () => {
  const app = await replaceRouter();
  typeText('Password', 'short');
  await sendToLights(3);
  expect(screen.getByText(/8 to 63/)).toBeVisible();
  expect(getProvisionWrites(app)).toEqual([]);
});

describe('a wrong password', () => {
  const sendWrongPassword = async () => {
    const app = await replaceRouter();
    typeText('Password', 'not-the-password');
    await sendToLights(3);
    return app;
  };

  test('stops at the first light', async () => {
    const app = await sendWrongPassword();
    expect(getRow('Attic')).toHaveTextContent(/wrong password/);
    expect(getProvisionWrites(app)).toHaveLength(1);
  });

  test('can be corrected for all lights', async () => {
    const app = await sendWrongPassword();
    typeCorrectPassword(app);
    await sendToLights(3);
    expect(getWifiStates(app)).toEqual([true, true, true]);
    expect(screen.queryByText(/wrong password/)).toBeNull();
  });
});

describe('a wrong network name', () => {
  const sendWrongSsid = async () => {
    const app = await replaceRouter();
    typeText('Network name', 'Réseau 2 5G');
    await sendToLights(3);
    return app;
  };

  test('stops after two lights', async () => {
    const app = await sendWrongSsid();
    expect(getProvisionWrites(app)).toHaveLength(2);
  });

  test('says what to check', async () => {
    await sendWrongSsid();
    expect(screen.getByText(/Check the network name/)).toBeVisible();
  });
});

describe('with one light out of range', () => {
  const sendWithoutHall = async () => {
    const app = await replaceRouter(createHome(NO_CONNECTION));
    await sendToLights(3, OUT_OF_RANGE_MS);
    return app;
  };

  test('continues with the next light and shows each result', async () => {
    await sendWithoutHall();
    expect(getRow('Hall')).toHaveTextContent(/out of reach/);
    expect(getRow('Shed')).toHaveTextContent(/Joined/);
    expect(screen.getByText('2 of 3 joined')).toBeVisible();
  });

  test('Retry contacts only that light', async () => {
    const app = await sendWithoutHall();
    await app.updateLight('Hall', {isBleReachable: true});
    app.simulator.clearRequests();
    await sendToLights(1);
    expect(getProvisionWrites(app)).toMatchObject([
      {deviceId: app.getDeviceId('Hall')},
    ]);
    expect(getButton('Done')).toBeVisible();
  });
});

test('a joined light that is chosen again counts once', async () => {
  await replaceRouter();
  await sendToLights(3);
  await toggleLight('Hall');
  expect(screen.getByText('2 of 3 joined')).toBeVisible();
});

test('Cancel skips the remaining lights and releases Bluetooth', async () => {
  const app = await replaceRouter();
  await pressButton('Send to 3 lights');
  await advanceTime(750);
  await pressButton('Cancel');
  await advanceTime(3 * JOIN_MS);
  expect(getProvisionWrites(app)).toHaveLength(1);
  expectBluetoothReleased(app);
});

test('forgets the password when the screen closes', async () => {
  await replaceRouter();
  await pressButton('Back');
  await pressButton('Leave');
  await pressButton(/Change Wi-Fi for all lights/);
  expect(getFieldValue('Password')).toBe('');
});

test('explains that it needs Bluetooth', async () => {
  await launchApp(createHome(), {phone: {bluetoothState: 'PoweredOff'}});
  await openChangeWifi();
  expect(screen.getByText('Bluetooth is off')).toBeVisible();
});

test('"Select none" lets the owner choose a few lights', async () => {
  const app = await replaceRouter();
  await pressButton('Select none');
  await toggleLight('Hall');
  await sendToLights(1);
  expect(getWifiStates(app)).toEqual([false, true, false]);
});

test('Needs attention repairs several lights with one password entry', async () => {
  const app = await launchApp({
    lights: [{}, ...Array(3).fill({device: NO_WIFI})],
  });
  await advanceTime(OFFLINE_MS);
  await pressButton(/See what needs attention/);
  await pressButton(/^Re-provision Wi-Fi: .* are on Bluetooth only/);
  typeCorrectPassword(app);
  await sendToLights(3);
  expect(getWifiStates(app)).toEqual(Array(4).fill(true));
});
