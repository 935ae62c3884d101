import throttle from 'lodash/throttle';
import {canUseAdapter, hasLocalNetwork} from '../domain/phone';
import {phoneChanged} from './slices/phoneSlice';
import {adoptAddress} from './thunks/lights';
import {readPhoneSettings} from './thunks/phone';
import {persistStatuses} from './thunks/statusPersistence';

const PERSIST_INTERVAL_MS = 2000;

/** Calls `onChange` with the selected value now, and after each change of it. */
const watchStore = (store, selectValue, onChange) => {
  let value = selectValue(store.getState());
  const unsubscribe = store.subscribe(() => {
    const nextValue = selectValue(store.getState());
    if (nextValue !== value) {
      value = nextValue;
      onChange(value);
    }
  });
  onChange(value);
  return unsubscribe;
};

const watchNetwork = (store, {network, lightTransport, poller}) =>
  network.subscribeToNetworkType(networkType => {
    const previousType = store.getState().phone.networkType;
    lightTransport.setLocalNetwork(hasLocalNetwork(networkType));
    store.dispatch(phoneChanged({networkType}));
    // The first type starts the polls by itself.
    if (previousType !== null && previousType !== networkType) {
      poller.pollLights();
    }
  });

const watchActivity = (store, {appState, lightTransport}) =>
  appState.subscribeToActivity(isActive => {
    if (isActive) {
      // The phone may have changed networks while the app was suspended.
      const {networkType} = store.getState().phone;
      lightTransport.setLocalNetwork(hasLocalNetwork(networkType));
      store.dispatch(readPhoneSettings());
    } else {
      store.dispatch(persistStatuses());
    }
    lightTransport.setForeground(isActive);
    store.dispatch(phoneChanged({isActive}));
  });

const watchBluetooth = (store, {lightTransport}) => {
  let unsubscribeFromState = null;
  const unsubscribeFromStore = watchStore(
    store,
    state => canUseAdapter(state.phone.bluetoothPermission),
    isPermitted => {
      unsubscribeFromState?.();
      unsubscribeFromState = isPermitted
        ? lightTransport.subscribeToBluetoothState(bluetoothState =>
            store.dispatch(phoneChanged({bluetoothState})),
          )
        : null;
    },
  );
  return () => {
    unsubscribeFromStore();
    unsubscribeFromState?.();
  };
};

const watchAddresses = (store, {lightTransport}) =>
  lightTransport.subscribeToAddresses(address =>
    store.dispatch(adoptAddress(address)),
  );

const selectPolledLights = ({phone, saved}) =>
  phone.isActive && phone.isStatusVisible && phone.networkType !== null
    ? saved.lights
    : null;

const watchPolledLights = (store, {lightTransport, poller}) => {
  const setPolledLights = lights => {
    lightTransport.setMonitoring(lights !== null);
    poller.setLightIds(Object.keys(lights ?? {}));
  };
  const unsubscribe = watchStore(store, selectPolledLights, setPolledLights);
  return () => {
    unsubscribe();
    setPolledLights(null);
  };
};

const watchStatuses = store => {
  const persistLater = throttle(
    () => store.dispatch(persistStatuses()),
    PERSIST_INTERVAL_MS,
    {leading: false},
  );
  const unsubscribe = watchStore(store, state => state.status, persistLater);
  return () => {
    unsubscribe();
    persistLater.flush();
    persistLater.cancel();
  };
};

const WATCHERS = [
  watchNetwork,
  watchActivity,
  watchBluetooth,
  watchAddresses,
  watchPolledLights,
  watchStatuses,
];

/** Connects the store to the phone and the lights. Returns the stop function. */
export const startMonitoring = store =>
  store.dispatch((dispatch, getState, services) => {
    dispatch(readPhoneSettings());
    const stopFunctions = WATCHERS.map(watcher => watcher(store, services));
    return () => {
      stopFunctions.forEach(stopWatcher => stopWatcher());
      services.lightTransport.releaseAllLights();
    };
  });
