import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {readSnapshot} from '../realm/records';
import {createPoller} from './poller';
import {activitySlice} from './slices/activitySlice';
import {noticeSlice} from './slices/noticeSlice';
import {phoneSlice} from './slices/phoneSlice';
import {provisioningSlice} from './slices/provisioningSlice';
import {savedSlice, snapshotChanged} from './slices/savedSlice';
import {statusSlice} from './slices/statusSlice';

const rootReducer = combineSlices(
  savedSlice,
  statusSlice,
  activitySlice,
  phoneSlice,
  provisioningSlice,
  noticeSlice,
);

/** Thunks receive `services`, the opened `realm` and the `poller`. */
export const createAppStore = (services, realm) => {
  const poller = createPoller({
    dispatch: action => store.dispatch(action),
    getState: () => store.getState(),
    lightTransport: services.lightTransport,
  });
  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: {...services, realm, poller}},
        // Both checks walk every light on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  store.dispatch(snapshotChanged(readSnapshot(realm)));
  return store;
};
