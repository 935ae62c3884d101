import isEqual from 'lodash/isEqual';
import {MS_PER_MINUTE} from './clock';
import {
  findActiveInterval,
  hasBoundaryBetween,
  toIntervals,
} from './weekSchedule';

/** An ambient reading below the threshold of the sensitivity is dark. */
const DARK_THRESHOLDS = {low: 50, medium: 150, high: 400};

export const DEFAULT_AUTO = {
  enabled: false,
  sensitivity: 'medium',
  durationMinutes: null,
};

/**
 * The part of the firmware that decides a light's output. It holds no timer:
 * each call first applies what happened on `clock` since the previous call.
 */
export const createController = clock => {
  let on = false;
  let brightness = 60;
  let restoreBrightness = brightness;
  let ambient = 312;
  let schedules = [];
  let intervals = [];
  let auto = DEFAULT_AUTO;
  let autoOffAtMs = Infinity;
  let evaluatedMinute = clock.getWallMinute();

  const setOutput = output => {
    brightness = output.brightness ?? brightness;
    restoreBrightness = brightness || restoreBrightness;
    on = (output.on ?? on) && brightness > 0;
  };

  const getMode = () => {
    if (auto.enabled) {
      return 'auto';
    }
    return intervals.length > 0 ? 'schedule' : 'manual';
  };

  const getActiveInterval = () =>
    auto.enabled ? undefined : findActiveInterval(intervals, evaluatedMinute);

  const applySchedule = () => {
    if (getMode() === 'schedule') {
      const interval = getActiveInterval();
      setOutput({on: Boolean(interval), brightness: interval?.brightness});
    }
  };

  // A setting that leaves no active interval keeps the output: pausing or
  // deleting a schedule does not switch the light off.
  const applyIntervalChange = previousInterval => {
    const interval = getActiveInterval();
    if (interval && !isEqual(interval, previousInterval)) {
      applySchedule();
    }
  };

  const checkIsDark = () =>
    ambient !== null && ambient < DARK_THRESHOLDS[auto.sensitivity];

  const applyAmbient = () => {
    autoOffAtMs = Infinity;
    if (!auto.enabled || ambient === null) {
      return;
    }
    setOutput({on: checkIsDark(), brightness: restoreBrightness});
    if (on && auto.durationMinutes !== null) {
      autoOffAtMs = clock.getElapsedMs() + auto.durationMinutes * MS_PER_MINUTE;
    }
  };

  const applyElapsedTime = () => {
    const previousMinute = evaluatedMinute;
    evaluatedMinute = clock.getWallMinute();
    if (hasBoundaryBetween(intervals, previousMinute, evaluatedMinute)) {
      applySchedule();
    }
    if (clock.getElapsedMs() >= autoOffAtMs) {
      autoOffAtMs = Infinity;
      setOutput({on: false});
    }
  };

  const withCurrentTime = operation => value => {
    applyElapsedTime();
    return operation(value);
  };

  return {
    getState: withCurrentTime(() => ({
      on,
      brightness,
      mode: getMode(),
      ambient,
      schedules,
      auto,
    })),
    setOutput: withCurrentTime(setOutput),
    /** Discards a manual change in schedule mode. */
    applySchedule: withCurrentTime(applySchedule),
    setSchedules: withCurrentTime(entries => {
      const previousInterval = getActiveInterval();
      schedules = entries;
      intervals = toIntervals(entries);
      applyIntervalChange(previousInterval);
    }),
    /** An enabled setting restarts the duration limit, even if unchanged. */
    setAuto: withCurrentTime(setting => {
      const previousInterval = getActiveInterval();
      auto = setting;
      applyAmbient();
      applyIntervalChange(previousInterval);
    }),
    setAmbient: withCurrentTime(reading => {
      const wasDark = checkIsDark();
      ambient = reading;
      if (checkIsDark() !== wasDark) {
        applyAmbient();
      }
    }),
  };
};
