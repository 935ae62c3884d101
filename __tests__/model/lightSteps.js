import fc from 'fast-check';
import {
  addLight,
  clearAllData,
  removeLight,
  renameLight,
} from '../../src/redux/thunks/lights';
import {provisionLight} from '../../src/redux/thunks/provisioning';
import {resendSettings, retrySync} from '../../src/redux/thunks/sync';
import {moveLight, removeZone, saveZone} from '../../src/redux/thunks/zones';
import {
  defineStepOn,
  getDeviceIds,
  getLightKeys,
  getZoneKeys,
  indexArbitrary,
  indexesArbitrary,
  nameArbitrary,
  pickItem,
  pickItems,
} from './choices';
import * as rules from './model';
import {applyEdit, getId, startOperation, takeSequenceNumber} from './world';

const pickZoneKey = (world, index) =>
  pickItem([...getZoneKeys(world), null], index);

const getUnsavedDeviceIds = world =>
  getDeviceIds(world).filter(deviceId => !(deviceId in world.model.lights));

/** The app shows one setup at a time. */
const startProvisioning = (world, {deviceId, password, onResult}) => {
  if (!world.operationKeys.has('provision')) {
    const credentials = world.simulator.getAccessPoint();
    const thunk = provisionLight({
      deviceId,
      ssid: credentials.ssid,
      password: password ?? credentials.password,
      signal: world.process.signal,
    });
    startOperation(world, thunk, {keys: ['provision'], onResult});
  }
};

const saveJoinedLight = (world, {deviceId, ipAddress, name, zoneIndex}) => {
  const zoneId = pickZoneKey(world, zoneIndex);
  const {ssid, schedules, auto} = world.simulator.getDevice(deviceId);
  world.inheritedSettings[deviceId] = {schedules, auto};
  applyEdit(
    world,
    model => rules.addLight(model, {key: deviceId, name, zoneKey: zoneId}),
    addLight({deviceId, ipAddress, ssid, name, zoneId}),
  );
};

export const LIGHT_STEPS = {
  addLight: defineStepOn(getUnsavedDeviceIds, {
    weight: 5,
    fields: {name: nameArbitrary, zoneIndex: indexArbitrary},
    runStep: (world, deviceId, values) =>
      startProvisioning(world, {
        deviceId,
        onResult: ({ipAddress}) =>
          ipAddress && saveJoinedLight(world, {...values, deviceId, ipAddress}),
      }),
  }),
  reprovisionLight: defineStepOn(getLightKeys, {
    weight: 2,
    fields: {password: fc.constantFrom(null, 'wrong password')},
    runStep: (world, deviceId, {password}) =>
      startProvisioning(world, {deviceId, password}),
  }),
  renameLight: defineStepOn(getLightKeys, {
    weight: 1,
    fields: {name: nameArbitrary},
    runStep: (world, key, {name}) =>
      applyEdit(
        world,
        model => rules.renameLight(model, key, name),
        renameLight(getId(world, key), name),
      ),
  }),
  removeLight: defineStepOn(getLightKeys, {
    weight: 3,
    runStep: (world, key) =>
      startOperation(world, removeLight(getId(world, key)), {
        keys: [`remove ${key}`],
        onResult: ({error}) => error || rules.removeLight(world.model, key),
      }),
  }),
  moveLight: defineStepOn(getLightKeys, {
    weight: 5,
    fields: {zoneIndex: indexArbitrary},
    runStep: (world, key, {zoneIndex}) => {
      const zoneKey = pickZoneKey(world, zoneIndex);
      if (zoneKey !== world.model.lights[key].zoneKey) {
        applyEdit(
          world,
          model => rules.moveLights(model, [key], zoneKey),
          moveLight(getId(world, key), zoneKey),
        );
      }
    },
  }),
  saveZone: {
    weight: 4,
    fields: {
      zoneIndex: indexArbitrary,
      name: nameArbitrary,
      lightIndexes: indexesArbitrary,
    },
    runStep: (world, {zoneIndex, name, lightIndexes}) => {
      const key =
        pickZoneKey(world, zoneIndex) ?? `zone-${takeSequenceNumber(world)}`;
      const lightKeys = pickItems(getLightKeys(world), lightIndexes);
      const lightIds = lightKeys.map(lightKey => getId(world, lightKey));
      applyEdit(
        world,
        model => rules.saveZone(model, {key, name, lightKeys}),
        saveZone({id: key, name, lightIds}),
      );
    },
  },
  removeZone: defineStepOn(getZoneKeys, {
    weight: 1,
    runStep: (world, key) =>
      applyEdit(world, model => rules.removeZone(model, key), removeZone(key)),
  }),
  resendSettings: defineStepOn(getLightKeys, {
    weight: 2,
    fields: {isLightReset: fc.boolean()},
    runStep: (world, key, {isLightReset}) => {
      const id = getId(world, key);
      const {pushingLightIds} = world.process.store.getState().activity;
      // The simulator, unlike a light, would acknowledge a push after a reset.
      if (isLightReset && !world.isStorageFull && !(id in pushingLightIds)) {
        world.simulator.resetDevice(key);
      }
      applyEdit(world, () => {}, resendSettings(id));
      if (!world.isStorageFull) {
        delete world.inheritedSettings[key];
      }
    },
  }),
  retrySync: defineStepOn(getLightKeys, {
    weight: 2,
    runStep: (world, key) =>
      world.process.store.dispatch(retrySync([getId(world, key)])),
  }),
  clearAllData: {
    weight: 1,
    runStep: world =>
      applyEdit(
        world,
        model => Object.assign(model, rules.createModel()),
        clearAllData(),
      ),
  },
};
