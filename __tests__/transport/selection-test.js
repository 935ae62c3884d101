import {
  advanceTimers,
  createBluetoothTransport,
  createTestTransport,
  getResources,
  NO_RESOURCES,
  runUntilSettled,
  toState,
  trackPromise,
} from './fixtures';

const UNREACHABLE = {name: 'TransportError', reason: 'unreachable'};
const REFUSED = {name: 'TransportError', reason: 'refused'};

describe('a poll', () => {
  test('returns the state of a light on Wi-Fi', async () => {
    const {pollLight} = await createTestTransport({
      device: {on: true, brightness: 30, ambient: 0},
    });

    expect(await pollLight()).toEqual({
      connection: 'wifi',
      state: {
        isOn: true,
        brightness: 30,
        mode: 'manual',
        ambient: 0,
        firmware: '1.4.0',
      },
    });
  });

  test('reports Bluetooth for an advertising light, without connecting', async () => {
    const {pollLight, simulator} = await createBluetoothTransport();

    expect(await pollLight()).toEqual({connection: 'ble', state: null});
    expect(simulator.getBleStats().maxConnectionCount).toBe(0);
  });

  test('fails once the light stops advertising', async () => {
    const {pollLight, updateLight} = await createBluetoothTransport();
    updateLight({isBleReachable: false});

    await expect(pollLight()).rejects.toMatchObject(UNREACHABLE);
  });

  test('fails while a connection attempt to an absent light is pending', async () => {
    const {transport, light, pollLight, updateLight} =
      await createBluetoothTransport();
    updateLight({isBleReachable: false});
    trackPromise(transport.setState(light, toState(80)));

    await expect(pollLight()).rejects.toMatchObject(UNREACHABLE);
  });

  test('ignores an old advertisement after the clock is set back', async () => {
    const {pollLight, updateLight} = await createBluetoothTransport();
    updateLight({isBleReachable: false});
    jest.setSystemTime(Date.now() - 3600000);

    await expect(pollLight()).rejects.toMatchObject(UNREACHABLE);
  });

  test('moves commands back to Wi-Fi when it answers again', async () => {
    const {pollLight, setBrightness, updateLight, getWrites} =
      await createBluetoothTransport();
    updateLight({isWifiReachable: true});

    await pollLight();
    await setBrightness(80);

    expect(getWrites()).toMatchObject([{transport: 'wifi'}]);
  });
});

describe('a command', () => {
  test('uses Wi-Fi alone when the light answers', async () => {
    const {setBrightness, getWrites, simulator} = await createTestTransport();

    await setBrightness(80);

    expect(getWrites()).toMatchObject([
      {transport: 'wifi', body: {on: true, brightness: 80}},
    ]);
    expect(simulator.getBleStats().scanStartCount).toBe(0);
  });

  test('falls back to Bluetooth after 2 s without an answer', async () => {
    const {transport, light, getWrites} = await createTestTransport({
      device: {isWifiReachable: false},
    });

    transport.setState(light, toState(80));
    await advanceTimers(1999);
    expect(getWrites()).toEqual([]);
    await advanceTimers(500);

    expect(getWrites()).toMatchObject([
      {transport: 'ble', body: {on: true, brightness: 80}},
    ]);
  });

  test('skips Wi-Fi for a light that is known to be on Bluetooth', async () => {
    const {setBrightness, getWrites, fetch} = await createBluetoothTransport();

    await setBrightness(80);

    expect(getWrites()).toMatchObject([{transport: 'ble'}]);
    expect(fetch).not.toHaveBeenCalled();
  });

  test('over Bluetooth does not wait for the Wi-Fi poll in flight', async () => {
    const {transport, light, setBrightness} = await createBluetoothTransport();
    const poll = trackPromise(transport.getState(light));

    await setBrightness(80);

    expect(poll).toEqual({});
  });

  test('falls back to Wi-Fi when a light on Bluetooth leaves the range', async () => {
    const {setBrightness, updateLight, getWrites} =
      await createBluetoothTransport();
    updateLight({isWifiReachable: true, isBleReachable: false});

    await setBrightness(80);

    expect(getWrites()).toMatchObject([{transport: 'wifi'}]);
  });

  test('sends no HTTP request without a local network', async () => {
    const {transport, setBrightness, getWrites, fetch} =
      await createTestTransport();
    transport.setLocalNetwork(false);

    await setBrightness(80);

    expect(fetch).not.toHaveBeenCalled();
    expect(getWrites()).toMatchObject([{transport: 'ble'}]);
  });

  test('that Wi-Fi refuses is not repeated over Bluetooth', async () => {
    const {pollLight, setBrightness, updateLight, getWrites} =
      await createTestTransport();
    await pollLight();
    updateLight({httpStatus: 500});

    await expect(setBrightness(80)).rejects.toMatchObject(REFUSED);
    expect(getWrites()).toMatchObject([{transport: 'wifi'}]);
  });

  test('that Bluetooth refuses is not repeated over Wi-Fi', async () => {
    const {setBrightness, fetch} = await createBluetoothTransport({
      device: {isBleWriteRefused: true},
    });

    await expect(setBrightness(80)).rejects.toMatchObject(REFUSED);
    expect(fetch).not.toHaveBeenCalled();
  });

  test('makes no connection attempt to a light that is not advertising', async () => {
    const {setBrightness, manager} = await createTestTransport({
      device: {isWifiReachable: false, isBleReachable: false},
    });
    jest.spyOn(manager, 'connectToDevice');

    await expect(setBrightness(80)).rejects.toMatchObject(UNREACHABLE);
    expect(manager.connectToDevice).not.toHaveBeenCalled();
  });
});

test('settings make no connection attempt after two failed ones', async () => {
  const {transport, light, manager} = await createBluetoothTransport({
    device: {bleLatencyMs: 6000},
  });
  jest.spyOn(manager, 'connectToDevice');

  for (let count = 0; count < 3; count += 1) {
    trackPromise(transport.putSchedules(light, []));
    await advanceTimers(8000);
  }

  expect(manager.connectToDevice).toHaveBeenCalledTimes(2);
});

describe('releasing a light', () => {
  test('ends its requests, scan and connection', async () => {
    const {transport, light, setBrightness, simulator} =
      await createBluetoothTransport();
    await setBrightness(80);
    const poll = trackPromise(transport.getState(light));

    transport.releaseLight(light);
    await advanceTimers(0);

    expect(poll.error).toMatchObject(UNREACHABLE);
    expect(getResources(simulator)).toMatchObject(NO_RESOURCES);
  });

  test('discards its waiting writes', async () => {
    const {transport, light, pollLight, getWrites} =
      await createTestTransport();
    await pollLight();
    trackPromise(transport.setState(light, toState(80)));
    const push = transport.putSchedules(light, []);

    transport.releaseLight(light);

    await expect(runUntilSettled(push)).rejects.toMatchObject(UNREACHABLE);
    expect(getWrites()).toMatchObject([{path: '/state'}]);
  });

  test('does not stop the scan for the same light when it is used again', async () => {
    const {transport, light, simulator} = await createBluetoothTransport();
    trackPromise(transport.getState(light));

    transport.releaseLight(light);
    trackPromise(transport.getState({...light, connection: 'ble'}));
    await advanceTimers(100);

    expect(simulator.getBleStats().isScanning).toBe(true);
  });
});
