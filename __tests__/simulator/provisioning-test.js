import {DEFAULT_CREDENTIALS} from '../../dev/simulator/accessPoint';
import {PROVISION_UUID} from '../../src/transport/gatt';
import {createConnectedLight} from './fixtures';

const {ssid, password} = DEFAULT_CREDENTIALS;

const provisionLight = async (credentials, overrides) => {
  const fixture = await createConnectedLight(overrides);
  const {events} = fixture.monitorStatus();
  await fixture.writeText(
    PROVISION_UUID,
    JSON.stringify({ssid, pass: password, ...credentials}),
  );
  await jest.advanceTimersByTimeAsync(1500);
  return {...fixture, events};
};

test.each([
  [{}, {state: 'joined', ip: '192.168.1.42'}],
  [{pass: 'wrong-password'}, {state: 'error', reason: 'auth'}],
  [{ssid: 'OtherNet'}, {state: 'error', reason: 'not_found'}],
])('credentials with %j notify %j', async (credentials, expectedStatus) => {
  const {events} = await provisionLight(credentials, {ssid: null});
  expect(events).toEqual([JSON.stringify(expectedStatus)]);
});

test('a failed join leaves the previous network', async () => {
  const {getLight} = await provisionLight({pass: 'wrong-password'});
  expect(getLight().isOnWifi).toBe(false);
});

test('a successful join repairs a light that lost Wi-Fi', async () => {
  const {getLight} = await provisionLight({}, {isWifiReachable: false});
  expect(getLight().isOnWifi).toBe(true);
});

test('a silent light sends no notification', async () => {
  const {events} = await provisionLight({}, {joinResponse: 'silent'});
  expect(events).toEqual([]);
});

test('joinDelayMs 0 notifies before the write resolves', async () => {
  const {monitorStatus, writeText} = await createConnectedLight({
    joinDelayMs: 0,
  });
  const {events} = monitorStatus();
  const write = writeText(
    PROVISION_UUID,
    JSON.stringify({ssid, pass: password}),
  );
  await Promise.resolve();
  expect(events).toHaveLength(1);
  await write;
});

test('an SSID above 32 bytes is refused', async () => {
  await expect(provisionLight({ssid: 'é'.repeat(17)})).rejects.toMatchObject({
    errorCode: 401,
  });
});

test('the request log holds the SSID without the password', async () => {
  const {simulator} = await provisionLight();
  expect(simulator.getRequests().map(({body}) => body)).toEqual([{ssid}]);
});

test('a connected light notifies its new address', async () => {
  const {events, updateLight} = await provisionLight();
  updateLight({ipAddress: '192.168.1.99'});
  await jest.advanceTimersByTimeAsync(0);
  expect(events.at(-1)).toBe('{"state":"joined","ip":"192.168.1.99"}');
});
