import {EVENING_ENTRY, HOUR, MONDAY, SUNDAY, createTestLight} from './fixtures';

const createScheduledLight = (weekMinute, entry) => {
  const fixture = createTestLight({schedules: [{...EVENING_ENTRY, ...entry}]});
  fixture.simulator.setClock(weekMinute);
  return fixture;
};

const createDimmedLight = () => {
  const fixture = createScheduledLight(MONDAY + 19 * HOUR);
  fixture.sendRequest('POST', '/state', {on: true, brightness: 25});
  return fixture;
};

test('an entry switches the light on at its start', () => {
  const {getLight} = createScheduledLight(MONDAY + 18 * HOUR - 1);
  jest.advanceTimersByTime(60000);
  expect(getLight()).toMatchObject({on: true, brightness: 80});
});

test('an entry switches the light off at its end', () => {
  const {simulator, getLight} = createScheduledLight(MONDAY + 22 * HOUR - 1);
  simulator.advanceClock(1);
  expect(getLight().on).toBe(false);
});

test('an overnight entry continues from Sunday into Monday', () => {
  const {simulator, getLight} = createScheduledLight(SUNDAY + 22 * HOUR, {
    days: 64,
    start: 23 * HOUR,
    end: 2 * HOUR,
  });
  simulator.advanceClock(3 * HOUR);
  expect(getLight().on).toBe(true);
});

test('a list of disabled entries is manual mode', () => {
  const {getLight} = createScheduledLight(MONDAY + 19 * HOUR, {enabled: false});
  expect(getLight()).toMatchObject({on: false, mode: 'manual'});
});

test('dimming keeps schedule mode', () => {
  expect(createDimmedLight().getLight().mode).toBe('schedule');
});

test('a manual change holds before the next boundary', () => {
  const {simulator, getLight} = createDimmedLight();
  simulator.advanceClock(3 * HOUR - 1);
  expect(getLight()).toMatchObject({on: true, brightness: 25});
});

test('a manual change ends when a boundary passed unobserved', () => {
  const {simulator, getLight} = createDimmedLight();
  simulator.advanceClock(7 * 24 * HOUR);
  expect(getLight()).toMatchObject({on: true, brightness: 80});
});

test('a list with the same active entry keeps a manual change', () => {
  const {sendRequest, getLight} = createDimmedLight();
  sendRequest('PUT', '/schedules', [
    {...EVENING_ENTRY, days: 2},
    EVENING_ENTRY,
  ]);
  expect(getLight().brightness).toBe(25);
});

test('a list with a changed active entry replaces a manual change', () => {
  const {sendRequest, getLight} = createDimmedLight();
  sendRequest('PUT', '/schedules', [{...EVENING_ENTRY, brightness: 50}]);
  expect(getLight().brightness).toBe(50);
});

test('deleting the active entry keeps the light on', () => {
  const {sendRequest, getLight} = createScheduledLight(MONDAY + 19 * HOUR);
  sendRequest('PUT', '/schedules', []);
  expect(getLight().on).toBe(true);
});

test('a reset erases the schedules and keeps Wi-Fi', () => {
  const {simulator, deviceId, getLight} = createScheduledLight(MONDAY);
  simulator.resetDevice(deviceId);
  expect(getLight()).toMatchObject({schedules: [], isOnWifi: true});
});

test('a scheduled light holds no timer', () => {
  createScheduledLight(MONDAY + 19 * HOUR);
  expect(jest.getTimerCount()).toBe(0);
});
