import {createSlice} from '@reduxjs/toolkit';

// The latest message that a thunk has for the owner, or null.
export const noticeSlice = createSlice({
  name: 'notice',
  initialState: null,
  reducers: {
    noticeRaised: (state, {payload: message}) => ({message}),
  },
});

export const {noticeRaised} = noticeSlice.actions;
