import {useEffect} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {useSelector} from 'react-redux';
import {showToast} from './showToast';
import {ToastMessage} from './ToastMessage';

// Clears a screen's footer button.
const BOTTOM_OFFSET = 88;

const NO_ANIMATION = {type: 'timing', duration: 0};

const TOAST_CONFIG = {
  message: ({isVisible, text1, props, hide}) =>
    isVisible && (
      <ToastMessage message={text1} onUndo={props.onUndo} onHide={hide} />
    ),
};

/** Shows the toasts of `showToast`, and the notices that thunks raise. */
export const ToastHost = () => {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const notice = useSelector(state => state.notice);

  useEffect(() => {
    if (notice) {
      showToast(notice.message);
    }
  }, [notice]);

  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
};
