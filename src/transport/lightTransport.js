import {DEFAULT_AUTO_SETTING} from '../domain/autoSettings';
import {toAutoPayload} from '../domain/payloads';
import {createBleAdapter} from './bleAdapter';
import {createBlePool} from './blePool';
import {createBlePresence} from './blePresence';
import {createBleScanner} from './bleScanner';
import {scanDevices} from './discovery';
import {addListener, emitEvent} from './events';
import {createLightChannel} from './lightChannel';
import {
  createAutoMessage,
  createSchedulesMessage,
  FORGET_MESSAGE,
} from './messages';
import {provisionWifi} from './provisioning';
import {createWifiLink} from './wifiLink';

const FORGET_MESSAGES = [
  createSchedulesMessage([]),
  createAutoMessage(toAutoPayload(DEFAULT_AUTO_SETTING)),
  FORGET_MESSAGE,
];

/**
 * The app's only way to a light. A `light` argument is {deviceId, ipAddress},
 * with an optional last known `connection`. Every rejection is a TransportError.
 */
export const createLightTransport = ({createBleManager, fetch}) => {
  const adapter = createBleAdapter(createBleManager);
  const scanner = createBleScanner(adapter);
  const pool = createBlePool(adapter);
  const presence = createBlePresence({adapter, scanner, pool});
  const ble = {scanner, pool, presence};

  const devices = new Map();
  // `/state` carries no identity, so the last light to report an address owns it.
  const ownerIdsByAddress = new Map();
  const addressListeners = new Set();
  let network = {isLocal: true, revision: 0};

  const getUsableAddress = ({deviceId, ipAddress}) => {
    const ownerId = ownerIdsByAddress.get(ipAddress) ?? deviceId;
    return network.isLocal && ownerId === deviceId ? ipAddress : null;
  };

  const createDevice = light => {
    const {deviceId} = light;
    const device = {deviceId, controller: new AbortController()};
    const {signal} = device.controller;
    const wifi = createWifiLink({
      fetch,
      getAddress: () => getUsableAddress(device),
      getNetworkRevision: () => network.revision,
      signal,
    });
    device.channel = createLightChannel({light, wifi, ble, signal});
    devices.set(deviceId, device);
    return device;
  };

  const getChannel = light => {
    const device = devices.get(light.deviceId) ?? createDevice(light);
    device.ipAddress = light.ipAddress;
    return device.channel;
  };

  /** Aborts the light's requests and releases its scan and connection. */
  const releaseLight = ({deviceId}) => {
    devices.get(deviceId)?.controller.abort();
    devices.delete(deviceId);
    presence.setTracked(deviceId, false);
    pool.closeConnection(deviceId);
  };

  pool.subscribeToEvents(({deviceId, status}) => {
    if (status?.ipAddress) {
      ownerIdsByAddress.set(status.ipAddress, deviceId);
      emitEvent(addressListeners, {deviceId, ipAddress: status.ipAddress});
    }
  });

  return {
    scanDevices: request => scanDevices(ble, request),

    provisionWifi: async request => {
      const result = await provisionWifi(ble, request);
      devices.get(request.deviceId)?.channel.setWifiFailing(false);
      return result;
    },

    getState: light => getChannel(light).readState(),

    setState: (light, state) => getChannel(light).writeState(state),

    putSchedules: (light, body) =>
      getChannel(light).writeSettings(createSchedulesMessage(body)),

    putAutoSetting: (light, body) =>
      getChannel(light).writeSettings(createAutoMessage(body)),

    forgetLight: async light => {
      const channel = getChannel(light);
      for (const message of FORGET_MESSAGES) {
        await channel.writeMessage(message);
      }
    },

    prepareConnection: light => getChannel(light).prepareConnection(),

    releaseLight,

    releaseAllLights: () => {
      [...devices.values()].forEach(releaseLight);
      scanner.stopIdleScan();
    },

    /** In the background, a scan stops as soon as nothing uses it. */
    setForeground: scanner.setKeepingIdle,

    /** Call on every network event: addresses are verified again after it. */
    setLocalNetwork: isLocal => {
      network = {isLocal, revision: network.revision + 1};
    },

    /** While true, lights without Wi-Fi are tracked and connections are kept. */
    setMonitoring: isMonitoring => {
      presence.setEnabled(isMonitoring);
      pool.setKeepingIdle(isMonitoring);
    },

    /** Enables Bluetooth until unsubscribed. Call only with the permission. */
    subscribeToBluetoothState: adapter.watchState,

    /** Reports {deviceId, ipAddress} for each `joined` on any connection. */
    subscribeToAddresses: listener => addListener(addressListeners, listener),
  };
};
