import noop from 'lodash/noop';
import {addListener, emitEvent} from './events';
import {LIGHT_SERVICE_UUID} from './gatt';

// scanMode 2 is Android's low-latency mode; iOS needs allowDuplicates.
const SCAN_OPTIONS = {allowDuplicates: true, scanMode: 2};

// Android rejects a sixth start within 30 s, and throttles a long-running scan.
const MAX_START_COUNT = 5;
const START_WINDOW_MS = 31000;
const RESTART_INTERVAL_MS = 240000;
const ERROR_RETRY_DELAY_MS = 5000;

/**
 * The one owner of the Bluetooth scan, which runs while it has a subscriber and
 * the adapter is on. Subscribers receive {type: 'start'}, {type: 'error',
 * errorCode} and {type: 'advertisement', deviceId, name, rssi}.
 */
export const createBleScanner = adapter => {
  const listeners = new Set();
  let startTimestamps = [];
  let isScanning = false;
  let startTimer = null;

  const stopScan = () => {
    clearTimeout(startTimer);
    startTimer = null;
    if (isScanning) {
      isScanning = false;
      adapter.getManager().stopDeviceScan().catch(noop);
    }
  };

  const scheduleStart = delayMs => {
    clearTimeout(startTimer);
    startTimer = setTimeout(startScan, delayMs);
  };

  const handleError = error => {
    if (isScanning) {
      stopScan();
      scheduleStart(ERROR_RETRY_DELAY_MS);
      emitEvent(listeners, {type: 'error', errorCode: error.errorCode});
    }
  };

  const handleResult = (error, device) => {
    if (error) {
      handleError(error);
      return;
    }
    emitEvent(listeners, {
      type: 'advertisement',
      deviceId: device.id,
      name: device.localName ?? device.name,
      rssi: device.rssi,
    });
  };

  const startScan = () => {
    stopScan();
    const nowMs = Date.now();
    startTimestamps = startTimestamps.filter(
      timestampMs => Math.abs(nowMs - timestampMs) < START_WINDOW_MS,
    );
    if (startTimestamps.length >= MAX_START_COUNT) {
      scheduleStart(startTimestamps[0] + START_WINDOW_MS - nowMs);
      return;
    }
    startTimestamps.push(nowMs);
    isScanning = true;
    scheduleStart(RESTART_INTERVAL_MS);
    adapter
      .getManager()
      .startDeviceScan([LIGHT_SERVICE_UUID], SCAN_OPTIONS, handleResult)
      .catch(handleError);
    emitEvent(listeners, {type: 'start'});
  };

  const updateScan = () => {
    if (listeners.size === 0 || !adapter.isReady()) {
      stopScan();
    } else if (startTimer === null) {
      startScan();
    }
  };

  const subscribeToScan = listener => {
    const removeListener = addListener(listeners, listener);
    updateScan();
    return () => {
      removeListener();
      updateScan();
    };
  };

  adapter.subscribeToReadiness(updateScan);

  return {subscribeToScan, isScanning: () => isScanning};
};
