import {Buffer} from 'buffer';
import {isSuccessStatus} from './firmware';
import {runAfterDelay} from './timing';

const URL_PATTERN = /^http:\/\/([^/]+)(\/.*)$/;

const createAbortError = () =>
  Object.assign(new Error('Aborted'), {name: 'AbortError'});

const createResponse = (url, {status, body}) => {
  const headers = {
    'content-type': 'application/json',
    'content-length': String(Buffer.byteLength(body)),
  };
  return {
    ok: isSuccessStatus(status),
    status,
    url,
    headers: {get: name => headers[name.toLowerCase()] ?? null},
    text: async () => body,
  };
};

/**
 * Returns a `fetch` that opens no socket. `findReachableLight(ipAddress)` gives
 * the light that answers; without one, only `signal` settles the request.
 */
export const createSimulatedFetch = findReachableLight => {
  const busyLights = new Set();

  return (url, {method = 'GET', body, signal} = {}) =>
    new Promise((resolve, reject) => {
      const [, ipAddress, path] = URL_PATTERN.exec(url) ?? [];
      if (!ipAddress) {
        throw new TypeError(`Network request failed: url=${url}`);
      }
      if (signal?.aborted) {
        throw createAbortError();
      }

      const light = findReachableLight(ipAddress);
      const isBusy = busyLights.has(light);
      let cancelReply = null;

      const finishRequest = () => {
        signal?.removeEventListener('abort', abortRequest);
        if (!isBusy) {
          busyLights.delete(light);
        }
      };
      const abortRequest = () => {
        cancelReply?.();
        finishRequest();
        reject(createAbortError());
      };
      signal?.addEventListener('abort', abortRequest);
      if (!light) {
        return;
      }

      busyLights.add(light);
      const reply = light.firmware.handleHttpRequest(
        {method, path, body},
        {isBusy},
      );
      if (!light.faults.isReplyLost) {
        cancelReply = runAfterDelay(light.faults.latencyMs, () => {
          finishRequest();
          resolve(createResponse(url, reply));
        });
      }
    });
};
