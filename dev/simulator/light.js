import {createController} from './controller';
import {createFirmware} from './firmware';
import {assertKnownFields} from './patches';
import {createWifiClient} from './wifiClient';

const DEFAULT_FAULTS = {
  isWifiReachable: true,
  isBleReachable: true,
  latencyMs: 20,
  bleLatencyMs: 20,
  httpStatus: null,
  responseBody: null,
  // A request or write is applied but never answered.
  isReplyLost: false,
  isBleWriteRefused: false,
  // The number of following connections that fail with GATT 133.
  connectFailureCount: 0,
  joinDelayMs: 1500,
  // Replaces the join and its notification: raw text, or 'silent' for none.
  joinResponse: null,
  rssi: -48,
};

const FAULT_FIELDS = Object.keys(DEFAULT_FAULTS);
const STATE_FIELDS = [
  'on',
  'brightness',
  'ambient',
  'schedules',
  'auto',
  'ipAddress',
  'ssid',
];

/** Derives a unique MAC address and advertised name from `deviceIndex`. */
export const createIdentity = deviceIndex => {
  // An odd stride visits every 16-bit value once.
  const suffix = ((0x4f2a + deviceIndex * 0x4297) % 0x10000)
    .toString(16)
    .toUpperCase()
    .padStart(4, '0');
  return {
    deviceId: `D4:5C:11:0E:${suffix.slice(0, 2)}:${suffix.slice(2)}`,
    advertisedName: `LED-${suffix}`,
  };
};

export const createLight = ({
  deviceId,
  advertisedName,
  clock,
  accessPoint,
  onRequest,
  onChange,
}) => {
  const faults = {...DEFAULT_FAULTS};
  const controller = createController(clock);
  const wifiClient = createWifiClient({
    deviceId,
    faults,
    accessPoint,
    onChange,
  });
  const firmware = createFirmware({controller, wifiClient, faults, onRequest});

  // In order of application: the output is last, so it acts as a manual change.
  const stateSetters = {
    ipAddress: wifiClient.setAddress,
    ssid: ssid =>
      wifiClient.setCredentials(
        ssid === null ? null : {...accessPoint.getCredentials(), ssid},
      ),
    ambient: controller.setAmbient,
    schedules: controller.setSchedules,
    auto: controller.setAuto,
  };

  return {
    deviceId,
    advertisedName,
    faults,
    controller,
    wifiClient,
    firmware,
    applyPatch: patch => {
      assertKnownFields(patch, [...STATE_FIELDS, ...FAULT_FIELDS]);
      FAULT_FIELDS.filter(name => name in patch).forEach(name => {
        faults[name] = patch[name] ?? DEFAULT_FAULTS[name];
      });
      Object.entries(stateSetters)
        .filter(([name]) => patch[name] !== undefined)
        .forEach(([name, setValue]) => setValue(patch[name]));
      controller.setOutput(patch);
    },
    getSnapshot: () => ({
      deviceId,
      advertisedName,
      ipAddress: wifiClient.getAddress(),
      ssid: wifiClient.getSsid(),
      isOnWifi: wifiClient.checkIsOnWifi(),
      ...controller.getState(),
      ...faults,
    }),
  };
};
