import {Linking, Platform} from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

const {ANDROID, IOS} = PERMISSIONS;
const IS_IOS = Platform.OS === 'ios';

const BLUETOOTH_PERMISSIONS = IS_IOS
  ? [IOS.BLUETOOTH]
  : [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT];

// Android ignores a request for fine location that omits coarse location.
const LOCATION_PERMISSIONS = IS_IOS
  ? [IOS.LOCATION_WHEN_IN_USE]
  : [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION];

// Most restrictive first. 'denied' can be requested again; 'blocked' cannot.
const REFUSAL_STATUSES = [RESULTS.UNAVAILABLE, RESULTS.BLOCKED, RESULTS.DENIED];

const combineStatuses = statusByPermission => {
  const statuses = Object.values(statusByPermission);
  return (
    REFUSAL_STATUSES.find(status => statuses.includes(status)) ??
    RESULTS.GRANTED
  );
};

/** On Android a check never resolves 'blocked'; only a request does. */
export const checkBluetooth = () =>
  checkMultiple(BLUETOOTH_PERMISSIONS).then(combineStatuses);

/** On iOS this also resolves 'unavailable' while Bluetooth is powered off. */
export const requestBluetooth = () =>
  requestMultiple(BLUETOOTH_PERMISSIONS).then(combineStatuses);

export const requestLocation = () =>
  requestMultiple(LOCATION_PERMISSIONS).then(combineStatuses);

export const openAppSettings = () => openSettings('application');

/** iOS has no public URL for its Bluetooth page, so it opens the app's page. */
export const openBluetoothSettings = () =>
  IS_IOS
    ? openAppSettings()
    : Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS');

/** True where Settings has a Local Network switch, which no API can read. */
export const hasLocalNetworkSetting = IS_IOS;
