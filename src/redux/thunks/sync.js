import {isOnline} from '../../domain/summaries';
import {RESOURCES} from '../../domain/sync';
import {putSyncRecord, resetSyncRecords} from '../../realm/syncRecordRealm';
import {selectHome} from '../selectors';
import {pushEnded, pushesStarted} from '../slices/activitySlice';
import {commitChanges} from './storage';

const SEND_METHODS = {schedules: 'putSchedules', auto: 'putAutoSetting'};

const isRemoved = (state, lightId) =>
  !state.saved.lights[lightId] || lightId in state.activity.removingLightIds;

/** Lists the light's resources in `syncState`, as {lightId, resource, payload}. */
const findResources = (state, lightId, syncState) => {
  const {resources} = selectHome(state).plans[lightId];
  return RESOURCES.filter(name => resources[name].syncState === syncState).map(
    resource => ({lightId, resource, payload: resources[resource].payload}),
  );
};

const canPush = (state, lightId) =>
  !isRemoved(state, lightId) &&
  isOnline(state.status[lightId]) &&
  !(lightId in state.activity.pushingLightIds);

const clearSyncRecords = resources =>
  commitChanges(transaction =>
    resources.forEach(resource => putSyncRecord(transaction, resource)),
  );

/** Resolves with the payloads to record, or null if there was no answer. */
const sendPush = async (lightTransport, light, {resource, payload}) => {
  try {
    await lightTransport[SEND_METHODS[resource]](light, JSON.parse(payload));
    return {acknowledgedPayload: payload};
  } catch (error) {
    return error.reason === 'refused' ? {refusedPayload: payload} : null;
  }
};

const runPush =
  push =>
  async (dispatch, getState, {lightTransport, poller}) => {
    const {lightId} = push;
    const light = getState().saved.lights[lightId];
    const payloads = await sendPush(lightTransport, light, push);
    dispatch(pushEnded({lightId}));
    // Without an answer the push stays pending until the next successful poll.
    if (!payloads || isRemoved(getState(), lightId)) {
      return;
    }
    const error = dispatch(
      commitChanges(transaction => putSyncRecord(transaction, push, payloads)),
    );
    if (!error) {
      dispatch(pushPendingSettings([lightId]));
    }
    if (!error && payloads.acknowledgedPayload) {
      // The new settings may have switched the light.
      poller.pollLights([lightId]);
    }
  };

/** Starts the next due push of each online light in `lightIds`, or of all. */
export const pushPendingSettings = lightIds => (dispatch, getState) => {
  const state = getState();
  const pushes = (lightIds ?? Object.keys(state.saved.lights))
    .filter(lightId => canPush(state, lightId))
    .flatMap(lightId => findResources(state, lightId, 'pending').slice(0, 1));
  // A request that times out may still be applied, so the acknowledged payload
  // is cleared before sending.
  if (pushes.length === 0 || dispatch(clearSyncRecords(pushes))) {
    return;
  }
  dispatch(pushesStarted(pushes.map(push => push.lightId)));
  pushes.forEach(push => dispatch(runPush(push)));
};

/** Saves an owner's edit, then pushes it. Returns null or the storage error. */
export const saveEdit = applyChanges => dispatch => {
  const error = dispatch(commitChanges(applyChanges));
  if (!error) {
    dispatch(pushPendingSettings());
  }
  return error;
};

/** Makes the refused pushes of `lightIds` pending again, and sends them. */
export const retrySync = lightIds => (dispatch, getState) => {
  const failures = lightIds.flatMap(lightId =>
    findResources(getState(), lightId, 'failed'),
  );
  if (failures.length > 0) {
    dispatch(clearSyncRecords(failures));
  }
  dispatch(pushPendingSettings(lightIds));
};

/** Sends the schedules and the auto setting again, to a light that was reset. */
export const resendSettings = lightId =>
  saveEdit(transaction => resetSyncRecords(transaction, lightId));
