import {useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {validateCredentials} from '../domain/credentials';
import {readPhoneSsid} from '../redux/thunks/phone';

/**
 * Holds the network name and the password, which exist nowhere else. The phone's
 * SSID is read once `isEnabled`, so that two permission prompts never overlap.
 * `ssidSource` is 'reading', 'phone', 'denied' or 'unknown'.
 */
export const useWifiCredentials = isEnabled => {
  const dispatch = useDispatch();
  const [values, setValues] = useState({ssid: '', password: ''});
  const [errors, setErrors] = useState(null);
  const [ssidSource, setSsidSource] = useState('reading');
  const hasRequestedSsid = useRef(false);

  useEffect(() => {
    if (!isEnabled || hasRequestedSsid.current) {
      return;
    }
    hasRequestedSsid.current = true;
    dispatch(readPhoneSsid()).then(({isPermitted, ssid}) => {
      const emptySource = isPermitted ? 'unknown' : 'denied';
      setSsidSource(ssid ? 'phone' : emptySource);
      setValues(current => ({...current, ssid: current.ssid || ssid}));
    });
  }, [dispatch, isEnabled]);

  const setValue = (field, value) => {
    setValues(current => ({...current, [field]: value}));
    setErrors(current => ({...current, [field]: null}));
  };

  /** Shows the errors, and returns true if there are none. */
  const validateValues = () => {
    const nextErrors = validateCredentials(values);
    setErrors(nextErrors);
    return nextErrors === null;
  };

  return {values, errors, ssidSource, setValue, validateValues};
};
