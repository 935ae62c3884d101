import {createSlice, original, prepareAutoBatched} from '@reduxjs/toolkit';
import mapValues from 'lodash/mapValues';
import {applyReport, createStatus} from '../../domain/status';
import {identifyEnded, identifyStarted, pushEnded} from './activitySlice';
import {snapshotChanged} from './savedSlice';

const hasSameKeys = (object, otherObject) =>
  Object.keys(object).length === Object.keys(otherObject).length &&
  Object.keys(object).every(key => key in otherObject);

const outdatePolls = (state, {payload: {lightId}}) => {
  if (state[lightId]) {
    state[lightId].revision += 1;
  }
};

// The status of each saved light, by id. See domain/status.js. The replies of
// many lights arrive together, so their actions notify once a frame.
export const statusSlice = createSlice({
  name: 'status',
  initialState: {},
  reducers: {
    reportsReceived: {
      prepare: prepareAutoBatched(),
      reducer: (state, {payload: reports}) => {
        const statuses = {...original(state)};
        for (const report of reports) {
          statuses[report.lightId] = applyReport(
            statuses[report.lightId],
            report,
          );
        }
        return statuses;
      },
    },
    commandsStarted: (state, {payload: {commandId, commands}}) => {
      for (const {lightId, output} of commands) {
        const status = state[lightId];
        status.commandId = commandId;
        status.requestedOutput = output;
        status.revision += 1;
      }
    },
    commandSettled: {
      prepare: prepareAutoBatched(),
      reducer: (state, {payload}) => {
        const {lightId, commandId, acknowledgedOutput} = payload;
        const status = state[lightId];
        if (!status) {
          return;
        }
        status.revision += 1;
        if (acknowledgedOutput) {
          status.output = acknowledgedOutput;
        }
        if (status.commandId === commandId) {
          status.requestedOutput = null;
        }
      },
    },
  },
  extraReducers: builder =>
    builder
      .addCase(snapshotChanged, (state, {payload: {lights}}) => {
        const statuses = original(state);
        return hasSameKeys(statuses, lights)
          ? statuses
          : mapValues(
              lights,
              light => statuses[light.id] ?? createStatus(light),
            );
      })
      .addCase(pushEnded, (state, action) => {
        outdatePolls(state, action);
        // The push may have changed the mode that the light last reported.
        if (state[action.payload.lightId]) {
          state[action.payload.lightId].reportedMode = null;
        }
      })
      .addCase(identifyStarted, outdatePolls)
      .addCase(identifyEnded, outdatePolls),
});

export const {reportsReceived, commandsStarted, commandSettled} =
  statusSlice.actions;
