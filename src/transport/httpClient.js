import {Buffer} from 'buffer';
import {createUnreachableError, TransportError} from './errors';
import {isPrivateAddress} from './messages';

const HTTP_TIMEOUT_MS = 2000;
const MAX_REPLY_BYTES = 16000;

const HEADERS = {
  'Cache-Control': 'no-cache',
  'Content-Type': 'application/json',
};

const readReply = async (response, origin) => {
  // React Native always follows redirects.
  if (response.url && !response.url.startsWith(`${origin}/`)) {
    throw createUnreachableError(`${origin} redirected to another host`);
  }
  if (!response.ok) {
    throw new TransportError(
      'refused',
      `${origin} replied with status=${response.status}`,
    );
  }
  const isDeclaredOversized =
    Number(response.headers.get('Content-Length')) > MAX_REPLY_BYTES;
  const text = isDeclaredOversized ? '' : await response.text();
  if (isDeclaredOversized || Buffer.byteLength(text) > MAX_REPLY_BYTES) {
    throw createUnreachableError(
      `${origin} replied with more than ${MAX_REPLY_BYTES} bytes`,
    );
  }
  if (text.trimStart().startsWith('<')) {
    throw createUnreachableError(`${origin} replied with a web page`);
  }
  return text;
};

/** Sends `message` and resolves with the reply text, within HTTP_TIMEOUT_MS. */
export const sendHttpRequest = async ({fetch, ipAddress, message, signal}) => {
  if (!isPrivateAddress(ipAddress)) {
    throw createUnreachableError(
      `ipAddress=${ipAddress} is not a private IPv4 address`,
    );
  }
  const origin = `http://${ipAddress}`;
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, HTTP_TIMEOUT_MS);
  signal.addEventListener('abort', abortRequest);
  try {
    const response = await fetch(`${origin}${message.path}`, {
      method: message.method,
      headers: HEADERS,
      body: message.body && JSON.stringify(message.body),
      signal: controller.signal,
    });
    return await readReply(response, origin);
  } catch (error) {
    // Releases the socket of a reply whose body was not read.
    abortRequest();
    throw error instanceof TransportError
      ? error
      : createUnreachableError(`${origin} did not answer: ${error.message}`);
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abortRequest);
  }
};
