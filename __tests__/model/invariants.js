import isEqual from 'lodash/isEqual';
import {readSnapshot} from '../../src/realm/records';
import {selectHome} from '../../src/redux/selectors';
import {getExpectedSettings, getScheduleOwner} from './model';
import {convertToModel, findOrphans, getSavedEntries} from './savedData';

const RESOURCES = ['schedules', 'auto'];

// Cheaper than `expect`, which matters for a check on every store change.
const assertEqual = (subject, actual, expected) => {
  if (!isEqual(actual, expected)) {
    throw new Error(
      `Unexpected ${subject}:\nactual=${JSON.stringify(actual)}\nexpected=${JSON.stringify(expected)}`,
    );
  }
};

const getState = world => world.process.store.getState();

const getSavedLights = world => Object.values(getState(world).saved.lights);

/** The target whose entries apply to `light`, with the app's records of them. */
const getAppliedEntries = (world, light) => {
  const {key} = getScheduleOwner(world.model, light.deviceId);
  const targetId = key === light.deviceId ? light.id : key;
  return getSavedEntries(getState(world).saved, targetId);
};

/** Adding a light pushes nothing, so it keeps what the owner has not set. */
const isKeepingInherited = (world, deviceId, resource) => {
  const {model, simulator, inheritedSettings} = world;
  const isConfigured =
    resource === 'auto'
      ? model.lights[deviceId].auto !== null
      : getScheduleOwner(model, deviceId).entries.length > 0;
  // The firmware replaces the object on each write, even with an equal one.
  const held = simulator.getDevice(deviceId)[resource];
  return !isConfigured && held === inheritedSettings[deviceId]?.[resource];
};

const assertHoldsResource = (world, {deviceId, name}, resource) => {
  if (!isKeepingInherited(world, deviceId, resource)) {
    assertEqual(
      `${resource} on ${name}`,
      world.simulator.getDevice(deviceId)[resource],
      getExpectedSettings(world.model, deviceId)[resource],
    );
  }
};

const assertHoldsSyncedEntries = (world, light) => {
  const {schedules} = world.simulator.getDevice(light.deviceId);
  const expected = getExpectedSettings(world.model, light.deviceId).schedules;
  const missingEntries = getAppliedEntries(world, light).filter(
    (entry, index) =>
      entry.syncState === 'synced' &&
      !schedules.some(held => isEqual(held, expected[index])),
  );
  assertEqual(`synced entries missing on ${light.name}`, missingEntries, []);
};

/** Holds at every store change: what shows as synced is on the light. */
export const assertSyncedIsHeld = world => {
  const {plans, saved} = selectHome(getState(world));
  for (const light of getSavedLights(world)) {
    RESOURCES.filter(
      resource => plans[light.id].resources[resource].syncState === 'synced',
    ).forEach(resource => assertHoldsResource(world, light, resource));
    const autoSettings = [light.id, light.zoneId].map(
      id => saved.autoSettings[id],
    );
    if (autoSettings.some(setting => setting?.syncState === 'synced')) {
      assertHoldsResource(world, light, 'auto');
    }
    assertHoldsSyncedEntries(world, light);
  }
};

/** Holds after every step: no edit is lost and no record is orphaned. */
export const assertSavedMatchesModel = world => {
  const {saved} = getState(world);
  assertEqual('saved data', convertToModel(saved), world.model);
  assertEqual('orphans', findOrphans(saved), []);
};

export const assertStoreMatchesRealm = world =>
  assertEqual('store', getState(world).saved, readSnapshot(world.realm));

/** Once the faults have ended, only a refused push may wait for the owner. */
export const assertNothingPending = world => {
  const {plans} = selectHome(getState(world));
  const pendingResources = getSavedLights(world).flatMap(({id, name}) =>
    RESOURCES.filter(
      resource => plans[id].resources[resource].syncState === 'pending',
    ).map(resource => `${resource} on ${name}`),
  );
  assertEqual('pending resources', pendingResources, []);
};

export const assertEverythingSynced = world => {
  const {plans, saved} = selectHome(getState(world));
  for (const light of getSavedLights(world)) {
    RESOURCES.forEach(resource => assertHoldsResource(world, light, resource));
    const unsyncedRecords = [
      plans[light.id],
      saved.autoSettings[light.id],
      saved.autoSettings[light.zoneId],
      ...getAppliedEntries(world, light),
    ].filter(record => record && record.syncState !== 'synced');
    assertEqual(`unsynced records of ${light.name}`, unsyncedRecords, []);
  }
};

const getExpectedConnection = (world, light) => {
  const {isOnWifi, ipAddress} = world.simulator.getDevice(light.deviceId);
  return isOnWifi && ipAddress === light.ipAddress ? 'wifi' : 'ble';
};

/** In the foreground, without faults: nothing runs but the polls and their scan. */
export const assertForegroundIdle = world => {
  const {activity, status} = getState(world);
  const lights = getSavedLights(world);
  const connections = lights.map(light => getExpectedConnection(world, light));
  const {isScanning, connectionCount} = world.simulator.getBleStats();
  assertEqual(
    'foreground',
    {
      connections: lights.map(({id}) => status[id].connection),
      requestedOutputs: lights.flatMap(
        ({id}) => status[id].requestedOutput ?? [],
      ),
      activeIds: Object.values(activity).flatMap(Object.keys),
      operationKeys: [...world.operationKeys],
      isScanning,
      connectionCount,
    },
    {
      connections,
      requestedOutputs: [],
      activeIds: [],
      operationKeys: [],
      isScanning: connections.includes('ble'),
      connectionCount: 0,
    },
  );
};

export const assertDisconnected = ({simulator}) => {
  const {connectionCount, monitorCount, maxConnectionCount} =
    simulator.getBleStats();
  expect({connectionCount, monitorCount}).toEqual({
    connectionCount: 0,
    monitorCount: 0,
  });
  expect(maxConnectionCount).toBeLessThanOrEqual(3);
};

export const assertNoScanOrTimer = ({simulator}) => {
  const {isScanning, scanListenerCount} = simulator.getBleStats();
  assertEqual(
    'background',
    {isScanning, scanListenerCount, timerCount: jest.getTimerCount()},
    {isScanning: false, scanListenerCount: 0, timerCount: 0},
  );
};
