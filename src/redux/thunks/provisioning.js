import {JOIN_TIMEOUT_MS} from '../../domain/credentials';
import {assignAddress, updateLight} from '../../realm/lightRealm';
import {selectLightByDeviceId, selectLights} from '../selectors';
import {attemptChanged, attemptCleared} from '../slices/provisioningSlice';
import {commitChanges} from './storage';

// One light may be out of the router's range, so one 'not_found' is no proof.
const MAX_NOT_FOUND_COUNT = 2;

// These are plain thunks: `createAsyncThunk` would copy the password into its
// actions.

/** Resolves when the scan ends, and rejects if it fails. */
export const scanForLights =
  ({onDevice, signal}) =>
  async (dispatch, getState, {lightTransport}) => {
    dispatch(attemptChanged({state: 'scanning'}));
    try {
      await lightTransport.scanDevices({onDevice, signal});
    } finally {
      if (getState().provisioning?.state === 'scanning') {
        dispatch(attemptCleared());
      }
    }
  };

const saveNetwork =
  ({deviceId, ipAddress, ssid}) =>
  (dispatch, getState) => {
    const light = selectLightByDeviceId(getState(), deviceId);
    return (
      light &&
      dispatch(
        commitChanges(transaction => {
          assignAddress(transaction, {deviceId, ipAddress});
          updateLight(transaction, light.id, {ssid});
        }),
      )
    );
  };

/**
 * Gives one light, saved or not, the network. Resolves with {ipAddress}, or with
 * {errorReason}: a TransportError reason or 'storage'.
 */
export const provisionLight =
  ({deviceId, ssid, password, signal}) =>
  async (dispatch, getState, {lightTransport}) => {
    const setAttempt = values =>
      dispatch(attemptChanged({deviceId, ssid, ...values}));
    const onProgress = state =>
      setAttempt({
        state,
        joinDeadlineMs:
          state === 'joining' ? Date.now() + JOIN_TIMEOUT_MS : null,
      });

    const result = await lightTransport
      .provisionWifi({deviceId, ssid, password, onProgress, signal})
      .then(
        ({ipAddress}) =>
          dispatch(saveNetwork({deviceId, ipAddress, ssid}))
            ? {errorReason: 'storage'}
            : {ipAddress},
        error => ({errorReason: error.reason}),
      );
    // A cancelled attempt must not overwrite the one that replaced it.
    if (!signal.aborted) {
      const error = result.errorReason ?? null;
      setAttempt({state: error ? 'failed' : 'done', error});
    }
    return result;
  };

const selectIsSsidKnown = (state, ssid) =>
  selectLights(state).some(light => light.ssid === ssid);

/**
 * Provisions `lights` one after another. It stops at the first wrong password,
 * and after MAX_NOT_FOUND_COUNT lights miss an SSID that no light has joined.
 * `onResult(light, result)` receives each result of `provisionLight`.
 */
export const provisionLights =
  ({lights, onResult, ...request}) =>
  async (dispatch, getState) => {
    let notFoundCount = 0;
    for (const light of lights) {
      const {deviceId} = light;
      const result = await dispatch(provisionLight({...request, deviceId}));
      if (request.signal.aborted) {
        return;
      }
      onResult(light, result);
      if (result.errorReason === 'not_found') {
        notFoundCount += 1;
      }
      const isSsidWrong =
        notFoundCount >= MAX_NOT_FOUND_COUNT &&
        !selectIsSsidKnown(getState(), request.ssid);
      if (result.errorReason === 'auth' || isSsidWrong) {
        return;
      }
    }
  };
