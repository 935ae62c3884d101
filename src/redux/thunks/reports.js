import {isOnline} from '../../domain/summaries';
import {reportsReceived} from '../slices/statusSlice';
import {pushPendingSettings, retrySync} from './sync';

/** Stores poll reports, and resumes the sync of each light that answered. */
export const receiveReports = reports => (dispatch, getState) => {
  const previousStatuses = getState().status;
  dispatch(reportsReceived(reports));

  const onlineReports = reports.filter(isOnline);
  const reconnectedIds = onlineReports
    .filter(
      ({lightId, connection}) =>
        connection !== previousStatuses[lightId].connection,
    )
    .map(report => report.lightId);
  dispatch(retrySync(reconnectedIds));
  dispatch(pushPendingSettings(onlineReports.map(report => report.lightId)));
};

/** Polls `lightIds`, or every light, now. */
export const refreshLights =
  lightIds =>
  (dispatch, getState, {poller}) =>
    poller.pollLights(lightIds);
