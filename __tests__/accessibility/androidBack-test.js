import {act, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {SCENARIOS} from '../../dev/scenarios';
import {
  chooseMenuItem,
  getButton,
  openCard,
  pressButton,
  typeText,
} from '../support/actions';
import {advanceTime, launchApp} from '../support/app';

const backListeners = new Set();

beforeEach(() => {
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((eventName, listener) => {
      backListeners.add(listener);
      return {remove: () => backListeners.delete(listener)};
    });
});

// Android calls the newest listener first, and stops at one that returns true.
const pressBack = async () => {
  act(() => {
    [...backListeners].reverse().some(listener => listener());
  });
  await advanceTime(750);
};

const openDeskLamp = async () => {
  await launchApp(SCENARIOS.single);
  await openCard('Desk lamp');
};

const openQuickSetup = async () => {
  await openDeskLamp();
  await pressButton(/^Schedules/);
  await pressButton('Quick setup');
};

test('Back closes a screen', async () => {
  await openDeskLamp();

  await pressBack();

  expect(getButton('Settings')).toBeOnTheScreen();
});

test('Back closes the menu and keeps the screen', async () => {
  await openDeskLamp();
  await pressButton('More options');

  await pressBack();

  expect(getButton('More options')).toBeOnTheScreen();
});

test('Back closes a dialog and keeps the screen', async () => {
  await openDeskLamp();
  await chooseMenuItem('Remove light');

  await pressBack();

  expect(getButton('More options')).toBeOnTheScreen();
});

test('Back closes the sheet and keeps the screen', async () => {
  await openQuickSetup();

  await pressBack();

  expect(getButton('Quick setup')).toBeOnTheScreen();
});

test('Back closes a dialog over the sheet and keeps the sheet', async () => {
  await openQuickSetup();
  await pressButton('Apply');

  await pressBack();

  expect(getButton('Apply')).toBeOnTheScreen();
});

test('Back asks before it discards an edit', async () => {
  await openDeskLamp();
  await chooseMenuItem('Rename');
  typeText('Name', 'Study');

  await pressBack();

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
