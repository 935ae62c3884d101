import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import partition from 'lodash/partition';
import uniqueId from 'lodash/uniqueId';
import {applyBrightness, applyPower, applyState} from '../../domain/brightness';
import {formatNames} from '../../domain/format';
import {getDisplayedOutput, isOffline} from '../../domain/summaries';
import {selectLights, selectTargetLights} from '../selectors';
import {noticeRaised} from '../slices/noticeSlice';
import {commandSettled, commandsStarted} from '../slices/statusSlice';

// More names than this would cover the screen; Needs attention lists them all.
const MAX_UNREACHED_NAME_COUNT = 10;

/** Resolves false if the command failed and no newer command replaces it. */
const sendCommand =
  (light, output, commandId) =>
  async (dispatch, getState, {lightTransport}) => {
    const lightId = light.id;
    const result = await lightTransport
      .setState(light, output)
      .catch(() => null);
    const acknowledgedOutput = result && !result.isSuperseded ? output : null;
    dispatch(commandSettled({lightId, commandId, acknowledgedOutput}));
    const isLatest = getState().status[lightId]?.commandId === commandId;
    return result !== null || !isLatest;
  };

/**
 * Commands `lights` concurrently. `getNextOutput(output, light)` returns each
 * one's new output, which shows at once and reverts if it is not acknowledged.
 * Resolves with the lights that were offline or did not acknowledge.
 */
const setLightStates =
  (lights, getNextOutput) => async (dispatch, getState) => {
    const {status} = getState();
    const [offlineLights, reachableLights] = partition(lights, light =>
      isOffline(status[light.id]),
    );
    const commandId = uniqueId();
    const commands = reachableLights.map(light => ({
      lightId: light.id,
      output: getNextOutput(getDisplayedOutput(status[light.id]), light),
    }));
    // The requests leave before the store update causes any render.
    const deliveries = reachableLights.map((light, index) =>
      dispatch(sendCommand(light, commands[index].output, commandId)),
    );
    dispatch(commandsStarted({commandId, commands}));

    const results = await Promise.all(deliveries);
    const failedLights = reachableLights.filter((_, index) => !results[index]);
    return [...offlineLights, ...failedLights];
  };

export const describeUnreachedLights = lights =>
  `Couldn’t reach ${formatNames(lights, MAX_UNREACHED_NAME_COUNT)}.`;

const setStatesAndReport = (lights, getNextOutput) => async dispatch => {
  const unreachedLights = await dispatch(setLightStates(lights, getNextOutput));
  if (unreachedLights.length > 0) {
    dispatch(noticeRaised(describeUnreachedLights(unreachedLights)));
  }
};

export const setPower = (targetId, isOn) => (dispatch, getState) =>
  dispatch(
    setStatesAndReport(selectTargetLights(getState(), targetId), output =>
      applyPower(output, isOn),
    ),
  );

/** Only the final value of a drag reports the lights that it did not reach. */
export const setBrightness =
  (targetId, value, {isDragging = false} = {}) =>
  (dispatch, getState) => {
    const createThunk = isDragging ? setLightStates : setStatesAndReport;
    return dispatch(
      createThunk(selectTargetLights(getState(), targetId), output =>
        applyBrightness(output, value, {isDragging}),
      ),
    );
  };

/** Applies {lightId, isOn, brightness} states: a scene, or an Undo. */
export const applyLightStates = states => (dispatch, getState) => {
  const statesByLightId = keyBy(states, 'lightId');
  const lights = selectLights(getState()).filter(
    light => light.id in statesByLightId,
  );
  return dispatch(
    setStatesAndReport(lights, (output, light) =>
      applyState(output, statesByLightId[light.id]),
    ),
  );
};

/**
 * Returns {previousStates, completion, isLatest}: the states that Undo restores,
 * the promise of `setLightStates`, and a check that no command has followed.
 */
export const switchAllOff = () => (dispatch, getState) => {
  const previousStates = [];
  const completion = dispatch(
    setLightStates(selectLights(getState()), (output, light) => {
      const {isOn, brightness} = output;
      if (isOn) {
        previousStates.push({lightId: light.id, isOn, brightness});
      }
      return applyPower(output, false);
    }),
  );
  const getCommandIds = () => mapValues(getState().status, 'commandId');
  const commandIds = getCommandIds();
  const isLatest = () => isEqual(getCommandIds(), commandIds);
  return {previousStates, completion, isLatest};
};

/** Opens the Bluetooth connection of a light whose screen is showing. */
export const prepareConnection =
  lightId =>
  (dispatch, getState, {lightTransport}) =>
    lightTransport.prepareConnection(getState().saved.lights[lightId]);
