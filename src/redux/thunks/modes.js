import noop from 'lodash/noop';
import {getAutoValues} from '../../domain/autoSettings';
import {getTargetLights, getTargetType} from '../../domain/home';
import {getDisplayedMode} from '../../domain/modes';
import {putAutoSetting} from '../../realm/autoSettingRealm';
import {updateLight} from '../../realm/lightRealm';
import {resetSyncRecords} from '../../realm/syncRecordRealm';
import {selectHome} from '../selectors';
import {saveEdit} from './sync';

// Each thunk returns null or the storage error.

/**
 * Saves a change of mode. A light that reports another mode than its saved
 * settings imply holds something else, so it receives all of them again.
 */
const saveModeEdit = (targetId, applyChanges) => (dispatch, getState) => {
  const state = getState();
  const home = selectHome(state);
  const lights = getTargetLights(home, targetId);
  const divergedLights = lights.filter(({id}) => {
    const plan = home.plans[id];
    return getDisplayedMode(plan, state.status[id].reportedMode) !== plan.mode;
  });
  // A zone's setting is stored for the zone and for each member.
  const targets = [...new Set([targetId, ...lights.map(({id}) => id)])].map(
    id => ({targetId: id, targetType: getTargetType(home, id)}),
  );
  const {autoSettings} = home.saved;
  return dispatch(
    saveEdit(transaction => {
      divergedLights.forEach(({id}) => resetSyncRecords(transaction, id));
      applyChanges(transaction, {autoSettings, lights, targets});
    }),
  );
};

/** Disabling auto mode resumes the schedules. */
export const saveAutoSetting = (targetId, values) =>
  saveModeEdit(targetId, (transaction, {autoSettings, lights, targets}) => {
    targets.forEach(target => putAutoSetting(transaction, target, values));
    lights
      .filter(({id}) => autoSettings[id]?.enabled && !values.enabled)
      .forEach(({id}) =>
        updateLight(transaction, id, {areSchedulesPaused: false}),
      );
  });

const leaveAutoMode = (targetId, {areSchedulesPaused}) =>
  saveModeEdit(targetId, (transaction, {autoSettings, lights, targets}) => {
    for (const target of targets) {
      const setting = autoSettings[target.targetId];
      if (setting?.enabled) {
        putAutoSetting(transaction, target, {...setting, enabled: false});
      }
    }
    lights.forEach(({id}) =>
      updateLight(transaction, id, {areSchedulesPaused}),
    );
  });

/** If every light is in auto mode already, each keeps its own setting. */
const enterAutoMode = targetId => (dispatch, getState) => {
  const home = selectHome(getState());
  const isEveryLightAuto = getTargetLights(home, targetId).every(
    ({id}) => home.plans[id].mode === 'auto',
  );
  if (isEveryLightAuto) {
    return dispatch(saveModeEdit(targetId, noop));
  }
  const values = getAutoValues(home.saved.autoSettings[targetId]);
  return dispatch(saveAutoSetting(targetId, {...values, enabled: true}));
};

export const setMode = (targetId, mode) =>
  mode === 'auto'
    ? enterAutoMode(targetId)
    : leaveAutoMode(targetId, {areSchedulesPaused: mode === 'manual'});
