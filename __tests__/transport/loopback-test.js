import {once} from 'node:events';
import {createLightTransport} from '../../src/transport/lightTransport';
import {createLoopbackFetch, startServer} from './loopbackServer';

const LIGHT = {deviceId: 'D4:5C:11:0E:4F:2A', ipAddress: '192.168.1.42'};
const STATE_TEXT = '{"on":true,"brightness":60,"mode":"manual"}';
const OVERSIZED_TEXT = STATE_TEXT.padEnd(16001);

const sendState = (request, response) => response.end(STATE_TEXT);

const connectTransport = async handleRequest => {
  const {origin, requests} = await startServer(handleRequest);
  const transport = createLightTransport({
    createBleManager: jest.fn(),
    fetch: createLoopbackFetch(LIGHT.ipAddress, origin),
  });
  return {transport, requests};
};

/** The server answers polls with a state, and writes with `handleWrite`. */
const sendWrite = async handleWrite => {
  const {transport} = await connectTransport((request, response) =>
    (request.method === 'GET' ? sendState : handleWrite)(request, response),
  );
  return transport.putSchedules(LIGHT, []);
};

const sendPoll = async handleRequest =>
  (await connectTransport(handleRequest)).transport.getState(LIGHT);

const sendServerError = (request, response) => response.writeHead(500).end();

const resetConnection = request => request.socket.resetAndDestroy();

const sendPage = (request, response) => response.end('<html>Router</html>');

test('a poll reads the state', async () => {
  expect(await sendPoll(sendState)).toMatchObject({
    connection: 'wifi',
    state: {isOn: true, brightness: 60, mode: 'manual'},
  });
});

test('a command arrives as uncached JSON', async () => {
  const {transport, requests} = await connectTransport(sendState);

  await transport.setState(LIGHT, {isOn: true, brightness: 80});

  expect(requests.at(-1)).toMatchObject({
    method: 'POST',
    path: '/state',
    headers: {'content-type': 'application/json', 'cache-control': 'no-cache'},
    body: '{"on":true,"brightness":80}',
  });
});

test('an empty 204 acknowledges a write', async () => {
  await expect(
    sendWrite((request, response) => response.writeHead(204).end()),
  ).resolves.toBeUndefined();
});

test('a stalled body fails the poll and releases the socket', async () => {
  let socketClosing;

  const poll = sendPoll((request, response) => {
    socketClosing = once(response, 'close');
    response.write('{"on":');
  });

  await expect(poll).rejects.toMatchObject({reason: 'unreachable'});
  await expect(socketClosing).resolves.toEqual([]);
});

test.each([
  ['a reset connection', resetConnection, 'did not answer'],
  ['a 500', sendServerError, 'status=500'],
  ['HTML instead of JSON', sendPage, 'web page'],
  [
    'truncated JSON',
    (request, response) => response.end(STATE_TEXT.slice(0, -1)),
    'no valid reply',
  ],
  [
    'an oversized reply with a Content-Length',
    (request, response) => response.end(OVERSIZED_TEXT),
    'more than 16000 bytes',
  ],
  [
    'an oversized chunked reply',
    (request, response) => response.writeHead(200).end(OVERSIZED_TEXT),
    'more than 16000 bytes',
  ],
])('%s fails the poll', async (_, handleRequest, messagePart) => {
  await expect(sendPoll(handleRequest)).rejects.toMatchObject({
    reason: 'unreachable',
    message: expect.stringContaining(messagePart),
  });
});

test.each([
  ['a 500', 'refused', sendServerError],
  ['a reset connection', 'unreachable', resetConnection],
  ['HTML instead of JSON', 'unreachable', sendPage],
])('a write that gets %s is %s', async (_, reason, handleWrite) => {
  await expect(sendWrite(handleWrite)).rejects.toMatchObject({reason});
});

test('a valid state behind a redirect verifies no address', async () => {
  const otherServer = await startServer(sendState);
  const {transport} = await connectTransport((request, response) =>
    response.writeHead(307, {Location: `${otherServer.origin}/state`}).end(),
  );

  await expect(transport.putSchedules(LIGHT, [])).rejects.toMatchObject({
    reason: 'unreachable',
  });
  expect(otherServer.requests).toMatchObject([{method: 'GET'}]);
});

test('a poll succeeds after a reset connection', async () => {
  const {transport} = await connectTransport(
    jest.fn(sendState).mockImplementationOnce(resetConnection),
  );
  await expect(transport.getState(LIGHT)).rejects.toThrow();

  expect(await transport.getState(LIGHT)).toMatchObject({connection: 'wifi'});
});
