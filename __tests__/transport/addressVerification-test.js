import {
  advanceTimers,
  createBluetoothTransport,
  createTestTransport,
  runUntilSettled,
  toState,
} from './fixtures';

const createVerifiedLight = async options => {
  const fixture = await createTestTransport(options);
  await fixture.pollLight();
  fixture.simulator.clearRequests();
  return fixture;
};

const getMethods = ({getRequests}) => getRequests().map(({method}) => method);

test('the first write to an address follows a valid state', async () => {
  const fixture = await createTestTransport();

  await fixture.setBrightness(80);

  expect(getMethods(fixture)).toEqual(['GET', 'POST']);
});

test('a write to a recently polled address needs no extra request', async () => {
  const fixture = await createVerifiedLight();

  await fixture.setBrightness(80);

  expect(getMethods(fixture)).toEqual(['POST']);
});

test.each([
  ['a network event', ({transport}) => transport.setLocalNetwork(true)],
  ['10 s without a reply', () => advanceTimers(10000)],
  ['the clock is set back', () => jest.setSystemTime(Date.now() - 3600000)],
])('an address is verified again after %s', async (_, expireVerification) => {
  const fixture = await createVerifiedLight();
  await expireVerification(fixture);

  await fixture.setBrightness(80);

  expect(getMethods(fixture)).toEqual(['GET', 'POST']);
});

test('a reply from the previous network verifies nothing', async () => {
  const fixture = await createTestTransport();
  const {transport, light} = fixture;

  const command = transport.setState(light, toState(80));
  transport.setLocalNetwork(true);
  await runUntilSettled(command);

  expect(getMethods(fixture)).toEqual(['GET', 'GET', 'POST']);
});

test.each([
  ['a web page', {responseBody: '<html>Printer</html>'}],
  ['other JSON', {responseBody: '{"toner":40}'}],
  ['a 404', {httpStatus: 404}],
])('an address that answers with %s receives no write', async (_, device) => {
  const {setBrightness, getWrites} = await createTestTransport({device});

  await setBrightness(80);

  expect(getWrites()).toMatchObject([{transport: 'ble'}]);
});

test.each([null, '203.0.113.7', 'light.invalid', '192.168.1.42/admin'])(
  'ipAddress=%s is never fetched',
  async ipAddress => {
    const {light, setBrightness, fetch} = await createTestTransport();

    await setBrightness(80, {...light, ipAddress});

    expect(fetch).not.toHaveBeenCalled();
  },
);

test('an address that another light reports is no longer used', async () => {
  const {light, lights, updateLight, provisionLight, setBrightness, getWrites} =
    await createVerifiedLight({lightCount: 2});
  updateLight({ipAddress: light.ipAddress}, lights[1]);
  await provisionLight({deviceId: lights[1].deviceId});

  await setBrightness(80);

  expect(getWrites(lights[1])).toMatchObject([{path: 'provision'}]);
  expect(getWrites()).toMatchObject([{transport: 'ble'}]);
});

test('a `joined` on a command connection reports the new address', async () => {
  const {transport, light, updateLight, setBrightness} =
    await createBluetoothTransport();
  const onAddress = jest.fn();
  transport.subscribeToAddresses(onAddress);
  updateLight({isWifiReachable: true, ipAddress: '192.168.1.99'});

  await setBrightness(80);
  await advanceTimers(100);

  expect(onAddress.mock.calls).toEqual([
    [{deviceId: light.deviceId, ipAddress: '192.168.1.99'}],
  ]);
});
