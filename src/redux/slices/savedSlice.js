import {createSlice} from '@reduxjs/toolkit';

// The copy of Realm that views read: a snapshot, as in realm/records.js.
export const savedSlice = createSlice({
  name: 'saved',
  initialState: null,
  reducers: {
    snapshotChanged: (state, {payload: snapshot}) => snapshot,
  },
});

export const {snapshotChanged} = savedSlice.actions;
