import {PLATFORMS, resetModulesForPlatform} from './platform';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const SCAN = 'android.permission.BLUETOOTH_SCAN';
const CONNECT = 'android.permission.BLUETOOTH_CONNECT';
const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';
const IOS_BLUETOOTH = 'ios.permission.BLUETOOTH';
const IOS_LOCATION = 'ios.permission.LOCATION_WHEN_IN_USE';

const loadPermissions = platform => {
  resetModulesForPlatform(platform);
  return {
    permissions: require('../../src/native/permissions'),
    library: require('react-native-permissions'),
    Linking: require('react-native').Linking,
  };
};

test.each([
  ['ios', [IOS_BLUETOOTH]],
  ['android', [SCAN, CONNECT]],
])(
  'checkBluetooth on %s reads the permissions without a prompt',
  async (platform, expectedPermissions) => {
    const {permissions, library} = loadPermissions(platform);

    expect(await permissions.checkBluetooth()).toBe('granted');
    expect(library.checkMultiple).toHaveBeenCalledWith(expectedPermissions);
    expect(library.requestMultiple).not.toHaveBeenCalled();
  },
);

test.each([
  ['requestBluetooth', 'ios', [IOS_BLUETOOTH]],
  ['requestLocation', 'ios', [IOS_LOCATION]],
  ['requestBluetooth', 'android', [SCAN, CONNECT]],
  ['requestLocation', 'android', [FINE_LOCATION, COARSE_LOCATION]],
])(
  '%s on %s asks for the permissions in one call',
  async (functionName, platform, expectedPermissions) => {
    const {permissions, library} = loadPermissions(platform);

    expect(await permissions[functionName]()).toBe('granted');
    expect(library.requestMultiple.mock.calls).toEqual([[expectedPermissions]]);
  },
);

test.each([
  ['granted', 'denied', 'denied'],
  ['blocked', 'granted', 'blocked'],
  ['denied', 'blocked', 'blocked'],
  ['blocked', 'unavailable', 'unavailable'],
])('scan %s and connect %s resolve %s', async (scan, connect, expected) => {
  const {permissions, library} = loadPermissions('android');
  library.requestMultiple.mockResolvedValue({[SCAN]: scan, [CONNECT]: connect});

  expect(await permissions.requestBluetooth()).toBe(expected);
});

test('approximate location on Android resolves denied', async () => {
  const {permissions, library} = loadPermissions('android');
  library.requestMultiple.mockResolvedValue({
    [FINE_LOCATION]: 'denied',
    [COARSE_LOCATION]: 'granted',
  });

  expect(await permissions.requestLocation()).toBe('denied');
});

test('unavailable Bluetooth on iOS resolves unavailable', async () => {
  const {permissions, library} = loadPermissions('ios');
  library.requestMultiple.mockResolvedValue({[IOS_BLUETOOTH]: 'unavailable'});

  expect(await permissions.requestBluetooth()).toBe('unavailable');
});

test('openBluetoothSettings sends the Bluetooth intent on Android', async () => {
  const {permissions, Linking} = loadPermissions('android');

  await permissions.openBluetoothSettings();

  expect(Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.BLUETOOTH_SETTINGS',
  );
});

test("openBluetoothSettings opens the app's page on iOS", async () => {
  const {permissions, library} = loadPermissions('ios');

  await permissions.openBluetoothSettings();

  expect(library.openSettings).toHaveBeenCalledWith('application');
});

test.each(PLATFORMS)(
  "openAppSettings rejects with the library's error on %s",
  async platform => {
    const {permissions, library} = loadPermissions(platform);
    const error = new Error('Cannot open application settings');
    library.openSettings.mockRejectedValue(error);

    await expect(permissions.openAppSettings()).rejects.toBe(error);
  },
);

test.each([
  ['ios', true],
  ['android', false],
])('hasLocalNetworkSetting on %s is %s', (platform, expected) => {
  const {permissions} = loadPermissions(platform);

  expect(permissions.hasLocalNetworkSetting).toBe(expected);
});
