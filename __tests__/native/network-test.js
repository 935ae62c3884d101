// Only the native modules are mocked: netinfo's reachability check is in its
// JavaScript, which the library's own Jest mock would replace.
import {PLATFORMS, resetModulesForPlatform} from './platform';

// iOS reports no isInternetReachable, which is what starts netinfo's check.
const WIFI_STATE = {
  type: 'wifi',
  isConnected: true,
  details: {ssid: 'HomeNet'},
};
const CELLULAR_STATE = {type: 'cellular', isConnected: true, details: {}};

const flushPromises = () => new Promise(resolve => setImmediate(resolve));

const loadNetwork = platform => {
  resetModulesForPlatform(platform);
  const {DeviceEventEmitter, NativeModules} = require('react-native');
  const getSSID = jest.fn();
  NativeModules.RNNetworkInfo = {getSSID};
  NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getCurrentState: async () => WIFI_STATE,
  };
  return {
    network: require('../../src/native/network'),
    getSSID,
    emitState: state =>
      DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state),
  };
};

const subscribeListener = async network => {
  const listener = jest.fn();
  const unsubscribe = network.subscribeToNetworkType(listener);
  await flushPromises();
  return {listener, unsubscribe};
};

afterEach(() => jest.restoreAllMocks());

describe.each(PLATFORMS)('%s', platform => {
  test('a listener receives only the current type', async () => {
    const {network} = loadNetwork(platform);

    const {listener} = await subscribeListener(network);

    expect(listener).toHaveBeenLastCalledWith('wifi');
  });

  test('a listener receives a changed type', async () => {
    const {network, emitState} = loadNetwork(platform);
    const {listener} = await subscribeListener(network);

    emitState(CELLULAR_STATE);

    expect(listener).toHaveBeenLastCalledWith('cellular');
  });

  test('a listener receives a change between Wi-Fi networks', async () => {
    const {network, emitState} = loadNetwork(platform);
    const {listener} = await subscribeListener(network);
    listener.mockClear();

    emitState({...WIFI_STATE, details: {ssid: 'Office'}});

    expect(listener.mock.calls).toEqual([['wifi']]);
  });

  test('an unsubscribed listener receives no event', async () => {
    const {network, emitState} = loadNetwork(platform);
    const {listener, unsubscribe} = await subscribeListener(network);

    unsubscribe();
    emitState(CELLULAR_STATE);

    expect(listener).not.toHaveBeenCalledWith('cellular');
  });

  test('netinfo never calls fetch', async () => {
    const fetchSpy = jest.spyOn(global, 'fetch');
    const {network, emitState} = loadNetwork(platform);

    await subscribeListener(network);
    emitState(CELLULAR_STATE);

    expect(fetchSpy).not.toHaveBeenCalled();
  });

  test('readSsid keeps the spaces of an SSID', async () => {
    const {network, getSSID} = loadNetwork(platform);
    getSSID.mockResolvedValue(' Home Net ');

    expect(await network.readSsid()).toBe(' Home Net ');
  });

  test.each([null, undefined, '<unknown ssid>'])(
    'readSsid resolves an empty string for %s',
    async nativeValue => {
      const {network, getSSID} = loadNetwork(platform);
      getSSID.mockResolvedValue(nativeValue);

      expect(await network.readSsid()).toBe('');
    },
  );

  test('readSsid resolves an empty string when getSSID rejects', async () => {
    const {network, getSSID} = loadNetwork(platform);
    getSSID.mockRejectedValue(new Error('getSSID failed'));

    expect(await network.readSsid()).toBe('');
  });
});
