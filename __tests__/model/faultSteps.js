import fc from 'fast-check';
import {phoneChanged} from '../../src/redux/slices/phoneSlice';
import {defineStepOn, getDeviceIds} from './choices';
import {WRITE_FAULTS} from './faultyFetch';
import {restartApp, takeSequenceNumber} from './world';

const DEVICE_FAULTS = [
  {isWifiReachable: false},
  {isBleReachable: false},
  {isWifiReachable: false, isBleReachable: false},
  {isWifiReachable: false, isBleWriteRefused: true},
  {isWifiReachable: false, bleLatencyMs: 900},
  {isWifiReachable: false, connectFailureCount: 2},
  {isReplyLost: true},
  {isBleWriteRefused: true},
  {httpStatus: 503},
  {latencyMs: 900},
  {latencyMs: 2500},
  {bleLatencyMs: 4500},
];

// Null restores the default of a fault.
const HEALTHY_DEVICE = Object.fromEntries(
  DEVICE_FAULTS.flatMap(Object.keys).map(name => [name, null]),
);

const PHONE_FAULTS = [
  {networkType: 'cellular'},
  {networkType: 'none', bluetoothState: 'PoweredOff'},
  {bluetoothState: 'PoweredOff'},
  {bluetoothPermission: 'blocked'},
  {isLocalNetworkAllowed: false},
];

const HEALTHY_PHONE = {
  networkType: 'wifi',
  bluetoothState: 'PoweredOn',
  bluetoothPermission: 'granted',
  isLocalNetworkAllowed: true,
};

const restoreDevice = ({simulator, writeFaults}, deviceId) => {
  delete writeFaults[deviceId];
  simulator.updateDevice(deviceId, HEALTHY_DEVICE);
};

const restorePhone = world => {
  world.isStorageFull = false;
  world.simulator.updatePhone(HEALTHY_PHONE);
};

const setStatusVisible = (world, isStatusVisible) =>
  world.process.store.dispatch(phoneChanged({isStatusVisible}));

/** Ends every fault, and leaves the app in the foreground on Home. */
export const endFaults = world => {
  getDeviceIds(world).forEach(deviceId => restoreDevice(world, deviceId));
  restorePhone(world);
  world.simulator.updatePhone({isActive: true});
  setStatusVisible(world, true);
};

export const FAULT_STEPS = {
  failDevice: defineStepOn(getDeviceIds, {
    weight: 10,
    fields: {patch: fc.constantFrom(...DEVICE_FAULTS)},
    runStep: ({simulator}, deviceId, {patch}) =>
      simulator.updateDevice(deviceId, patch),
  }),
  failWrites: defineStepOn(getDeviceIds, {
    weight: 8,
    fields: {
      faults: fc.array(fc.constantFrom(...WRITE_FAULTS), {
        minLength: 1,
        maxLength: 3,
      }),
    },
    runStep: ({writeFaults}, deviceId, {faults}) => {
      writeFaults[deviceId] = [...faults];
    },
  }),
  restoreDevice: defineStepOn(getDeviceIds, {
    weight: 5,
    runStep: restoreDevice,
  }),
  // The address is unused: `GET /state` cannot tell one light from another.
  changeAddress: defineStepOn(getDeviceIds, {
    weight: 2,
    runStep: (world, deviceId) =>
      world.simulator.updateDevice(deviceId, {
        ipAddress: `192.168.9.${takeSequenceNumber(world)}`,
      }),
  }),
  failPhone: {
    weight: 3,
    fields: {patch: fc.constantFrom(...PHONE_FAULTS)},
    runStep: ({simulator}, {patch}) => simulator.updatePhone(patch),
  },
  fillStorage: {
    weight: 1,
    runStep: world => {
      world.isStorageFull = true;
    },
  },
  restorePhone: {weight: 5, runStep: restorePhone},
  setActive: {
    weight: 4,
    fields: {isActive: fc.boolean()},
    runStep: ({simulator}, {isActive}) => simulator.updatePhone({isActive}),
  },
  setStatusVisible: {
    weight: 2,
    fields: {isVisible: fc.boolean()},
    runStep: (world, {isVisible}) => setStatusVisible(world, isVisible),
  },
  restartApp: {weight: 4, runStep: restartApp},
};
