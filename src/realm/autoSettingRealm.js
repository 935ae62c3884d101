import {getAutoValues} from '../domain/autoSettings';

export const putAutoSetting = (transaction, {targetType, targetId}, values) =>
  transaction.putRecord('autoSettings', {
    ...getAutoValues(values),
    targetType,
    targetId,
    syncState: 'pending',
  });

export const setAutoSyncState = (transaction, targetId, syncState) =>
  transaction.putRecord('autoSettings', {targetId, syncState});

export const deleteAutoSetting = (transaction, targetId) =>
  transaction.deleteRecords('autoSettings', 'targetId == $0', targetId);
