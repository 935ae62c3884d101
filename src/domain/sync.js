import isEqual from 'lodash/isEqual';
import {toEntryPayload} from './payloads';

// Schedules are sent first, so that a light leaves auto mode with the new list.
export const RESOURCES = ['schedules', 'auto'];

export const getSyncRecordId = (lightId, resource) => `${lightId}:${resource}`;

/**
 * Returns 'synced', 'pending' or 'failed' for the JSON `payload` that a light
 * should hold. Without a `record` nothing was ever sent, so a resource that the
 * owner has not configured needs no push.
 */
export const getResourceSyncState = ({payload, record, isConfigured}) => {
  if (!record) {
    return isConfigured ? 'pending' : 'synced';
  }
  if (record.acknowledgedPayload === payload) {
    return 'synced';
  }
  return record.refusedPayload === payload ? 'failed' : 'pending';
};

export const combineSyncStates = syncStates =>
  ['failed', 'pending'].find(state => syncStates.includes(state)) ?? 'synced';

/** An entry that the light already holds stays synced while others change. */
const getEntrySyncState = (entry, plan) => {
  // The light's own entries wait while those of its zone apply.
  if (entry.targetId !== plan.scheduleTargetId) {
    return 'pending';
  }
  const {syncState, record} = plan.resources.schedules;
  if (syncState === 'synced' || !record?.acknowledgedPayload) {
    return syncState;
  }
  const payload = toEntryPayload(entry, plan.light.areSchedulesPaused);
  const isHeld = JSON.parse(record.acknowledgedPayload).some(heldEntry =>
    isEqual(heldEntry, payload),
  );
  return isHeld ? 'synced' : syncState;
};

/**
 * Returns the sync state of a part of a light's plan: one `entry`, one
 * `resource`, or everything if neither is given.
 */
export const getPlanSyncState = (plan, {entry, resource} = {}) => {
  if (entry) {
    return getEntrySyncState(entry, plan);
  }
  return resource ? plan.resources[resource].syncState : plan.syncState;
};
