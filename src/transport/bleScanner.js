import noop from 'lodash/noop';
import {addListener, emitEvent} from './events';
import {LIGHT_SERVICE_UUID} from './gatt';
import {isRecent} from './timestamps';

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
 *
 * A scan that Android would not start again keeps running without a subscriber
 * until it would, so that the next subscriber does not wait for the limit.
 */
export const createBleScanner = adapter => {
  const listeners = new Set();
  let startTimestamps = [];
  let isScanning = false;
  let startTimer = null;
  let stopTimer = null;
  let isKeepingIdle = true;
  let stoppedAtMs = 0;

  /** Returns 0, or the time until Android accepts another start. */
  const getStartDelayMs = () => {
    startTimestamps = startTimestamps.filter(timestampMs =>
      isRecent(timestampMs, START_WINDOW_MS),
    );
    return startTimestamps.length < MAX_START_COUNT
      ? 0
      : startTimestamps[0] + START_WINDOW_MS - Date.now();
  };

  const stopScan = () => {
    clearTimeout(stopTimer);
    clearTimeout(startTimer);
    startTimer = null;
    if (isScanning) {
      isScanning = false;
      stoppedAtMs = Date.now();
      adapter.getManager().stopDeviceScan().catch(noop);
    }
  };

  const scheduleStart = delayMs => {
    startTimer = setTimeout(() => {
      stopScan();
      updateScan();
    }, delayMs);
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
    const delayMs = getStartDelayMs();
    if (delayMs > 0) {
      scheduleStart(delayMs);
      return;
    }
    startTimestamps.push(Date.now());
    isScanning = true;
    scheduleStart(RESTART_INTERVAL_MS);
    adapter
      .getManager()
      .startDeviceScan([LIGHT_SERVICE_UUID], SCAN_OPTIONS, handleResult)
      .catch(handleError);
    emitEvent(listeners, {type: 'start'});
  };

  const stopWhenRestartable = () => {
    const delayMs = isScanning && isKeepingIdle ? getStartDelayMs() : 0;
    if (delayMs > 0) {
      stopTimer = setTimeout(stopScan, delayMs);
    } else {
      stopScan();
    }
  };

  const updateScan = () => {
    clearTimeout(stopTimer);
    if (!adapter.isReady()) {
      stopScan();
    } else if (listeners.size === 0) {
      stopWhenRestartable();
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

  /** Set it to false while timers may not fire, as in Android's background. */
  const setKeepingIdle = value => {
    isKeepingIdle = value;
    updateScan();
  };

  /** Stops a scan that has no subscriber, regardless of the start limit. */
  const stopIdleScan = () => {
    if (listeners.size === 0) {
      stopScan();
    }
  };

  /** Returns the time since the last scan while no start is allowed, else 0. */
  const getBlockedDurationMs = () =>
    !isScanning && getStartDelayMs() > 0
      ? Math.max(0, Date.now() - stoppedAtMs)
      : 0;

  adapter.subscribeToReadiness(updateScan);

  return {
    getBlockedDurationMs,
    setKeepingIdle,
    subscribeToScan,
    stopIdleScan,
    isScanning: () => isScanning,
  };
};
