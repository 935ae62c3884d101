import {LIGHT_SERVICE_UUID} from '../../../src/transport/gatt';
import {createEmitter} from '../emitter';
import {runAfterDelay, runAsynchronously} from '../timing';
import {BLE_ERROR_CODES, createBleError} from './errors';

const FIRST_ADVERTISEMENT_DELAY_MS = 50;
const ADVERTISEMENT_INTERVAL_MS = 400;
// `ScanMode.LowPower`, Android's default, listens once per interval.
const LOW_POWER_SCAN_MODE = 0;
const LOW_POWER_INTERVAL_MS = 5120;
const THROTTLE_WINDOW_MS = 30000;
const MAX_STARTS_PER_WINDOW = 5;
// Every third advertisement of a light has no scan response, and so no name.
const NAMELESS_REPORT_PERIOD = 3;

export const createScanner = ({
  operationQueue,
  getAdvertisingLights,
  getStartErrorCode,
}) => {
  const scanEmitter = createEmitter();
  let removeLatestListener = null;
  let recentStartTimesMs = [];
  let queuedStart = null;
  let cancelAdvertisements = null;

  const stopRadio = () => {
    operationQueue.removeOperation(queuedStart);
    cancelAdvertisements?.();
    queuedStart = null;
    cancelAdvertisements = null;
  };

  const failScan = errorCode => {
    if (queuedStart) {
      stopRadio();
      runAsynchronously(() =>
        scanEmitter.emit(createBleError(errorCode), null),
      );
    }
  };

  const startRadio = (uuids, options) => {
    const reportCounts = new Map();
    const intervalMs =
      (options?.scanMode ?? LOW_POWER_SCAN_MODE) === LOW_POWER_SCAN_MODE
        ? LOW_POWER_INTERVAL_MS
        : ADVERTISEMENT_INTERVAL_MS;

    const reportLight = light => {
      const reportCount = (reportCounts.get(light) ?? 0) + 1;
      reportCounts.set(light, reportCount);
      // iOS's rule, enforced here too so that a missing option fails a test.
      if (reportCount === 1 || options?.allowDuplicates) {
        const hasName = reportCount % NAMELESS_REPORT_PERIOD !== 0;
        scanEmitter.emit(null, {
          id: light.deviceId,
          name: null,
          localName: hasName ? light.advertisedName : null,
          rssi: light.faults.rssi,
          serviceUUIDs: [LIGHT_SERVICE_UUID],
        });
      }
    };

    const reportLights = () => {
      cancelAdvertisements = runAfterDelay(intervalMs, reportLights);
      if (!uuids?.length || uuids.includes(LIGHT_SERVICE_UUID)) {
        getAdvertisingLights().forEach(reportLight);
      }
    };

    cancelAdvertisements = runAfterDelay(
      FIRST_ADVERTISEMENT_DELAY_MS,
      reportLights,
    );
  };

  const getThrottleErrorCode = () => {
    recentStartTimesMs = recentStartTimesMs.filter(
      timeMs => Date.now() - timeMs < THROTTLE_WINDOW_MS,
    );
    return recentStartTimesMs.length >= MAX_STARTS_PER_WINDOW
      ? BLE_ERROR_CODES.ScanStartFailed
      : null;
  };

  return {
    failScan,
    /** As in the library, a start without a stop leaks the previous listener. */
    startScan: (uuids, options, listener) => {
      stopRadio();
      removeLatestListener = scanEmitter.subscribe(listener);
      queuedStart = () => {
        const errorCode = getStartErrorCode() ?? getThrottleErrorCode();
        if (errorCode !== null) {
          failScan(errorCode);
          return;
        }
        recentStartTimesMs.push(Date.now());
        startRadio(uuids, options);
        operationQueue.removeOperation(queuedStart);
      };
      operationQueue.addOperation(queuedStart);
    },
    stopScan: () => {
      removeLatestListener?.();
      stopRadio();
    },
    removeAllListeners: scanEmitter.removeAllListeners,
    getStats: () => ({
      isScanning: cancelAdvertisements !== null,
      scanListenerCount: scanEmitter.getListenerCount(),
    }),
  };
};
