import NetInfo from '@react-native-community/netinfo';
import {NetworkInfo} from 'react-native-network-info';

// Android's value when location is denied, approximate or switched off.
const UNKNOWN_SSID = '<unknown ssid>';

// By default netinfo polls a Google URL on iOS. Every configure call restarts
// from the defaults, so this must remain the only one.
NetInfo.configure({reachabilityShouldRun: () => false});

/**
 * Calls listener with the current type ('wifi', 'cellular', 'none', ...) and on
 * every later event; consecutive types can be equal. The rest of netinfo's
 * state is dropped because it contains the SSID. Returns the unsubscriber.
 */
export const subscribeToNetworkType = listener =>
  NetInfo.addEventListener(({type}) => listener(type));

/** Resolves the phone's current SSID, or '' when it cannot be read. */
export const readSsid = async () => {
  try {
    const ssid = await NetworkInfo.getSSID();
    return ssid && ssid !== UNKNOWN_SSID ? ssid : '';
  } catch {
    return '';
  }
};
