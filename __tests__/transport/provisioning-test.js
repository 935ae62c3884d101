import {Buffer} from 'buffer';
import {inspect} from 'node:util';
import {DEFAULT_CREDENTIALS} from '../../dev/simulator/accessPoint';
import {createBleError} from '../../dev/simulator/ble/errors';
import {
  advanceTimers,
  createTestTransport,
  getResources,
  NO_RESOURCES,
  trackPromise,
} from './fixtures';

const createNewLight = device =>
  createTestTransport({device: {ssid: null, ...device}});

const toJoinResponse = status => ({joinResponse: JSON.stringify(status)});

describe('a successful setup', () => {
  test('resolves with the address of the light', async () => {
    const {provisionLight} = await createNewLight();

    expect(await provisionLight()).toEqual({ipAddress: '192.168.1.42'});
  });

  test('reports each step', async () => {
    const {provisionLight} = await createNewLight();
    const onProgress = jest.fn();

    await provisionLight({onProgress});

    expect(onProgress.mock.calls.flat()).toEqual([
      'connecting',
      'sending',
      'joining',
    ]);
  });

  test('releases everything', async () => {
    const {provisionLight, simulator} = await createNewLight();

    await provisionLight();

    expect(getResources(simulator)).toMatchObject(NO_RESOURCES);
  });

  test('needs no acknowledgement once `joined` has arrived', async () => {
    const {provisionLight} = await createNewLight({isReplyLost: true});

    expect(await provisionLight()).toEqual({ipAddress: '192.168.1.42'});
  });
});

describe('a failed setup', () => {
  test.each([
    ['auth', {}, {password: 'wrong-password'}],
    ['not_found', {}, {ssid: 'OtherNet'}],
    ['timeout', toJoinResponse({state: 'error', reason: 'timeout'}), {}],
    ['timeout', {joinResponse: 'silent'}, {}],
    ['timeout', toJoinResponse({state: 'joining'}), {}],
    ['unknown', toJoinResponse({state: 'error', reason: 'dhcp'}), {}],
    ['invalid_reply', {joinResponse: '{"state":"join'}, {}],
    ['invalid_reply', toJoinResponse({state: 'joined', ip: '203.0.113.7'}), {}],
    ['refused', {isBleWriteRefused: true}, {}],
    ['unreachable', {isBleReachable: false}, {}],
    ['unreachable', {connectFailureCount: 2}, {}],
  ])(
    'rejects with %s and releases everything: %j %j',
    async (reason, device, request) => {
      const {provisionLight, simulator} = await createNewLight(device);

      await expect(provisionLight(request)).rejects.toMatchObject({reason});
      expect(getResources(simulator)).toMatchObject(NO_RESOURCES);
    },
  );

  test('waits 45 s for a silent light', async () => {
    const {startProvisioning} = await createNewLight({joinResponse: 'silent'});

    const outcome = trackPromise(startProvisioning());
    await advanceTimers(45000);
    expect(outcome).toEqual({});
    await advanceTimers(1000);

    expect(outcome.error.reason).toBe('timeout');
  });

  test.each([
    ['the light', ({updateLight}) => updateLight({isBleReachable: false})],
    [
      'the phone',
      ({simulator}) => simulator.updatePhone({bluetoothState: 'PoweredOff'}),
    ],
  ])('rejects at once when %s loses Bluetooth', async (_, dropConnection) => {
    const fixture = await createNewLight({joinResponse: 'silent'});
    const outcome = trackPromise(fixture.startProvisioning());
    await advanceTimers(3000);

    dropConnection(fixture);
    await advanceTimers(0);

    expect(outcome.error.reason).toBe('disconnected');
    expect(getResources(fixture.simulator)).toMatchObject(NO_RESOURCES);
  });

  test('sends no credentials if the subscription to `status` fails', async () => {
    const {provisionLight, manager, getWrites} = await createNewLight();
    jest
      .spyOn(manager, 'monitorCharacteristicForDevice')
      .mockImplementation((deviceId, service, characteristic, listener) => {
        setTimeout(() => listener(createBleError(403), null), 20);
        return {remove: () => {}};
      });

    await expect(provisionLight()).rejects.toMatchObject({
      reason: 'unreachable',
    });
    expect(getWrites()).toEqual([]);
  });

  test('is not hidden by the `joined` of the previous network', async () => {
    const {provisionLight} = await createTestTransport();

    await expect(
      provisionLight({password: 'wrong-password'}),
    ).rejects.toMatchObject({reason: 'auth'});
  });
});

describe('cancelling', () => {
  // Each Bluetooth operation takes 100 ms, after an advertisement at 50 ms.
  test.each([
    ['the scan', 10, 0],
    ['the connection attempt', 100, 0],
    ['the MTU request', 200, 0],
    ['service discovery', 300, 0],
    ['the subscription', 500, 0],
    ['the write', 700, 1],
    ['the join', 1000, 1],
  ])('during %s releases everything', async (_, elapsedMs, writeCount) => {
    const {startProvisioning, simulator, getWrites} = await createNewLight({
      bleLatencyMs: 100,
      joinDelayMs: 0,
      joinResponse: 'silent',
    });
    const controller = new AbortController();
    const outcome = trackPromise(
      startProvisioning({signal: controller.signal}),
    );
    await advanceTimers(elapsedMs);

    controller.abort();
    await advanceTimers(0);

    expect(outcome.error.reason).toBe('cancelled');
    expect(getResources(simulator)).toMatchObject(NO_RESOURCES);
    expect(getWrites()).toHaveLength(writeCount);
  });

  test('does not disturb the attempt that follows at once', async () => {
    const {startProvisioning, provisionLight} = await createNewLight();
    const controller = new AbortController();
    trackPromise(startProvisioning({signal: controller.signal}));
    await advanceTimers(200);

    controller.abort();

    expect(await provisionLight()).toEqual({ipAddress: '192.168.1.42'});
  });
});

test.each([401, 406, 201])(
  'the error for errorCode=%i does not contain the written password',
  async errorCode => {
    const {provisionLight, manager} = await createNewLight();
    const writeValue = jest
      .spyOn(manager, 'writeCharacteristicWithResponseForDevice')
      .mockImplementation(async (deviceId, service, characteristic, value) => {
        const message = `${value} ${Buffer.from(value, 'base64')}`;
        throw createBleError(errorCode, {message, reason: message});
      });

    const error = await provisionLight().catch(rejection => rejection);

    const errorText = inspect(error, {showHidden: true, depth: null});
    expect(error.name).toBe('TransportError');
    expect(errorText).not.toContain(DEFAULT_CREDENTIALS.password);
    expect(errorText).not.toContain(writeValue.mock.calls[0][3]);
  },
);
