import {createSlice, prepareAutoBatched} from '@reduxjs/toolkit';

// The operations in progress, each as a set of ids. `pushingLightIds` is the
// sync queue: one push at a time for each light. Its actions come in bursts,
// so they notify once a frame.
export const activitySlice = createSlice({
  name: 'activity',
  initialState: {
    pushingLightIds: {},
    removingLightIds: {},
    identifyingDeviceIds: {},
  },
  reducers: {
    pushesStarted: {
      prepare: prepareAutoBatched(),
      reducer: (state, {payload: lightIds}) => {
        for (const lightId of lightIds) {
          state.pushingLightIds[lightId] = true;
        }
      },
    },
    pushEnded: {
      prepare: prepareAutoBatched(),
      reducer: (state, {payload: {lightId}}) => {
        delete state.pushingLightIds[lightId];
      },
    },
    removalStarted: (state, {payload: {lightId}}) => {
      state.removingLightIds[lightId] = true;
    },
    removalEnded: (state, {payload: {lightId}}) => {
      delete state.removingLightIds[lightId];
    },
    identifyStarted: (state, {payload: {deviceId}}) => {
      state.identifyingDeviceIds[deviceId] = true;
    },
    identifyEnded: (state, {payload: {deviceId}}) => {
      delete state.identifyingDeviceIds[deviceId];
    },
  },
});

export const {
  pushesStarted,
  pushEnded,
  removalStarted,
  removalEnded,
  identifyStarted,
  identifyEnded,
} = activitySlice.actions;
