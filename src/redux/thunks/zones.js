import {isPausedInZone} from '../../domain/home';
import {normalizeName, validateName} from '../../domain/names';
import {putAutoSetting} from '../../realm/autoSettingRealm';
import {updateLight} from '../../realm/lightRealm';
import {deleteZone, putZone} from '../../realm/zoneRealm';
import {selectHome} from '../selectors';
import {saveEdit} from './sync';

/**
 * Moves a light into `zoneId`, or out of its zone if that is null. A joining
 * light takes an enabled auto setting.
 */
export const assignZone = (transaction, home, {lightId, zoneId}) => {
  const areSchedulesPaused = isPausedInZone(home, lightId, zoneId);
  updateLight(transaction, lightId, {zoneId, areSchedulesPaused});
  const autoSetting = home.saved.autoSettings[zoneId];
  if (autoSetting?.enabled) {
    const target = {targetType: 'light', targetId: lightId};
    putAutoSetting(transaction, target, autoSetting);
  }
};

export const validateZoneName = (home, {id, name}) =>
  validateName(name, {records: home.zones, id, noun: 'zone'});

/** Creates or updates the zone `id`. Returns null or {field, message}. */
export const saveZone =
  ({id, name, lightIds}) =>
  (dispatch, getState) => {
    const home = selectHome(getState());
    const message = validateZoneName(home, {id, name});
    if (message) {
      return {field: 'name', message};
    }
    const memberIds = new Set(lightIds);
    const movedLights = home.lights.filter(
      light => memberIds.has(light.id) !== (light.zoneId === id),
    );
    return dispatch(
      saveEdit(transaction => {
        putZone(transaction, {id, name: normalizeName(name)});
        for (const {id: lightId} of movedLights) {
          const zoneId = memberIds.has(lightId) ? id : null;
          assignZone(transaction, home, {lightId, zoneId});
        }
      }),
    );
  };

export const moveLight = (lightId, zoneId) => (dispatch, getState) => {
  const home = selectHome(getState());
  if (home.saved.lights[lightId].zoneId === zoneId) {
    return null;
  }
  return dispatch(
    saveEdit(transaction => assignZone(transaction, home, {lightId, zoneId})),
  );
};

export const removeZone = zoneId =>
  saveEdit(transaction => deleteZone(transaction, zoneId));
