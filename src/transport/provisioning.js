import {JOIN_TIMEOUT_MS} from '../domain/credentials';
import {TransportError} from './errors';
import {waitForDelay, waitForEvent} from './events';
import {PROVISION_UUID} from './gatt';

const ADVERTISEMENT_TIMEOUT_MS = 8000;
// Lets the subscription take effect, and lets a light that is already on Wi-Fi
// report that old `joined`, which must not count as the result.
const SUBSCRIPTION_DELAY_MS = 300;

const sendCredentials = async (pool, connection, request) => {
  const {deviceId, ssid, password, onProgress, signal} = request;
  onProgress('sending');
  await waitForDelay(SUBSCRIPTION_DELAY_MS, signal);

  // The listener is added before the write, because the reply can arrive first.
  const subscribeToResult = onResult =>
    pool.subscribeToEvents(event => {
      if (event.deviceId === deviceId) {
        onResult(event.status ?? {errorReason: 'disconnected'});
      }
    });
  const joinController = new AbortController();
  const result = waitForEvent({
    subscribe: subscribeToResult,
    timeoutMs: JOIN_TIMEOUT_MS,
    signal: joinController.signal,
  });
  try {
    await connection.writeJson(PROVISION_UUID, {ssid, pass: password});
    onProgress('joining');
  } catch (error) {
    joinController.abort();
    // A light may join and drop the connection before it acknowledges.
    return (await result) ?? {errorReason: error.reason};
  }
  return (await result) ?? {errorReason: 'timeout'};
};

const requestJoin = async ({pool, presence}, request) => {
  const {deviceId, onProgress, signal} = request;
  onProgress('connecting');
  await presence.waitUntilInRange(deviceId, {
    timeoutMs: ADVERTISEMENT_TIMEOUT_MS,
    signal,
  });
  const {ipAddress, errorReason} = await pool.runWithConnection(
    deviceId,
    connection =>
      sendCredentials(pool, connection, request).finally(
        connection.closeConnection,
      ),
    signal,
  );
  if (errorReason) {
    throw new TransportError(
      errorReason,
      `deviceId=${deviceId} did not join: reason=${errorReason}`,
    );
  }
  return {ipAddress};
};

/**
 * Sends the credentials over Bluetooth and resolves with {ipAddress} once the
 * light has joined. `request` is {deviceId, ssid, password, onProgress, signal};
 * `onProgress` receives 'connecting', 'sending' and 'joining'.
 */
export const provisionWifi = (ble, request) =>
  requestJoin(ble, request).catch(error => {
    throw request.signal.aborted
      ? new TransportError('cancelled', 'Provisioning was cancelled')
      : error;
  });
