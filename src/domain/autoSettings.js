import pick from 'lodash/pick';

export const MIN_DURATION_HOURS = 1;
export const MAX_DURATION_HOURS = 12;

export const DEFAULT_AUTO_SETTING = {
  enabled: false,
  sensitivity: 'medium',
  durationLimited: false,
  durationHours: 4,
};

/** Returns the owner's choices in `setting`, or the defaults if it is absent. */
export const getAutoValues = setting =>
  pick(setting ?? DEFAULT_AUTO_SETTING, Object.keys(DEFAULT_AUTO_SETTING));
