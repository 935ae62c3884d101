import PQueue from 'p-queue';
import {createUnreachableError} from './errors';
import {sendHttpRequest} from './httpClient';
import {GET_STATE_MESSAGE, parseStateReply} from './messages';
import {isRecent} from './timestamps';

// Two poll intervals, so that a polled light needs no extra request.
const VERIFICATION_LIFETIME_MS = 10000;

/**
 * The HTTP side of one light. It sends one request at a time, and writes only
 * to an address that recently returned a valid state on the current network:
 * elsewhere the same address belongs to another device.
 *
 * `getAddress` returns the address to use now, or null. `getNetworkRevision`
 * returns a number that changes with the phone's network.
 */
export const createWifiLink = ({
  fetch,
  getAddress,
  getNetworkRevision,
  signal,
}) => {
  const requestQueue = new PQueue({concurrency: 1});
  let verification = null;

  const isVerified = () =>
    verification !== null &&
    verification.ipAddress === getAddress() &&
    verification.networkRevision === getNetworkRevision() &&
    isRecent(verification.timestampMs, VERIFICATION_LIFETIME_MS);

  const sendRequest = async (message, parseReply = text => text) => {
    const ipAddress = getAddress();
    const networkRevision = getNetworkRevision();
    if (ipAddress === null || signal.aborted) {
      throw createUnreachableError('The light has no usable address');
    }
    try {
      const text = await sendHttpRequest({fetch, ipAddress, message, signal});
      const reply = parseReply(text);
      // The address can pass to another light while the request is in flight.
      if (reply === null || ipAddress !== getAddress()) {
        throw createUnreachableError(
          `ipAddress=${ipAddress} returned no valid reply for this light`,
        );
      }
      verification = {ipAddress, networkRevision, timestampMs: Date.now()};
      return reply;
    } catch (error) {
      // A refused write still comes from the light. Any other failure may not.
      if (error.reason === 'refused' && message !== GET_STATE_MESSAGE) {
        throw error;
      }
      verification = null;
      throw createUnreachableError(error.message);
    }
  };

  const requestState = () => sendRequest(GET_STATE_MESSAGE, parseStateReply);

  const readState = () => requestQueue.add(requestState);

  const writeMessage = message =>
    requestQueue.add(async () => {
      // The network can change again while the verification is in flight.
      while (!isVerified()) {
        await requestState();
      }
      await sendRequest(message);
    });

  return {isVerified, readState, writeMessage};
};
