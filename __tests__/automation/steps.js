import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  getButton,
  openCard,
  pickTime,
  pressButton,
  pressControl,
  typeText,
} from '../support/actions';
import {advanceTime} from '../support/app';
import {launchLight, LIGHT_NAME} from './fixtures';

// Covers a screen transition, and a light that joins the access point.
const TRANSITION_MS = 750;
const JOIN_MS = 3000;

export const getHeading = name => screen.getByRole('heading', {name});

export const getRadio = name => screen.getByRole('radio', {name});

export const chooseRadio = name => pressControl('radio', name);

export const toggleCheckbox = name => pressControl('checkbox', name);

export const getEntry = number => getButton(new RegExp(`^Entry ${number},`));

export const openEntry = number => pressButton(new RegExp(`^Entry ${number},`));

export const goBack = () => pressButton('Back');

/** Presses the button `name` twice before React renders again. */
export const pressButtonTwice = async name => {
  const button = getButton(name);
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime(TRANSITION_MS);
};

/** Goes from Home to the Schedules of a light or a zone. */
export const openSchedules = async (targetName = LIGHT_NAME) => {
  await openCard(targetName);
  await pressButton(/Schedules/);
};

/** Launches one light that has `schedules`, and opens its Schedules. */
export const launchSchedules = async (schedules, light) => {
  const app = await launchLight({schedules, ...light});
  await openSchedules();
  return app;
};

/** Goes from Home to the Auto mode of a light or a zone. */
export const openAutoMode = async (targetName = LIGHT_NAME) => {
  await openCard(targetName);
  await pressButton(/Auto mode/);
};

/** Goes from Schedules to a new entry. An omitted time keeps its default. */
export const fillNewEntry = async (dayName, startTime, endTime) => {
  await pressButton('Add');
  await pressButton(dayName);
  if (startTime) {
    await pickTime('Start', startTime);
  }
  if (endTime) {
    await pickTime('End', endTime);
  }
};

export const addEntry = async (...fields) => {
  await fillNewEntry(...fields);
  await pressButton('Save');
};

export const deleteEntry = async number => {
  await openEntry(number);
  await pressButton('Delete');
};

/** Goes from Home to the Wi-Fi step of the first unprovisioned light. */
export const selectNewLight = async ({seededHome, simulator}) => {
  const {advertisedName} = simulator.getDevice(seededHome.newDeviceIds[0]);
  await pressButton('Add a light');
  await advanceTime(TRANSITION_MS);
  await pressButton(new RegExp(advertisedName));
};

export const sendPassword = async password => {
  typeText('Password', password);
  await pressButton('Send');
  await advanceTime(JOIN_MS);
};

/** Goes from Home to the Name step of the first unprovisioned light. */
export const provisionNewLight = async app => {
  await selectNewLight(app);
  await sendPassword(app.simulator.getAccessPoint().password);
};
