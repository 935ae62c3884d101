import pick from 'lodash/pick';
import {applyReportedState} from './brightness';

// A status is the live data of one light. `revision` increases whenever the app
// changes the light, which outdates every poll that started earlier.

export const createStatus = light => ({
  connection: 'connecting',
  hasAnsweredOverWifi: false,
  lastSeenAt: light.lastSeenAt,
  firmware: light.firmware,
  ambient: null,
  reportedMode: null,
  output: pick(light, ['isOn', 'brightness', 'restoreBrightness']),
  requestedOutput: null,
  commandId: null,
  revision: 0,
});

/**
 * Applies a poll's report: {connection, state, timestampMs, revision}. `state`
 * is null unless the light answered over Wi-Fi.
 */
export const applyReport = (status, report) => {
  const {connection, state, timestampMs, revision} = report;
  const lastSeenAt = connection === 'offline' ? status.lastSeenAt : timestampMs;
  if (!state) {
    return {...status, connection, lastSeenAt, ambient: null};
  }
  const isCurrent = revision === status.revision;
  return {
    ...status,
    connection,
    lastSeenAt,
    hasAnsweredOverWifi: true,
    firmware: state.firmware,
    ambient: state.ambient,
    reportedMode: isCurrent ? state.mode : status.reportedMode,
    output:
      isCurrent && !status.requestedOutput
        ? applyReportedState(status.output, state)
        : status.output,
  };
};

/** True if `report` changes what a card shows. */
export const isVisibleChange = (status, report) => {
  const nextStatus = applyReport(status, report);
  return ['connection', 'output', 'reportedMode'].some(
    key => nextStatus[key] !== status[key],
  );
};
