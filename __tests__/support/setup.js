import {act, screen} from '@testing-library/react-native';
import {chooseMenuItem, openCard, pressButton, typeText} from './actions';
import {advanceTime, launchApp} from './app';

// Covers the connection, the write and the light's join.
export const JOIN_MS = 2500;

export const NO_WIFI = {isWifiReachable: false};
export const NO_CONNECTION = {isWifiReachable: false, isBleReachable: false};
// The latest time at which a light that stops answering shows offline.
export const OFFLINE_MS = 15000;
export const POLL_MS = 5000;

export const getFieldValue = label => screen.getByLabelText(label).props.value;

export const getDeviceRow = ({advertisedName}) =>
  screen.getByRole('button', {name: new RegExp(advertisedName)});

export const getPhoneEventTypes = ({simulator}) =>
  simulator.getPhoneEvents().map(({type}) => type);

export const getProvisionWrites = ({simulator}) =>
  simulator.getRequests().filter(({path}) => path === 'provision');

export const expectBluetoothReleased = ({simulator}) =>
  expect(simulator.getBleStats()).toMatchObject({
    isScanning: false,
    scanListenerCount: 0,
    connectionCount: 0,
    monitorCount: 0,
  });

/** Opens Scan with one new light in range, unless `home` says otherwise. */
export const openScan = async (home = {}, options) => {
  const app = await launchApp({newDeviceCount: 1, ...home}, options);
  const [deviceId] = app.seededHome.newDeviceIds;
  await pressButton('Add a light');
  await advanceTime(750);
  return {
    ...app,
    getNewDevice: () => app.simulator.getDevice(deviceId),
    updateNewDevice: patch =>
      act(async () => app.simulator.updateDevice(deviceId, patch)),
  };
};

export const openWifiSetup = async (home, options) => {
  const app = await openScan(home, options);
  await pressButton(new RegExp(app.getNewDevice().advertisedName));
  return app;
};

export const typeCorrectPassword = ({simulator}) =>
  typeText('Password', simulator.getAccessPoint().password);

export const sendCredentials = async (buttonName = 'Send') => {
  await pressButton(buttonName);
  await advanceTime(JOIN_MS);
};

export const openNameStep = async home => {
  const app = await openWifiSetup(home);
  typeCorrectPassword(app);
  await sendCredentials();
  return app;
};

/** Opens the detail screen of "Desk lamp", on at 30% unless `light` differs. */
export const openDeskLamp = async (light = {}, home = {}) => {
  const app = await launchApp({
    ...home,
    lights: [
      {name: 'Desk lamp', on: true, brightness: 30, ...light},
      ...(home.lights ?? []),
    ],
  });
  await openCard('Desk lamp');
  return app;
};

export const openReprovisioning = async (light, home) => {
  const app = await openDeskLamp(light, home);
  await chooseMenuItem('Re-provision Wi-Fi');
  return app;
};

export const openChangeWifi = async () => {
  await pressButton('Settings');
  await pressButton(/Change Wi-Fi for all lights/);
};
