import {createBleError} from '../../dev/simulator/ble/errors';
import {
  advanceTimers,
  createBluetoothTransport,
  runUntilSettled,
  toState,
} from './fixtures';

const LONGEST_ENTRY = {
  days: 127,
  start: 1438,
  end: 1439,
  brightness: 100,
  enabled: false,
};

const getConnectionCount = ({simulator}) =>
  simulator.getBleStats().connectionCount;

const createConnectedLight = async options => {
  const fixture = await createBluetoothTransport(options);
  jest.spyOn(fixture.manager, 'connectToDevice');
  await fixture.setBrightness(10);
  return fixture;
};

describe('the pool', () => {
  test('commands ten lights over three connections', async () => {
    const {transport, lights, simulator} = await createBluetoothTransport({
      lightCount: 10,
    });

    await runUntilSettled(
      Promise.all(lights.map(light => transport.setState(light, toState(80)))),
    );

    expect(simulator.getDevices()).toMatchObject(
      Array(10).fill({brightness: 80}),
    );
    expect(simulator.getBleStats().maxConnectionCount).toBe(3);
  });

  test('reuses an open connection', async () => {
    const {setBrightness, manager} = await createConnectedLight();

    await setBrightness(20);

    expect(manager.connectToDevice).toHaveBeenCalledTimes(1);
  });

  test('shares a connection that is still opening', async () => {
    const {transport, light, setBrightness, manager} =
      await createBluetoothTransport();
    jest.spyOn(manager, 'connectToDevice');

    transport.prepareConnection(light);
    await advanceTimers(1);
    expect(manager.connectToDevice).toHaveBeenCalled();
    await setBrightness(20);

    expect(manager.connectToDevice).toHaveBeenCalledTimes(1);
  });

  test('closes the least recently used connection for a fourth light', async () => {
    const {lights, setBrightness, manager} = await createBluetoothTransport({
      lightCount: 4,
    });
    jest.spyOn(manager, 'cancelDeviceConnection');

    for (const index of [0, 1, 2, 0, 3]) {
      await setBrightness(80, lights[index]);
    }

    expect(manager.cancelDeviceConnection.mock.calls).toEqual([
      [lights[1].deviceId],
    ]);
  });

  test('closes a connection that is idle for 15 s', async () => {
    const fixture = await createConnectedLight();

    await advanceTimers(14900);
    expect(getConnectionCount(fixture)).toBe(1);
    await advanceTimers(100);

    expect(getConnectionCount(fixture)).toBe(0);
  });

  test('closes idle connections when monitoring stops', async () => {
    const fixture = await createConnectedLight();

    fixture.transport.setMonitoring(false);

    expect(getConnectionCount(fixture)).toBe(0);
  });

  test('counts a connected light as in range, although it does not advertise', async () => {
    const {pollLight} = await createConnectedLight();
    await advanceTimers(5000);

    expect(await pollLight()).toMatchObject({connection: 'ble'});
  });

  test('connects again after the light disconnects', async () => {
    const {updateLight, setBrightness, getWrites} =
      await createConnectedLight();
    updateLight({isBleReachable: false});
    await advanceTimers(0);
    updateLight({isBleReachable: true});

    await setBrightness(20);

    expect(getWrites()[1]).toMatchObject({
      transport: 'ble',
      body: {brightness: 20},
    });
  });
});

describe('connecting', () => {
  test('is retried after GATT 133', async () => {
    const {getWrites} = await createConnectedLight({
      device: {connectFailureCount: 1},
    });

    expect(getWrites()).toMatchObject([{transport: 'ble'}]);
  });

  test('is retried only once', async () => {
    const {setBrightness} = await createBluetoothTransport({
      device: {connectFailureCount: 2},
    });

    await expect(setBrightness(80)).rejects.toMatchObject({
      reason: 'unreachable',
    });
  });

  test('leaves no connection if the cancellation precedes the attempt', async () => {
    const fixture = await createBluetoothTransport();
    const {transport, light, manager} = fixture;
    const {connectToDevice} = manager;
    jest.spyOn(manager, 'connectToDevice').mockImplementation((...args) => {
      const connecting = connectToDevice(...args);
      transport.releaseLight(light);
      return connecting;
    });

    transport.prepareConnection(light);
    await advanceTimers(1000);

    expect(fixture.simulator.getBleStats()).toMatchObject({
      maxConnectionCount: 1,
      connectionCount: 0,
    });
  });
});

describe('a write', () => {
  test('carries seven maximum-length entries whole', async () => {
    const {transport, light, simulator} = await createBluetoothTransport();
    const entries = Array(7).fill(LONGEST_ENTRY);

    await runUntilSettled(transport.putSchedules(light, entries));

    expect(simulator.getDevice(light.deviceId).schedules).toEqual(entries);
  });

  test('above 512 bytes is refused before it is sent', async () => {
    const {transport, light, getWrites} = await createBluetoothTransport();

    const push = transport.putSchedules(light, Array(8).fill(LONGEST_ENTRY));

    await expect(runUntilSettled(push)).rejects.toMatchObject({
      reason: 'refused',
    });
    expect(getWrites()).toEqual([]);
  });

  test('that is never acknowledged closes the connection', async () => {
    const fixture = await createConnectedLight();
    fixture.updateLight({isReplyLost: true});

    await expect(fixture.setBrightness(80)).rejects.toMatchObject({
      reason: 'unreachable',
    });
    expect(getConnectionCount(fixture)).toBe(0);
  });

  test.each([
    [{attErrorCode: 3}, 'refused'],
    [{androidErrorCode: 133}, 'unreachable'],
    [{iosErrorCode: 0}, 'unreachable'],
  ])('that fails with error 401 and %j is %s', async (fields, reason) => {
    const {manager, setBrightness} = await createConnectedLight();
    jest
      .spyOn(manager, 'writeCharacteristicWithResponseForDevice')
      .mockRejectedValue(createBleError(401, fields));

    await expect(setBrightness(80)).rejects.toMatchObject({reason});
  });
});

test("a state does not wait for the other lights' settings", async () => {
  const {transport, lights, simulator} = await createBluetoothTransport({
    lightCount: 12,
  });
  const pushes = lights.map(light =>
    transport.putSchedules(light, [LONGEST_ENTRY]),
  );
  await advanceTimers(0);

  await runUntilSettled(transport.setState(lights.at(-1), toState(80)));

  const waitingDevices = simulator
    .getDevices()
    .filter(({schedules}) => schedules.length === 0);
  expect(waitingDevices.length).toBeGreaterThan(0);
  await runUntilSettled(Promise.all(pushes));
});
