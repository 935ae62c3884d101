import {Buffer} from 'buffer';
import {MINUTES_PER_DAY} from '../../dev/simulator/clock';
import {createSimulator} from '../../dev/simulator/simulator';
import {LIGHT_SERVICE_UUID, STATUS_UUID} from '../../src/transport/gatt';

export const MONDAY = 0;
export const SUNDAY = 6 * MINUTES_PER_DAY;
export const HOUR = 60;

/** Monday 18:00-22:00 at 80%. */
export const EVENING_ENTRY = {
  days: 1,
  start: 18 * HOUR,
  end: 22 * HOUR,
  brightness: 80,
  enabled: true,
};

export const ENABLED_AUTO = {
  enabled: true,
  sensitivity: 'medium',
  durationMinutes: null,
};

/** One light on Wi-Fi, on Monday at 12:00. Starts Jest's fake timers anew. */
export const createTestLight = overrides => {
  jest.useFakeTimers();
  const simulator = createSimulator();
  simulator.setClock(MONDAY + 12 * HOUR);
  simulator.updatePhone({bluetoothPermission: 'granted'});
  const deviceId = simulator.addDevice({ssid: 'HomeNet', ...overrides});
  return {
    simulator,
    deviceId,
    getLight: () => simulator.getDevice(deviceId),
    updateLight: patch => simulator.updateDevice(deviceId, patch),
    sendRequest: (method, path, body) =>
      simulator.handleHttpRequest(deviceId, {
        method,
        path,
        body: JSON.stringify(body),
      }),
  };
};

/** Advances the fake timers by `durationMs`, then returns `promise`. */
export const settlePromise = async (promise, durationMs = 100) => {
  await Promise.all([
    promise.catch(() => {}),
    jest.advanceTimersByTimeAsync(durationMs),
  ]);
  return promise;
};

/** Adds a powered-on manager to `createTestLight`. */
export const createBleLight = async overrides => {
  const fixture = createTestLight(overrides);
  const {simulator, deviceId} = fixture;
  const manager = simulator.createBleManager();
  await jest.advanceTimersByTimeAsync(100);

  return {
    ...fixture,
    manager,
    connectLight: () => settlePromise(manager.connectToDevice(deviceId)),
    discoverServices: () =>
      settlePromise(
        manager.discoverAllServicesAndCharacteristicsForDevice(deviceId),
      ),
    writeText: (characteristicUuid, text) =>
      settlePromise(
        manager.writeCharacteristicWithResponseForDevice(
          deviceId,
          LIGHT_SERVICE_UUID,
          characteristicUuid,
          Buffer.from(text).toString('base64'),
        ),
      ),
    /** `events` receives each notification's text and each error's code. */
    monitorStatus: () => {
      const events = [];
      const {remove} = manager.monitorCharacteristicForDevice(
        deviceId,
        LIGHT_SERVICE_UUID,
        STATUS_UUID,
        (error, characteristic) =>
          events.push(
            error?.errorCode ??
              Buffer.from(characteristic.value, 'base64').toString(),
          ),
      );
      return {events, remove};
    },
  };
};

/** `createBleLight`, connected and discovered, with an MTU of 247. */
export const createConnectedLight = async overrides => {
  const fixture = await createBleLight(overrides);
  await fixture.connectLight();
  await settlePromise(
    fixture.manager.requestMTUForDevice(fixture.deviceId, 247),
  );
  await fixture.discoverServices();
  return fixture;
};
