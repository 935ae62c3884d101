import {ENABLED_AUTO, EVENING_ENTRY, HOUR, createTestLight} from './fixtures';

const DARK = 0;
const BRIGHT = 500;

const createLimitedLight = () =>
  createTestLight({
    ambient: DARK,
    auto: {...ENABLED_AUTO, durationMinutes: 4 * HOUR},
  });

test('darkness switches the light on', () => {
  const {updateLight, getLight} = createTestLight({auto: ENABLED_AUTO});
  updateLight({ambient: DARK});
  expect(getLight().on).toBe(true);
});

test('daylight switches the light off', () => {
  const {updateLight, getLight} = createLimitedLight();
  updateLight({ambient: BRIGHT});
  expect(getLight().on).toBe(false);
});

test.each([
  ['low', 100, false],
  ['medium', 100, true],
  ['medium', 300, false],
  ['high', 300, true],
])('sensitivity %s at ambient %i gives on=%s', (sensitivity, ambient, on) => {
  const auto = {...ENABLED_AUTO, sensitivity};
  expect(createTestLight({ambient, auto}).getLight().on).toBe(on);
});

test('the light stays on before the duration limit', () => {
  const {simulator, getLight} = createLimitedLight();
  simulator.advanceClock(4 * HOUR - 1);
  expect(getLight().on).toBe(true);
});

test('the duration limit switches the light off and keeps auto mode', () => {
  const {simulator, getLight} = createLimitedLight();
  simulator.advanceClock(4 * HOUR);
  expect(getLight()).toMatchObject({on: false, mode: 'auto'});
});

test('the next dark period switches a limited light on again', () => {
  const {simulator, updateLight, getLight} = createLimitedLight();
  simulator.advanceClock(4 * HOUR);
  updateLight({ambient: BRIGHT});
  updateLight({ambient: DARK});
  expect(getLight().on).toBe(true);
});

test('a manual change holds while it stays dark', () => {
  const {sendRequest, updateLight, getLight} = createLimitedLight();
  sendRequest('POST', '/state', {on: false, brightness: 60});
  updateLight({ambient: DARK + 10});
  expect(getLight().on).toBe(false);
});

test('auto mode pauses the schedules', () => {
  const {simulator, getLight} = createTestLight({
    schedules: [EVENING_ENTRY],
    auto: ENABLED_AUTO,
  });
  simulator.advanceClock(7 * HOUR);
  expect(getLight().on).toBe(false);
});

test('disabling auto mode resumes the active entry', () => {
  const {simulator, sendRequest, getLight} = createTestLight({
    schedules: [EVENING_ENTRY],
    auto: ENABLED_AUTO,
  });
  simulator.advanceClock(7 * HOUR);
  sendRequest('PUT', '/auto', {...ENABLED_AUTO, enabled: false});
  expect(getLight()).toMatchObject({
    on: true,
    brightness: 80,
    mode: 'schedule',
  });
});
