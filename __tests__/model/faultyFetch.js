import {waitForDelay} from '../../src/transport/events';

const REQUEST_DELAY_MS = 1500;

// Each is in effect while the simulator receives one request.
const DEVICE_PATCHES = {
  lostRequest: {isWifiReachable: false},
  lostReply: {isReplyLost: true},
  lateReply: {latencyMs: 2500},
  status503: {httpStatus: 503},
  lateRequest: {},
};

export const WRITE_FAULTS = Object.keys(DEVICE_PATCHES);

/**
 * Wraps the simulator's `fetch`. Each element of `faultsByDeviceId[deviceId]`
 * affects one write to that light, while its polls keep succeeding.
 */
export const createFaultyFetch =
  (simulator, faultsByDeviceId) => async (url, options) => {
    const device =
      options.method !== 'GET' &&
      simulator
        .getDevices()
        .find(({ipAddress}) => url.startsWith(`http://${ipAddress}/`));
    const fault = device && faultsByDeviceId[device.deviceId]?.shift();
    if (!fault) {
      return simulator.fetch(url, options);
    }
    if (fault === 'lateRequest') {
      await waitForDelay(REQUEST_DELAY_MS, options.signal);
    }
    const patch = DEVICE_PATCHES[fault];
    simulator.updateDevice(device.deviceId, patch);
    const response = simulator.fetch(url, options);
    simulator.updateDevice(
      device.deviceId,
      Object.fromEntries(Object.keys(patch).map(name => [name, device[name]])),
    );
    return response;
  };
