import pick from 'lodash/pick';

const ENTRY_PROPERTIES = [
  'id',
  'targetType',
  'targetId',
  'sortIndex',
  'days',
  'startMinute',
  'endMinute',
  'brightness',
  'enabled',
];

export const putSchedule = (transaction, entry) =>
  transaction.putRecord('schedules', {
    ...pick(entry, ENTRY_PROPERTIES),
    syncState: 'pending',
    updatedAt: Date.now(),
  });

export const setScheduleSyncState = (transaction, id, syncState) =>
  transaction.putRecord('schedules', {id, syncState});

export const deleteSchedule = (transaction, id) =>
  transaction.deleteRecords('schedules', 'id == $0', id);

export const deleteTargetSchedules = (transaction, targetId) =>
  transaction.deleteRecords('schedules', 'targetId == $0', targetId);
