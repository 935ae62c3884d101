import {EVENING_ENTRY, ENABLED_AUTO} from '../simulator/fixtures';
import {
  advanceTimers,
  createBluetoothTransport,
  createTestTransport,
  runUntilSettled,
  toState,
  trackPromise,
} from './fixtures';

const createSlowLight = async options => {
  const fixture = await createTestTransport({
    device: {latencyMs: 500},
    ...options,
  });
  await fixture.pollLight();
  fixture.simulator.clearRequests();
  return fixture;
};

const sendLevels = ({transport, light}, levels) =>
  runUntilSettled(
    Promise.all(levels.map(level => transport.setState(light, toState(level)))),
  );

const getSentLevels = ({getWrites}) =>
  getWrites().map(({body}) => body.brightness);

describe('coalescing', () => {
  test.each([
    ['Wi-Fi', createSlowLight],
    ['Bluetooth', createBluetoothTransport],
  ])('sends only the newest waiting state over %s', async (_, createLight) => {
    const fixture = await createLight();

    await sendLevels(fixture, [10, 20, 30, 40]);

    expect(getSentLevels(fixture)).toEqual([10, 40]);
  });

  test('marks each replaced state as superseded', async () => {
    const results = await sendLevels(await createSlowLight(), [10, 20, 30]);

    expect(results.map(result => result.isSuperseded)).toEqual([
      false,
      true,
      false,
    ]);
  });

  test('replaces a state that waits for the poll in flight', async () => {
    const fixture = await createSlowLight();
    fixture.transport.getState(fixture.light);

    await sendLevels(fixture, [10, 20, 30]);

    expect(getSentLevels(fixture)).toEqual([30]);
  });
});

describe('HTTP concurrency', () => {
  test('keeps one request in flight, so that the light never replies 503', async () => {
    const {transport, light, getRequests} = await createSlowLight();

    await runUntilSettled(
      Promise.all([
        transport.getState(light),
        transport.putSchedules(light, [EVENING_ENTRY]),
        transport.putAutoSetting(light, ENABLED_AUTO),
        transport.setState(light, toState(80)),
      ]),
    );

    expect(getRequests().map(({status}) => status)).toEqual([
      200, 200, 200, 200,
    ]);
  });

  test('shares one request among concurrent polls', async () => {
    const {transport, light, getRequests} = await createSlowLight();

    await runUntilSettled(
      Promise.all([transport.getState(light), transport.getState(light)]),
    );

    expect(getRequests()).toHaveLength(1);
  });

  test('sends a state ahead of waiting settings', async () => {
    const {transport, light, setBrightness, getWrites} =
      await createSlowLight();
    transport.putSchedules(light, []);
    const push = transport.putAutoSetting(light, ENABLED_AUTO);

    await setBrightness(80);
    await runUntilSettled(push);

    expect(getWrites().map(({path}) => path)).toEqual([
      '/schedules',
      '/state',
      '/auto',
    ]);
  });

  test('defers a poll until the waiting commands are sent', async () => {
    const {transport, light, pollLight} = await createSlowLight();
    transport.setState(light, toState(10));
    transport.setState(light, toState(20));

    expect((await pollLight()).state.brightness).toBe(20);
  });

  test('does not delay a light for one that never answers', async () => {
    const {transport, lights, updateLight, setBrightness} =
      await createSlowLight({lightCount: 2});
    updateLight({isWifiReachable: false}, lights[1]);
    const stalled = trackPromise(transport.setState(lights[1], toState(10)));

    await setBrightness(80, lights[0]);

    expect(stalled).toEqual({});
  });
});

describe('forgetLight', () => {
  test.each([
    ['wifi', createSlowLight],
    ['ble', createBluetoothTransport],
  ])(
    'clears the settings, then forgets, over %s',
    async (name, createLight) => {
      const {transport, light, getWrites} = await createLight();

      await runUntilSettled(transport.forgetLight(light));

      expect(getWrites()).toMatchObject([
        {transport: name, path: '/schedules', body: []},
        {transport: name, path: '/auto', body: {enabled: false}},
        {transport: name, path: '/state', body: {forget: true}},
      ]);
    },
  );

  test('stops at the first refusal', async () => {
    const {transport, light, updateLight, getWrites} = await createSlowLight();
    updateLight({httpStatus: 500});

    const forgetting = trackPromise(transport.forgetLight(light));
    await advanceTimers(5000);

    expect(forgetting.error.reason).toBe('refused');
    expect(getWrites()).toMatchObject([{path: '/schedules'}]);
  });
});
