import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectBluetoothAvailability} from '../redux/selectors';
import {requestBluetoothPermission} from '../redux/thunks/phone';

// How long the adapter may stay in the states Unknown and Resetting.
const CHECK_TIMEOUT_MS = 5000;

/**
 * Asks for the Bluetooth permission. `access` is 'requesting', 'unresponsive',
 * or a result of `getBluetoothAvailability`, and follows the phone's settings.
 */
export const useBluetoothAccess = () => {
  const dispatch = useDispatch();
  const availability = useSelector(selectBluetoothAvailability);
  const [isRequesting, setIsRequesting] = useState(true);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const isChecking = availability === 'checking';

  useEffect(() => {
    dispatch(requestBluetoothPermission()).finally(() =>
      setIsRequesting(false),
    );
  }, [dispatch]);

  useEffect(() => {
    if (isRequesting || !isChecking) {
      return;
    }
    const timer = setTimeout(() => setHasTimedOut(true), CHECK_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      setHasTimedOut(false);
    };
  }, [isRequesting, isChecking]);

  const getAccess = () => {
    if (isRequesting && (isChecking || availability === 'denied')) {
      return 'requesting';
    }
    return isChecking && hasTimedOut ? 'unresponsive' : availability;
  };

  return {access: getAccess(), isReady: availability === 'ready'};
};
