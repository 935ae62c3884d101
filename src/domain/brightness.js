import clamp from 'lodash/clamp';

// An output is {isOn, brightness, restoreBrightness}. A state is the part that
// a light knows: {isOn, brightness}.

export const PRESET_LEVELS = [20, 40, 60, 80, 100];
export const DEFAULT_BRIGHTNESS = 60;

export const clampBrightness = value => clamp(Math.round(value), 0, 100);

/** Returns the visible level: 0 while the light is off. */
export const getLevel = ({isOn, brightness}) => (isOn ? brightness : 0);

export const applyPower = (output, isOn) => ({
  isOn,
  brightness: output.restoreBrightness,
  restoreBrightness: output.restoreBrightness,
});

/** A value passed during a drag never becomes `restoreBrightness`. */
export const applyBrightness = (output, value, {isDragging = false} = {}) => {
  const brightness = clampBrightness(value);
  const isOn = brightness > 0;
  return {
    isOn,
    brightness,
    restoreBrightness:
      isOn && !isDragging ? brightness : output.restoreBrightness,
  };
};

/** Applies a recorded state, from a scene or from before All off. */
export const applyState = (output, state) =>
  state.isOn
    ? applyBrightness(output, state.brightness)
    : applyPower(output, false);

/** Applies the state that a poll read. Returns `output` if nothing changed. */
export const applyReportedState = (output, state) => {
  const isOn = getLevel(state) > 0;
  const {brightness} = state;
  if (isOn === output.isOn && brightness === output.brightness) {
    return output;
  }
  return {
    isOn,
    brightness,
    restoreBrightness: brightness > 0 ? brightness : output.restoreBrightness,
  };
};
