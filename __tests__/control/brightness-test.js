import {fireEvent} from '@testing-library/react-native';
import {
  dragSlider,
  expectToast,
  getButton,
  getSlider,
  getSwitch,
  openCard,
  pressButton,
  toggleSwitch,
} from '../support/actions';
import {advanceTime, ROUND_TRIP_MS} from '../support/app';
import {
  NO_CONNECTION,
  NO_WIFI,
  OFFLINE_MS,
  openDeskLamp,
  POLL_MS,
} from '../support/setup';

const POWER = 'Desk lamp power';
const THROTTLE_MS = 250;
// 31 to 70, which takes 2 s at the default interval of `dragSlider`.
const LONG_DRAG = Array.from({length: 40}, (_, index) => 31 + index);

const getSliderValue = () => getSlider().props['aria-valuenow'];

const getBodies = app => app.getWrites('Desk lamp').map(({body}) => body);

const dragAndSettle = async (values, intervalMs) => {
  await dragSlider(values, intervalMs);
  await advanceTime(THROTTLE_MS + ROUND_TRIP_MS);
};

describe('power', () => {
  test('each command carries both power and brightness', async () => {
    const app = await openDeskLamp();
    await toggleSwitch(POWER);
    await toggleSwitch(POWER);
    expect(getBodies(app)).toEqual([
      {on: false, brightness: 30},
      {on: true, brightness: 30},
    ]);
  });

  test('switching on uses 60% when no brightness is known', async () => {
    const app = await openDeskLamp({on: false, brightness: 0});
    await toggleSwitch(POWER);
    expect(app.getLight('Desk lamp')).toMatchObject({on: true, brightness: 60});
  });

  test('a preset switches a light on in one command', async () => {
    const app = await openDeskLamp({on: false});
    await pressButton('20%');
    expect(getBodies(app)).toEqual([{on: true, brightness: 20}]);
  });

  test('brightness 0 is off', async () => {
    const app = await openDeskLamp();
    await dragAndSettle([10, 0]);
    expect(getSwitch(POWER)).not.toBeChecked();
    expect(app.getLight('Desk lamp').on).toBe(false);
  });

  test('switching on ignores values passed during a drag', async () => {
    const app = await openDeskLamp();
    await dragAndSettle([25, 15, 5, 0], POLL_MS / 2);
    await toggleSwitch(POWER);
    expect(app.getLight('Desk lamp')).toMatchObject({on: true, brightness: 30});
  });

  test('the brightness to restore survives a restart', async () => {
    const app = await openDeskLamp();
    await dragAndSettle([50, 73]);
    await dragAndSettle([40, 0]);
    await app.restartApp();
    await toggleSwitch(POWER);
    expect(app.getLight('Desk lamp')).toMatchObject({on: true, brightness: 73});
  });
});

describe('the slider', () => {
  test('sends at most one command every 250 ms during a drag', async () => {
    const app = await openDeskLamp();
    await dragSlider(LONG_DRAG);
    const timestamps = app
      .getWrites('Desk lamp')
      .map(write => write.timestampMs);
    const intervals = timestamps
      .slice(1)
      .map((timestampMs, index) => timestampMs - timestamps[index]);
    expect(timestamps.length).toBeGreaterThanOrEqual(7);
    expect(Math.min(...intervals)).toBeGreaterThanOrEqual(THROTTLE_MS);
  });

  test('sends the first and the final value of a short drag', async () => {
    const app = await openDeskLamp();
    await dragAndSettle([35, 50, 67], 20);
    expect(getBodies(app).map(({brightness}) => brightness)).toEqual([35, 67]);
  });

  test('sends the last screen reader step, which has no release', async () => {
    const app = await openDeskLamp();
    [35, 40, 45].forEach(value => fireEvent(getSlider(), 'valueChange', value));
    await advanceTime(THROTTLE_MS + ROUND_TRIP_MS);
    expect(app.getLight('Desk lamp').brightness).toBe(45);
  });

  test('follows the light again after a screen reader step', async () => {
    const app = await openDeskLamp();
    fireEvent(getSlider(), 'valueChange', 45);
    await advanceTime(ROUND_TRIP_MS);
    await app.updateLight('Desk lamp', {brightness: 90});
    await advanceTime(POLL_MS);
    expect(getSliderValue()).toBe(90);
  });

  test('highlights only the preset that matches it', async () => {
    await openDeskLamp({brightness: 40});
    expect(getButton('40%')).toBeSelected();
    await dragAndSettle([41]);
    expect(getButton('40%')).not.toBeSelected();
  });

  test('dimming keeps the mode', async () => {
    await openDeskLamp({schedules: [{}]});
    await dragAndSettle([50]);
    await pressButton('Back');
    expect(getButton(/^Desk lamp, on, 50%.*Schedule/)).toBeVisible();
  });
});

describe('feedback', () => {
  test('shows a change before the light acknowledges it', async () => {
    const app = await openDeskLamp();
    await app.updateLight('Desk lamp', {latencyMs: 1500});
    fireEvent.press(getButton('80%'));
    expect(getSliderValue()).toBe(80);
  });

  test.each([
    ['a preset', () => pressButton('80%')],
    ['the switch', () => toggleSwitch(POWER)],
    ['a drag', () => dragAndSettle([50, 60])],
  ])('reverts %s with a message if the light refuses', async (_, operate) => {
    const app = await openDeskLamp();
    await app.updateLight('Desk lamp', {httpStatus: 500});
    await operate();
    expect(getSliderValue()).toBe(30);
    expectToast('Couldn’t reach Desk lamp.');
  });

  test('never replays a command that did not arrive', async () => {
    const app = await openDeskLamp();
    await app.updateLight('Desk lamp', NO_CONNECTION);
    await pressButton('80%');
    await advanceTime(OFFLINE_MS);
    await app.updateLight('Desk lamp', {isWifiReachable: true});
    await advanceTime(2 * POLL_MS);
    expect(getSliderValue()).toBe(30);
    expect(getBodies(app)).toEqual([]);
  });

  test('keeps the value sent over Bluetooth across a restart', async () => {
    const app = await openDeskLamp({device: NO_WIFI});
    await advanceTime(POLL_MS);
    await pressButton('80%');
    await app.restartApp();
    await openCard('Desk lamp');
    await advanceTime(POLL_MS);
    expect(getSliderValue()).toBe(80);
  });
});

test('an offline light keeps its schedules, auto mode and menu', async () => {
  await openDeskLamp({device: NO_CONNECTION});
  await advanceTime(OFFLINE_MS);
  expect(getSwitch(POWER)).toBeDisabled();
  expect(getButton(/Schedules/)).toBeEnabled();
  expect(getButton(/Auto mode/)).toBeEnabled();
  expect(getButton('More options')).toBeEnabled();
});

describe('an iOS pan', () => {
  const emitSliderEvents = async events => {
    events.forEach(event => fireEvent(getSlider(), ...event));
    await advanceTime(THROTTLE_MS + ROUND_TRIP_MS);
  };

  test.each([
    [
      'the track',
      [
        ['valueChange', 12],
        ['slidingStart', 12],
      ],
    ],
    [
      'the thumb',
      [
        ['slidingStart', 80],
        ['valueChange', 77],
        ['slidingComplete', 77],
        ['valueChange', 76],
        ['slidingStart', 76],
      ],
    ],
  ])('from %s to 0 keeps the brightness to restore', async (_, startEvents) => {
    const app = await openDeskLamp({brightness: 80});
    await emitSliderEvents(startEvents);
    await emitSliderEvents([
      ['valueChange', 0],
      ['slidingComplete', 0],
    ]);
    await toggleSwitch(POWER);
    expect(app.getLight('Desk lamp')).toMatchObject({on: true, brightness: 80});
  });

  test('ends at the last changed value if the release reports an older one', async () => {
    const app = await openDeskLamp({brightness: 80});
    await emitSliderEvents([
      ['slidingStart', 80],
      ['valueChange', 9],
      ['valueChange', 0],
      ['slidingComplete', 9],
    ]);
    expect(app.getLight('Desk lamp').on).toBe(false);
  });
});
