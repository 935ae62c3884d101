import {createUnreachableError} from './errors';
import {waitForEvent} from './events';
import {isRecent} from './timestamps';

// Lights advertise several times a second. A longer lifetime would delay
// "offline" beyond 12 s.
const ADVERTISEMENT_LIFETIME_MS = 2000;

/**
 * Knows which lights are in range: connected or recently advertising. It keeps
 * the shared scan running only while it is enabled and some light is tracked.
 */
export const createBlePresence = ({adapter, scanner, pool}) => {
  const seenTimestamps = new Map();
  const trackedDeviceIds = new Set();
  let isEnabled = false;
  let unsubscribeFromScan = null;

  const recordAdvertisement = event => {
    if (event.type === 'advertisement') {
      seenTimestamps.set(event.deviceId, Date.now());
    }
  };

  const updateSubscription = () => {
    if (isEnabled && trackedDeviceIds.size > 0) {
      unsubscribeFromScan ??= scanner.subscribeToScan(recordAdvertisement);
    } else {
      unsubscribeFromScan?.();
      unsubscribeFromScan = null;
    }
  };

  const setEnabled = value => {
    isEnabled = value;
    updateSubscription();
  };

  const setTracked = (deviceId, isTracked) => {
    if (isTracked) {
      trackedDeviceIds.add(deviceId);
    } else {
      trackedDeviceIds.delete(deviceId);
    }
    updateSubscription();
  };

  // An advertisement does not expire while the start limit prevents a scan.
  const isInRange = deviceId =>
    adapter.isReady() &&
    (pool.isConnected(deviceId) ||
      isRecent(
        seenTimestamps.get(deviceId),
        ADVERTISEMENT_LIFETIME_MS + scanner.getBlockedDurationMs(),
      ));

  /** Resolves once `deviceId` is in range, and rejects after `timeoutMs`. */
  const waitUntilInRange = async (deviceId, {timeoutMs, signal}) => {
    const subscribeToAdvertisements = onAdvertisement =>
      scanner.subscribeToScan(event => {
        recordAdvertisement(event);
        if (event.deviceId === deviceId) {
          onAdvertisement(event);
        }
      });
    if (adapter.isReady() && !isInRange(deviceId)) {
      await waitForEvent({
        subscribe: subscribeToAdvertisements,
        timeoutMs,
        signal,
      });
    }
    if (!isInRange(deviceId)) {
      throw createUnreachableError(`deviceId=${deviceId} is not advertising`);
    }
  };

  // A light does not advertise while connected, so closing counts as a sighting.
  pool.subscribeToEvents(({type, deviceId, wasHealthy}) => {
    if (type === 'close') {
      seenTimestamps.set(deviceId, wasHealthy ? Date.now() : 0);
    }
  });

  return {
    isInRange,
    recordAdvertisement,
    setEnabled,
    setTracked,
    waitUntilInRange,
  };
};
