import isEqual from 'lodash/isEqual';
import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {useLeaveGuard} from './useLeaveGuard';

/**
 * The state of an edit screen: its values, the error of the last save, and the
 * unsaved-changes guard. `initialValues` is read once, as by `useState`.
 */
export const useEditForm = (initialValues, {isAlwaysGuarded = false} = {}) => {
  const dispatch = useDispatch();
  const [savedValues] = useState(initialValues);
  const [values, setValues] = useState(savedValues);
  const [error, setError] = useState(null);
  const guard = useLeaveGuard(isAlwaysGuarded || !isEqual(values, savedValues));

  const updateValues = changes => {
    setValues(current => ({...current, ...changes}));
    setError(null);
  };

  /** Dispatches an edit thunk and leaves on success. Returns its error. */
  const submitEdit = thunk => {
    const editError = dispatch(thunk);
    setError(editError);
    if (!editError) {
      guard.leaveScreen();
    }
    return editError;
  };

  const getError = field => (error?.field === field ? error.message : null);

  return {values, guard, getError, submitEdit, updateValues};
};
