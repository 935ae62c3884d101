import {fireEvent, screen} from '@testing-library/react-native';
import {getButton, pressButton} from '../support/actions';
import {advanceTime} from '../support/app';
import {
  expectBluetoothReleased,
  getProvisionWrites,
  JOIN_MS,
  openWifiSetup,
  sendCredentials,
  typeCorrectPassword,
} from '../support/setup';

const createError = reason => JSON.stringify({state: 'error', reason});
const createJoined = ip => JSON.stringify({state: 'joined', ip});

const startSending = async devicePatch => {
  const app = await openWifiSetup();
  await app.updateNewDevice(devicePatch);
  typeCorrectPassword(app);
  await pressButton('Send');
  return app;
};

const expectFailure = (app, cause) => {
  expect(screen.getByText(`Couldn’t connect: ${cause}`)).toBeVisible();
  expect(getButton('Retry')).toBeEnabled();
  expect(app.readRecords('Light')).toEqual([]);
  expectBluetoothReleased(app);
};

test('shows the progress while the light joins', async () => {
  await startSending({joinResponse: 'silent'});
  expect(screen.getByText('Network details sent')).toBeVisible();
  expect(screen.getByText(/^Joining HomeNet/)).toBeVisible();
});

test('sends the credentials once after a double tap', async () => {
  const app = await openWifiSetup();
  typeCorrectPassword(app);
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await advanceTime(2 * JOIN_MS);
  expect(getProvisionWrites(app)).toHaveLength(1);
});

test('releases Bluetooth after the light has joined', async () => {
  const app = await startSending({});
  await advanceTime(JOIN_MS);
  expect(screen.getByText('Name your light')).toBeVisible();
  expectBluetoothReleased(app);
});

describe('failures', () => {
  test.each([
    [createError('not_found'), 'network not found'],
    [createError('timeout'), 'timeout'],
    [createError('dhcp'), 'the light reported a problem'],
    [createError('constructor'), 'the light reported a problem'],
    [createJoined('8.8.8.8'), 'unexpected reply'],
    [createJoined('light.example'), 'unexpected reply'],
    [createJoined(), 'unexpected reply'],
    ['{"state":"join', 'unexpected reply'],
  ])('the reply %s shows "%s"', async (joinResponse, cause) => {
    const app = await startSending({joinResponse});
    await advanceTime(JOIN_MS);
    expectFailure(app, cause);
  });

  test('silence shows "timeout" only after 45 s', async () => {
    const app = await startSending({joinResponse: 'silent'});
    await advanceTime(43000);
    expect(getButton('Cancel')).toBeVisible();
    await advanceTime(2000);
    expectFailure(app, 'timeout');
  });

  test('an unplugged light is reported as out of reach', async () => {
    const app = await startSending({isBleReachable: false});
    await advanceTime(30000);
    expectFailure(app, 'light out of reach');
  });

  test('a refused write shows the general message', async () => {
    const app = await startSending({isBleWriteRefused: true});
    await advanceTime(JOIN_MS);
    expectFailure(app, 'the light reported a problem');
  });

  test('Retry succeeds without typing again', async () => {
    const app = await startSending({joinResponse: createError('timeout')});
    await advanceTime(JOIN_MS);
    await app.updateNewDevice({joinResponse: null});
    await sendCredentials('Retry');
    expect(screen.getByText('Name your light')).toBeVisible();
  });

  test('Retry is offered after Bluetooth was off during the join', async () => {
    const app = await startSending({joinResponse: 'silent'});
    await app.updatePhone({bluetoothState: 'PoweredOff'});
    await advanceTime(500);
    await app.updatePhone({bluetoothState: 'PoweredOn'});
    await advanceTime(500);
    expectFailure(app, 'Bluetooth connection lost');
  });
});

describe.each(['Cancel', 'Back'])('%s', buttonName => {
  test.each([
    ['connecting', {isBleReachable: false}],
    ['discovering services', {bleLatencyMs: 500}],
    ['joining', {joinResponse: 'silent'}],
  ])('releases Bluetooth while %s', async (_, devicePatch) => {
    const app = await startSending(devicePatch);
    await pressButton(buttonName);
    if (buttonName === 'Back') {
      // Scan is visible again, and owns a scan until it closes.
      await pressButton('Back');
    }
    await advanceTime(2000);
    expectBluetoothReleased(app);
  });
});

test('a join after Cancel does not open Name', async () => {
  await startSending({joinDelayMs: 3000});
  await pressButton('Cancel');
  await advanceTime(4000);
  expect(getButton('Send')).toBeEnabled();
});

test('sending again after Cancel succeeds', async () => {
  await startSending({});
  await pressButton('Cancel');
  await sendCredentials();
  await advanceTime(1000);
  expect(screen.getByText('Name your light')).toBeVisible();
});

test('the second tap of a double tap on Send does not cancel', async () => {
  const app = await openWifiSetup();
  typeCorrectPassword(app);
  fireEvent.press(getButton('Send'));
  await advanceTime(150);
  fireEvent.press(getButton('Cancel'));
  await advanceTime(2 * JOIN_MS);
  expect(screen.getByText('Name your light')).toBeVisible();
});
