import max from 'lodash/max';
import meanBy from 'lodash/meanBy';
import {getLevel} from './brightness';
import {getDisplayedMode, getMostCommonMode} from './modes';
import {combineSyncStates} from './sync';

// `connection` is 'wifi', 'ble', 'offline', or 'connecting' until the first
// poll after launch has an answer.
const CONNECTION_PRECEDENCE = ['wifi', 'ble', 'connecting', 'offline'];

export const isOnline = ({connection}) =>
  connection === 'wifi' || connection === 'ble';

export const isOffline = ({connection}) => connection === 'offline';

/** The requested output shows at once, before the light acknowledges it. */
export const getDisplayedOutput = status =>
  status.requestedOutput ?? status.output;

/**
 * Summarizes one light, or the members of a zone, for display. Each member is
 * {plan, status}. Every value is a primitive, and none changes on an idle poll,
 * so a shallow comparison prevents renders.
 */
export const summarizeLights = members => {
  const statuses = members.map(({status}) => status);
  const reachableStatuses = statuses.filter(status => !isOffline(status));
  const levels = reachableStatuses.map(status =>
    getLevel(getDisplayedOutput(status)),
  );
  const litLevels = levels.filter(level => level > 0);
  const isReachable = reachableStatuses.length > 0;

  return {
    lightCount: members.length,
    litCount: litLevels.length,
    offlineCount: statuses.length - reachableStatuses.length,
    isReachable,
    isOn: litLevels.length > 0,
    level: litLevels.length > 0 ? Math.round(meanBy(litLevels)) : 0,
    isMixed: new Set(levels).size > 1,
    connection:
      CONNECTION_PRECEDENCE.find(connection =>
        statuses.some(status => status.connection === connection),
      ) ?? null,
    offlineLastSeenAt: isReachable
      ? null
      : (max(statuses.map(status => status.lastSeenAt)) ?? null),
    mode: getMostCommonMode(
      members.map(({plan, status}) =>
        getDisplayedMode(plan, status.reportedMode),
      ),
    ),
    syncState: combineSyncStates(members.map(({plan}) => plan.syncState)),
  };
};

/** Returns the mean reading of the lights that report one, or null. */
export const getAmbientReading = statuses => {
  const readings = statuses.filter(status => status.ambient !== null);
  return readings.length > 0 ? Math.round(meanBy(readings, 'ambient')) : null;
};
