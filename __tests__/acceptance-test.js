import {screen} from '@testing-library/react-native';
import {DAYS, SCENARIOS} from '../dev/scenarios';
import {
  createDailyEntries,
  createEntry,
  getWritesToPath,
  launchLight,
  LIGHT_NAME,
  MONDAY_EVENING,
  OFFLINE,
  ONLINE,
  POLL_MS,
  toPayload,
} from './automation/fixtures';
import {
  addEntry,
  deleteEntry,
  getHeading,
  getRadio,
  goBack,
  openAutoMode,
  openEntry,
  openSchedules,
  provisionNewLight,
  selectNewLight,
  sendPassword,
} from './automation/steps';
import {
  dragSlider,
  getButton,
  getCard,
  getSlider,
  getSwitch,
  openCard,
  pickTime,
  pressButton,
  toggleSwitch,
  typeText,
} from './support/actions';
import {advanceTime, launchApp} from './support/app';

const OFFLINE_LIMIT_MS = 15000;

test('1. Empty start: Home says "No lights yet" and offers Add light', async () => {
  await launchApp();

  expect(screen.getByText('No lights yet')).toBeOnTheScreen();
  expect(getButton('Add light')).toBeEnabled();
});

test('2. Bluetooth off: Add light explains, links to Settings and does not scan', async () => {
  const app = await launchApp(SCENARIOS.empty, {
    phone: {bluetoothState: 'PoweredOff'},
  });

  await pressButton('Add light');

  expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
  expect(getButton('Open Settings')).toBeEnabled();
  expect(app.simulator.getBleStats().scanStartCount).toBe(0);
});

test('3. Successful setup: the named light is online over Wi-Fi on Home', async () => {
  const app = await launchApp();

  await provisionNewLight(app);
  typeText('Name', 'Porch');
  await pressButton('Save');

  expect(getCard('Porch')).toHaveAccessibleName(/, Wi-Fi,/);
  expect(app.getLight('Porch').ssid).toBe(app.simulator.getAccessPoint().ssid);
});

test('4. Wrong password: the reason and Retry show, and no light is saved', async () => {
  const app = await launchApp();
  await selectNewLight(app);

  await sendPassword(`not ${app.simulator.getAccessPoint().password}`);

  expect(screen.getByText(/wrong password/)).toBeOnTheScreen();
  expect(getButton('Retry')).toBeEnabled();
  expect(app.readRecords('Light')).toEqual([]);
});

test('5. Location denied: the network name is empty and editable', async () => {
  const app = await launchApp(SCENARIOS.empty, {
    phone: {locationPermission: 'blocked'},
  });

  await selectNewLight(app);

  expect(screen.getByLabelText('Network name')).toHaveDisplayValue('');
  typeText('Network name', 'Cabin');
  expect(screen.getByLabelText('Network name')).toHaveDisplayValue('Cabin');
});

test('6. Preset chip: 80% is sent, highlighted and shown on the slider', async () => {
  const app = await launchApp(SCENARIOS.single);
  await openCard(LIGHT_NAME);

  await pressButton('80%');

  expect(app.getWrites(LIGHT_NAME)).toMatchObject([
    {transport: 'wifi', method: 'POST', path: '/state', body: {brightness: 80}},
  ]);
  expect(getButton('80%')).toBeSelected();
  expect(getSlider()).toHaveAccessibilityValue({now: 80});
});

test('7. Schedule limit: Add is disabled at 7 entries until one is deleted', async () => {
  await launchLight({schedules: createDailyEntries(7)});
  await openSchedules();
  expect(getButton('Add')).toBeDisabled();

  await deleteEntry(1);

  expect(getButton('Add')).toBeEnabled();
});

test('8. Overlap rejected: Mon 21:00–23:00 overlaps Mon 18:00–22:00', async () => {
  const app = await launchLight({schedules: [MONDAY_EVENING]});
  await openSchedules();

  await addEntry('Mon', '21:00', '23:00');

  expect(screen.getAllByText('Overlaps with entry 1')).not.toHaveLength(0);
  expect(getHeading('New schedule')).toBeOnTheScreen();
  expect(app.readRecords('Schedule')).toMatchObject([MONDAY_EVENING]);
});

test('9. Quick setup: exactly one Mon–Fri and one Sat–Sun entry remain', async () => {
  const app = await launchLight({schedules: createDailyEntries(3)});
  await openSchedules();

  await pressButton('Quick setup');
  await pickTime('Weekday start', '07:00');
  await pickTime('Weekday end', '08:00');
  await pickTime('Weekend start', '09:00');
  await pickTime('Weekend end', '11:00');
  await dragSlider([70]);
  await pressButton('Apply');
  await pressButton('Replace');

  expect(app.readRecords('Schedule')).toHaveLength(2);
  expect(app.getLight(LIGHT_NAME).schedules).toEqual(
    [
      createEntry(DAYS.weekdays, '07:00', '08:00', {brightness: 70}),
      createEntry(DAYS.weekend, '09:00', '11:00', {brightness: 70}),
    ].map(toPayload),
  );
});

test('10. Auto mode: a 4-hour limit sends 240 minutes and the badge says Auto', async () => {
  const app = await launchLight();
  await openAutoMode();

  await toggleSwitch('Auto mode');
  await toggleSwitch('Limit duration');
  expect(screen.getByText('4 hours')).toBeOnTheScreen();
  await pressButton('Save');
  await goBack();

  expect(getWritesToPath(app, '/auto')).toMatchObject([
    {method: 'PUT', body: {enabled: true, durationMinutes: 240}},
  ]);
  expect(getCard(LIGHT_NAME)).toHaveAccessibleName(/, Auto$/);
});

test('11. Going offline: within 15 s the light shows offline and is disabled', async () => {
  const app = await launchApp(SCENARIOS.single);
  await openCard(LIGHT_NAME);

  app.updateLight(LIGHT_NAME, OFFLINE);
  await advanceTime(OFFLINE_LIMIT_MS);

  expect(screen.getByText(/^Offline – last seen/)).toBeOnTheScreen();
  expect(getSwitch(`${LIGHT_NAME} power`)).toBeDisabled();
  expect(getSlider()).toBeDisabled();
  expect(getButton('80%')).toBeDisabled();
  expect(getRadio('Auto')).toBeDisabled();
});

test('12. Offline edit: it is pending, then synced when the light returns', async () => {
  const app = await launchLight({schedules: [MONDAY_EVENING], device: OFFLINE});
  await openSchedules();
  await openEntry(1);
  await dragSlider([35]);
  await pressButton('Save');
  expect(screen.getByText(/^Pending/)).toBeOnTheScreen();

  app.updateLight(LIGHT_NAME, ONLINE);
  await advanceTime(POLL_MS);

  expect(screen.getByText('Synced')).toBeOnTheScreen();
  expect(app.getLight(LIGHT_NAME).schedules).toMatchObject([{brightness: 35}]);
});
