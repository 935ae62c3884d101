import {getVersion} from 'react-native-device-info';

export {uses24HourClock} from 'react-native-localize';

/** Returns versionName on Android and CFBundleShortVersionString on iOS. */
export const getAppVersion = () => getVersion();
