import {name as appName} from '../../app.json';
import {REALM_CONFIG} from '../../src/realm/schemas';
import {PLATFORMS, resetModulesForPlatform} from './platform';
import {readCode} from './projectFiles';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
// These three packages export no Jest mock.
jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(),
}));
jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));
jest.mock('realm', () => ({open: jest.fn()}));

jest.mock('../../App', () => 'App');
jest.mock('../../src/transport/lightTransport', () => {
  const actual = jest.requireActual('../../src/transport/lightTransport');
  return {createLightTransport: jest.fn(actual.createLightTransport)};
});

const loadEntry = platform => {
  resetModulesForPlatform(platform);
  const {AppRegistry} = require('react-native');
  const registerComponent = jest
    .spyOn(AppRegistry, 'registerComponent')
    .mockImplementation();
  require('../../index');

  const [registeredName, getRootComponent] = registerComponent.mock.lastCall;
  const appElement = getRootComponent()();
  const {createLightTransport} = require('../../src/transport/lightTransport');
  return {
    registeredName,
    appElement,
    services: appElement.props.services,
    transportOptions: createLightTransport.mock.lastCall[0],
  };
};

afterEach(() => jest.restoreAllMocks());

test('the first import is the getRandomValues polyfill', () => {
  expect(readCode('index.js').trim()).toMatch(
    /^import 'react-native-get-random-values';/,
  );
});

describe.each(PLATFORMS)('%s', platform => {
  test('registers App under the name in app.json', () => {
    const {registeredName, appElement} = loadEntry(platform);

    expect(registeredName).toBe(appName);
    expect(appElement.type).toBe('App');
  });

  test('passes every service to App', () => {
    const anyFunction = expect.any(Function);

    expect(loadEntry(platform).services).toEqual({
      openRealm: anyFunction,
      lightTransport: expect.objectContaining({scanDevices: anyFunction}),
      permissions: {
        checkBluetooth: anyFunction,
        requestBluetooth: anyFunction,
        requestLocation: anyFunction,
        openAppSettings: anyFunction,
        openBluetoothSettings: anyFunction,
        hasLocalNetworkSetting: platform === 'ios',
      },
      network: {subscribeToNetworkType: anyFunction, readSsid: anyFunction},
      appState: {subscribeToActivity: anyFunction},
      haptics: {triggerTap: anyFunction},
      device: {getAppVersion: anyFunction, uses24HourClock: anyFunction},
    });
  });

  test('constructs no BleManager at launch', () => {
    loadEntry(platform);

    expect(require('react-native-ble-plx').BleManager).not.toHaveBeenCalled();
  });

  test('gives the transport a BleManager factory', () => {
    const {transportOptions} = loadEntry(platform);

    expect(transportOptions.createBleManager()).toBeInstanceOf(
      require('react-native-ble-plx').BleManager,
    );
  });

  test('gives the transport the global fetch', async () => {
    const response = {status: 200};
    const fetchSpy = jest.spyOn(global, 'fetch').mockResolvedValue(response);
    const {transportOptions} = loadEntry(platform);
    const request = ['http://127.0.0.1/state', {method: 'GET'}];

    expect(await transportOptions.fetch(...request)).toBe(response);
    expect(fetchSpy).toHaveBeenCalledWith(...request);
  });

  test('openRealm excludes the file from iCloud backups', async () => {
    const {services} = loadEntry(platform);

    await services.openRealm();

    expect(require('realm').open).toHaveBeenCalledWith({
      ...REALM_CONFIG,
      excludeFromIcloudBackup: true,
    });
  });

  test("openRealm rejects with Realm's error", async () => {
    const {services} = loadEntry(platform);
    const error = new Error('Invalid Realm file');
    require('realm').open.mockRejectedValue(error);

    await expect(services.openRealm()).rejects.toBe(error);
  });

  test('triggerTap plays a light impact', () => {
    loadEntry(platform).services.haptics.triggerTap();

    expect(
      require('react-native-haptic-feedback').trigger,
    ).toHaveBeenCalledWith('impactLight');
  });

  test('getAppVersion returns the native version', () => {
    const {services} = loadEntry(platform);
    require('react-native-device-info').getVersion.mockReturnValue('2.3.4');

    expect(services.device.getAppVersion()).toBe('2.3.4');
  });

  test("uses24HourClock returns the phone's setting", () => {
    const {services} = loadEntry(platform);
    require('react-native-localize').uses24HourClock.mockReturnValue(false);

    expect(services.device.uses24HourClock()).toBe(false);
  });
});
