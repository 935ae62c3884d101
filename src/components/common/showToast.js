import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

const MESSAGE_DURATION_MS = 4000;
const UNDO_DURATION_MS = 8000;

export const showToast = (message, {onUndo} = {}) => {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'message',
    text1: message,
    visibilityTime: onUndo ? UNDO_DURATION_MS : MESSAGE_DURATION_MS,
    props: {onUndo},
  });
};
