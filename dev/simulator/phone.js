import {DEFAULT_CREDENTIALS} from './accessPoint';
import {appendToLog} from './boundedLog';
import {createEmitter} from './emitter';
import {assertKnownFields} from './patches';

const DEFAULT_PHONE = {
  bluetoothState: 'PoweredOn',
  // 'granted', 'denied' (not yet requested), 'blocked' or 'unavailable'.
  bluetoothPermission: 'denied',
  locationPermission: 'denied',
  networkType: 'wifi',
  ssid: DEFAULT_CREDENTIALS.ssid,
  isActive: true,
  uses24HourClock: true,
  hasLocalNetworkSetting: false,
  isLocalNetworkAllowed: true,
  scanErrorCode: null,
};

const PERMISSION_FIELDS = [
  'bluetoothPermission',
  'locationPermission',
  'isLocalNetworkAllowed',
];

export const createPhone = onChange => {
  const stateEmitter = createEmitter();
  const events = [];
  let state = DEFAULT_PHONE;

  const setState = patch => {
    const previousState = state;
    state = {...state, ...patch};
    stateEmitter.emit(state, previousState);
    onChange();
  };

  const recordEvent = type => {
    appendToLog(events, {type, timestampMs: Date.now()});
    onChange();
  };

  return {
    recordEvent,
    getState: () => state,
    getEvents: () => [...events],
    /** Calls `listener(state)` when one of `fieldNames` changes. */
    subscribeToFields: (fieldNames, listener) =>
      stateEmitter.subscribe((nextState, previousState) => {
        if (fieldNames.some(name => nextState[name] !== previousState[name])) {
          listener(nextState);
        }
      }),
    /** A permission changes in the Settings app, with this app inactive. */
    applyPatch: patch => {
      assertKnownFields(patch, Object.keys(DEFAULT_PHONE));
      const {isActive} = state;
      const changesPermission = PERMISSION_FIELDS.some(
        name => name in patch && patch[name] !== state[name],
      );
      if (changesPermission) {
        setState({isActive: false});
      }
      setState({isActive, ...patch});
    },
    requestPermission: fieldName => {
      if (state[fieldName] === 'denied') {
        setState({[fieldName]: 'granted'});
      }
      return state[fieldName];
    },
    checkHasLocalNetwork: () =>
      state.isLocalNetworkAllowed &&
      !['cellular', 'none'].includes(state.networkType),
  };
};
