import {fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {SCENARIOS} from '../../dev/scenarios';
import {
  chooseMenuItem,
  getButton,
  getSlider,
  getSwitch,
  openCard,
  pressButton,
  typeText,
} from '../support/actions';
import {advanceTime, launchApp} from '../support/app';

const openDeskLamp = async (lamp = {}) => {
  const app = await launchApp({
    lights: [{name: 'Desk lamp', on: true, brightness: 30, ...lamp}],
  });
  await openCard('Desk lamp');
  return app;
};

const adjustSlider = async actionName => {
  fireEvent(getSlider(), 'accessibilityAction', {nativeEvent: {actionName}});
  await advanceTime(500);
};

const queryButton = name => screen.queryByRole('button', {name});

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

test('a native switch has its name in the prop that the phone reads', async () => {
  await launchApp(SCENARIOS.single);

  expect(getSwitch('Desk lamp power')).toHaveProp(
    'accessibilityLabel',
    'Desk lamp power',
  );
});

test('the slider is the only adjustable control, and reports its level', async () => {
  await openDeskLamp();

  expect(
    screen.getByRole('adjustable', {name: 'Brightness'}),
  ).toHaveAccessibilityValue({text: '30%'});
});

test.each([
  ['increment', 30, 35],
  ['decrement', 30, 25],
  ['increment', 98, 100],
])(
  'the %s action moves the light from %i to %i',
  async (actionName, brightness, expectedBrightness) => {
    const app = await openDeskLamp({brightness});

    await adjustSlider(actionName);

    expect(app.getLight('Desk lamp').brightness).toBe(expectedBrightness);
  },
);

test('polls announce nothing, even when they find a change', async () => {
  const app = await launchApp(SCENARIOS.single);

  app.updateLight('Desk lamp', {brightness: 90});
  await advanceTime(6000);

  expect(getButton(/^Desk lamp, on, 90%/)).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test('the error of a field is announced once', async () => {
  await openDeskLamp();
  await chooseMenuItem('Rename');

  typeText('Name', '');
  await pressButton('Save');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(1);
});

test('a dialog hides the screen behind it', async () => {
  await openDeskLamp();

  await chooseMenuItem('Remove light');

  expect(queryButton('Back')).toBeNull();
});

test('the screen is reachable again after its dialog closes', async () => {
  await openDeskLamp();
  await chooseMenuItem('Remove light');

  await pressButton('Cancel');

  expect(getButton('Back')).toBeOnTheScreen();
});

test('the screen is reachable after a dialog closes together with its own screen', async () => {
  await openDeskLamp();
  await chooseMenuItem('Remove light');

  await pressButton('Remove');

  expect(getButton('Settings')).toBeOnTheScreen();
});

test('the menu hides the screen behind it', async () => {
  await openDeskLamp();

  await pressButton('More options');

  expect(queryButton('Back')).toBeNull();
});

test('the sheet hides the screen behind it', async () => {
  await openDeskLamp();
  await pressButton(/^Schedules/);

  await pressButton('Quick setup');

  expect(queryButton('Back')).toBeNull();
});

test('the only adjustable control of the sheet is its slider', async () => {
  await openDeskLamp();
  await pressButton(/^Schedules/);

  await pressButton('Quick setup');

  expect(screen.getByRole('adjustable')).toHaveAccessibleName('Brightness');
});
