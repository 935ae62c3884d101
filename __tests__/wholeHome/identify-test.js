import {fireEvent, screen} from '@testing-library/react-native';
import {
  chooseMenuItem,
  expectToast,
  getButton,
  getSlider,
  openCard,
  pressButton,
} from '../support/actions';
import {advanceTime, ROUND_TRIP_MS} from '../support/app';
import {
  expectBluetoothReleased,
  NO_CONNECTION,
  NO_WIFI,
  openDeskLamp,
  openNameStep,
  POLL_MS,
} from '../support/setup';
import {launchConnectedApp} from '../support/wholeHome';

const IDENTIFY_MS = 3000;
const INITIAL_OUTPUT = {on: true, brightness: 30};

const getFlashTimes = writes =>
  writes
    .filter(({body}) => body.on && body.brightness === 100)
    .map(({timestampMs}) => timestampMs);

const startIdentify = async light => {
  const app = await openDeskLamp(light);
  await advanceTime(POLL_MS);
  await chooseMenuItem('Identify');
  return app;
};

const openZoneEdit = async (rightDevice = {}) => {
  const app = await launchConnectedApp({
    zones: [{name: 'Bedroom'}],
    lights: [
      {name: 'Left', zone: 'Bedroom'},
      {name: 'Right', zone: 'Bedroom', device: rightDevice},
    ],
  });
  await openCard('Bedroom');
  await pressButton(/^Edit/);
  return app;
};

describe('from the light’s menu', () => {
  test.each([
    ['a light that is on', INITIAL_OUTPUT, {}],
    ['a light that is off', {on: false, brightness: 45}, {}],
    ['a light on Bluetooth', INITIAL_OUTPUT, NO_WIFI],
  ])('blinks and restores %s', async (_, output, device) => {
    const app = await startIdentify({...output, device});
    await advanceTime(IDENTIFY_MS);
    expect(getFlashTimes(app.getWrites('Desk lamp')).length).toBeGreaterThan(1);
    expect(app.getLight('Desk lamp')).toMatchObject(output);
  });

  test('flashes at most twice a second, also when chosen twice', async () => {
    const app = await startIdentify({on: false, device: {latencyMs: 0}});
    await chooseMenuItem('Identify');
    await advanceTime(IDENTIFY_MS);
    const [firstMs, secondMs, thirdMs] = getFlashTimes(
      app.getWrites('Desk lamp'),
    );
    expect(secondMs - firstMs).toBeGreaterThanOrEqual(500);
    expect(thirdMs - secondMs).toBeGreaterThanOrEqual(500);
  });

  test('restores the light after the owner leaves the screen', async () => {
    const app = await startIdentify();
    await pressButton('Back');
    await pressButton('Settings');
    await advanceTime(IDENTIFY_MS);
    expect(app.getLight('Desk lamp')).toMatchObject(INITIAL_OUTPUT);
  });

  test('restores the light at once when the app is left', async () => {
    const app = await startIdentify();
    await app.updatePhone({isActive: false});
    await advanceTime(ROUND_TRIP_MS);
    expect(app.getLight('Desk lamp')).toMatchObject(INITIAL_OUTPUT);
  });

  test('restores the light over Bluetooth when Wi-Fi drops', async () => {
    const app = await startIdentify();
    await app.updateLight('Desk lamp', NO_WIFI);
    await advanceTime(2 * IDENTIFY_MS);
    expect(app.getLight('Desk lamp')).toMatchObject(INITIAL_OUTPUT);
  });

  test('names a light that refuses', async () => {
    const app = await startIdentify();
    await app.updateLight('Desk lamp', {httpStatus: 500});
    await advanceTime(1000);
    expectToast('Couldn’t reach Desk lamp.');
  });

  test('a command during the blinking is the state that remains', async () => {
    const app = await startIdentify();
    await pressButton('80%');
    await advanceTime(IDENTIFY_MS);
    expect(app.getLight('Desk lamp')).toMatchObject({on: true, brightness: 80});
  });

  test('a command that waits for a slow light stays on screen', async () => {
    const app = await startIdentify({device: NO_WIFI});
    await app.updateLight('Desk lamp', {bleLatencyMs: 900});
    fireEvent.press(getButton('60%'));
    fireEvent.press(getButton('80%'));
    await advanceTime(2 * IDENTIFY_MS);
    expect(app.getLight('Desk lamp').brightness).toBe(80);
    expect(getSlider()).toHaveProp('aria-valuenow', 80);
  });

  test('restores a light that is removed meanwhile, with no error', async () => {
    const app = await startIdentify({device: {latencyMs: 150}});
    await chooseMenuItem('Remove light');
    await pressButton('Remove');
    await advanceTime(IDENTIFY_MS);
    expect(screen.queryByText(/Couldn’t reach/)).toBeNull();
    expect(app.getLight('Desk lamp')).toMatchObject(INITIAL_OUTPUT);
  });
});

describe('from Name', () => {
  const identifyNewLight = async () => {
    const app = await openNameStep();
    await app.updateNewDevice(INITIAL_OUTPUT);
    await pressButton(/^Identify/);
    return app;
  };

  test('blinks and restores the unsaved light', async () => {
    const app = await identifyNewLight();
    await advanceTime(IDENTIFY_MS);
    const writes = app.simulator.getRequests().filter(({body}) => body);
    expect(getFlashTimes(writes).length).toBeGreaterThan(1);
    expect(app.getNewDevice()).toMatchObject(INITIAL_OUTPUT);
    expectBluetoothReleased(app);
  });

  test('saving meanwhile does not record the blink', async () => {
    const app = await identifyNewLight();
    await pressButton('Save');
    await advanceTime(POLL_MS);
    expect(app.readRecords('Light')).toMatchObject([
      {isOn: true, brightness: 30, restoreBrightness: 30},
    ]);
  });
});

describe('from Zone edit', () => {
  test('blinks only the chosen member', async () => {
    const app = await openZoneEdit();
    await pressButton('Identify Right');
    await advanceTime(IDENTIFY_MS);
    expect(getFlashTimes(app.getWrites('Right')).length).toBeGreaterThan(1);
    expect(app.getWrites('Left')).toEqual([]);
  });

  test('is unavailable for an offline member', async () => {
    await openZoneEdit(NO_CONNECTION);
    expect(getButton('Identify Right')).toBeDisabled();
    expect(getButton('Identify Left')).toBeEnabled();
  });
});
