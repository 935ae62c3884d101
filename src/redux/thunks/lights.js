import {v4 as createUuid} from 'uuid';
import {normalizeName, validateName} from '../../domain/names';
import {isOffline} from '../../domain/summaries';
import {
  assignAddress,
  createLight,
  deleteLight,
  updateLight,
} from '../../realm/lightRealm';
import {deleteAllRecords} from '../../realm/records';
import {resetSyncRecords} from '../../realm/syncRecordRealm';
import {putZone} from '../../realm/zoneRealm';
import {selectHome, selectLightByDeviceId} from '../selectors';
import {removalEnded, removalStarted} from '../slices/activitySlice';
import {commitChanges} from './storage';
import {saveEdit} from './sync';
import {assignZone, validateZoneName} from './zones';

const validateLightName = (home, {id, name}) => {
  const message = validateName(name, {records: home.lights, id, noun: 'light'});
  return message && {field: 'name', message};
};

const validateNewZone = (home, name) => {
  const message = name !== undefined && validateZoneName(home, {name});
  return message ? {field: 'newZoneName', message} : null;
};

/**
 * Saves a provisioned light, in the zone `zoneId` or in a new zone named
 * `newZoneName`. Returns null or {field, message}.
 */
export const addLight =
  ({deviceId, ipAddress, ssid, name, zoneId = null, newZoneName}) =>
  (dispatch, getState) => {
    if (selectLightByDeviceId(getState(), deviceId)) {
      return null;
    }
    const home = selectHome(getState());
    const error =
      validateLightName(home, {name}) ?? validateNewZone(home, newZoneName);
    if (error) {
      return error;
    }
    const id = createUuid();
    const newZoneId = newZoneName === undefined ? null : createUuid();
    return dispatch(
      saveEdit(transaction => {
        createLight(transaction, {
          id,
          deviceId,
          ssid,
          name: normalizeName(name),
        });
        assignAddress(transaction, {deviceId, ipAddress});
        if (newZoneId) {
          putZone(transaction, {
            id: newZoneId,
            name: normalizeName(newZoneName),
          });
        }
        assignZone(transaction, home, {
          lightId: id,
          zoneId: newZoneId ?? zoneId,
        });
      }),
    );
  };

/** Returns null or {field, message}. */
export const renameLight = (id, name) => (dispatch, getState) =>
  validateLightName(selectHome(getState()), {id, name}) ??
  dispatch(
    commitChanges(transaction =>
      updateLight(transaction, id, {name: normalizeName(name)}),
    ),
  );

/** Follows a `joined` notification of a light that may not be saved yet. */
export const adoptAddress = address => (dispatch, getState) => {
  const isOutdated = selectHome(getState()).lights.some(
    light =>
      (light.deviceId === address.deviceId) !==
      (light.ipAddress === address.ipAddress),
  );
  if (isOutdated) {
    dispatch(commitChanges(transaction => assignAddress(transaction, address)));
  }
};

/** Resolves with {error, isForgotten}: whether the light itself was reset. */
export const removeLight =
  lightId =>
  async (dispatch, getState, {lightTransport}) => {
    const light = getState().saved.lights[lightId];
    let isForgotten = false;
    if (!isOffline(getState().status[lightId])) {
      // If the app stops midway, the light gets its settings back.
      const error = dispatch(
        commitChanges(transaction => resetSyncRecords(transaction, lightId)),
      );
      if (error) {
        return {error, isForgotten};
      }
      dispatch(removalStarted({lightId}));
      isForgotten = await lightTransport.forgetLight(light).then(
        () => true,
        () => false,
      );
    }
    const error = dispatch(
      commitChanges(transaction => deleteLight(transaction, lightId)),
    );
    dispatch(removalEnded({lightId}));
    if (!error) {
      lightTransport.releaseLight(light);
    }
    return {error, isForgotten};
  };

/** Returns null or the storage error. The lights keep their settings. */
export const clearAllData =
  () =>
  (dispatch, getState, {lightTransport}) => {
    const error = dispatch(commitChanges(deleteAllRecords));
    if (!error) {
      lightTransport.releaseAllLights();
    }
    return error;
  };
