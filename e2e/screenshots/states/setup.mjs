import {
  chooseMenuItem,
  defineState,
  EMPTY,
  HOME,
  openCard,
  typeCorrectPassword,
  pressControl,
  SINGLE,
  skipUntilText,
  typeText,
  updateDevices,
  waitForText,
} from './defineState.mjs';

const openScan = pressControl('Add a light');
const openWifi = [openScan, pressControl(/^LED-4F2A/)];
const sendPassword = password => [
  typeText('Password', password),
  pressControl('Send'),
];
const openName = [
  ...openWifi,
  typeCorrectPassword,
  pressControl('Send'),
  skipUntilText('Name your light'),
];
const openChangeWifi = [
  pressControl('Settings'),
  pressControl(/^Change Wi-Fi/),
];
const holdPermissionPrompt = ({page}) =>
  page.evaluate(() => {
    window.simulator.phone.requestPermission = () => new Promise(() => {});
  });
const withPhone = phone => ({...EMPTY, phone});

export const SETUP_STATES = [
  defineState('scan-searching', EMPTY, openScan, waitForText('LED-4F2A')),
  defineState(
    'scan-results',
    {home: {lights: [{name: 'Porch'}], newDeviceCount: 2}},
    openScan,
    skipUntilText('Choose your light'),
  ),
  defineState(
    'scan-nothing-found',
    {home: {}},
    openScan,
    skipUntilText('Nothing nearby'),
  ),
  defineState(
    'scan-failed',
    withPhone({scanErrorCode: 600}),
    openScan,
    skipUntilText('The search didn’t work'),
  ),
  defineState(
    'scan-bluetooth-off',
    withPhone({bluetoothState: 'PoweredOff'}),
    openScan,
    waitForText('Bluetooth is off'),
  ),
  defineState(
    'scan-bluetooth-denied',
    withPhone({bluetoothPermission: 'blocked'}),
    openScan,
    waitForText('Bluetooth isn’t allowed'),
  ),
  defineState(
    'scan-permission',
    EMPTY,
    holdPermissionPrompt,
    openScan,
    waitForText('Allow Bluetooth'),
  ),
  defineState(
    'scan-bluetooth-unresponsive',
    withPhone({bluetoothState: 'Resetting'}),
    openScan,
    skipUntilText('isn’t responding'),
  ),
  defineState(
    'scan-unsupported',
    withPhone({bluetoothState: 'Unsupported'}),
    openScan,
    waitForText('can’t set up lights'),
  ),
  defineState(
    'wifi-location-denied',
    withPhone({locationPermission: 'blocked'}),
    ...openWifi,
    waitForText('Type your network’s name'),
  ),
  defineState('wifi-invalid', EMPTY, ...openWifi, ...sendPassword('short')),
  defineState(
    'wifi-progress',
    EMPTY,
    updateDevices({joinResponse: 'silent'}),
    ...openWifi,
    typeCorrectPassword,
    pressControl('Send'),
    waitForText('Joining'),
    ({page}) => page.clock.fastForward(12000),
  ),
  defineState(
    'wifi-wrong-password',
    EMPTY,
    ...openWifi,
    ...sendPassword('not-the-password'),
    skipUntilText('wrong password'),
  ),
  defineState('name', EMPTY, ...openName),
  defineState(
    'name-new-zone-error',
    EMPTY,
    ...openName,
    pressControl('New zone', 'radio'),
    pressControl('Save'),
  ),
  defineState('name-leave-dialog', EMPTY, ...openName, pressControl('Back')),
  defineState(
    'reprovision',
    SINGLE,
    openCard('Desk lamp'),
    chooseMenuItem('Re-provision Wi-Fi'),
  ),
  defineState('change-wifi', HOME, ...openChangeWifi),
  defineState(
    'change-wifi-progress',
    HOME,
    updateDevices({joinResponse: 'silent'}),
    ...openChangeWifi,
    typeCorrectPassword,
    pressControl(/^Send to/),
    waitForText('Joining'),
  ),
  defineState(
    'change-wifi-not-found',
    HOME,
    ...openChangeWifi,
    typeText('Network name', 'HomeNet-5G'),
    typeCorrectPassword,
    pressControl(/^Send to/),
    skipUntilText('Check the network name'),
  ),
  defineState(
    'change-wifi-done',
    SINGLE,
    ...openChangeWifi,
    typeCorrectPassword,
    pressControl(/^Send to/),
    skipUntilText('1 of 1 joined'),
  ),
];
