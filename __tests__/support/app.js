import {act, render} from '@testing-library/react-native';
import App from '../../App';
import {SCENARIOS, seedHome} from '../../dev/scenarios';
import {createSimulatedServices} from '../../dev/simulator/services';
import {createSimulator} from '../../dev/simulator/simulator';
import {openTestRealm, readRecords} from './realm';

// Wednesday noon, local time.
const START_DATE = new Date(2027, 0, 6, 12);
// Covers a request, its reply and the render.
export const ROUND_TRIP_MS = 200;
// React renders, and so runs effects, only between steps.
const STEP_MS = 250;

export const advanceTime = async durationMs => {
  for (let leftMs = durationMs; leftMs > 0; leftMs -= STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(leftMs, STEP_MS)));
  }
};

/**
 * Renders the real App over the simulator, a real Realm and fake timers, and
 * waits for the first poll. `home` is a description for `seedHome`, `phone` a
 * patch for `updatePhone`, and `beforeOpen` is awaited by each attempt to open
 * the Realm. Lights are addressed by their name in the app.
 */
export const launchApp = async (
  home = SCENARIOS.empty,
  {phone = {}, beforeOpen} = {},
) => {
  jest.useFakeTimers({now: START_DATE});
  const realm = openTestRealm();
  const simulator = createSimulator();
  const seededHome = seedHome(simulator, realm, home);
  simulator.updatePhone(phone);
  let view = null;

  const restartApp = async () => {
    view?.unmount();
    const openRealm = async () => {
      await beforeOpen?.();
      return realm;
    };
    view = render(
      <App services={createSimulatedServices(simulator, {openRealm})} />,
    );
    await advanceTime(1);
    await advanceTime(ROUND_TRIP_MS);
  };

  const getDeviceId = name =>
    seededHome.lights[name]?.deviceId ??
    realm.objects('Light').filtered('name == $0', name)[0].deviceId;

  await restartApp();
  return {
    realm,
    seededHome,
    simulator,
    getDeviceId,
    restartApp,
    readRecords: schemaName => readRecords(realm, schemaName),
    getLight: name => simulator.getDevice(getDeviceId(name)),
    getWrites: name =>
      simulator
        .getRequests(getDeviceId(name))
        .filter(({method}) => method !== 'GET'),
    updateLight: (name, patch) =>
      act(() => simulator.updateDevice(getDeviceId(name), patch)),
    updatePhone: patch => act(async () => simulator.updatePhone(patch)),
  };
};
