import {DEFAULT_BRIGHTNESS} from '../../domain/brightness';
import {getDisplayedOutput} from '../../domain/summaries';
import {waitForDelay} from '../../transport/events';
import {selectIsIdentifying, selectLightByDeviceId} from '../selectors';
import {identifyEnded, identifyStarted} from '../slices/activitySlice';
import {noticeRaised} from '../slices/noticeSlice';
import {describeUnreachedLights} from './commands';

// A flash is two steps, so the light flashes at most 1.25 times a second.
const STEP_DURATION_MS = 400;
const STEP_COUNT = 5;
const RESTORE_ATTEMPT_COUNT = 3;
const FULL_BRIGHTNESS = 100;
// For a new light that answers only over Bluetooth, which has no read.
const ASSUMED_STATE = {isOn: true, brightness: DEFAULT_BRIGHTNESS};

const selectStatus = (state, deviceId) =>
  state.status[selectLightByDeviceId(state, deviceId)?.id];

const sendState = (lightTransport, light, state) =>
  lightTransport.setState(light, state).then(
    () => true,
    () => false,
  );

const readInitialState = async (lightTransport, light, status) => {
  const knownState = status ? getDisplayedOutput(status) : ASSUMED_STATE;
  if (status?.connection === 'ble' || status?.requestedOutput) {
    return knownState;
  }
  const reply = await lightTransport.getState(light).catch(() => null);
  return reply?.state ?? knownState;
};

/** Resolves false if a step was not acknowledged. */
const blinkLight = async (lightTransport, light, options) => {
  const {initialState, isInterrupted, signal} = options;
  let {isOn} = initialState;
  for (let step = 0; step < STEP_COUNT && !isInterrupted(); step += 1) {
    isOn = !isOn;
    const state = {isOn, brightness: FULL_BRIGHTNESS};
    if (!(await sendState(lightTransport, light, state))) {
      return false;
    }
    await waitForDelay(STEP_DURATION_MS, signal);
  }
  return true;
};

/** Resolves false if no attempt was acknowledged. */
const restoreState = async (lightTransport, light, getFinalState) => {
  for (let attempt = 0; attempt < RESTORE_ATTEMPT_COUNT; attempt += 1) {
    if (await sendState(lightTransport, light, getFinalState())) {
      return true;
    }
  }
  return false;
};

/**
 * Blinks `light` ({deviceId, ipAddress, name}, saved or not) and restores its
 * state. An owner's command ends the blinking and is the state that remains.
 */
export const identifyLight =
  light =>
  async (dispatch, getState, {appState, lightTransport, poller}) => {
    const {deviceId} = light;
    if (selectIsIdentifying(getState(), deviceId)) {
      return;
    }
    const getStatus = () => selectStatus(getState(), deviceId);
    const getCommandId = () => getStatus()?.commandId ?? null;
    const initialCommandId = getCommandId();
    const hasNewCommand = () =>
      getCommandId() !== null && getCommandId() !== initialCommandId;

    // Android stops timers in the background, so leaving restores at once.
    const controller = new AbortController();
    const {signal} = controller;
    const unsubscribe = appState.subscribeToActivity(() => controller.abort());
    dispatch(identifyStarted({deviceId, lightId: light.id}));

    const initialState = await readInitialState(
      lightTransport,
      light,
      getStatus(),
    );
    const hasBlinked = await blinkLight(lightTransport, light, {
      initialState,
      isInterrupted: () => signal.aborted || hasNewCommand(),
      signal,
    });
    const isRestored = await restoreState(lightTransport, light, () =>
      hasNewCommand() ? getDisplayedOutput(getStatus()) : initialState,
    );

    unsubscribe();
    const lightId = selectLightByDeviceId(getState(), deviceId)?.id;
    dispatch(identifyEnded({deviceId, lightId}));
    if (!hasBlinked || !isRestored) {
      dispatch(noticeRaised(describeUnreachedLights([light])));
    }
    if (lightId) {
      poller.pollLights([lightId]);
    } else {
      lightTransport.releaseLight(light);
    }
  };
