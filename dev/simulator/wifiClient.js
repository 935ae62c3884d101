import {createEmitter} from './emitter';
import {runAfterDelay} from './timing';

/** A light's Wi-Fi radio, and the source of its `status` notifications. */
export const createWifiClient = ({deviceId, faults, accessPoint, onChange}) => {
  const statusEmitter = createEmitter();
  let credentials = null;
  let cancelJoin = null;

  const getAddress = () =>
    credentials === null ? null : accessPoint.getAddress(deviceId);

  const checkIsOnWifi = () =>
    faults.isWifiReachable &&
    getAddress() !== null &&
    accessPoint.getJoinFailure(credentials) === null;

  /** Returns the `joined` notification, or null while off Wi-Fi. */
  const getJoinedStatus = () =>
    checkIsOnWifi()
      ? JSON.stringify({state: 'joined', ip: getAddress()})
      : null;

  const setCredentials = newCredentials => {
    cancelJoin?.();
    credentials = newCredentials;
    if (credentials !== null) {
      accessPoint.leaseAddress(deviceId);
    }
  };

  // Returns the notification text, or null for none.
  const completeJoin = newCredentials => {
    if (faults.joinResponse !== null) {
      return faults.joinResponse === 'silent' ? null : faults.joinResponse;
    }
    const reason = accessPoint.getJoinFailure(newCredentials);
    if (reason !== null) {
      return JSON.stringify({state: 'error', reason});
    }
    // Re-provisioning is the owner's repair for a light that lost Wi-Fi.
    faults.isWifiReachable = true;
    setCredentials(newCredentials);
    return getJoinedStatus();
  };

  const notifyStatus = statusText => {
    if (statusText !== null) {
      statusEmitter.emit(statusText);
    }
  };

  return {
    getAddress,
    checkIsOnWifi,
    getJoinedStatus,
    setCredentials,
    getSsid: () => credentials?.ssid ?? null,
    subscribeToStatus: statusEmitter.subscribe,
    setAddress: ipAddress => {
      if (ipAddress !== accessPoint.getAddress(deviceId)) {
        accessPoint.assignAddress(deviceId, ipAddress);
        notifyStatus(getJoinedStatus());
      }
    },
    /** Leaves the current network at once, whether or not the join succeeds. */
    joinNetwork: newCredentials => {
      setCredentials(null);
      cancelJoin = runAfterDelay(faults.joinDelayMs, () => {
        notifyStatus(completeJoin(newCredentials));
        onChange();
      });
    },
  };
};
