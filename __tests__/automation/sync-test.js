import {screen} from '@testing-library/react-native';
import {pressButton, toggleSwitch} from '../support/actions';
import {advanceTime} from '../support/app';
import {
  ACTIVE_ENTRY,
  BLUETOOTH_ONLY,
  createDailyEntries,
  FRIDAY_MORNING,
  getWritesToPath,
  launchZone,
  LIGHT_NAME,
  MONDAY_EVENING,
  NO_REFUSAL,
  OFFLINE,
  ONLINE,
  POLL_MS,
  toPayload,
  TRANSPORTS,
  ZONE_NAME,
} from './fixtures';
import {
  addEntry,
  deleteEntry,
  goBack,
  launchSchedules,
  openSchedules,
} from './steps';

const ONE_ENTRY = [MONDAY_EVENING];

/** Disables the first entry after applying `patch` to the light. */
const editEntry = async (app, patch = {}) => {
  app.updateLight(LIGHT_NAME, patch);
  await toggleSwitch('Entry 1 enabled');
};

const applyAndPoll = async (app, patch, lightName = LIGHT_NAME) => {
  app.updateLight(lightName, patch);
  await advanceTime(POLL_MS);
};

const expectSyncedEdit = app => {
  expect(app.getLight(LIGHT_NAME).schedules).toMatchObject([{enabled: false}]);
  expect(app.readRecords('Schedule')).toMatchObject([{syncState: 'synced'}]);
};

const expectOnEachScreen = async text => {
  expect(screen.getByText(text)).toBeOnTheScreen();
  await goBack();
  expect(screen.getByText(text)).toBeOnTheScreen();
  await goBack();
  expect(screen.getByText(text)).toBeOnTheScreen();
};

test('a pending edit shows on the entry, the detail screen and the card', async () => {
  const app = await launchSchedules(ONE_ENTRY, {device: OFFLINE});

  await editEntry(app);

  await expectOnEachScreen('Pending · Desk lamp is offline');
});

describe.each(TRANSPORTS)('over $label', ({device, refusal, transport}) => {
  test('a refused edit shows on the entry, the detail screen and the card', async () => {
    const app = await launchSchedules(ONE_ENTRY, {device});

    await editEntry(app, refusal);

    await expectOnEachScreen(/^Failed · Desk lamp/);
  });

  test('Retry sends a refused edit again', async () => {
    const app = await launchSchedules(ONE_ENTRY, {device});
    await editEntry(app, refusal);
    app.updateLight(LIGHT_NAME, NO_REFUSAL);

    await pressButton('Retry');

    expectSyncedEdit(app);
  });

  test('deleting the last entry offline clears the light when it returns', async () => {
    const app = await launchSchedules(ONE_ENTRY, {device: OFFLINE});
    await deleteEntry(1);
    expect(screen.getByText(/^Pending/)).toBeOnTheScreen();

    await applyAndPoll(app, device);

    expect(app.getWrites(LIGHT_NAME)).toMatchObject([{transport, body: []}]);
    expect(screen.queryByText(/^Pending/)).toBeNull();
  });

  test('a pending edit is pushed after a restart', async () => {
    const app = await launchSchedules(ONE_ENTRY, {device: OFFLINE});
    await editEntry(app);

    await app.restartApp();
    await applyAndPoll(app, device);

    expectSyncedEdit(app);
  });

  test('a refused edit is pushed after a restart', async () => {
    const app = await launchSchedules(ONE_ENTRY, {device});
    await editEntry(app, refusal);

    await app.restartApp();
    await applyAndPoll(app, NO_REFUSAL);

    expectSyncedEdit(app);
  });
});

test('a non-2xx reply does not fall back to Bluetooth', async () => {
  const app = await launchSchedules(ONE_ENTRY);

  await editEntry(app, {httpStatus: 500});
  await applyAndPoll(app, NO_REFUSAL);

  expect(app.getWrites(LIGHT_NAME)).toMatchObject([{transport: 'wifi'}]);
});

test('a refused edit is retried when the light changes transport', async () => {
  const app = await launchSchedules(ONE_ENTRY, {device: BLUETOOTH_ONLY});
  await editEntry(app, {isBleWriteRefused: true});

  await applyAndPoll(app, ONLINE);

  expectSyncedEdit(app);
});

test('an edit is pushed again when its reversal follows a lost reply', async () => {
  const app = await launchSchedules(ONE_ENTRY, {
    device: {isBleReachable: false},
  });
  await editEntry(app, {isReplyLost: true});
  await advanceTime(POLL_MS);
  expect(screen.getByText(/^Pending/)).toBeOnTheScreen();

  await editEntry(app);
  await applyAndPoll(app, {isReplyLost: false});

  expect(app.getLight(LIGHT_NAME).schedules).toMatchObject([{enabled: true}]);
});

test('an edit made during a push is not marked synced by that push', async () => {
  const app = await launchSchedules([MONDAY_EVENING, FRIDAY_MORNING]);
  await editEntry(app, {latencyMs: 1800});
  await toggleSwitch('Entry 2 enabled');

  // The first reply arrives 1800 ms after the first edit.
  await advanceTime(500);
  expect(app.readRecords('Schedule')[1].syncState).toBe('pending');

  await advanceTime(POLL_MS);
  expect(app.getLight(LIGHT_NAME).schedules[1].enabled).toBe(false);
  expect(screen.getAllByText('Synced')).toHaveLength(2);
});

test('a zone schedule stays pending for its offline member only', async () => {
  const app = await launchZone({members: [{}, {device: OFFLINE}]});
  await openSchedules(ZONE_NAME);

  await addEntry('Mon');
  expect(screen.getByText('Pending · Counter is offline')).toBeOnTheScreen();

  await applyAndPoll(app, ONLINE, 'Counter');
  expect(screen.getByText('Synced')).toBeOnTheScreen();
  expect(app.getWrites('Ceiling')).toHaveLength(1);
  expect(app.getWrites('Counter')).toHaveLength(1);
});

test('a failed member outranks a pending one', async () => {
  const device = {...BLUETOOTH_ONLY, isBleWriteRefused: true};
  const app = await launchZone({members: [{device}, {device: OFFLINE}]});
  await openSchedules(ZONE_NAME);

  await addEntry('Mon');

  expect(screen.getByText(/^Failed · Ceiling didn’t/)).toBeOnTheScreen();
  expect(app.readRecords('Schedule')).toMatchObject([{syncState: 'failed'}]);
});

test('seven maximum-length entries arrive whole over Bluetooth', async () => {
  const schedules = createDailyEntries(7).map((_, index) => ({
    days: 127,
    startMinute: 1000 + index * 10,
    endMinute: 1010 + index * 10,
    brightness: 100,
    enabled: index === 0,
  }));
  const app = await launchSchedules(schedules, {device: BLUETOOTH_ONLY});

  await editEntry(app);

  const body = schedules.map(entry => toPayload({...entry, enabled: false}));
  expect(JSON.stringify(body)).toHaveLength(491);
  expect(app.getWrites(LIGHT_NAME)).toMatchObject([
    {transport: 'ble', status: 'acknowledged', body},
  ]);
});

test('a retry does not undo a manual change', async () => {
  const app = await launchSchedules([MONDAY_EVENING, ACTIVE_ENTRY]);
  await editEntry(app, {httpStatus: 500});
  app.updateLight(LIGHT_NAME, NO_REFUSAL);
  await goBack();
  await pressButton('20%');

  await pressButton('Retry');

  expect(app.getLight(LIGHT_NAME)).toMatchObject({
    brightness: 20,
    schedules: [{enabled: false}, {enabled: true}],
  });
});

test('neither a retry nor a restart resends an unchanged auto setting', async () => {
  const app = await launchSchedules(ONE_ENTRY, {auto: {}});
  await editEntry(app, {httpStatus: 500});
  app.updateLight(LIGHT_NAME, NO_REFUSAL);

  await pressButton('Retry');
  await app.restartApp();

  expectSyncedEdit(app);
  expect(getWritesToPath(app, '/auto')).toEqual([]);
});
