import {createEmitter} from '../emitter';
import {runAfterDelay, runAsynchronously} from '../timing';
import {createConnector} from './connector';
import {BLE_ERROR_CODES, ERROR_CODES_BY_STATE, createBleError} from './errors';
import {createOperationQueue} from './operationQueue';
import {createScanner} from './scanner';

const INITIAL_STATE_DELAY_MS = 20;

/**
 * One app process's Bluetooth client. `manager` has the methods of
 * react-native-ble-plx's `BleManager` that the app calls, as on Android.
 */
export const createBleClient = ({lights, phone, onScanStart, onConnect}) => {
  const stateEmitter = createEmitter();
  const disconnectionEmitter = createEmitter();
  const operationQueue = createOperationQueue();
  let state = 'Unknown';
  let isInitialized = false;
  let isDestroyed = false;

  // Android's state ignores permissions, but its operations do not.
  const getAdapterErrorCode = () => {
    if (isDestroyed) {
      return BLE_ERROR_CODES.BluetoothManagerDestroyed;
    }
    if (state !== 'PoweredOn') {
      return ERROR_CODES_BY_STATE[state];
    }
    return phone.getState().bluetoothPermission === 'granted'
      ? null
      : BLE_ERROR_CODES.BluetoothUnauthorized;
  };

  const connector = createConnector({
    lights,
    operationQueue,
    onConnect,
    onDisconnect: deviceId =>
      runAsynchronously(() => disconnectionEmitter.emit(deviceId)),
  });

  const scanner = createScanner({
    operationQueue,
    getStartErrorCode: () =>
      getAdapterErrorCode() ?? phone.getState().scanErrorCode,
    getAdvertisingLights: () =>
      [...lights.values()].filter(
        ({deviceId, faults}) =>
          faults.isBleReachable && !connector.checkIsConnected(deviceId),
      ),
  });

  const endOperationsIfUnavailable = () => {
    const errorCode = getAdapterErrorCode();
    if (errorCode !== null) {
      scanner.failScan(errorCode);
      connector.disconnectAll(createBleError(errorCode));
    }
  };

  const applyPhoneState = () => {
    const {bluetoothState} = phone.getState();
    if (isInitialized && bluetoothState !== state) {
      state = bluetoothState;
      runAsynchronously(() => stateEmitter.emit(bluetoothState));
    }
    endOperationsIfUnavailable();
  };

  const unsubscribeFromPhone = phone.subscribeToFields(
    ['bluetoothState', 'bluetoothPermission'],
    applyPhoneState,
  );
  const cancelInitialization = runAfterDelay(INITIAL_STATE_DELAY_MS, () => {
    isInitialized = true;
    applyPhoneState();
  });

  const manager = {
    onStateChange: (listener, emitCurrentState = false) => {
      const unsubscribe = stateEmitter.subscribe(listener);
      let isRemoved = false;
      if (emitCurrentState) {
        runAsynchronously(() => isRemoved || listener(state));
      }
      return {
        remove: () => {
          isRemoved = true;
          unsubscribe();
        },
      };
    },

    startDeviceScan: async (uuids, options, listener) => {
      onScanStart();
      scanner.startScan(uuids, options, listener);
    },

    stopDeviceScan: async () => scanner.stopScan(),

    connectToDevice: async (deviceId, options) => {
      // The library first awaits `isDeviceConnected`. A cancellation during that
      // call finds no attempt to cancel.
      await Promise.resolve();
      const errorCode = getAdapterErrorCode();
      if (errorCode !== null) {
        throw createBleError(errorCode);
      }
      return connector.connectDevice(deviceId, options?.timeout);
    },

    cancelDeviceConnection: async deviceId => {
      if (!connector.cancelConnection(deviceId)) {
        throw createBleError(BLE_ERROR_CODES.DeviceNotConnected);
      }
      return {id: deviceId};
    },

    // Android passes no error, and also reports a failed connection attempt.
    onDeviceDisconnected: (deviceId, listener) => ({
      remove: disconnectionEmitter.subscribe(id => {
        if (id === deviceId) {
          listener(null, {id});
        }
      }),
    }),

    requestMTUForDevice: async (deviceId, mtu) =>
      connector.getConnection(deviceId).requestMtu(mtu),

    discoverAllServicesAndCharacteristicsForDevice: async deviceId =>
      connector.getConnection(deviceId).discoverServices(),

    writeCharacteristicWithResponseForDevice: async (deviceId, ...values) =>
      connector.getConnection(deviceId).writeValue(...values),

    monitorCharacteristicForDevice: (
      deviceId,
      serviceUUID,
      characteristicUUID,
      listener,
    ) => {
      try {
        const remove = connector
          .getConnection(deviceId)
          .startMonitor(serviceUUID, characteristicUUID, listener);
        return {remove};
      } catch (error) {
        runAsynchronously(() => listener(error, null));
        return {remove: () => {}};
      }
    },
  };

  return {
    manager,
    applyReachability: connector.applyReachability,
    getStats: () => ({...scanner.getStats(), ...connector.getStats()}),
    destroyClient: () => {
      isDestroyed = true;
      cancelInitialization();
      unsubscribeFromPhone();
      stateEmitter.removeAllListeners();
      scanner.removeAllListeners();
      endOperationsIfUnavailable();
    },
  };
};
