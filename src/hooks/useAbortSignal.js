import {useCallback, useEffect, useRef} from 'react';

/** One cancellable operation at a time. Unmounting aborts it. */
export const useAbortSignal = () => {
  const controller = useRef(null);

  const abortOperation = useCallback(() => controller.current?.abort(), []);

  const createSignal = useCallback(() => {
    abortOperation();
    controller.current = new AbortController();
    return controller.current.signal;
  }, [abortOperation]);

  useEffect(() => abortOperation, [abortOperation]);

  return {abortOperation, createSignal};
};
