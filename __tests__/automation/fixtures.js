import {advanceTime, launchApp} from '../support/app';

export * from '../domain/entries';

export const LIGHT_NAME = 'Desk lamp';
export const ZONE_NAME = 'Kitchen';
export const MEMBER_NAMES = ['Ceiling', 'Counter'];

// Patches for a simulated light.
export const ONLINE = {isWifiReachable: true, isBleReachable: true};
const WIFI_ONLY = {isWifiReachable: true, isBleReachable: false};
export const BLUETOOTH_ONLY = {isWifiReachable: false, isBleReachable: true};
export const OFFLINE = {isWifiReachable: false, isBleReachable: false};

export const TRANSPORTS = [
  {
    label: 'Wi-Fi',
    transport: 'wifi',
    device: WIFI_ONLY,
    refusal: {httpStatus: 500},
  },
  {
    label: 'Bluetooth',
    transport: 'ble',
    device: BLUETOOTH_ONLY,
    refusal: {isBleWriteRefused: true},
  },
];
export const NO_REFUSAL = {httpStatus: null, isBleWriteRefused: false};

// One poll interval and one request timeout.
export const POLL_MS = 7000;
// Three failed polls in a row from launch, each a request timeout.
const OFFLINE_DETECTION_MS = 6500;

/** Launches the app, and waits until the connection of each light is known. */
export const launchHome = async (home, options) => {
  const app = await launchApp(home, options);
  if (home.lights?.some(({device}) => device?.isWifiReachable === false)) {
    await advanceTime(OFFLINE_DETECTION_MS);
  }
  return app;
};

/** One ungrouped light. `light` is a description for `seedHome`. */
export const launchLight = (light, options) =>
  launchHome({lights: [{name: LIGHT_NAME, ...light}]}, options);

/** One zone with `members`, named as in MEMBER_NAMES, and `otherLights`. */
export const launchZone = ({
  members = [{}, {}],
  otherLights = [],
  ...zone
} = {}) =>
  launchHome({
    zones: [{name: ZONE_NAME, ...zone}],
    lights: [
      ...members.map((member, index) => ({
        name: MEMBER_NAMES[index],
        zone: ZONE_NAME,
        ...member,
      })),
      ...otherLights,
    ],
  });

export const getMemberValues = (app, field) =>
  MEMBER_NAMES.map(name => app.getLight(name)[field]);

export const getWritesToPath = (app, path, lightName = LIGHT_NAME) =>
  app.getWrites(lightName).filter(request => request.path === path);
