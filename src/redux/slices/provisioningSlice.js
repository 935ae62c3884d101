import {createSlice} from '@reduxjs/toolkit';

// The current ProvisioningAttempt, or null: {deviceId, ssid, state, error,
// joinDeadlineMs}. It never holds the password.
export const provisioningSlice = createSlice({
  name: 'provisioning',
  initialState: null,
  reducers: {
    attemptChanged: (state, {payload: attempt}) => ({
      deviceId: null,
      ssid: null,
      error: null,
      joinDeadlineMs: null,
      ...attempt,
    }),
    attemptCleared: () => null,
  },
});

export const {attemptChanged, attemptCleared} = provisioningSlice.actions;
