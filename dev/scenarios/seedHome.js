import {v4 as createUuid} from 'uuid';
import {toAutoPayload, toSchedulesPayload} from '../../src/domain/payloads';
import {MS_PER_MINUTE} from '../simulator/clock';
import {FIRMWARE_VERSION} from '../simulator/firmware';
import {DAYS} from './days';

const DEFAULT_ENTRY = {
  days: DAYS.monday,
  startMinute: 18 * 60,
  endMinute: 22 * 60,
  brightness: 80,
  enabled: true,
};

const DEFAULT_AUTO_SETTING = {
  enabled: true,
  sensitivity: 'medium',
  durationLimited: false,
  durationHours: 4,
};

const DEFAULT_BRIGHTNESS = 60;
const NEW_DEVICE_RSSI_VALUES = [-48, -71, -86];
const HOME_AGE_MS = 24 * 60 * MS_PER_MINUTE;

const getByName = (recordsByName, name) => {
  if (!recordsByName[name]) {
    throw new Error(`The home description has no record with name=${name}`);
  }
  return recordsByName[name];
};

const toSettings = ({schedules = [], auto}) => ({
  entries: schedules.map(entry => ({...DEFAULT_ENTRY, ...entry})),
  autoSetting: auto ? {...DEFAULT_AUTO_SETTING, ...auto} : null,
});

const writeSettings = (realm, target, {entries, autoSetting}) => {
  entries.forEach((entry, sortIndex) =>
    realm.create('Schedule', {
      id: createUuid(),
      sortIndex,
      syncState: 'synced',
      updatedAt: Date.now(),
      ...target,
      ...entry,
    }),
  );
  if (autoSetting) {
    realm.create('AutoSetting', {
      syncState: 'synced',
      ...target,
      ...autoSetting,
    });
  }
};

const getConnection = device => {
  if (device.isOnWifi) {
    return 'wifi';
  }
  return device.isBleReachable ? 'ble' : 'offline';
};

const seedZone = (realm, description, createdAt) => {
  const id = createUuid();
  const settings = toSettings(description);
  realm.create('Zone', {id, name: description.name, createdAt});
  writeSettings(realm, {targetType: 'zone', targetId: id}, settings);
  return {id, ...settings};
};

const seedLight = (simulator, realm, description, zone, createdAt) => {
  const {
    name,
    on = false,
    brightness = DEFAULT_BRIGHTNESS,
    areSchedulesPaused = false,
    lastSeenMinutesAgo = 0,
    lastSeenAt = Date.now() - lastSeenMinutesAgo * MS_PER_MINUTE,
    device: deviceOverrides,
    record: recordOverrides,
  } = description;
  const id = createUuid();
  const ownSettings = toSettings(description);
  const autoSetting = ownSettings.autoSetting ?? zone?.autoSetting;
  const entries = zone?.entries.length ? zone.entries : ownSettings.entries;
  const payloads = {
    ...(entries.length > 0 && {
      schedules: toSchedulesPayload(entries, areSchedulesPaused),
    }),
    ...(autoSetting && {auto: toAutoPayload(autoSetting)}),
  };

  const {ssid} = simulator.getAccessPoint();
  const deviceId = simulator.addDevice({
    ssid,
    on,
    brightness,
    ...payloads,
    ...deviceOverrides,
  });
  const device = simulator.getDevice(deviceId);

  realm.create('Light', {
    id,
    deviceId,
    mac: deviceId,
    name,
    zoneId: zone?.id ?? null,
    ipAddress: device.ipAddress,
    ssid,
    firmware: FIRMWARE_VERSION,
    isOn: on,
    brightness,
    restoreBrightness: brightness || DEFAULT_BRIGHTNESS,
    mode: device.mode,
    areSchedulesPaused,
    connection: getConnection(device),
    lastSeenAt,
    createdAt,
    ...recordOverrides,
  });
  writeSettings(
    realm,
    {targetType: 'light', targetId: id},
    {entries: ownSettings.entries, autoSetting},
  );
  Object.entries(payloads).forEach(([resource, payload]) =>
    realm.create('SyncRecord', {
      id: `${id}:${resource}`,
      lightId: id,
      resource,
      acknowledgedPayload: JSON.stringify(payload),
      refusedPayload: null,
    }),
  );
  return {id, deviceId};
};

const seedScene = (realm, description, lightsByName, createdAt) => {
  const {name, icon = 'lightbulb', states = {}} = description;
  const id = createUuid();
  realm.create('Scene', {
    id,
    name,
    icon,
    createdAt,
    states: Object.entries(states).map(([lightName, state]) => ({
      lightId: getByName(lightsByName, lightName).id,
      isOn: state.on ?? state.isOn ?? true,
      brightness: state.brightness ?? DEFAULT_BRIGHTNESS,
    })),
  });
  return {id};
};

/**
 * Writes `home` to `realm`, already synced, and adds its lights to `simulator`.
 * Every field is optional:
 *
 *   zones:  [{name, schedules, auto}]
 *   lights: [{name, zone, on, brightness, schedules, auto, areSchedulesPaused,
 *             lastSeenAt or lastSeenMinutesAgo,
 *             device: fields of `addDevice`, record: fields of the Realm Light}]
 *   scenes: [{name, icon, states: {[light name]: {on, brightness}}}]
 *   newDeviceCount: the number of unprovisioned lights
 *
 * `schedules` holds overrides of DEFAULT_ENTRY, and `auto` overrides of
 * DEFAULT_AUTO_SETTING.
 */
export const seedHome = (simulator, realm, home = {}) => {
  const {zones = [], lights = [], scenes = [], newDeviceCount = 0} = home;
  const firstCreatedAt = Date.now() - HOME_AGE_MS;

  const seedByName = (descriptions, defaultName, seedRecord) =>
    Object.fromEntries(
      descriptions.map((description, index) => {
        const name = description.name ?? `${defaultName} ${index + 1}`;
        return [
          name,
          seedRecord({...description, name}, firstCreatedAt + index),
        ];
      }),
    );

  if (lights.length > 0) {
    simulator.updatePhone({
      bluetoothPermission: 'granted',
      locationPermission: 'granted',
    });
  }

  return realm.write(() => {
    const zonesByName = seedByName(zones, 'Zone', (zone, createdAt) =>
      seedZone(realm, zone, createdAt),
    );
    const lightsByName = seedByName(lights, 'Light', (light, createdAt) => {
      const zone = light.zone ? getByName(zonesByName, light.zone) : null;
      return seedLight(simulator, realm, light, zone, createdAt);
    });
    return {
      lights: lightsByName,
      zones: Object.fromEntries(
        Object.entries(zonesByName).map(([name, {id}]) => [name, {id}]),
      ),
      scenes: seedByName(scenes, 'Scene', (scene, createdAt) =>
        seedScene(realm, scene, lightsByName, createdAt),
      ),
      newDeviceIds: Array.from({length: newDeviceCount}, (_, index) =>
        simulator.addDevice({
          rssi: NEW_DEVICE_RSSI_VALUES[index % NEW_DEVICE_RSSI_VALUES.length],
        }),
      ),
    };
  });
};
