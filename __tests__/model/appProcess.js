import {createSimulatedServices} from '../../dev/simulator/services';
import {startMonitoring} from '../../src/redux/monitoring';
import {createAppStore} from '../../src/redux/store';

export const STORAGE_FAULT_MESSAGE = 'The simulated storage is full';

/**
 * Launches the app without React. After `killProcess`, its store and transport
 * reach neither Realm nor a light, so no shutdown code has any effect.
 */
export const launchProcess = ({simulator, realm, fetch, isStorageFull}) => {
  const controller = new AbortController();
  const {signal} = controller;

  const writeRealm = applyChanges =>
    realm.write(() => {
      applyChanges();
      if (isStorageFull()) {
        throw new Error(STORAGE_FAULT_MESSAGE);
      }
    });
  const getMember = name =>
    typeof realm[name] === 'function' ? realm[name].bind(realm) : realm[name];
  const processRealm = new Proxy(realm, {
    get: (_, name) =>
      name === 'write'
        ? applyChanges => signal.aborted || writeRealm(applyChanges)
        : getMember(name),
  });
  const services = createSimulatedServices(simulator, {
    fetch: (url, options) =>
      signal.aborted
        ? Promise.reject(new Error('The process has ended'))
        : fetch(url, options),
  });
  const store = createAppStore(services, processRealm);
  const stopMonitoring = startMonitoring(store);

  const killProcess = () => {
    controller.abort();
    simulator.terminateApp();
    // Ends the timers that the operating system would end with the process.
    stopMonitoring();
  };

  return {store, signal, killProcess, stopMonitoring};
};
