import once from 'lodash/once';
import {addListener, emitEvent} from './events';

/**
 * Owns the BleManager. Constructing it shows the iOS permission prompt, so
 * Bluetooth stays unused until `watchState` is called.
 */
export const createBleAdapter = createBleManager => {
  const getManager = once(createBleManager);
  const readinessListeners = new Set();
  let isPoweredOn = false;

  const setPoweredOn = value => {
    if (isPoweredOn !== value) {
      isPoweredOn = value;
      emitEvent(readinessListeners, value);
    }
  };

  const watchState = listener => {
    const subscription = getManager().onStateChange(state => {
      setPoweredOn(state === 'PoweredOn');
      listener(state);
    }, true);
    return () => {
      subscription.remove();
      setPoweredOn(false);
    };
  };

  return {
    getManager,
    watchState,
    isReady: () => isPoweredOn,
    subscribeToReadiness: listener => addListener(readinessListeners, listener),
  };
};
