// Timestamps are epoch milliseconds. Enumerations are strings.

const LightSchema = {
  name: 'Light',
  primaryKey: 'id',
  properties: {
    id: 'string',
    deviceId: 'string',
    mac: 'string',
    name: 'string',
    zoneId: 'string?',
    ipAddress: 'string?',
    ssid: 'string?',
    firmware: 'string?',
    isOn: 'bool',
    brightness: 'int',
    // The level that switching on restores: 1-100.
    restoreBrightness: 'int',
    mode: 'string',
    // True in manual mode: the entries are sent to the light as disabled.
    areSchedulesPaused: 'bool',
    connection: 'string',
    lastSeenAt: 'int?',
    createdAt: 'int',
  },
};

const ZoneSchema = {
  name: 'Zone',
  primaryKey: 'id',
  properties: {id: 'string', name: 'string', createdAt: 'int'},
};

const ScheduleSchema = {
  name: 'Schedule',
  primaryKey: 'id',
  properties: {
    id: 'string',
    targetType: 'string',
    targetId: 'string',
    // Creation order among the entries of one target.
    sortIndex: 'int',
    days: 'int',
    startMinute: 'int',
    endMinute: 'int',
    brightness: 'int',
    enabled: 'bool',
    syncState: 'string',
    updatedAt: 'int',
  },
};

const AutoSettingSchema = {
  name: 'AutoSetting',
  primaryKey: 'targetId',
  properties: {
    targetId: 'string',
    targetType: 'string',
    enabled: 'bool',
    sensitivity: 'string',
    durationLimited: 'bool',
    durationHours: 'int',
    syncState: 'string',
  },
};

// One record per light and resource ('schedules' or 'auto'). Payloads are JSON.
const SyncRecordSchema = {
  name: 'SyncRecord',
  primaryKey: 'id',
  properties: {
    id: 'string',
    lightId: 'string',
    resource: 'string',
    // Null while the light's content is unknown.
    acknowledgedPayload: 'string?',
    refusedPayload: 'string?',
  },
};

const SceneStateSchema = {
  name: 'SceneState',
  embedded: true,
  properties: {lightId: 'string', isOn: 'bool', brightness: 'int'},
};

const SceneSchema = {
  name: 'Scene',
  primaryKey: 'id',
  properties: {
    id: 'string',
    name: 'string',
    icon: 'string',
    states: 'SceneState[]',
    createdAt: 'int',
  },
};

// The top-level schemas, by their name in the store.
export const COLLECTIONS = {
  lights: LightSchema,
  zones: ZoneSchema,
  schedules: ScheduleSchema,
  autoSettings: AutoSettingSchema,
  syncRecords: SyncRecordSchema,
  scenes: SceneSchema,
};

export const REALM_CONFIG = {
  schemaVersion: 1,
  schema: [...Object.values(COLLECTIONS), SceneStateSchema],
};
