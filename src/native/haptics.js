import {trigger} from 'react-native-haptic-feedback';

/** The library's default options respect the phone's vibration setting. */
export const triggerTap = () => trigger('impactLight');
