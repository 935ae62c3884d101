import omit from 'lodash/omit';
import without from 'lodash/without';
import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {toggleId} from '../domain/selection';
import {provisionLights} from '../redux/thunks/provisioning';
import {useAbortSignal} from './useAbortSignal';

/**
 * Provisions the selected `lights`. One that joins is deselected, so sending
 * again retries only the others. `results` holds {ssid, errorReason} by light id.
 */
export const useBatchProvisioning = (lights, initialIds) => {
  const dispatch = useDispatch();
  const {abortOperation, createSignal} = useAbortSignal();
  const [selectedIds, setSelectedIds] = useState(
    () => initialIds ?? lights.map(({id}) => id),
  );
  const [results, setResults] = useState({});
  const [isSending, setIsSending] = useState(false);

  const startSending = async ({ssid, password}) => {
    const signal = createSignal();
    const onResult = ({id}, {errorReason}) => {
      setResults(current => ({...current, [id]: {ssid, errorReason}}));
      if (!errorReason) {
        setSelectedIds(current => without(current, id));
      }
    };
    setResults(current => omit(current, selectedIds));
    setIsSending(true);
    await dispatch(
      provisionLights({
        lights: lights.filter(({id}) => selectedIds.includes(id)),
        ssid,
        password,
        signal,
        onResult,
      }),
    );
    if (!signal.aborted) {
      setIsSending(false);
    }
  };

  const cancelSending = () => {
    abortOperation();
    setIsSending(false);
  };

  const toggleLight = id => {
    setSelectedIds(toggleId(selectedIds, id));
    // A joined light that is selected again no longer counts as joined.
    if (!results[id]?.errorReason) {
      setResults(omit(results, id));
    }
  };

  /** Deselects every light, or selects all that have not joined. */
  const toggleAllLights = () => {
    const remainingIds = lights
      .map(({id}) => id)
      .filter(id => !results[id] || results[id].errorReason);
    setSelectedIds(selectedIds.length > 0 ? [] : remainingIds);
  };

  return {
    isSending,
    results,
    selectedIds,
    cancelSending,
    startSending,
    toggleAllLights,
    toggleLight,
  };
};
