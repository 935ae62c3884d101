import debounce from 'lodash/debounce';
import throttle from 'lodash/throttle';
import {useEffect, useMemo, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {setBrightness} from '../redux/thunks/commands';

const SEND_INTERVAL_MS = 250;
// iOS begins a pan with a value change, and with a release if the touch is on
// the thumb, before it reports the start. A value is final only after this delay.
const DRAG_START_DELAY_MS = 30;

/**
 * Turns slider events into commands. `dragValue` is the value under the finger,
 * or null when the slider should show the light's own level.
 */
export const useBrightnessDrag = targetId => {
  const dispatch = useDispatch();
  const [dragValue, setDragValue] = useState(null);
  const isDragging = useRef(false);
  const lastChangedValue = useRef(null);

  // A screen reader changes the value with no drag, so each send can be final.
  const sendValue = useMemo(
    () =>
      throttle(value => {
        const options = {isDragging: isDragging.current};
        dispatch(setBrightness(targetId, value, options));
        if (!isDragging.current) {
          setDragValue(null);
        }
      }, SEND_INTERVAL_MS),
    [dispatch, targetId],
  );

  const sendFinalValue = useMemo(
    () => debounce(sendValue, DRAG_START_DELAY_MS),
    [sendValue],
  );

  useEffect(
    () => () => {
      isDragging.current = false;
      sendFinalValue.flush();
      sendValue.flush();
      sendValue.cancel();
    },
    [sendFinalValue, sendValue],
  );

  const startDrag = () => {
    isDragging.current = true;
    sendFinalValue.flush();
  };

  const changeValue = value => {
    setDragValue(value);
    if (isDragging.current) {
      lastChangedValue.current = value;
      sendValue(value);
    } else {
      sendFinalValue(value);
    }
  };

  // During a pan iOS applies the `value` prop, which lags behind the finger, and
  // reports it on release.
  const endDrag = releasedValue => {
    isDragging.current = false;
    sendValue.cancel();
    sendFinalValue(lastChangedValue.current ?? releasedValue);
    lastChangedValue.current = null;
  };

  /** For a slider that is disabled under the finger, and so never released. */
  const cancelDrag = () => {
    isDragging.current = false;
    lastChangedValue.current = null;
    sendFinalValue.cancel();
    sendValue.cancel();
    setDragValue(null);
  };

  return {dragValue, startDrag, changeValue, endDrag, cancelDrag};
};
