import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';

export const MODES = ['manual', 'schedule', 'auto'];

/** Returns the mode that the saved settings put a light in. */
export const getDesiredMode = ({autoSetting, entries, isPaused}) => {
  if (autoSetting?.enabled) {
    return 'auto';
  }
  const hasActiveEntry = !isPaused && entries.some(entry => entry.enabled);
  return hasActiveEntry ? 'schedule' : 'manual';
};

/** The desired mode while an edit is on its way, then the light's own report. */
export const getDisplayedMode = (plan, reportedMode) =>
  plan.syncState === 'synced' && reportedMode ? reportedMode : plan.mode;

export const getMostCommonMode = modes => {
  const counts = countBy(modes);
  return maxBy(MODES, mode => counts[mode] ?? 0);
};
