import {createSimulator} from '../../dev/simulator/simulator';
import {createLightTransport} from '../../src/transport/lightTransport';
import {
  advanceTimers,
  createBluetoothTransport,
  createTestTransport,
  getResources,
  NO_RESOURCES,
  trackPromise,
} from './fixtures';

const MAX_START_COUNT = 5;

const startScan = ({transport}, controller = new AbortController()) => {
  const onDevice = jest.fn();
  const outcome = trackPromise(
    transport.scanDevices({onDevice, signal: controller.signal}),
  );
  return {onDevice, outcome, abortScan: () => controller.abort()};
};

/** Uses all the starts that Android allows within 30 s. */
const createExhaustedScanner = async () => {
  const fixture = await createTestTransport();
  for (let index = 0; index < MAX_START_COUNT; index += 1) {
    const {abortScan} = startScan(fixture);
    await advanceTimers(100);
    abortScan();
  }
  return fixture;
};

const setBluetoothState = ({simulator}, bluetoothState) => {
  simulator.updatePhone({bluetoothState});
  return advanceTimers(100);
};

test('no BleManager exists before Bluetooth is enabled', async () => {
  jest.useFakeTimers();
  const simulator = createSimulator();
  const transport = createLightTransport(simulator);
  transport.setMonitoring(true);

  const light = {deviceId: simulator.addDevice(), ipAddress: null};
  await expect(transport.getState(light)).rejects.toThrow();

  expect(simulator.getBleStats().managerCount).toBe(0);
});

describe('scanDevices', () => {
  test('reports the name and signal of each light', async () => {
    const fixture = await createTestTransport({device: {rssi: -71}});

    const {onDevice} = startScan(fixture);
    await advanceTimers(100);

    expect(onDevice.mock.calls).toEqual([
      [{deviceId: fixture.light.deviceId, name: 'LED-4F2A', rssi: -71}],
    ]);
  });

  test('ends after 15 s and releases the scan', async () => {
    const fixture = await createTestTransport();

    const {outcome} = startScan(fixture);
    await advanceTimers(14999);
    expect(outcome).not.toHaveProperty('value');
    await advanceTimers(1);

    expect(outcome).toHaveProperty('value');
    expect(getResources(fixture.simulator)).toMatchObject(NO_RESOURCES);
  });

  test('releases the scan when its signal aborts', async () => {
    const fixture = await createTestTransport();

    startScan(fixture).abortScan();
    await advanceTimers(0);

    expect(getResources(fixture.simulator)).toMatchObject(NO_RESOURCES);
  });

  test('starts no scan with a signal that has already aborted', async () => {
    const fixture = await createTestTransport();
    const controller = new AbortController();
    controller.abort();

    startScan(fixture, controller);

    expect(fixture.simulator.getBleStats().scanStartCount).toBe(0);
  });

  test('rejects on a scan error and releases the scan', async () => {
    const fixture = await createTestTransport();
    fixture.simulator.updatePhone({scanErrorCode: 600});

    const {outcome} = startScan(fixture);
    await advanceTimers(0);

    expect(outcome.error.reason).toBe('scan_failed');
    expect(getResources(fixture.simulator)).toMatchObject(NO_RESOURCES);
  });
});

describe('the shared scan', () => {
  test('serves all lights and scanDevices with one start', async () => {
    const fixture = await createBluetoothTransport({lightCount: 5});

    startScan(fixture);
    await advanceTimers(20000);

    expect(fixture.simulator.getBleStats()).toMatchObject({
      isScanning: true,
      scanStartCount: 1,
      scanListenerCount: 1,
    });
  });

  test('stops when the last light returns to Wi-Fi', async () => {
    const {simulator, updateLight, pollLight} =
      await createBluetoothTransport();
    updateLight({isWifiReachable: true});

    await pollLight();

    expect(simulator.getBleStats().isScanning).toBe(false);
  });

  test('stops with monitoring', async () => {
    const {simulator, transport} = await createBluetoothTransport();

    transport.setMonitoring(false);

    expect(getResources(simulator)).toMatchObject(NO_RESOURCES);
  });

  test('resumes when Bluetooth is switched on again', async () => {
    const fixture = await createBluetoothTransport();

    await setBluetoothState(fixture, 'PoweredOff');
    await setBluetoothState(fixture, 'PoweredOn');

    expect(await fixture.pollLight()).toMatchObject({connection: 'ble'});
  });

  test('is retried after an error', async () => {
    const {simulator, transport} = await createBluetoothTransport();
    transport.setMonitoring(false);
    simulator.updatePhone({scanErrorCode: 600});
    transport.setMonitoring(true);
    simulator.updatePhone({scanErrorCode: null});

    await advanceTimers(5000);

    expect(simulator.getBleStats().isScanning).toBe(true);
  });

  test('restarts before Android throttles a long scan', async () => {
    const {simulator} = await createBluetoothTransport();

    await advanceTimers(5 * 60000);

    expect(simulator.getBleStats()).toMatchObject({
      isScanning: true,
      scanStartCount: 2,
      scanListenerCount: 1,
    });
  });
});

describe("Android's start limit", () => {
  test('does not delay a sixth scan within 30 s', async () => {
    const fixture = await createExhaustedScanner();

    const {onDevice} = startScan(fixture);
    await advanceTimers(500);

    expect(onDevice).toHaveBeenCalled();
    expect(fixture.simulator.getBleStats().scanStartCount).toBe(
      MAX_START_COUNT,
    );
  });

  test('keeps an unused scan only until another start is allowed', async () => {
    const {simulator} = await createExhaustedScanner();

    await advanceTimers(31000);

    expect(getResources(simulator)).toMatchObject(NO_RESOURCES);
  });

  test('keeps no unused scan in the background', async () => {
    const {simulator, transport} = await createExhaustedScanner();

    transport.setForeground(false);

    expect(getResources(simulator)).toMatchObject(NO_RESOURCES);
  });

  test('keeps no unused scan after all lights are released', async () => {
    const {simulator, transport} = await createExhaustedScanner();

    transport.releaseAllLights();

    expect(getResources(simulator)).toMatchObject(NO_RESOURCES);
  });

  test('defers a start that Android would reject', async () => {
    const fixture = await createExhaustedScanner();
    await setBluetoothState(fixture, 'PoweredOff');
    await setBluetoothState(fixture, 'PoweredOn');

    const {onDevice, outcome} = startScan(fixture);
    await advanceTimers(35000);

    expect(outcome).not.toHaveProperty('error');
    expect(onDevice).toHaveBeenCalled();
  });

  test('fails none of nine lights that are provisioned in a row', async () => {
    const {lights, provisionLight} = await createTestTransport({lightCount: 9});

    for (const {deviceId, ipAddress} of lights) {
      expect(await provisionLight({deviceId})).toEqual({ipAddress});
    }
  });
});
