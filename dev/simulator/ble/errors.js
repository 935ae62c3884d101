/** The values of react-native-ble-plx's `BleErrorCode` that the fake raises. */
export const BLE_ERROR_CODES = {
  BluetoothManagerDestroyed: 1,
  OperationCancelled: 2,
  OperationTimedOut: 3,
  BluetoothUnsupported: 100,
  BluetoothUnauthorized: 101,
  BluetoothPoweredOff: 102,
  BluetoothInUnknownState: 103,
  BluetoothResetting: 104,
  DeviceDisconnected: 201,
  DeviceNotConnected: 205,
  ServiceNotFound: 302,
  CharacteristicWriteFailed: 401,
  CharacteristicNotifyChangeFailed: 403,
  CharacteristicNotFound: 404,
  CharacteristicInvalidDataFormat: 406,
  ScanStartFailed: 600,
};

export const ERROR_CODES_BY_STATE = {
  Unsupported: BLE_ERROR_CODES.BluetoothUnsupported,
  Unauthorized: BLE_ERROR_CODES.BluetoothUnauthorized,
  PoweredOff: BLE_ERROR_CODES.BluetoothPoweredOff,
  Unknown: BLE_ERROR_CODES.BluetoothInUnknownState,
  Resetting: BLE_ERROR_CODES.BluetoothResetting,
};

export const createBleError = (errorCode, fields) =>
  Object.assign(new Error(`BLE operation failed: errorCode=${errorCode}`), {
    name: 'BleError',
    errorCode,
    attErrorCode: null,
    iosErrorCode: null,
    androidErrorCode: null,
    reason: null,
    ...fields,
  });
