import {screen} from '@testing-library/react-native';
import {
  chooseMenuItem,
  expectToast,
  getCard,
  getSwitch,
  pressButton,
  typeText,
} from '../support/actions';
import {advanceTime} from '../support/app';
import {
  getFieldValue,
  NO_CONNECTION,
  NO_WIFI,
  OFFLINE_MS,
  openDeskLamp,
  POLL_MS,
} from '../support/setup';

describe('Rename', () => {
  const renameLight = async name => {
    await openDeskLamp({}, {lights: [{name: 'Porch'}]});
    await chooseMenuItem('Rename');
    typeText('Name', name);
    await pressButton('Save');
  };

  test('shows the new name on Light detail and on Home', async () => {
    await renameLight(' Lámpara 💡 ');
    expect(getSwitch('Lámpara 💡 power')).toBeVisible();
    await pressButton('Back');
    expect(getCard('Lámpara 💡')).toBeVisible();
  });

  test('accepts the light’s own name in another case', async () => {
    await renameLight('DESK LAMP');
    expect(getSwitch('DESK LAMP power')).toBeVisible();
  });

  test('rejects another light’s name and keeps what was typed', async () => {
    await renameLight('porch');
    expect(
      screen.getByText(/already have a light named “Porch”/),
    ).toBeVisible();
    expect(getFieldValue('Name')).toBe('porch');
  });

  test('Back discards the edit only after a confirmation', async () => {
    await openDeskLamp();
    await chooseMenuItem('Rename');
    typeText('Name', 'Study');
    await pressButton('Back');
    await pressButton('Discard');
    expect(getSwitch('Desk lamp power')).toBeVisible();
  });
});

describe('Remove light', () => {
  const SETTINGS = {schedules: [{}], auto: {}};

  const removeLight = async () => {
    await chooseMenuItem('Remove light');
    await pressButton('Remove');
    await advanceTime(750);
  };

  test('Cancel keeps the light and sends nothing', async () => {
    const app = await openDeskLamp();
    await chooseMenuItem('Remove light');
    await pressButton('Cancel');
    expect(app.readRecords('Light')).toHaveLength(1);
    expect(app.getWrites('Desk lamp')).toEqual([]);
  });

  test.each([
    ['wifi', {}],
    ['ble', NO_WIFI],
  ])('makes the light forget everything over %s', async (transport, device) => {
    const app = await openDeskLamp({...SETTINGS, device});
    await advanceTime(POLL_MS);
    await removeLight();
    expect(app.getWrites('Desk lamp')).toMatchObject([
      {transport, body: []},
      {transport, body: {enabled: false}},
      {transport, body: {forget: true}},
    ]);
  });

  test('deletes the light’s records and returns to Home', async () => {
    const app = await openDeskLamp(SETTINGS);
    await removeLight();
    expect(screen.getByText('No lights yet')).toBeVisible();
    expect(
      ['Light', 'Schedule', 'AutoSetting', 'SyncRecord'].flatMap(
        app.readRecords,
      ),
    ).toEqual([]);
  });

  test('warns that an offline light keeps its schedules', async () => {
    await openDeskLamp({device: NO_CONNECTION});
    await advanceTime(OFFLINE_MS);
    await chooseMenuItem('Remove light');
    expect(screen.getByText(/keeps .*its current schedules/)).toBeVisible();
  });

  test('removes a light that stops answering, and says so', async () => {
    const app = await openDeskLamp(SETTINGS);
    await app.updateLight('Desk lamp', NO_CONNECTION);
    await removeLight();
    await advanceTime(4000);
    expectToast(/so it keeps its current schedules/);
    expect(app.readRecords('Light')).toEqual([]);
  });
});
