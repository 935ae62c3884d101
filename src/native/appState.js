import {AppState} from 'react-native';

/**
 * Calls listener(isActive) on each AppState change and returns the
 * unsubscriber. iOS's 'inactive' (a system prompt, Control Center) is ignored,
 * because timers and connections keep running in that state.
 */
export const subscribeToActivity = listener => {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active' || state === 'background') {
      listener(state === 'active');
    }
  });
  return () => subscription.remove();
};
