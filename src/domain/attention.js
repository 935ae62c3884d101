import {getBluetoothAvailability, hasLocalNetwork} from './phone';
import {isOffline, isOnline} from './summaries';

// A problem is {cause, lightIds}. A cause that several lights share is one
// problem; its lights get no connection problem of their own.

// From this count, lights on Bluetooth only are repaired with one password entry.
const MIN_BATCH_LIGHT_COUNT = 3;

const isOffWifi = ({status}) =>
  isOffline(status) || status.connection === 'ble';

const toProblem = (cause, members) => ({
  cause,
  lightIds: members.map(({plan}) => plan.light.id),
});

const findNetworkProblem = (members, phone) => {
  if (!hasLocalNetwork(phone.networkType)) {
    // Bluetooth control is the expected state without Wi-Fi, not a problem.
    const offlineMembers = members.filter(({status}) => isOffline(status));
    return offlineMembers.length > 0
      ? toProblem('phoneWifiOff', offlineMembers)
      : null;
  }
  if (members.length === 0 || !members.every(isOffWifi)) {
    return null;
  }
  const isBlockedByPhone =
    phone.hasLocalNetworkSetting &&
    members.some(({status}) => status.connection === 'ble') &&
    members.every(({status}) => !status.hasAnsweredOverWifi);
  if (isBlockedByPhone) {
    return toProblem('localNetworkDenied', members);
  }
  return members.length > 1 ? toProblem('networkChanged', members) : null;
};

const findBluetoothProblem = (members, phone) => {
  const offlineMembers = members.filter(({status}) => isOffline(status));
  const cause = {off: 'bluetoothOff', denied: 'bluetoothDenied'}[
    getBluetoothAvailability(phone)
  ];
  return cause && offlineMembers.length > 0
    ? toProblem(cause, offlineMembers)
    : null;
};

const findConnectionCause = ({status}, phone) => {
  if (isOffline(status)) {
    return 'offline';
  }
  return status.connection === 'ble' && hasLocalNetwork(phone.networkType)
    ? 'bluetoothOnly'
    : null;
};

const findBatchProblem = (members, phone) => {
  const bluetoothMembers = members.filter(
    member => findConnectionCause(member, phone) === 'bluetoothOnly',
  );
  return bluetoothMembers.length >= MIN_BATCH_LIGHT_COUNT
    ? toProblem('severalBluetoothOnly', bluetoothMembers)
    : null;
};

const findSettingsCause = ({plan, status}) => {
  if (!isOnline(status)) {
    return null;
  }
  if (plan.syncState === 'failed') {
    return 'syncFailed';
  }
  const hasLostSettings =
    plan.syncState === 'synced' &&
    plan.mode !== 'manual' &&
    status.reportedMode !== null &&
    status.reportedMode !== plan.mode;
  return hasLostSettings ? 'settingsLost' : null;
};

/** Lists the shared problems, then those of each member ({plan, status}). */
export const findProblems = (members, phone) => {
  const networkProblem = findNetworkProblem(members, phone);
  const batchProblem = networkProblem ? null : findBatchProblem(members, phone);
  const hasSharedCause = ({plan}) =>
    networkProblem || batchProblem?.lightIds.includes(plan.light.id);
  const sharedProblems = [
    networkProblem,
    batchProblem,
    findBluetoothProblem(members, phone),
  ];
  const lightProblems = members.flatMap(member =>
    [
      hasSharedCause(member) ? null : findConnectionCause(member, phone),
      findSettingsCause(member),
    ]
      .filter(Boolean)
      .map(cause => toProblem(cause, [member])),
  );
  return [...sharedProblems.filter(Boolean), ...lightProblems];
};
