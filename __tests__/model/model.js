// The owner's data and the rules that change it. This file shares no code with
// src/, so that a defect in the app's rules is not mirrored here.
//
// A light's key is its deviceId and a zone's key is its id. An edit changes
// `model` in place, or returns REJECTED.

export const REJECTED = 'rejected';

const MAX_ENTRY_COUNT = 7;
const MINUTES_PER_DAY = 1440;
const MINUTES_PER_WEEK = 10080;
const DEFAULT_AUTO = {
  enabled: false,
  sensitivity: 'medium',
  durationLimited: false,
  durationHours: 4,
};

export const createModel = () => ({lights: {}, zones: {}, scenes: {}});

export const getTarget = (model, key) => model.lights[key] ?? model.zones[key];

const getMembers = (model, key) =>
  Object.values(model.lights).filter(
    light => light.key === key || light.zoneKey === key,
  );

/** Returns the zone if its entries override the light's, otherwise the target. */
export const getScheduleOwner = (model, key) => {
  const zone = model.zones[getTarget(model, key).zoneKey];
  return zone?.entries.length > 0 ? zone : getTarget(model, key);
};

/** Returns what the light `key` must hold, in the firmware's form. */
export const getExpectedSettings = (model, key) => {
  const light = model.lights[key];
  const auto = light.auto ?? DEFAULT_AUTO;
  return {
    schedules: getScheduleOwner(model, key).entries.map(entry => ({
      days: entry.days,
      start: entry.startMinute,
      end: entry.endMinute,
      brightness: entry.brightness,
      enabled: entry.enabled && !light.isPaused,
    })),
    auto: {
      enabled: auto.enabled,
      sensitivity: auto.sensitivity,
      durationMinutes: auto.durationLimited ? auto.durationHours * 60 : null,
    },
  };
};

const isNameTaken = (records, {key, name}) =>
  Object.values(records).some(
    record =>
      record.key !== key && record.name.toLowerCase() === name.toLowerCase(),
  );

const getStarts = ({days, startMinute}) =>
  [0, 1, 2, 3, 4, 5, 6]
    .filter(dayIndex => Math.floor(days / 2 ** dayIndex) % 2 === 1)
    .map(dayIndex => dayIndex * MINUTES_PER_DAY + startMinute);

const getDuration = ({startMinute, endMinute}) =>
  (endMinute - startMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;

const isStartingWithin = (entry, other) =>
  getStarts(entry).some(start =>
    getStarts(other).some(
      otherStart =>
        (start - otherStart + MINUTES_PER_WEEK) % MINUTES_PER_WEEK <
        getDuration(other),
    ),
  );

const isValidList = entries =>
  entries.length <= MAX_ENTRY_COUNT &&
  entries.every(
    entry =>
      entry.days > 0 &&
      getDuration(entry) > 0 &&
      !entries.some(other => other !== entry && isStartingWithin(entry, other)),
  );

export const setEntries = (model, key, entries, {isResuming = false} = {}) => {
  if (!isValidList(entries)) {
    return REJECTED;
  }
  getTarget(model, key).entries = entries;
  if (isResuming) {
    getMembers(model, key).forEach(light => (light.isPaused = false));
  }
};

export const setAuto = (model, key, auto) => {
  for (const light of getMembers(model, key)) {
    if (light.auto?.enabled && !auto.enabled) {
      light.isPaused = false;
    }
    light.auto = auto;
  }
  getTarget(model, key).auto = auto;
};

export const setMode = (model, key, mode) => {
  const target = getTarget(model, key);
  const members = getMembers(model, key);
  if (mode === 'auto') {
    if (members.some(light => !light.auto?.enabled)) {
      setAuto(model, key, {...(target.auto ?? DEFAULT_AUTO), enabled: true});
    }
    return;
  }
  for (const record of [target, ...members]) {
    record.auto &&= {...record.auto, enabled: false};
  }
  members.forEach(light => (light.isPaused = mode === 'manual'));
};

/** A joining light takes the mode of a zone that has settings. */
export const moveLights = (model, lightKeys, zoneKey) => {
  const zone = model.zones[zoneKey];
  const members = zone ? getMembers(model, zoneKey) : [];
  const isPaused = members.length > 0 && members.every(light => light.isPaused);
  for (const light of lightKeys.map(key => model.lights[key])) {
    if (light.zoneKey !== zoneKey) {
      light.zoneKey = zoneKey;
      light.auto = zone?.auto?.enabled ? zone.auto : light.auto;
      light.isPaused = zone?.entries.length > 0 ? isPaused : light.isPaused;
    }
  }
};

export const saveZone = (model, {key, name, lightKeys}) => {
  if (isNameTaken(model.zones, {key, name})) {
    return REJECTED;
  }
  model.zones[key] = {key, entries: [], auto: null, ...model.zones[key], name};
  moveLights(model, lightKeys, key);
  getMembers(model, key)
    .filter(light => !lightKeys.includes(light.key))
    .forEach(light => (light.zoneKey = null));
};

export const removeZone = (model, key) => {
  getMembers(model, key).forEach(light => (light.zoneKey = null));
  delete model.zones[key];
};

export const renameLight = (model, key, name) => {
  if (isNameTaken(model.lights, {key, name})) {
    return REJECTED;
  }
  model.lights[key].name = name;
};

export const addLight = (model, {key, name, zoneKey}) => {
  model.lights[key] = {
    key,
    name,
    zoneKey: null,
    isPaused: false,
    entries: [],
    auto: null,
  };
  moveLights(model, [key], zoneKey);
  return renameLight(model, key, name);
};

export const removeLight = (model, key) => {
  delete model.lights[key];
  Object.values(model.scenes).forEach(scene => delete scene.levels[key]);
};

/** `levels` maps each light's key to its brightness. */
export const saveScene = (model, scene) => {
  if (isNameTaken(model.scenes, scene) || !Object.keys(scene.levels).length) {
    return REJECTED;
  }
  model.scenes[scene.key] = scene;
};
