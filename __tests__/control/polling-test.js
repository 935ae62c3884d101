import {screen} from '@testing-library/react-native';
import {SCENARIOS} from '../../dev/scenarios';
import {getCard, pressButton} from '../support/actions';
import {advanceTime, launchApp, ROUND_TRIP_MS} from '../support/app';
import {
  NO_CONNECTION,
  NO_WIFI,
  OFFLINE_MS,
  openDeskLamp,
  POLL_MS,
} from '../support/setup';

const countRequests = async ({simulator}, durationMs) => {
  simulator.clearRequests();
  await advanceTime(durationMs);
  return simulator.getRequests().length;
};

const launchSingle = () => launchApp(SCENARIOS.single);

describe('visibility', () => {
  test.each([
    ['Home', launchSingle],
    ['Light detail', openDeskLamp],
  ])('polls every 5 s on %s', async (_, openScreen) => {
    const app = await openScreen();
    expect(await countRequests(app, 3 * POLL_MS)).toBe(3);
  });

  test('does not poll on Settings', async () => {
    const app = await launchSingle();
    await pressButton('Settings');
    expect(await countRequests(app, 2 * POLL_MS)).toBe(0);
  });

  test('does not poll in the background', async () => {
    const app = await launchSingle();
    await app.updatePhone({isActive: false});
    expect(await countRequests(app, 2 * POLL_MS)).toBe(0);
  });

  test('polls at once on return to the foreground', async () => {
    const app = await launchSingle();
    await app.updatePhone({isActive: false});
    await app.updateLight('Desk lamp', {brightness: 70});
    await app.updatePhone({isActive: true});
    await advanceTime(ROUND_TRIP_MS);
    expect(getCard('Desk lamp')).toHaveAccessibleName(/70%/);
  });

  test('polls at once on return to Home', async () => {
    const app = await launchSingle();
    await pressButton('Settings');
    await app.updateLight('Desk lamp', {brightness: 70});
    await pressButton('Back');
    expect(getCard('Desk lamp')).toHaveAccessibleName(/70%/);
  });
});

describe('the connection line', () => {
  test('shows the transport, the address and the last-seen time', async () => {
    const app = await openDeskLamp();
    const {ipAddress} = app.getLight('Desk lamp');
    expect(
      screen.getByText(`Wi-Fi · ${ipAddress} · Seen just now`),
    ).toBeVisible();
  });

  test('follows the light to Bluetooth and back to Wi-Fi', async () => {
    const app = await openDeskLamp();
    await app.updateLight('Desk lamp', NO_WIFI);
    await advanceTime(OFFLINE_MS);
    expect(screen.getByText(/^Bluetooth · /)).toBeVisible();
    await app.updateLight('Desk lamp', {isWifiReachable: true});
    await advanceTime(2 * POLL_MS);
    expect(screen.getByText(/^Wi-Fi · /)).toBeVisible();
  });

  test('shows the new address that Bluetooth reports', async () => {
    const app = await openDeskLamp();
    await app.updateLight('Desk lamp', {ipAddress: '192.168.1.99'});
    await advanceTime(OFFLINE_MS + POLL_MS);
    expect(screen.getByText(/^Wi-Fi · 192\.168\.1\.99 /)).toBeVisible();
  });
});

test('uses Bluetooth while the phone has no local network', async () => {
  const app = await openDeskLamp();
  await app.updatePhone({networkType: 'cellular'});
  await pressButton('80%');
  expect(app.getWrites('Desk lamp')).toMatchObject([
    {transport: 'ble', body: {on: true, brightness: 80}},
  ]);
});

test('a light on Bluetooth shows offline within 15 s', async () => {
  const app = await launchApp({lights: [{name: 'Hall', device: NO_WIFI}]});
  await advanceTime(POLL_MS);
  expect(getCard('Hall')).toHaveAccessibleName(/Bluetooth/);
  await app.updateLight('Hall', NO_CONNECTION);
  await advanceTime(OFFLINE_MS);
  expect(getCard('Hall')).toHaveAccessibleName(/Offline/);
});

test.each([
  ['a truncated', '{"on":false,"brightness":9'],
  ['an empty', ''],
  ['a null', 'null'],
  ['a mistyped', '{"on":"no","brightness":"9","mode":"manual"}'],
  ['an incomplete', '{"on":false}'],
  [
    'an oversized',
    JSON.stringify({
      on: false,
      brightness: 9,
      mode: 'auto',
      padding: 'x'.repeat(20000),
    }),
  ],
])('%s reply is a failed poll and changes no data', async (_, responseBody) => {
  const app = await launchSingle();
  const [savedLight] = app.readRecords('Light');
  await app.updateLight('Desk lamp', {responseBody, isBleReachable: false});
  await advanceTime(OFFLINE_MS);
  expect(getCard('Desk lamp')).toHaveAccessibleName(/Offline/);
  expect(app.readRecords('Light')).toEqual([
    {...savedLight, connection: 'offline', lastSeenAt: expect.any(Number)},
  ]);
});
