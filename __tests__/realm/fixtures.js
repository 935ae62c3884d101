import {DEFAULT_AUTO_SETTING} from '../../src/domain/autoSettings';
import {putAutoSetting} from '../../src/realm/autoSettingRealm';
import {createLight, updateLight} from '../../src/realm/lightRealm';
import {readSnapshot, runTransaction} from '../../src/realm/records';
import {putScene} from '../../src/realm/sceneRealm';
import {putSchedule} from '../../src/realm/scheduleRealm';
import {resetSyncRecords} from '../../src/realm/syncRecordRealm';
import {putZone} from '../../src/realm/zoneRealm';
import {openTestRealm} from '../support/realm';

const LIGHT_IDS = ['desk', 'door'];

export const putSettings = (transaction, target) => {
  putSchedule(transaction, {
    ...target,
    id: `${target.targetId}-entry`,
    sortIndex: 0,
    days: 1,
    startMinute: 1080,
    endMinute: 1320,
    brightness: 80,
    enabled: true,
  });
  putAutoSetting(transaction, target, DEFAULT_AUTO_SETTING);
};

const putHome = transaction => {
  putZone(transaction, {id: 'hall', name: 'Hall'});
  putSettings(transaction, {targetType: 'zone', targetId: 'hall'});
  for (const id of LIGHT_IDS) {
    createLight(transaction, {id, deviceId: id, name: id, ssid: 'HomeNet'});
    updateLight(transaction, id, {zoneId: 'hall'});
    putSettings(transaction, {targetType: 'light', targetId: id});
    resetSyncRecords(transaction, id);
  }
  putScene(transaction, {
    id: 'evening',
    name: 'Evening',
    icon: 'lightbulb',
    states: LIGHT_IDS.map(lightId => ({lightId, isOn: true, brightness: 40})),
  });
};

/**
 * Saves the lights 'desk' and 'door' in the zone 'hall' and the scene 'evening',
 * each target with one entry and an auto setting. `commitChanges` runs a
 * transaction from `snapshot` and returns the next snapshot.
 */
export const openSavedHome = () => {
  const realm = openTestRealm();
  const snapshot = runTransaction(realm, readSnapshot(realm), putHome);
  const commitChanges = applyChanges =>
    runTransaction(realm, snapshot, applyChanges);
  return {realm, snapshot, commitChanges};
};
