import {Buffer} from 'buffer';
import {
  COMMAND_UUID,
  LIGHT_SERVICE_UUID,
  PROVISION_UUID,
  STATUS_UUID,
} from '../../../src/transport/gatt';
import {runAfterDelay, runAsynchronously} from '../timing';
import {BLE_ERROR_CODES, createBleError} from './errors';

const DEFAULT_MTU = 23;
const MAX_MTU = 517;
const ATT_HEADER_BYTES = 3;
const MAX_WRITE_BYTES = 512;
const CURRENT_STATUS_DELAY_MS = 30;
const CHARACTERISTIC_UUIDS = [PROVISION_UUID, STATUS_UUID, COMMAND_UUID];

/** One established connection to `light`. Its MTU and discovery end with it. */
export const createGattConnection = light => {
  const {deviceId, faults, firmware, wifiClient} = light;
  const operationAborters = new Set();
  const monitorStoppers = new Set();
  let mtu = DEFAULT_MTU;
  let isDiscovered = false;

  // Settles with `getResult()` after the latency, unless the connection closes.
  const awaitReply = (getResult, {isLost = false} = {}) =>
    new Promise((resolve, reject) => {
      let cancelReply = null;
      const abortOperation = error => {
        cancelReply?.();
        reject(error);
      };
      operationAborters.add(abortOperation);
      if (!isLost) {
        cancelReply = runAfterDelay(faults.bleLatencyMs, () => {
          operationAborters.delete(abortOperation);
          resolve();
        });
      }
    }).then(getResult);

  const assertCharacteristic = (serviceUUID, characteristicUUID) => {
    if (!isDiscovered || serviceUUID !== LIGHT_SERVICE_UUID) {
      throw createBleError(BLE_ERROR_CODES.ServiceNotFound);
    }
    if (!CHARACTERISTIC_UUIDS.includes(characteristicUUID)) {
      throw createBleError(BLE_ERROR_CODES.CharacteristicNotFound);
    }
  };

  const toCharacteristic = (uuid, value) => ({
    deviceID: deviceId,
    serviceUUID: LIGHT_SERVICE_UUID,
    uuid,
    value,
  });

  const writeHandlers = {
    [PROVISION_UUID]: firmware.handleProvisionWrite,
    [COMMAND_UUID]: firmware.handleCommandWrite,
  };

  return {
    requestMtu: requestedMtu =>
      awaitReply(() => {
        mtu = Math.min(Math.max(requestedMtu, DEFAULT_MTU), MAX_MTU);
        return {id: deviceId, mtu};
      }),

    discoverServices: () =>
      awaitReply(() => {
        isDiscovered = true;
        return {id: deviceId, mtu, serviceUUIDs: [LIGHT_SERVICE_UUID]};
      }),

    writeValue: (serviceUUID, characteristicUUID, base64Value) => {
      assertCharacteristic(serviceUUID, characteristicUUID);
      const bytes = Buffer.from(base64Value, 'base64');
      if (bytes.toString('base64') !== base64Value) {
        // Android's message contains the written value.
        throw createBleError(BLE_ERROR_CODES.CharacteristicInvalidDataFormat, {
          message: `Invalid data format: ${base64Value}`,
        });
      }
      const isAccepted =
        bytes.length <= MAX_WRITE_BYTES &&
        writeHandlers[characteristicUUID]?.(bytes.toString('utf8'));
      return awaitReply(
        () => {
          if (!isAccepted) {
            throw createBleError(BLE_ERROR_CODES.CharacteristicWriteFailed);
          }
          return toCharacteristic(characteristicUUID, base64Value);
        },
        {isLost: faults.isReplyLost},
      );
    },

    /** Returns the function that removes the monitor. */
    startMonitor: (serviceUUID, characteristicUUID, listener) => {
      assertCharacteristic(serviceUUID, characteristicUUID);
      if (characteristicUUID !== STATUS_UUID) {
        throw createBleError(BLE_ERROR_CODES.CharacteristicNotifyChangeFailed);
      }
      const notifyListener = text => {
        const value = Buffer.from(
          Buffer.from(text).subarray(0, mtu - ATT_HEADER_BYTES),
        ).toString('base64');
        runAsynchronously(() =>
          listener(null, toCharacteristic(STATUS_UUID, value)),
        );
      };
      const unsubscribe = wifiClient.subscribeToStatus(notifyListener);
      const cancelCurrentStatus = runAfterDelay(CURRENT_STATUS_DELAY_MS, () => {
        if (wifiClient.checkIsOnWifi()) {
          notifyListener(wifiClient.getJoinedStatus());
        }
      });
      const stopMonitor = error => {
        if (monitorStoppers.delete(stopMonitor)) {
          unsubscribe();
          cancelCurrentStatus();
          runAsynchronously(() => listener(error, null));
        }
      };
      monitorStoppers.add(stopMonitor);
      return () =>
        stopMonitor(createBleError(BLE_ERROR_CODES.OperationCancelled));
    },

    getMonitorCount: () => monitorStoppers.size,

    closeConnection: () => {
      const error = createBleError(BLE_ERROR_CODES.DeviceDisconnected);
      operationAborters.forEach(abortOperation => abortOperation(error));
      monitorStoppers.forEach(stopMonitor => stopMonitor(error));
    },
  };
};
