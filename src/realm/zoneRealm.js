import {deleteAutoSetting} from './autoSettingRealm';
import {updateLight} from './lightRealm';
import {deleteTargetSchedules} from './scheduleRealm';

export const putZone = (transaction, {id, name}) =>
  transaction.putRecord('zones', {
    id,
    name,
    createdAt: transaction.getSnapshot().zones[id]?.createdAt ?? Date.now(),
  });

/** The members become ungrouped. */
export const deleteZone = (transaction, id) => {
  Object.values(transaction.getSnapshot().lights)
    .filter(light => light.zoneId === id)
    .forEach(light => updateLight(transaction, light.id, {zoneId: null}));
  deleteTargetSchedules(transaction, id);
  deleteAutoSetting(transaction, id);
  transaction.deleteRecords('zones', 'id == $0', id);
};
