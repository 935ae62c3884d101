import {screen} from '@testing-library/react-native';
import {expectToast, pressButton, typeText} from '../support/actions';
import {advanceTime} from '../support/app';
import {
  NO_WIFI,
  openReprovisioning,
  POLL_MS,
  sendCredentials,
  typeCorrectPassword,
} from '../support/setup';

const openWithSettings = () => openReprovisioning({schedules: [{}], auto: {}});

const readSettings = app => ({
  names: app.readRecords('Light').map(({name}) => name),
  schedules: app.readRecords('Schedule'),
  autoSettings: app.readRecords('AutoSetting'),
});

test('brings a light on Bluetooth back to Wi-Fi', async () => {
  const app = await openReprovisioning({device: NO_WIFI});
  typeCorrectPassword(app);
  await sendCredentials();
  await advanceTime(POLL_MS);
  expect(screen.getByText(/^Wi-Fi · 192\.168\./)).toBeVisible();
});

test('saves the name of the new network', async () => {
  const app = await openReprovisioning();
  app.simulator.updateAccessPoint({ssid: 'NewNet'});
  typeText('Network name', 'NewNet');
  typeCorrectPassword(app);
  await sendCredentials();
  expect(app.readRecords('Light')).toMatchObject([{ssid: 'NewNet'}]);
});

test('keeps the name and the settings after a success', async () => {
  const app = await openWithSettings();
  const expectedSettings = readSettings(app);
  typeCorrectPassword(app);
  await sendCredentials();
  expectToast('Desk lamp joined HomeNet.');
  expect(readSettings(app)).toEqual(expectedSettings);
});

test('keeps the name and the settings after a failure', async () => {
  const app = await openWithSettings();
  const expectedSettings = readSettings(app);
  typeText('Password', 'not-the-password');
  await sendCredentials();
  expect(screen.getByText(/wrong password/)).toBeVisible();
  expect(readSettings(app)).toEqual(expectedSettings);
});

test('a failure leaves the light controllable over Bluetooth', async () => {
  const app = await openReprovisioning();
  typeText('Password', 'not-the-password');
  await sendCredentials();
  await pressButton('Back');
  await advanceTime(POLL_MS);
  await pressButton('80%');
  expect(app.getLight('Desk lamp').brightness).toBe(80);
});
