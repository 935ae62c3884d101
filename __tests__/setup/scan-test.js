import {act, fireEvent, screen} from '@testing-library/react-native';
import {getButton, pressButton} from '../support/actions';
import {advanceTime} from '../support/app';
import {
  expectBluetoothReleased,
  getDeviceRow,
  getPhoneEventTypes,
  openScan,
} from '../support/setup';

const SCAN_MS = 15000;
const NOTHING_FOUND = /No lights found\. Power.cycle the light and try again/;

const getListedNames = () =>
  screen.queryAllByText(/^LED-/).map(text => text.props.children);

const openScanWithPhone = phone => openScan({}, {phone});

describe('Bluetooth access', () => {
  test('asks for Bluetooth and not for location', async () => {
    const app = await openScan();
    expect(getPhoneEventTypes(app)).toEqual(['requestBluetooth']);
  });

  test('explains a denied permission and starts no scan', async () => {
    const app = await openScanWithPhone({bluetoothPermission: 'blocked'});
    expect(screen.getByText('Bluetooth isn’t allowed')).toBeVisible();
    expect(app.simulator.getBleStats().scanStartCount).toBe(0);
  });

  describe.each([
    [
      'denied',
      {bluetoothPermission: 'blocked'},
      'openAppSettings',
      {bluetoothPermission: 'granted'},
    ],
    [
      'off',
      {bluetoothState: 'PoweredOff'},
      'openBluetoothSettings',
      {bluetoothState: 'PoweredOn'},
    ],
  ])('while Bluetooth is %s', (_, phone, eventType, repair) => {
    test('links to the matching page of Settings', async () => {
      const app = await openScanWithPhone(phone);
      await pressButton('Open Settings');
      expect(getPhoneEventTypes(app)).toContain(eventType);
    });

    test('scans by itself on return from Settings', async () => {
      const app = await openScanWithPhone(phone);
      await app.updatePhone({isActive: false});
      await app.updatePhone({...repair, isActive: true});
      await advanceTime(1500);
      expect(getDeviceRow(app.getNewDevice())).toBeVisible();
    });
  });

  test('leads back to Home on a phone without Bluetooth LE', async () => {
    await openScanWithPhone({bluetoothState: 'Unsupported'});
    expect(screen.getByText('This phone can’t set up lights')).toBeVisible();
    await pressButton('Go back');
    expect(screen.getByText('No lights yet')).toBeVisible();
  });

  test('stops waiting for an adapter that never starts', async () => {
    await openScanWithPhone({bluetoothState: 'Resetting'});
    expect(screen.getByText('Starting Bluetooth…')).toBeVisible();
    await advanceTime(5000);
    expect(screen.getByText('Bluetooth isn’t responding')).toBeVisible();
  });

  test('explains Bluetooth being switched off during the scan', async () => {
    const app = await openScan();
    await app.updatePhone({bluetoothState: 'PoweredOff'});
    await advanceTime(500);
    expect(screen.getByText('Bluetooth is off')).toBeVisible();
  });
});

describe('results', () => {
  test('shows the advertised name and the signal strength', async () => {
    const app = await openScan();
    expect(getDeviceRow(app.getNewDevice())).toHaveTextContent(/−48 dBm/);
  });

  test('lists the strongest signal first', async () => {
    const app = await openScan();
    app.simulator.addDevice({advertisedName: 'LED-FAR', rssi: -90});
    app.simulator.addDevice({advertisedName: 'LED-NEAR', rssi: -30});
    await advanceTime(1500);
    expect(getListedNames()).toEqual([
      'LED-NEAR',
      app.getNewDevice().advertisedName,
      'LED-FAR',
    ]);
  });

  test('marks a light that is already added', async () => {
    await openScan({lights: [{name: 'Desk lamp'}]});
    expect(getButton(/Already added as Desk lamp/)).toBeDisabled();
  });

  describe('with a finger on a row', () => {
    const touchRowAndAddDevice = async () => {
      const app = await openScan();
      fireEvent(getDeviceRow(app.getNewDevice()), 'pressIn');
      app.simulator.addDevice({advertisedName: 'LED-NEAR', rssi: -30});
      return app;
    };

    test.each([
      ['during the scan', 2000],
      ['when the scan ends', SCAN_MS],
    ])('moves no row %s', async (_, durationMs) => {
      const app = await touchRowAndAddDevice();
      await advanceTime(durationMs);
      expect(getListedNames()).toEqual([app.getNewDevice().advertisedName]);
    });

    test('lists the withheld light after the finger lifts', async () => {
      const app = await touchRowAndAddDevice();
      await advanceTime(SCAN_MS);
      fireEvent(getDeviceRow(app.getNewDevice()), 'pressOut');
      await advanceTime(1000);
      expect(getListedNames()).toContain('LED-NEAR');
    });
  });
});

describe('the end of the scan', () => {
  test('reports that nothing was found only after 15 s', async () => {
    await openScan({newDeviceCount: 0});
    await advanceTime(SCAN_MS - 2000);
    expect(screen.getByText('Looking for lights…')).toBeVisible();
    await advanceTime(2000);
    expect(screen.getByText(NOTHING_FOUND)).toBeVisible();
  });

  test('Retry finds a light that was plugged in meanwhile', async () => {
    const app = await openScan({newDeviceCount: 0});
    await advanceTime(SCAN_MS);
    await act(async () => app.simulator.addDevice({advertisedName: 'LED-NEW'}));
    await pressButton('Retry');
    await advanceTime(1000);
    expect(getListedNames()).toEqual(['LED-NEW']);
  });

  test('keeps the results and releases Bluetooth', async () => {
    const app = await openScan();
    await advanceTime(SCAN_MS);
    expect(getDeviceRow(app.getNewDevice())).toBeEnabled();
    expectBluetoothReleased(app);
  });

  test('does not report a scan error as "No lights found"', async () => {
    await openScanWithPhone({scanErrorCode: 600});
    await advanceTime(SCAN_MS);
    expect(screen.getByText('The search didn’t work')).toBeVisible();
    expect(screen.queryByText(NOTHING_FOUND)).toBeNull();
  });

  test('Retry scans again after a scan error', async () => {
    const app = await openScanWithPhone({scanErrorCode: 600});
    await app.updatePhone({scanErrorCode: null});
    await pressButton('Retry');
    await advanceTime(SCAN_MS);
    expect(getDeviceRow(app.getNewDevice())).toBeVisible();
  });

  test('Back releases the scan', async () => {
    const app = await openScan();
    expect(app.simulator.getBleStats().isScanning).toBe(true);
    await pressButton('Back');
    await advanceTime(2000);
    expectBluetoothReleased(app);
  });
});
