import noop from 'lodash/noop';
import once from 'lodash/once';
import pTimeout from 'p-timeout';
import {createUnreachableError, TransportError} from './errors';
import {LIGHT_SERVICE_UUID, STATUS_UUID} from './gatt';
import {encodeJson, parseStatusNotification} from './messages';

const CONNECT_TIMEOUT_MS = 5000;
// Covers two attempts ahead in the queue or a retry, then the MTU request and
// service discovery.
const OPEN_TIMEOUT_MS = 12000;
const WRITE_TIMEOUT_MS = 4000;
const CLOSE_TIMEOUT_MS = 2000;
const MAX_WRITE_BYTES = 512;
// Android's default MTU of 23 truncates the `joined` notification.
const REQUESTED_MTU = 247;

// react-native-ble-plx error codes.
const DEVICE_DISCONNECTED = 201;
const SERVICE_NOT_FOUND = 302;
const CHARACTERISTIC_WRITE_FAILED = 401;
const CHARACTERISTIC_NOT_FOUND = 404;
const REFUSAL_CODES = [
  SERVICE_NOT_FOUND,
  CHARACTERISTIC_WRITE_FAILED,
  CHARACTERISTIC_NOT_FOUND,
];
const ANDROID_GATT_ERROR = 133;

// A failed link is also reported as a failed write, with the platform's code.
const isRefusal = ({errorCode, androidErrorCode, iosErrorCode}) =>
  REFUSAL_CODES.includes(errorCode) &&
  androidErrorCode !== ANDROID_GATT_ERROR &&
  typeof iosErrorCode !== 'number';

/**
 * One connection to one light, opened at most once. `onStatus` receives each
 * parsed `status` notification. `onClose` is called once, with {released,
 * wasHealthy}; `released` resolves when the phone has released the connection.
 * `attemptQueue` runs the connection attempts of all lights.
 */
export const createBleConnection = ({
  manager,
  attemptQueue,
  deviceId,
  onStatus,
  onClose,
}) => {
  const subscriptions = [];
  let phase = 'new';

  const closeConnection = once(({hasFailed = false} = {}) => {
    const wasStarted = phase !== 'new';
    const wasHealthy = phase === 'open' && !hasFailed;
    phase = 'closed';
    subscriptions.forEach(subscription => subscription.remove());
    // This rejects if the light is already disconnected.
    const released = wasStarted
      ? pTimeout(manager.cancelDeviceConnection(deviceId), {
          milliseconds: CLOSE_TIMEOUT_MS,
        }).catch(noop)
      : Promise.resolve();
    onClose({released, wasHealthy});
  });

  const closeAfterFailure = () => closeConnection({hasFailed: true});

  const assertNotClosed = () => {
    if (phase === 'closed') {
      throw createUnreachableError(`deviceId=${deviceId} is disconnected`);
    }
  };

  const connectDevice = () =>
    attemptQueue.add(() => {
      assertNotClosed();
      return manager.connectToDevice(deviceId, {timeout: CONNECT_TIMEOUT_MS});
    });

  // A first connection often fails with GATT 133, reported as a disconnection.
  const connectWithRetry = () =>
    connectDevice().catch(error => {
      if (error.errorCode !== DEVICE_DISCONNECTED) {
        throw error;
      }
      return connectDevice();
    });

  const handleNotification = (error, characteristic) => {
    // An error ends the monitor, so no join result could arrive afterwards.
    if (error) {
      closeAfterFailure();
      return;
    }
    const status =
      characteristic.value && parseStatusNotification(characteristic.value);
    if (status) {
      onStatus(status);
    }
  };

  const runOpenSteps = async () => {
    assertNotClosed();
    phase = 'connecting';
    await connectWithRetry();
    if (phase === 'closed') {
      // The cancellation reached the phone before this connection attempt.
      await manager.cancelDeviceConnection(deviceId);
    }
    assertNotClosed();
    phase = 'discovering';
    subscriptions.push(
      manager.onDeviceDisconnected(deviceId, closeAfterFailure),
    );
    await manager.requestMTUForDevice(deviceId, REQUESTED_MTU);
    await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
    assertNotClosed();
    subscriptions.push(
      manager.monitorCharacteristicForDevice(
        deviceId,
        LIGHT_SERVICE_UUID,
        STATUS_UUID,
        handleNotification,
      ),
    );
    phase = 'open';
  };

  const openConnection = once(async () => {
    try {
      await pTimeout(runOpenSteps(), {milliseconds: OPEN_TIMEOUT_MS});
    } catch (error) {
      closeAfterFailure();
      throw createUnreachableError(
        `Connecting to deviceId=${deviceId} failed with errorCode=${error.errorCode}`,
      );
    }
  });

  const writeJson = async (characteristicUuid, value) => {
    assertNotClosed();
    const bytes = encodeJson(value);
    if (bytes.length > MAX_WRITE_BYTES) {
      throw new TransportError(
        'refused',
        `A write of ${bytes.length} bytes exceeds the limit of ${MAX_WRITE_BYTES}`,
      );
    }
    try {
      await pTimeout(
        manager.writeCharacteristicWithResponseForDevice(
          deviceId,
          LIGHT_SERVICE_UUID,
          characteristicUuid,
          bytes.toString('base64'),
        ),
        {milliseconds: WRITE_TIMEOUT_MS},
      );
    } catch (error) {
      const isRefused = isRefusal(error);
      if (!isRefused) {
        closeAfterFailure();
      }
      throw new TransportError(
        isRefused ? 'refused' : 'unreachable',
        `Writing to deviceId=${deviceId} failed with errorCode=${error.errorCode}`,
      );
    }
  };

  return {
    openConnection,
    closeConnection,
    writeJson,
    isConnected: () => phase === 'discovering' || phase === 'open',
    isOpen: () => phase === 'open',
  };
};
