import {MAX_LOG_LENGTH} from '../../dev/simulator/boundedLog';
import {
  ENABLED_AUTO,
  EVENING_ENTRY,
  createTestLight,
  settlePromise,
} from './fixtures';

const STATE_URL = 'http://192.168.1.42/state';
const SWITCH_ON = {method: 'POST', body: '{"on":true,"brightness":80}'};

const fetchUntilTimeout = (simulator, options) => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 2000);
  const {signal} = controller;
  return settlePromise(simulator.fetch(STATE_URL, {...options, signal}), 2000);
};

test('GET /state returns the state object', async () => {
  const {simulator} = createTestLight({on: true, brightness: 30});
  const response = await settlePromise(simulator.fetch(STATE_URL));
  expect(await response.text()).toBe(
    '{"on":true,"brightness":30,"mode":"manual","ambient":312,"fw":"1.4.0"}',
  );
});

test('a null ambient reading is omitted', () => {
  const {sendRequest} = createTestLight({ambient: null});
  expect(sendRequest('GET', '/state').body).not.toContain('ambient');
});

test.each([
  ['POST', '/state', undefined],
  ['POST', '/state', {on: true}],
  ['POST', '/state', {on: true, brightness: 101}],
  ['POST', '/state', {on: true, brightness: 50, mode: 'auto'}],
  ['PUT', '/schedules', Array(8).fill(EVENING_ENTRY)],
  ['PUT', '/schedules', [{...EVENING_ENTRY, days: 0}]],
  ['PUT', '/schedules', [{...EVENING_ENTRY, end: EVENING_ENTRY.start}]],
  ['PUT', '/auto', {...ENABLED_AUTO, sensitivity: 'extreme'}],
])('a malformed %s %s gets 400 (case %#)', (method, path, body) => {
  expect(createTestLight().sendRequest(method, path, body).status).toBe(400);
});

test('an unknown route gets 404', () => {
  expect(createTestLight().sendRequest('GET', '/auto').status).toBe(404);
});

test('a second concurrent request gets 503', async () => {
  const {simulator} = createTestLight();
  const responses = await settlePromise(
    Promise.all([simulator.fetch(STATE_URL), simulator.fetch(STATE_URL)]),
  );
  expect(responses.map(response => response.status)).toEqual([200, 503]);
});

test('an aborted request frees the light', async () => {
  const {simulator} = createTestLight({latencyMs: 5000});
  await fetchUntilTimeout(simulator).catch(() => {});
  const response = await settlePromise(simulator.fetch(STATE_URL), 5000);
  expect(response.status).toBe(200);
});

test('a request whose reply is lost is still applied', async () => {
  const {simulator, getLight} = createTestLight({isReplyLost: true});
  await expect(fetchUntilTimeout(simulator, SWITCH_ON)).rejects.toThrow();
  expect(getLight().on).toBe(true);
});

test('a request answered with httpStatus 500 is not applied', async () => {
  const {simulator, getLight} = createTestLight({httpStatus: 500});
  await settlePromise(simulator.fetch(STATE_URL, SWITCH_ON));
  expect(getLight().on).toBe(false);
});

test.each([
  ['the light is out of range', {device: {isWifiReachable: false}}],
  ['the phone is on cellular', {phone: {networkType: 'cellular'}}],
  ['local access is denied', {phone: {isLocalNetworkAllowed: false}}],
  ['the password changed', {accessPoint: {password: 'another-password'}}],
])('only an abort ends a request when %s', async (_, patches) => {
  const {simulator, updateLight} = createTestLight();
  updateLight({...patches.device});
  simulator.updatePhone({...patches.phone});
  simulator.updateAccessPoint({...patches.accessPoint});
  await expect(fetchUntilTimeout(simulator)).rejects.toMatchObject({
    name: 'AbortError',
  });
});

test('a light that takes an address receives its requests', async () => {
  const {simulator} = createTestLight();
  const deviceId = simulator.addDevice({ssid: 'HomeNet'});
  simulator.updateDevice(deviceId, {ipAddress: '192.168.1.42'});
  await settlePromise(simulator.fetch(STATE_URL));
  expect(simulator.getRequests()).toMatchObject([{deviceId}]);
});

test('forget erases the network and the schedules', () => {
  const {sendRequest, getLight} = createTestLight({schedules: [EVENING_ENTRY]});
  sendRequest('POST', '/state', {forget: true});
  expect(getLight()).toMatchObject({ssid: null, schedules: []});
});

test('the request log is bounded', () => {
  const {simulator, deviceId, sendRequest} = createTestLight();
  for (let index = 0; index <= MAX_LOG_LENGTH; index++) {
    sendRequest('GET', '/state');
  }
  expect(simulator.getRequests(deviceId)).toHaveLength(MAX_LOG_LENGTH);
});
