import {setTimeout as sleep} from 'node:timers/promises';

const SIMULATOR_FUNCTION_NAMES = [
  'getAccessPoint',
  'getDevice',
  'getDevices',
  'getRequests',
  'resetDevice',
  'setClock',
  'updateAccessPoint',
  'updateDevice',
  'updatePhone',
];
const LIGHT_TIMEOUT_MS = 15000;
const LIGHT_POLL_INTERVAL_MS = 50;

// The listed functions of `window.simulator`, each returning a promise.
const createRemoteSimulator = page =>
  Object.fromEntries(
    SIMULATOR_FUNCTION_NAMES.map(functionName => [
      functionName,
      (...callArguments) =>
        page.evaluate(
          ([name, values]) => window.simulator[name](...values),
          [functionName, callArguments],
        ),
    ]),
  );

/** Reads and changes the simulator of `page`. A light is named as in the app. */
export const createAppDriver = page => {
  const simulator = createRemoteSimulator(page);

  const getDeviceId = async lightName => {
    const names = await page.evaluate(() => window.preview.getLightNames());
    const deviceId = Object.keys(names).find(id => names[id] === lightName);
    if (!deviceId) {
      throw new Error(`No saved light has name=${lightName}`);
    }
    return deviceId;
  };

  const getLight = async lightName =>
    simulator.getDevice(await getDeviceId(lightName));

  return {
    simulator,
    getDeviceId,
    getLight,
    updateLight: async (lightName, patch) =>
      simulator.updateDevice(await getDeviceId(lightName), patch),
    /** Resolves with the simulated light once `predicate(light)` is true. */
    waitForLight: async (lightName, predicate) => {
      const deadlineMs = Date.now() + LIGHT_TIMEOUT_MS;
      let light = await getLight(lightName);
      while (!predicate(light)) {
        if (Date.now() > deadlineMs) {
          throw new Error(
            `Timed out waiting for ${predicate} on ${JSON.stringify(light)}`,
          );
        }
        await sleep(LIGHT_POLL_INTERVAL_MS);
        light = await getLight(lightName);
      }
      return light;
    },
    restartApp: () => page.evaluate(() => window.preview.restartApp()),
  };
};
