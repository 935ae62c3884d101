import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import {getAutoValues} from './autoSettings';
import {getDesiredMode} from './modes';
import {toAutoPayload, toSchedulesPayload} from './payloads';
import {
  combineSyncStates,
  getPlanSyncState,
  getResourceSyncState,
  getSyncRecordId,
} from './sync';

// A target is a light or a zone. Both have UUIDs, so `targetId` identifies one.

const EMPTY_LIST = Object.freeze([]);

// An unchanged collection yields the same lists, so their views do not render.
const memoizeByCollection = deriveValue => {
  const getValue = memoize(deriveValue);
  getValue.cache = new WeakMap();
  return getValue;
};

const sortByCreation = memoizeByCollection(recordsById =>
  sortBy(Object.values(recordsById), ['createdAt', 'name']),
);

const groupEntriesByTarget = memoizeByCollection(entriesById =>
  groupBy(sortBy(Object.values(entriesById), ['sortIndex', 'id']), 'targetId'),
);

/** A plan is what one light should hold, and how far it is from holding it. */
const buildPlan = (light, saved, entriesByTargetId) => {
  // A zone with at least one entry overrides the entries of its members.
  const scheduleTargetId = entriesByTargetId[light.zoneId]
    ? light.zoneId
    : light.id;
  const entries = entriesByTargetId[scheduleTargetId] ?? EMPTY_LIST;
  const autoSetting = saved.autoSettings[light.id];
  const isPaused = light.areSchedulesPaused;

  const buildResource = (name, body, isConfigured) => {
    const payload = JSON.stringify(body);
    const record = saved.syncRecords[getSyncRecordId(light.id, name)];
    const syncState = getResourceSyncState({payload, record, isConfigured});
    return {payload, record, syncState};
  };
  const schedules = buildResource(
    'schedules',
    toSchedulesPayload(entries, isPaused),
    entries.length > 0,
  );
  const auto = buildResource(
    'auto',
    toAutoPayload(getAutoValues(autoSetting)),
    autoSetting !== undefined,
  );

  return {
    light,
    scheduleTargetId,
    mode: getDesiredMode({autoSetting, entries, isPaused}),
    resources: {schedules, auto},
    syncState: combineSyncStates([schedules.syncState, auto.syncState]),
  };
};

/** Derives the sorted lists, the indexes and the plans from the saved records. */
export const buildHome = saved => {
  const lights = sortByCreation(saved.lights);
  const entriesByTargetId = groupEntriesByTarget(saved.schedules);
  return {
    saved,
    lights,
    zones: sortByCreation(saved.zones),
    scenes: sortByCreation(saved.scenes),
    lightsByZoneId: groupBy(lights, 'zoneId'),
    entriesByTargetId,
    plans: Object.fromEntries(
      lights.map(light => [
        light.id,
        buildPlan(light, saved, entriesByTargetId),
      ]),
    ),
  };
};

export const getTarget = ({saved}, targetId) =>
  saved.lights[targetId] ?? saved.zones[targetId];

export const getTargetType = ({saved}, targetId) =>
  targetId in saved.zones ? 'zone' : 'light';

/** Returns the light itself, or the members of the zone. */
export const getTargetLights = (home, targetId) => {
  const light = home.saved.lights[targetId];
  return light ? [light] : (home.lightsByZoneId[targetId] ?? EMPTY_LIST);
};

export const getOwnEntries = (home, targetId) =>
  home.entriesByTargetId[targetId] ?? EMPTY_LIST;

/** Returns the id of the target whose entries apply to `targetId`. */
export const getScheduleTargetId = (home, targetId) =>
  home.plans[targetId]?.scheduleTargetId ?? targetId;

export const getAppliedEntries = (home, targetId) =>
  getOwnEntries(home, getScheduleTargetId(home, targetId));

/**
 * True if the light's schedules are paused once it has moved to `zoneId`. It
 * runs the entries of a zone unless every member has them paused.
 */
export const isPausedInZone = (home, lightId, zoneId) => {
  if (getOwnEntries(home, zoneId).length === 0) {
    return home.saved.lights[lightId]?.areSchedulesPaused ?? false;
  }
  const members = getTargetLights(home, zoneId);
  return members.length > 0 && members.every(light => light.areSchedulesPaused);
};

/** True if schedule mode would run an entry on some light of the target. */
export const hasEnabledEntry = (home, targetId) =>
  getTargetLights(home, targetId).some(light =>
    getAppliedEntries(home, light.id).some(entry => entry.enabled),
  );

/** Combines the target's lights. `part` is that of `getPlanSyncState`. */
export const getTargetSyncState = (home, targetId, part) =>
  combineSyncStates(
    getTargetLights(home, targetId).map(light =>
      getPlanSyncState(home.plans[light.id], part),
    ),
  );
