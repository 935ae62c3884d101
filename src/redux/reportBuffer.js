import {isVisibleChange} from '../domain/status';
import {receiveReports} from './thunks/reports';

const VISIBLE_CHANGE_DELAY_MS = 16;
const IDLE_DELAY_MS = 1000;

/**
 * Collects poll reports into one action. An action for each report would run
 * every selector once per light, which is quadratic in the size of the home.
 */
export const createReportBuffer = ({dispatch, getState}) => {
  const reports = new Map();
  let timer = null;
  let hasVisibleChange = false;

  const cancelFlush = () => {
    clearTimeout(timer);
    timer = null;
    hasVisibleChange = false;
  };

  const flushReports = () => {
    cancelFlush();
    const batch = [...reports.values()];
    reports.clear();
    if (batch.length > 0) {
      dispatch(receiveReports(batch));
    }
  };

  const addReport = report => {
    reports.set(report.lightId, report);
    const status = getState().status[report.lightId];
    if (!hasVisibleChange && isVisibleChange(status, report)) {
      cancelFlush();
      hasVisibleChange = true;
      timer = setTimeout(flushReports, VISIBLE_CHANGE_DELAY_MS);
    }
    timer ??= setTimeout(flushReports, IDLE_DELAY_MS);
  };

  const discardReport = lightId => {
    reports.delete(lightId);
    if (reports.size === 0) {
      cancelFlush();
    }
  };

  return {addReport, discardReport, flushReports};
};
