import {screen} from '@testing-library/react-native';
import {pressButton, typeText} from '../support/actions';
import {advanceTime} from '../support/app';
import {
  expectBluetoothReleased,
  openWifiSetup,
  sendCredentials,
  typeCorrectPassword,
} from '../support/setup';

const openWithFault = async fault => {
  const app = await openWifiSetup();
  await app.updateNewDevice(fault);
  typeCorrectPassword(app);
  return app;
};

const dropBluetoothWhileJoining = async () => {
  const app = await openWithFault({joinDelayMs: 10000});
  await sendCredentials();
  expect(screen.getByText('Joining HomeNet…')).toBeOnTheScreen();
  await app.updateNewDevice({isBleReachable: false});
  await advanceTime(100);
  return app;
};

const expectNameStep = () =>
  expect(screen.getByText('Name your light')).toBeOnTheScreen();

test('setup succeeds when `joined` arrives before the write resolves', async () => {
  await openWithFault({joinDelayMs: 0, bleLatencyMs: 200});

  await sendCredentials();

  expectNameStep();
});

test('setup fails at once when Bluetooth drops while joining', async () => {
  const app = await dropBluetoothWhileJoining();

  expect(screen.getByText(/Bluetooth connection lost/)).toBeOnTheScreen();
  expect(app.readRecords('Light')).toEqual([]);
  expectBluetoothReleased(app);
});

test('Retry succeeds after Bluetooth dropped while joining', async () => {
  const app = await dropBluetoothWhileJoining();
  await app.updateNewDevice({isBleReachable: true, joinDelayMs: 1000});

  await sendCredentials('Retry');

  expectNameStep();
});

test('setup succeeds when the first connection fails with GATT 133', async () => {
  const app = await openWithFault({connectFailureCount: 1});

  await sendCredentials();

  expect(app.getNewDevice().connectFailureCount).toBe(0);
  expectNameStep();
});

test('a correct password succeeds after a wrong one', async () => {
  const app = await openWifiSetup();
  typeText('Password', 'wrong-password');
  await sendCredentials();
  expect(screen.getByText(/wrong password/)).toBeOnTheScreen();

  typeCorrectPassword(app);
  await sendCredentials('Retry');
  await pressButton('Save');

  expect(app.readRecords('Light')).toMatchObject([
    {ipAddress: app.getNewDevice().ipAddress},
  ]);
});
