import {createPhoneServices} from '../../dev/simulator/phoneServices';
import {createSimulator} from '../../dev/simulator/simulator';

const createTestPhone = (patch = {}) => {
  const simulator = createSimulator();
  simulator.updatePhone(patch);
  return {simulator, ...createPhoneServices(simulator.phone)};
};

test.each([
  ['denied', 'granted'],
  ['blocked', 'blocked'],
])('requesting a %s permission gives %s', async (status, expectedStatus) => {
  const {permissions} = createTestPhone({bluetoothPermission: status});
  expect(await permissions.requestBluetooth()).toBe(expectedStatus);
});

test('a permission change leaves the foreground and returns', () => {
  const {simulator, appState} = createTestPhone();
  const listener = jest.fn();
  appState.subscribeToActivity(listener);
  simulator.updatePhone({locationPermission: 'granted'});
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('the SSID is empty without the location permission', async () => {
  expect(await createTestPhone().network.readSsid()).toBe('');
});

test('the phone follows a renamed access point', async () => {
  const {simulator, network} = createTestPhone({locationPermission: 'granted'});
  simulator.updateAccessPoint({ssid: 'NewNet'});
  expect(await network.readSsid()).toBe('NewNet');
});

test('an unknown field throws', () => {
  expect(() => createTestPhone({isWifiOn: false})).toThrow('isWifiOn');
});
