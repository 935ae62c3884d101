import throttle from 'lodash/throttle';
import {useEffect, useMemo, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {setBrightness} from '../redux/thunks/commands';

const SEND_INTERVAL_MS = 250;

/**
 * Turns slider events into commands. `dragValue` is the value under the finger,
 * or null when the slider should show the light's own level.
 */
export const useBrightnessDrag = targetId => {
  const dispatch = useDispatch();
  const [dragValue, setDragValue] = useState(null);
  const isDragging = useRef(false);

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

  useEffect(
    () => () => {
      isDragging.current = false;
      sendValue.flush();
      sendValue.cancel();
    },
    [sendValue],
  );

  const startDrag = () => {
    isDragging.current = true;
  };

  const changeValue = value => {
    setDragValue(value);
    sendValue(value);
  };

  const endDrag = value => {
    isDragging.current = false;
    sendValue.cancel();
    sendValue(value);
  };

  /** For a slider that is disabled under the finger, and so never released. */
  const cancelDrag = () => {
    isDragging.current = false;
    sendValue.cancel();
    setDragValue(null);
  };

  return {dragValue, startDrag, changeValue, endDrag, cancelDrag};
};
