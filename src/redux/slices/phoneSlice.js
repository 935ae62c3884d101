import {createSlice} from '@reduxjs/toolkit';

// A null value has not been read yet.
export const phoneSlice = createSlice({
  name: 'phone',
  initialState: {
    isActive: true,
    isStatusVisible: true,
    networkType: null,
    bluetoothPermission: null,
    bluetoothState: null,
    hasLocalNetworkSetting: false,
    uses24HourClock: true,
  },
  reducers: {
    phoneChanged: (state, {payload: values}) => {
      Object.assign(state, values);
    },
  },
});

export const {phoneChanged} = phoneSlice.actions;
