import isMatch from 'lodash/isMatch';
import {getDisplayedMode} from '../../domain/modes';
import {updateLight} from '../../realm/lightRealm';
import {selectHome} from '../selectors';
import {commitChanges} from './storage';

// "Last seen" is shown in minutes, so an idle poll needs no write.
const LAST_SEEN_RESOLUTION_MS = 60000;

const getStoredValues = (plan, status) => ({
  ...status.output,
  connection: status.connection,
  firmware: status.firmware,
  mode: getDisplayedMode(plan, status.reportedMode),
});

/** Writes the live statuses to Realm, for display after the next launch. */
export const persistStatuses = () => (dispatch, getState) => {
  const state = getState();
  const updates = Object.values(selectHome(state).plans)
    .map(plan => ({plan, status: state.status[plan.light.id]}))
    .filter(({status}) => status.connection !== 'connecting')
    .map(({plan, status}) => ({
      light: plan.light,
      values: getStoredValues(plan, status),
      lastSeenAt: status.lastSeenAt,
    }))
    .filter(
      ({light, values, lastSeenAt}) =>
        !isMatch(light, values) ||
        Math.floor(lastSeenAt / LAST_SEEN_RESOLUTION_MS) !==
          Math.floor(light.lastSeenAt / LAST_SEEN_RESOLUTION_MS),
    );
  if (updates.length === 0) {
    return;
  }
  const applyUpdates = transaction =>
    updates.forEach(({light, values, lastSeenAt}) =>
      updateLight(transaction, light.id, {...values, lastSeenAt}),
    );
  // A failure loses no edit, and the next change of status tries again.
  dispatch(commitChanges(applyUpdates, {isSilent: true}));
};
