import {fireEvent, screen} from '@testing-library/react-native';
import {getButton} from '../support/actions';
import {advanceTime} from '../support/app';
import {NO_CONNECTION, NO_WIFI, openDeskLamp, POLL_MS} from '../support/setup';
import {waitForPoll} from './sampling';

const WIFI_ONLY = {device: {isBleReachable: false}};
// The timeout of the lost request, and two round trips.
const RECOVERY_MS = 2250;

test('a command behind a lost poll is sent once that poll times out', async () => {
  const app = await openDeskLamp(WIFI_ONLY);
  await app.updateLight('Desk lamp', {isReplyLost: true});
  await waitForPoll(app);
  await app.updateLight('Desk lamp', {isReplyLost: false});

  fireEvent.press(getButton('80%'));
  await advanceTime(RECOVERY_MS);

  expect(app.getLight('Desk lamp').brightness).toBe(80);
});

test('a command behind a lost command is sent once that one times out', async () => {
  const app = await openDeskLamp(WIFI_ONLY);
  await app.updateLight('Desk lamp', {isWifiReachable: false});
  fireEvent.press(getButton('60%'));
  await advanceTime(100);
  await app.updateLight('Desk lamp', {isWifiReachable: true});

  fireEvent.press(getButton('80%'));
  await advanceTime(RECOVERY_MS);

  expect(app.getLight('Desk lamp').brightness).toBe(80);
});

test('a light on Wi-Fi shows offline within 12 s despite a command', async () => {
  const app = await openDeskLamp(WIFI_ONLY);
  await waitForPoll(app);
  await app.updateLight('Desk lamp', NO_CONNECTION);
  await advanceTime(4750);

  fireEvent.press(getButton('80%'));
  await advanceTime(12000 - 4750);

  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test.each([0, 1000, 2000, 3000, 4000])(
  'a light on Bluetooth, lost %i ms into a poll cycle, shows offline within 12 s despite a command',
  async phaseMs => {
    const commandDelayMs = 1500;
    const app = await openDeskLamp({device: NO_WIFI});
    // The idle connection closes during this time.
    await advanceTime(5 * POLL_MS + phaseMs);
    await app.updateLight('Desk lamp', NO_CONNECTION);
    await advanceTime(commandDelayMs);

    fireEvent.press(getButton('80%'));
    await advanceTime(12000 - commandDelayMs);

    expect(screen.getByText('Offline')).toBeOnTheScreen();
  },
);
