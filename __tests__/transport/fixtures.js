import {DEFAULT_CREDENTIALS} from '../../dev/simulator/accessPoint';
import {createSimulator} from '../../dev/simulator/simulator';
import {createLightTransport} from '../../src/transport/lightTransport';

export const advanceTimers = durationMs =>
  jest.advanceTimersByTimeAsync(durationMs);

/** Returns an object that receives `value` or `error` when `promise` settles. */
export const trackPromise = promise => {
  const outcome = {};
  promise.then(
    value => Object.assign(outcome, {value}),
    error => Object.assign(outcome, {error}),
  );
  return outcome;
};

/** Advances the fake timers until `promise` settles, and returns it. */
export const runUntilSettled = async promise => {
  const outcome = trackPromise(promise);
  await advanceTimers(0);
  while (Object.keys(outcome).length === 0) {
    await advanceTimers(10);
  }
  return promise;
};

export const toState = brightness => ({isOn: true, brightness});

/**
 * The production transport over `lightCount` simulated lights on Wi-Fi, with
 * Bluetooth ready and fake timers. `device` overrides each light's fields. The
 * returned functions address the first light unless they are given another.
 */
export const createTestTransport = async ({lightCount = 1, device} = {}) => {
  jest.useFakeTimers();
  const simulator = createSimulator();
  simulator.updatePhone({bluetoothPermission: 'granted'});
  const lights = Array.from({length: lightCount}, () => {
    const deviceId = simulator.addDevice({
      ssid: DEFAULT_CREDENTIALS.ssid,
      ...device,
    });
    return {deviceId, ipAddress: simulator.getDevice(deviceId).ipAddress};
  });
  const [light] = lights;
  const fetch = jest.fn(simulator.fetch);
  const {createBleManager} = simulator;
  const transport = createLightTransport({createBleManager, fetch});
  transport.subscribeToBluetoothState(() => {});
  await advanceTimers(100);

  const getRequests = ({deviceId} = light) => simulator.getRequests(deviceId);

  /** Returns the promise of `provisionWifi`. */
  const startProvisioning = (overrides = {}) =>
    transport.provisionWifi({
      deviceId: light.deviceId,
      ...DEFAULT_CREDENTIALS,
      onProgress: () => {},
      signal: new AbortController().signal,
      ...overrides,
    });

  return {
    simulator,
    transport,
    fetch,
    light,
    lights,
    manager: createBleManager(),
    getRequests,
    startProvisioning,
    provisionLight: overrides => runUntilSettled(startProvisioning(overrides)),
    getWrites: target =>
      getRequests(target).filter(({method}) => method !== 'GET'),
    updateLight: (patch, {deviceId} = light) =>
      simulator.updateDevice(deviceId, patch),
    pollLight: (target = light) => runUntilSettled(transport.getState(target)),
    setBrightness: (brightness, target = light) =>
      runUntilSettled(transport.setState(target, toState(brightness))),
  };
};

/** `createTestTransport`, monitoring lights that are known to lack Wi-Fi. */
export const createBluetoothTransport = async ({lightCount, device} = {}) => {
  const fixture = await createTestTransport({
    lightCount,
    device: {isWifiReachable: false, ...device},
  });
  const {transport, lights, fetch} = fixture;
  transport.setMonitoring(true);
  lights.forEach(light => trackPromise(transport.getState(light)));
  await advanceTimers(2500);
  fetch.mockClear();
  return fixture;
};

export const NO_RESOURCES = {
  isScanning: false,
  scanListenerCount: 0,
  connectionCount: 0,
  monitorCount: 0,
  timerCount: 0,
};

/** Returns what is still held, for comparison with NO_RESOURCES. */
export const getResources = simulator => ({
  ...simulator.getBleStats(),
  timerCount: jest.getTimerCount(),
});
