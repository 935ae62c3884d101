import {fireEvent, screen} from '@testing-library/react-native';
import {SCENARIOS} from '../../dev/scenarios';
import packageJson from '../../package.json';
import {REALM_CONFIG} from '../../src/realm/schemas';
import {getButton, getCard, openCard, pressButton} from '../support/actions';
import {advanceTime, launchApp} from '../support/app';
import {
  launchLight,
  LIGHT_NAME,
  MONDAY_EVENING,
  POLL_MS,
  toPayload,
  TRANSPORTS,
} from './fixtures';
import {chooseRadio, goBack} from './steps';

const readAllRecords = app =>
  REALM_CONFIG.schema
    .filter(schema => !schema.embedded)
    .flatMap(schema => app.readRecords(schema.name));

const openClearDialog = async () => {
  await pressButton('Settings');
  await pressButton(/Clear all data/);
};

test('Settings shows the version', async () => {
  await launchApp();

  await pressButton('Settings');

  expect(screen.getByText(`Version ${packageJson.version}`)).toBeOnTheScreen();
});

test('Settings explains each permission', async () => {
  await launchApp();

  await pressButton('Settings');

  expect(screen.getByText(/Finds new lights/)).toBeOnTheScreen();
  expect(screen.getByText(/over your home Wi-Fi/)).toBeOnTheScreen();
  expect(screen.getByText(/Only reads your Wi-Fi name/)).toBeOnTheScreen();
});

describe('Clear all data', () => {
  test('deletes every record and shows the empty Home', async () => {
    const app = await launchApp(SCENARIOS.home);
    await openClearDialog();

    await pressButton('Clear');

    expect(screen.getByText('No lights yet')).toBeOnTheScreen();
    expect(readAllRecords(app)).toEqual([]);
  });

  test('deletes nothing when it is cancelled', async () => {
    await launchLight();
    await openClearDialog();

    await pressButton('Cancel');
    await goBack();

    expect(getCard(LIGHT_NAME)).toBeOnTheScreen();
  });

  test('leaves the schedules on the lights, and says so', async () => {
    const app = await launchLight({schedules: [MONDAY_EVENING]});
    await openClearDialog();
    expect(screen.getByText(/keep .* current schedules/)).toBeOnTheScreen();

    await pressButton('Clear');

    expect(app.getLight(LIGHT_NAME).schedules).toEqual([
      toPayload(MONDAY_EVENING),
    ]);
  });

  test.each(TRANSPORTS)(
    'stops a push and the polls over $label, so that nothing reappears',
    async ({device}) => {
      const schedules = [MONDAY_EVENING];
      const app = await launchLight({schedules, auto: {}, device});
      await openCard(LIGHT_NAME);
      app.updateLight(LIGHT_NAME, {latencyMs: 1900, bleLatencyMs: 1900});
      // Manual needs two pushes, and the first is unanswered at Clear.
      await chooseRadio('Manual');

      for (const name of ['Back', 'Settings', /Clear all data/, 'Clear']) {
        fireEvent.press(getButton(name));
        await advanceTime(100);
      }
      app.simulator.clearRequests();
      await advanceTime(2 * POLL_MS);

      expect(readAllRecords(app)).toEqual([]);
      expect(app.simulator.getRequests()).toEqual([]);
      expect(app.simulator.getBleStats()).toMatchObject({
        isScanning: false,
        connectionCount: 0,
      });
    },
  );
});
