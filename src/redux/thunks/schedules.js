import {v4 as createUuid} from 'uuid';
import {
  getAppliedEntries,
  getOwnEntries,
  getTarget,
  getTargetLights,
  getTargetType,
} from '../../domain/home';
import {
  createQuickSetupEntries,
  validateEntry,
  validateQuickSetup,
} from '../../domain/schedules';
import {updateLight} from '../../realm/lightRealm';
import {
  deleteSchedule,
  deleteTargetSchedules,
  putSchedule,
} from '../../realm/scheduleRealm';
import {selectHome} from '../selectors';
import {saveEdit} from './sync';

// Each thunk returns null or {field, message}.

const TARGET_REMOVED_ERROR = {
  field: 'list',
  message: 'This light or zone has been removed.',
};

const resumeSchedules = (transaction, home, targetId) =>
  getTargetLights(home, targetId)
    .filter(light => light.areSchedulesPaused)
    .forEach(light =>
      updateLight(transaction, light.id, {areSchedulesPaused: false}),
    );

const replaceEntries = (transaction, home, {targetId, entries}) => {
  const targetType = getTargetType(home, targetId);
  deleteTargetSchedules(transaction, targetId);
  entries.forEach((entry, sortIndex) => {
    const id = createUuid();
    putSchedule(transaction, {...entry, id, targetType, targetId, sortIndex});
  });
  if (entries.some(entry => entry.enabled)) {
    resumeSchedules(transaction, home, targetId);
  }
};

// The timestamp also exceeds the index of a deleted entry that Undo may restore.
const getNextSortIndex = entries =>
  Math.max(Date.now(), ...entries.map(entry => entry.sortIndex + 1));

const storeEntry =
  (entry, {isResuming}) =>
  (dispatch, getState) => {
    const home = selectHome(getState());
    const {targetId} = entry;
    const entries = getOwnEntries(home, targetId);
    const error = getTarget(home, targetId)
      ? validateEntry(entry, entries)
      : TARGET_REMOVED_ERROR;
    if (error) {
      return error;
    }
    const sortIndex =
      home.saved.schedules[entry.id]?.sortIndex ??
      entry.sortIndex ??
      getNextSortIndex(entries);
    const targetType = getTargetType(home, targetId);
    return dispatch(
      saveEdit(transaction => {
        putSchedule(transaction, {...entry, targetType, sortIndex});
        if (isResuming) {
          resumeSchedules(transaction, home, targetId);
        }
      }),
    );
  };

/** Creates or updates the entry `entry.id` of the target `entry.targetId`. */
export const saveSchedule = entry =>
  storeEntry(entry, {isResuming: entry.enabled});

export const removeSchedule = id =>
  saveEdit(transaction => deleteSchedule(transaction, id));

/** Undoes `removeSchedule`, at the entry's former position in the list. */
export const restoreSchedule = entry => storeEntry(entry, {isResuming: false});

export const applyQuickSetup = (targetId, values) => (dispatch, getState) => {
  const home = selectHome(getState());
  const entries = createQuickSetupEntries(values);
  return (
    validateQuickSetup(values) ??
    dispatch(
      saveEdit(transaction =>
        replaceEntries(transaction, home, {targetId, entries}),
      ),
    )
  );
};

/** Replaces the entries of each of `targetIds` with those of `sourceId`. */
export const copySchedules = (sourceId, targetIds) => (dispatch, getState) => {
  const home = selectHome(getState());
  const entries = getAppliedEntries(home, sourceId);
  return dispatch(
    saveEdit(transaction =>
      targetIds.forEach(targetId =>
        replaceEntries(transaction, home, {targetId, entries}),
      ),
    ),
  );
};
