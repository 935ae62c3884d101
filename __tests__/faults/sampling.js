import {getSlider} from '../support/actions';
import {advanceTime} from '../support/app';

const SAMPLE_INTERVAL_MS = 50;

export const getSliderValue = () => getSlider().props['aria-valuenow'];

/** Advances the time, and returns the distinct results of `getValue` in order. */
export const recordValues = async (getValue, durationMs) => {
  const values = [getValue()];
  for (let timeMs = 0; timeMs < durationMs; timeMs += SAMPLE_INTERVAL_MS) {
    await advanceTime(SAMPLE_INTERVAL_MS);
    const value = getValue();
    if (value !== values.at(-1)) {
      values.push(value);
    }
  }
  return values;
};

/** Advances the time until the next poll has reached a light. */
export const waitForPoll = async ({simulator}) => {
  simulator.clearRequests();
  while (simulator.getRequests().length === 0) {
    await advanceTime(SAMPLE_INTERVAL_MS);
  }
};
