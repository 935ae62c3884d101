import {createHomeOfSize, seedHome} from '../../dev/scenarios';
import {createSimulatedServices} from '../../dev/simulator/services';
import {createSimulator} from '../../dev/simulator/simulator';
import {startMonitoring} from '../../src/redux/monitoring';
import {selectScenes} from '../../src/redux/selectors';
import {createAppStore} from '../../src/redux/store';
import {setPower} from '../../src/redux/thunks/commands';
import {renameLight} from '../../src/redux/thunks/lights';
import {applyQuickSetup} from '../../src/redux/thunks/schedules';
import {openTestRealm} from '../support/realm';

const SETTLE_MS = 1000;
const QUICK_SETUP = {
  weekday: {startMinute: 420, endMinute: 480},
  weekend: {startMinute: 540, endMinute: 660},
  brightness: 70,
};

const startStore = async lightCount => {
  jest.useFakeTimers();
  const realm = openTestRealm();
  const simulator = createSimulator();
  const {lights, zones} = seedHome(simulator, realm, {
    ...createHomeOfSize(lightCount, {zoneCount: 1}),
    scenes: [{name: 'Reading'}],
  });
  const store = createAppStore(createSimulatedServices(simulator, {}), realm);
  const stopMonitoring = startMonitoring(store);
  await jest.advanceTimersByTimeAsync(SETTLE_MS);
  return {
    store,
    stopMonitoring,
    lightId: lights['Light 1'].id,
    zoneId: zones['Living room'].id,
  };
};

// Each notification runs every mounted selector.
const countNotifications = async (lightCount, createZoneThunk) => {
  const {store, stopMonitoring, zoneId} = await startStore(lightCount);
  const listener = jest.fn();
  store.subscribe(listener);
  store.dispatch(createZoneThunk(zoneId));
  await jest.advanceTimersByTimeAsync(SETTLE_MS / 2);
  const notificationCount = listener.mock.calls.length;
  stopMonitoring();
  return notificationCount;
};

test.each([
  ['a command', zoneId => setPower(zoneId, false)],
  ['a schedule push', zoneId => applyQuickSetup(zoneId, QUICK_SETUP)],
])(
  '%s to 25 lights notifies the views less than once per light',
  async (_, createZoneThunk) => {
    expect(await countNotifications(25, createZoneThunk)).toBeLessThan(10);
  },
);

test('the list of scenes keeps its identity when a light is saved', async () => {
  const {store, stopMonitoring, lightId} = await startStore(1);
  const scenes = selectScenes(store.getState());

  store.dispatch(renameLight(lightId, 'Porch'));
  stopMonitoring();

  expect(selectScenes(store.getState())).toBe(scenes);
});
