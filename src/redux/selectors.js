import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {findProblems} from '../domain/attention';
import {buildHome, getTarget, getTargetLights} from '../domain/home';
import {getBluetoothAvailability} from '../domain/phone';
import {isSceneActive} from '../domain/scenes';
import {
  getAmbientReading,
  isOffline,
  summarizeLights,
} from '../domain/summaries';
import {getPlanSyncState} from '../domain/sync';

export const getHome = weakMapMemoize(buildHome);

export const selectHome = state => getHome(state.saved);

export const selectLights = state => selectHome(state).lights;

const selectZones = state => selectHome(state).zones;

export const selectScenes = state => selectHome(state).scenes;

export const selectTarget = (state, targetId) =>
  getTarget(selectHome(state), targetId);

export const selectTargetLights = (state, targetId) =>
  getTargetLights(selectHome(state), targetId);

export const selectLightByDeviceId = (state, deviceId) =>
  selectLights(state).find(light => light.deviceId === deviceId);

const toMembers = (home, statuses, lights) =>
  lights.map(({id}) => ({plan: home.plans[id], status: statuses[id]}));

const selectTargetMembers = (state, targetId) =>
  toMembers(
    selectHome(state),
    state.status,
    selectTargetLights(state, targetId),
  );

const selectAllMembers = createSelector(
  [selectHome, state => state.status],
  (home, statuses) => toMembers(home, statuses, home.lights),
);

/** Returns a new object on each call: compare it with `shallowEqual`. */
export const selectTargetSummary = (state, targetId) =>
  summarizeLights(selectTargetMembers(state, targetId));

export const selectHomeSummary = createSelector([selectAllMembers], members =>
  summarizeLights(members),
);

export const selectProblems = createSelector(
  [selectAllMembers, state => state.phone],
  findProblems,
);

export const selectAmbientReading = (state, targetId) =>
  getAmbientReading(
    selectTargetMembers(state, targetId).map(({status}) => status),
  );

/**
 * Lists the target's lights that do not hold `part` yet, as {id, name,
 * syncState, connection}. `part` is that of `getPlanSyncState`.
 */
export const selectUnsyncedLights = (state, targetId, part) =>
  selectTargetMembers(state, targetId)
    .map(({plan, status}) => ({
      id: plan.light.id,
      name: plan.light.name,
      syncState: getPlanSyncState(plan, part),
      connection: status.connection,
    }))
    .filter(light => light.syncState !== 'synced');

export const selectIsSceneActive = (state, sceneId) => {
  const scene = state.saved.scenes[sceneId];
  return scene !== undefined && isSceneActive(scene, state.status);
};

export const selectIsIdentifying = (state, deviceId) =>
  deviceId in state.activity.identifyingDeviceIds;

export const selectBluetoothAvailability = state =>
  getBluetoothAvailability(state.phone);

export const selectUses24HourClock = state => state.phone.uses24HourClock;

export const selectHasLights = state => selectLights(state).length > 0;

export const selectZoneIds = createSelector([selectZones], zones =>
  zones.map(zone => zone.id),
);

export const selectUngroupedLightIds = createSelector([selectLights], lights =>
  lights.filter(light => light.zoneId === null).map(light => light.id),
);

/** Returns a new array on each call: compare it with `shallowEqual`. */
export const selectTargetLightIds = (state, targetId) =>
  selectTargetLights(state, targetId).map(light => light.id);

/** Returns a new array on each call: compare it with `shallowEqual`. */
export const selectOfflineLightIds = state =>
  Object.keys(state.status).filter(id => isOffline(state.status[id]));
