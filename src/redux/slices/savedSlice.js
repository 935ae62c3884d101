import {createSlice, SHOULD_AUTOBATCH} from '@reduxjs/toolkit';

// The copy of Realm that views read: a snapshot, as in realm/records.js.
export const savedSlice = createSlice({
  name: 'saved',
  initialState: null,
  reducers: {
    snapshotChanged: {
      /** With `isBatched`, subscribers are notified at the next frame. */
      prepare: (snapshot, {isBatched = false} = {}) => ({
        payload: snapshot,
        meta: {[SHOULD_AUTOBATCH]: isBatched},
      }),
      reducer: (state, {payload: snapshot}) => snapshot,
    },
  },
});

export const {snapshotChanged} = savedSlice.actions;
