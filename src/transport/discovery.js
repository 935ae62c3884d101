import {TransportError} from './errors';

const SCAN_DURATION_MS = 15000;

/**
 * Calls `onDevice({deviceId, name, rssi})` for each advertisement. Resolves
 * SCAN_DURATION_MS after the scan has really started, or once `signal` aborts.
 */
export const scanDevices = ({scanner, presence}, {onDevice, signal}) =>
  new Promise((resolve, reject) => {
    if (signal.aborted) {
      resolve();
      return;
    }
    let timer = null;

    const startTimer = () => {
      timer ??= setTimeout(stopScan, SCAN_DURATION_MS);
    };

    const stopScan = () => {
      clearTimeout(timer);
      signal.removeEventListener('abort', stopScan);
      unsubscribe();
      resolve();
    };

    const unsubscribe = scanner.subscribeToScan(event => {
      const {type, errorCode, ...device} = event;
      if (type === 'start') {
        startTimer();
      } else if (type === 'advertisement') {
        presence.recordAdvertisement(event);
        onDevice(device);
      } else {
        reject(
          new TransportError(
            'scan_failed',
            `The scan failed with errorCode=${errorCode}`,
          ),
        );
        stopScan();
      }
    });
    signal.addEventListener('abort', stopScan);
    if (scanner.isScanning()) {
      startTimer();
    }
  });
