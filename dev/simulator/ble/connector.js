import {runAfterDelay} from '../timing';
import {BLE_ERROR_CODES, createBleError} from './errors';
import {createGattConnection} from './gattConnection';

const GATT_ERROR = 133;

/** The phone's connection attempts and established connections, by deviceId. */
export const createConnector = ({
  lights,
  operationQueue,
  onConnect,
  onDisconnect,
}) => {
  const attempts = new Map();
  const connections = new Map();

  /** Returns false if `deviceId` has neither an attempt nor a connection. */
  const disconnectDevice = (deviceId, error) => {
    const attempt = attempts.get(deviceId);
    const connection = connections.get(deviceId);
    if (!attempt && !connection) {
      return false;
    }
    attempt?.failAttempt(error);
    connection?.closeConnection();
    connections.delete(deviceId);
    onDisconnect(deviceId);
    return true;
  };

  const cancelConnection = deviceId =>
    disconnectDevice(
      deviceId,
      createBleError(BLE_ERROR_CODES.OperationCancelled),
    );

  const startAttempt = (deviceId, timeoutMs, resolve, reject) => {
    const light = lights.get(deviceId);
    const timerCancellers = [];
    let isListening = false;

    const finishAttempt = () => {
      attempts.delete(deviceId);
      timerCancellers.forEach(cancelTimer => cancelTimer());
      operationQueue.removeOperation(startListening);
    };

    const connectIfReachable = () => {
      if (!isListening || !light?.faults.isBleReachable) {
        return;
      }
      if (light.faults.connectFailureCount > 0) {
        light.faults.connectFailureCount -= 1;
        disconnectDevice(
          deviceId,
          createBleError(BLE_ERROR_CODES.DeviceDisconnected, {
            androidErrorCode: GATT_ERROR,
          }),
        );
        return;
      }
      connections.set(deviceId, createGattConnection(light));
      finishAttempt();
      onConnect(connections.size);
      resolve({id: deviceId, name: light.advertisedName, mtu: 23});
    };

    const startListening = () =>
      timerCancellers.push(
        runAfterDelay(light?.faults.bleLatencyMs ?? 0, () => {
          isListening = true;
          connectIfReachable();
        }),
      );

    attempts.set(deviceId, {
      connectIfReachable,
      failAttempt: error => {
        finishAttempt();
        reject(error);
      },
    });
    // The timeout includes the wait in the queue. Without one, an attempt to
    // reach an absent light stays pending.
    if (timeoutMs) {
      timerCancellers.push(
        runAfterDelay(timeoutMs, () =>
          disconnectDevice(
            deviceId,
            createBleError(BLE_ERROR_CODES.OperationTimedOut),
          ),
        ),
      );
    }
    operationQueue.addOperation(startListening);
  };

  return {
    cancelConnection,
    /** As on Android, an existing connection is closed first. */
    connectDevice: (deviceId, timeoutMs) =>
      new Promise((resolve, reject) => {
        cancelConnection(deviceId);
        startAttempt(deviceId, timeoutMs, resolve, reject);
      }),
    getConnection: deviceId => {
      if (!connections.has(deviceId)) {
        throw createBleError(BLE_ERROR_CODES.DeviceNotConnected);
      }
      return connections.get(deviceId);
    },
    checkIsConnected: deviceId => connections.has(deviceId),
    applyReachability: ({deviceId, faults}) => {
      if (faults.isBleReachable) {
        attempts.get(deviceId)?.connectIfReachable();
      } else if (connections.has(deviceId)) {
        disconnectDevice(deviceId);
      }
    },
    // Newest first, so that no queued attempt starts while the others end.
    disconnectAll: error =>
      [...connections.keys(), ...attempts.keys()]
        .reverse()
        .forEach(deviceId => disconnectDevice(deviceId, error)),
    getStats: () => ({
      connectionCount: connections.size,
      monitorCount: [...connections.values()].reduce(
        (count, connection) => count + connection.getMonitorCount(),
        0,
      ),
    }),
  };
};
