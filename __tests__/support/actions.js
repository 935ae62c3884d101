import {fireEvent, screen} from '@testing-library/react-native';
import {advanceTime} from './app';

// Covers a screen transition, and a request with its reply.
const SETTLE_MS = 750;

export const getButton = name => screen.getByRole('button', {name});

export const getSwitch = name => screen.getByRole('switch', {name});

export const getSlider = () => screen.getByLabelText('Brightness');

/** Matches the accessible name of the card of a light or a zone. */
const matchCard = name => new RegExp(`^${name},`);

export const getCard = name => getButton(matchCard(name));

export const pressControl = async (role, name) => {
  fireEvent.press(screen.getByRole(role, {name}));
  await advanceTime(SETTLE_MS);
};

export const pressButton = name => pressControl('button', name);

export const openCard = name => pressButton(matchCard(name));

export const chooseMenuItem = async name => {
  await pressButton('More options');
  await pressControl('menuitem', name);
};

/** Operates the platform's switch or the large power switch. */
export const toggleSwitch = async name => {
  const element = getSwitch(name);
  if (element.type === 'RCTSwitch') {
    fireEvent(element, 'valueChange', !element.props.value);
  } else {
    fireEvent.press(element);
  }
  await advanceTime(SETTLE_MS);
};

export const typeText = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

/** Drags the slider through `values`, `intervalMs` apart, and releases it. */
export const dragSlider = async (values, intervalMs = 50) => {
  fireEvent(getSlider(), 'slidingStart', values[0]);
  for (const value of values) {
    fireEvent(getSlider(), 'valueChange', value);
    await advanceTime(intervalMs);
  }
  fireEvent(getSlider(), 'slidingComplete', values.at(-1));
};

/** Sets the time field `name` to `time` ("21:00") in the time picker. */
export const pickTime = async (name, time) => {
  await pressButton(new RegExp(`^${name},`));
  await pressButton('Type the time');
  const [hourText, minuteText] = time.split(':');
  typeText('Hour', hourText);
  typeText('Minute', minuteText);
  await pressButton('OK');
};

/** A toast fades in on the native side, so `toBeVisible` does not apply. */
export const expectToast = message =>
  expect(screen.getByText(message)).toBeOnTheScreen();
