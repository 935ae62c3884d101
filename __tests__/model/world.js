import cloneDeep from 'lodash/cloneDeep';
import {seedHome} from '../../dev/scenarios';
import {createSimulator} from '../../dev/simulator/simulator';
import {launchProcess} from './appProcess';
import {createFaultyFetch} from './faultyFetch';
import {assertSyncedIsHeld} from './invariants';
import {addLight, createModel, REJECTED, saveZone} from './model';

const HOME = {
  zones: [{name: 'Hall'}],
  lights: [
    {name: 'Desk'},
    {name: 'Door', zone: 'Hall'},
    {name: 'Stairs', zone: 'Hall'},
  ],
  newDeviceCount: 1,
};

const createSeededModel = ({lights, zones}) => {
  const model = createModel();
  for (const {name} of HOME.zones) {
    saveZone(model, {key: zones[name].id, name, lightKeys: []});
  }
  for (const {name, zone} of HOME.lights) {
    const zoneKey = zones[zone]?.id ?? null;
    addLight(model, {key: lights[name].deviceId, name, zoneKey});
  }
  return model;
};

/** Kills the running process, if any, and launches a new one. */
export const restartApp = world => {
  const {simulator, realm} = world;
  world.process?.killProcess();
  simulator.updatePhone({isActive: true});
  const process = launchProcess({
    simulator,
    realm,
    fetch: createFaultyFetch(simulator, world.writeFaults),
    isStorageFull: () => world.isStorageFull,
  });
  Object.assign(world, {process, operationKeys: new Set(), deletion: null});

  // An error thrown here would change the course of the dispatching thunk.
  const checkStore = () => {
    try {
      if (!process.signal.aborted) {
        assertSyncedIsHeld(world);
      }
    } catch (error) {
      world.errors.push(error);
    }
  };
  process.store.subscribe(checkStore);
  checkStore();
};

/** The simulator, Realm, the running app and the model of one sequence. */
export const createWorld = realm => {
  realm.write(() => realm.deleteAll());
  const simulator = createSimulator();
  const world = {
    realm,
    simulator,
    model: createSeededModel(seedHome(simulator, realm, HOME)),
    // What each added light held from before, by deviceId.
    inheritedSettings: {},
    writeFaults: {},
    isStorageFull: false,
    errors: [],
    sequenceNumber: 0,
  };
  restartApp(world);
  return world;
};

export const takeSequenceNumber = world => ++world.sequenceNumber;

/** Returns the app's id for the model's `key`. */
export const getId = (world, key) =>
  Object.values(world.process.store.getState().saved.lights).find(
    light => light.deviceId === key,
  )?.id ?? key;

/**
 * Applies one edit to the model and to the app, and checks that both accept it
 * or both reject it. Returns true if it was saved.
 */
export const applyEdit = (world, editModel, thunk) => {
  const model = cloneDeep(world.model);
  const isValid = editModel(model) !== REJECTED;
  const isSaved = isValid && !world.isStorageFull;
  if (isSaved) {
    world.model = model;
  }
  const error = world.process.store.dispatch(thunk);
  expect({isSaved: !error}).toEqual({isSaved});
  return isSaved;
};

/**
 * Dispatches an asynchronous thunk while the sequence continues. `keys` stay in
 * `world.operationKeys` until it ends. A killed process never calls `onResult`.
 */
export const startOperation = (world, thunk, {keys = [], onResult} = {}) => {
  const {process, operationKeys} = world;
  const allKeys = [...keys, `operation ${takeSequenceNumber(world)}`];
  allKeys.forEach(key => operationKeys.add(key));
  process.store
    .dispatch(thunk)
    .then(result => process.signal.aborted || onResult?.(result))
    .catch(error => process.signal.aborted || world.errors.push(error))
    .finally(() => allKeys.forEach(key => operationKeys.delete(key)));
};
