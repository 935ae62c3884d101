import {LIGHT_SERVICE_UUID} from '../../src/transport/gatt';
import {
  createBleLight,
  createConnectedLight,
  createTestLight,
} from './fixtures';

/** Returns the deviceId or errorCode of each event within `durationMs`. */
const recordScan = async (manager, durationMs = 100) => {
  const events = [];
  manager.startDeviceScan(
    [LIGHT_SERVICE_UUID],
    {allowDuplicates: true, scanMode: 2},
    (error, device) => events.push(error?.errorCode ?? device.id),
  );
  await jest.advanceTimersByTimeAsync(durationMs);
  await manager.stopDeviceScan();
  return events;
};

test('the state starts as Unknown and then settles', async () => {
  const states = [];
  const manager = createTestLight().simulator.createBleManager();
  manager.onStateChange(state => states.push(state), true);
  await jest.advanceTimersByTimeAsync(100);
  expect(states).toEqual(['Unknown', 'PoweredOn']);
});

test('a light advertises every 400 ms', async () => {
  const {manager, deviceId} = await createBleLight();
  expect(await recordScan(manager, 900)).toEqual(Array(3).fill(deviceId));
});

test('a connected light does not advertise', async () => {
  const {manager} = await createConnectedLight();
  expect(await recordScan(manager)).toEqual([]);
});

test.each([
  [{bluetoothState: 'PoweredOff'}, 102],
  [{bluetoothPermission: 'blocked'}, 101],
  [{scanErrorCode: 601}, 601],
])('a scan with %j reports error %i to the listener', async (patch, code) => {
  const {simulator, manager} = await createBleLight();
  simulator.updatePhone(patch);
  expect(await recordScan(manager)).toEqual([code]);
});

test('a sixth scan start within 30 s reports error 600', async () => {
  const {manager} = await createBleLight();
  for (let startCount = 0; startCount < 5; startCount++) {
    await recordScan(manager);
  }
  expect(await recordScan(manager)).toEqual([600]);
});

test('a second start without a stop leaks a listener', async () => {
  const {simulator, manager} = await createBleLight();
  manager.startDeviceScan(null, null, () => {});
  await recordScan(manager);
  expect(simulator.getBleStats().scanListenerCount).toBe(1);
});

test('an attempt to reach an absent light delays a scan', async () => {
  const {simulator, manager} = await createBleLight();
  manager.connectToDevice(simulator.addDevice({isBleReachable: false}));
  await jest.advanceTimersByTimeAsync(0);
  expect(await recordScan(manager, 1000)).toEqual([]);
});

test('a stopped scan holds no timer', async () => {
  await recordScan((await createBleLight()).manager);
  expect(jest.getTimerCount()).toBe(0);
});
