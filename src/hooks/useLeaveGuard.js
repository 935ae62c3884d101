import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef, useState} from 'react';

/**
 * Holds back any navigation away from a screen with unsaved changes. Pass the
 * result to UnsavedChangesDialog, and call `leaveScreen` after a save.
 */
export const useLeaveGuard = hasChanges => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isLeaving = useRef(false);

  usePreventRemove(hasChanges, ({data: {action}}) =>
    isLeaving.current ? navigation.dispatch(action) : setBlockedAction(action),
  );

  // A double tap must not close the previous screen too.
  const leaveScreen = (navigateAway = navigation.goBack) => {
    if (!isLeaving.current) {
      isLeaving.current = true;
      navigateAway();
    }
  };

  const cancelLeave = () => setBlockedAction(null);

  const confirmLeave = () => {
    cancelLeave();
    leaveScreen(() => navigation.dispatch(blockedAction));
  };

  return {
    isAsking: blockedAction !== null,
    cancelLeave,
    confirmLeave,
    leaveScreen,
  };
};
