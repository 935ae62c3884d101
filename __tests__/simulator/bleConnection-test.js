import {COMMAND_UUID} from '../../src/transport/gatt';
import {createBleLight, createConnectedLight, settlePromise} from './fixtures';

const SWITCH_ON = '{"on":true,"brightness":80}';

const expectErrorCode = (promise, errorCode) =>
  expect(promise).rejects.toMatchObject({errorCode});

test('a command is logged as its HTTP equivalent', async () => {
  const {simulator, writeText} = await createConnectedLight();
  await writeText(COMMAND_UUID, '[]');
  expect(simulator.getRequests()).toMatchObject([
    {transport: 'ble', method: 'PUT', path: '/schedules', body: []},
  ]);
});

test('a write of 512 bytes is applied', async () => {
  const {writeText, getLight} = await createConnectedLight();
  await writeText(COMMAND_UUID, SWITCH_ON.padEnd(512));
  expect(getLight().on).toBe(true);
});

test('a write above 512 bytes fails', async () => {
  const {writeText} = await createConnectedLight();
  await expectErrorCode(writeText(COMMAND_UUID, SWITCH_ON.padEnd(513)), 401);
});

test('a malformed command is refused', async () => {
  const {writeText} = await createConnectedLight();
  await expectErrorCode(writeText(COMMAND_UUID, '{"on":tr'), 401);
});

test('a new connection needs a new discovery', async () => {
  const {connectLight, writeText} = await createConnectedLight();
  await connectLight();
  await expectErrorCode(writeText(COMMAND_UUID, SWITCH_ON), 302);
});

test('a notification holds 20 bytes until an MTU is requested', async () => {
  const {connectLight, discoverServices, monitorStatus} =
    await createBleLight();
  await connectLight();
  await discoverServices();
  const {events} = monitorStatus();
  await jest.advanceTimersByTimeAsync(100);
  expect(events).toEqual(['{"state":"joined","i']);
});

test('removing a monitor reports error 2', async () => {
  const {events, remove} = (await createConnectedLight()).monitorStatus();
  remove();
  await jest.advanceTimersByTimeAsync(100);
  expect(events).toEqual([2]);
});

test('connectFailureCount fails that many connections', async () => {
  const {deviceId, connectLight} = await createBleLight({
    connectFailureCount: 1,
  });
  await expectErrorCode(connectLight(), 201);
  await expect(connectLight()).resolves.toMatchObject({id: deviceId});
});

test('a connection to an absent light times out', async () => {
  const {manager, deviceId} = await createBleLight({isBleReachable: false});
  const attempt = manager.connectToDevice(deviceId, {timeout: 5000});
  await expectErrorCode(settlePromise(attempt, 5000), 3);
});

test('cancelling without a connection rejects', async () => {
  const {manager, deviceId} = await createBleLight();
  await expectErrorCode(manager.cancelDeviceConnection(deviceId), 205);
});

test('leaving range rejects an unanswered write', async () => {
  const {writeText, updateLight} = await createConnectedLight({
    isReplyLost: true,
  });
  const write = writeText(COMMAND_UUID, SWITCH_ON);
  updateLight({isBleReachable: false});
  await expectErrorCode(write, 201);
});

test('switching Bluetooth off reports a disconnection', async () => {
  const {simulator, manager, deviceId} = await createConnectedLight();
  const listener = jest.fn();
  manager.onDeviceDisconnected(deviceId, listener);
  simulator.updatePhone({bluetoothState: 'PoweredOff'});
  await jest.advanceTimersByTimeAsync(0);
  expect(listener).toHaveBeenCalledWith(null, {id: deviceId});
});

test('terminating the app closes its connections', async () => {
  const {simulator, writeText} = await createConnectedLight();
  simulator.terminateApp();
  await expectErrorCode(writeText(COMMAND_UUID, SWITCH_ON), 205);
});
