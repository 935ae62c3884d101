import {DEFAULT_BRIGHTNESS} from '../domain/brightness';
import {deleteAutoSetting} from './autoSettingRealm';
import {removeLightFromScenes} from './sceneRealm';
import {deleteTargetSchedules} from './scheduleRealm';
import {deleteSyncRecords} from './syncRecordRealm';

// Android identifies a Bluetooth device by its address, iOS by a UUID.
const MAC_PATTERN = /^([0-9a-f]{2}:){5}[0-9a-f]{2}$/i;

export const createLight = (transaction, {id, deviceId, name, ssid}) =>
  transaction.putRecord('lights', {
    id,
    deviceId,
    mac: MAC_PATTERN.test(deviceId) ? deviceId : '',
    name,
    ssid,
    isOn: false,
    brightness: 0,
    restoreBrightness: DEFAULT_BRIGHTNESS,
    mode: 'manual',
    areSchedulesPaused: false,
    connection: 'wifi',
    lastSeenAt: Date.now(),
    createdAt: Date.now(),
  });

export const updateLight = (transaction, id, values) =>
  transaction.putRecord('lights', {...values, id});

/** Gives `ipAddress` to the light with `deviceId`, and clears it on others. */
export const assignAddress = (transaction, {deviceId, ipAddress}) => {
  for (const light of Object.values(transaction.getSnapshot().lights)) {
    if (light.deviceId === deviceId) {
      updateLight(transaction, light.id, {ipAddress});
    } else if (light.ipAddress === ipAddress) {
      updateLight(transaction, light.id, {ipAddress: null});
    }
  }
};

export const deleteLight = (transaction, id) => {
  deleteTargetSchedules(transaction, id);
  deleteAutoSetting(transaction, id);
  deleteSyncRecords(transaction, id);
  removeLightFromScenes(transaction, id);
  transaction.deleteRecords('lights', 'id == $0', id);
};
