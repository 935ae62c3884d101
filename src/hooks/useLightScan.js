import {useIsFocused} from '@react-navigation/native';
import orderBy from 'lodash/orderBy';
import throttle from 'lodash/throttle';
import {useEffect, useReducer, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {scanForLights} from '../redux/thunks/provisioning';

const RENDER_INTERVAL_MS = 500;
const WEAKEST_RSSI = -100;

const mergeDevice = (knownDevice, {deviceId, name, rssi}) => {
  // iOS reports 127 when it has no reading.
  const validRssi = rssi < 0 ? rssi : (knownDevice?.rssi ?? WEAKEST_RSSI);
  return {
    deviceId,
    name: name ?? knownDevice?.name ?? null,
    rssi: validRssi,
    // The order uses the first reading, so a varying signal moves no row.
    sortRssi: knownDevice?.sortRssi ?? validRssi,
  };
};

/**
 * Scans while the screen is visible and `isEnabled`. `phase` is 'scanning',
 * 'done' or 'failed'. The list is frozen while `setTouching(true)` holds.
 */
export const useLightScan = isEnabled => {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isActive = useSelector(state => state.phone.isActive);
  const [attemptCount, restartScan] = useReducer(count => count + 1, 0);
  const [phase, setPhase] = useState('scanning');
  const [devices, setDevices] = useState([]);
  const [frozenDevices, setFrozenDevices] = useState(null);
  const isRunning = isEnabled && isFocused && isActive;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const controller = new AbortController();
    const {signal} = controller;
    const devicesById = new Map();
    const publishDevices = () =>
      setDevices(orderBy([...devicesById.values()], 'sortRssi', 'desc'));
    const publishLater = throttle(publishDevices, RENDER_INTERVAL_MS, {
      leading: false,
    });
    const onDevice = device => {
      const {deviceId} = device;
      devicesById.set(deviceId, mergeDevice(devicesById.get(deviceId), device));
      publishLater();
    };
    const endScan = finalPhase => {
      if (!signal.aborted) {
        publishDevices();
        setPhase(finalPhase);
      }
    };

    setPhase('scanning');
    setFrozenDevices(null);
    publishDevices();
    dispatch(scanForLights({onDevice, signal})).then(
      () => endScan('done'),
      () => endScan('failed'),
    );
    return () => {
      controller.abort();
      publishLater.cancel();
    };
  }, [dispatch, isRunning, attemptCount]);

  const setTouching = isTouching =>
    setFrozenDevices(isTouching ? devices : null);

  return {devices: frozenDevices ?? devices, phase, restartScan, setTouching};
};
