import {createAccessPoint} from './accessPoint';
import {createBluetooth} from './ble/bluetooth';
import {appendToLog} from './boundedLog';
import {createClock, toWeekMinute} from './clock';
import {createEmitter} from './emitter';
import {createIdentity, createLight} from './light';
import {createPhone} from './phone';
import {createSimulatedFetch} from './simulatedFetch';

const ALL_DEVICES = Symbol('all devices');

/** Simulates the lights, their access point and the phone. */
export const createSimulator = () => {
  const changeEmitter = createEmitter();
  const notifyChange = () => changeEmitter.emit();
  const lights = new Map();
  const requestLogs = new Map();
  const clock = createClock();
  const accessPoint = createAccessPoint();
  const phone = createPhone(notifyChange);
  const bluetooth = createBluetooth({lights, phone});

  const getLight = deviceId => {
    if (!lights.has(deviceId)) {
      throw new Error(`No simulated light has deviceId=${deviceId}`);
    }
    return lights.get(deviceId);
  };

  const findReachableLight = ipAddress => {
    const light = lights.get(accessPoint.findDeviceId(ipAddress));
    return phone.checkHasLocalNetwork() && light?.wifiClient.checkIsOnWifi()
      ? light
      : null;
  };

  const logRequest = (deviceId, request) => {
    const entry = {timestampMs: Date.now(), deviceId, ...request};
    for (const key of [deviceId, ALL_DEVICES]) {
      if (!requestLogs.has(key)) {
        requestLogs.set(key, []);
      }
      appendToLog(requestLogs.get(key), entry);
    }
    notifyChange();
  };

  const updateDevice = (deviceId, patch) => {
    const light = getLight(deviceId);
    light.applyPatch(patch);
    bluetooth.applyReachability(light);
    notifyChange();
  };

  return {
    /** Adds a light, unprovisioned unless `overrides.ssid` is set. */
    addDevice: (overrides = {}) => {
      const {deviceId, advertisedName, ...patch} = {
        ...createIdentity(lights.size),
        ...overrides,
      };
      const light = createLight({
        deviceId,
        advertisedName,
        clock,
        accessPoint,
        onRequest: request => logRequest(deviceId, request),
        onChange: notifyChange,
      });
      lights.set(deviceId, light);
      updateDevice(deviceId, patch);
      return deviceId;
    },
    updateDevice,
    getDevice: deviceId => getLight(deviceId).getSnapshot(),
    getDevices: () => [...lights.values()].map(light => light.getSnapshot()),
    /** Erases the light's schedules and auto setting, and keeps its Wi-Fi. */
    resetDevice: deviceId => {
      getLight(deviceId).firmware.resetSettings();
      notifyChange();
    },

    /** The requests that reached one light or, by default, any; oldest first. */
    getRequests: (deviceId = ALL_DEVICES) => [
      ...(requestLogs.get(deviceId) ?? []),
    ],
    clearRequests: () => {
      requestLogs.clear();
      notifyChange();
    },

    getAccessPoint: accessPoint.getCredentials,
    /** A phone that is on the access point follows it to a new SSID. */
    updateAccessPoint: patch => {
      const previousSsid = accessPoint.getCredentials().ssid;
      accessPoint.updateCredentials(patch);
      if (phone.getState().ssid === previousSsid) {
        phone.applyPatch({ssid: accessPoint.getCredentials().ssid});
      }
      notifyChange();
    },

    getClock: () => toWeekMinute(clock.getWallMinute()),
    advanceClock: minutes => {
      clock.advanceMinutes(minutes);
      notifyChange();
    },
    /** Lights in schedule mode take the output scheduled for `weekMinute`. */
    setClock: weekMinute => {
      clock.setWeekMinute(weekMinute);
      lights.forEach(light => light.controller.applySchedule());
      notifyChange();
    },

    phone,
    getPhone: () => ({...phone.getState()}),
    updatePhone: phone.applyPatch,
    getPhoneEvents: phone.getEvents,

    fetch: createSimulatedFetch(findReachableLight),
    /** Bodies are raw text. Reachability and latency are the caller's job. */
    handleHttpRequest: (deviceId, request) =>
      getLight(deviceId).firmware.handleHttpRequest(request),

    createBleManager: bluetooth.createBleManager,
    getBleStats: bluetooth.getStats,
    /** Ends the app's scan and connections, as the end of its process does. */
    terminateApp: bluetooth.destroyClient,

    subscribe: changeEmitter.subscribe,
  };
};
