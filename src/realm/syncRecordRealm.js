import {getSyncRecordId, RESOURCES} from '../domain/sync';

/** Without `payloads`, the light's content is unknown and a push is due. */
export const putSyncRecord = (transaction, {lightId, resource}, payloads) =>
  transaction.putRecord('syncRecords', {
    id: getSyncRecordId(lightId, resource),
    lightId,
    resource,
    acknowledgedPayload: null,
    refusedPayload: null,
    ...payloads,
  });

export const resetSyncRecords = (transaction, lightId) =>
  RESOURCES.forEach(resource =>
    putSyncRecord(transaction, {lightId, resource}),
  );

export const deleteSyncRecords = (transaction, lightId) =>
  transaction.deleteRecords('syncRecords', 'lightId == $0', lightId);
