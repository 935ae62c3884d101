import {getTargetSyncState} from '../../domain/home';
import {setAutoSyncState} from '../../realm/autoSettingRealm';
import {runTransaction} from '../../realm/records';
import {setScheduleSyncState} from '../../realm/scheduleRealm';
import {getHome} from '../selectors';
import {noticeRaised} from '../slices/noticeSlice';
import {snapshotChanged} from '../slices/savedSlice';

const STORAGE_ERROR = {
  field: 'storage',
  message: 'Couldn’t save. Check that your phone has free space and try again.',
};

/** Keeps each stored `syncState` equal to the one that the plans derive. */
const updateSyncStates = transaction => {
  const home = getHome(transaction.getSnapshot());
  for (const entry of Object.values(home.saved.schedules)) {
    const syncState = getTargetSyncState(home, entry.targetId, {entry});
    if (syncState !== entry.syncState) {
      setScheduleSyncState(transaction, entry.id, syncState);
    }
  }
  for (const setting of Object.values(home.saved.autoSettings)) {
    const {targetId} = setting;
    const syncState = getTargetSyncState(home, targetId, {resource: 'auto'});
    if (syncState !== setting.syncState) {
      setAutoSyncState(transaction, targetId, syncState);
    }
  }
};

const differsOnlyInSyncRecords = (snapshot, otherSnapshot) =>
  Object.keys(snapshot).every(
    name => name === 'syncRecords' || snapshot[name] === otherSnapshot[name],
  );

/**
 * Runs `applyChanges(transaction)` in one Realm transaction and copies the
 * result into the store. Returns null, or STORAGE_ERROR with nothing changed.
 */
export const commitChanges =
  (applyChanges, {isSilent = false} = {}) =>
  (dispatch, getState, {realm}) => {
    const {saved} = getState();
    let snapshot;
    let isSyncProgress;
    try {
      snapshot = runTransaction(realm, saved, transaction => {
        applyChanges(transaction);
        isSyncProgress = differsOnlyInSyncRecords(
          saved,
          transaction.getSnapshot(),
        );
        updateSyncStates(transaction);
      });
    } catch (error) {
      console.error(`The Realm transaction failed: ${error.message}`);
      if (!isSilent) {
        dispatch(noticeRaised(STORAGE_ERROR.message));
      }
      return STORAGE_ERROR;
    }
    // Each member of a zone acknowledges a push; one render covers them all.
    dispatch(snapshotChanged(snapshot, {isBatched: isSyncProgress}));
    return null;
  };
