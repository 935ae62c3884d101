import {fireEvent, screen} from '@testing-library/react-native';
import {getButton, getCard, pressButton, typeText} from '../support/actions';
import {advanceTime} from '../support/app';
import {
  getFieldValue,
  openNameStep,
  openWifiSetup,
  POLL_MS,
  sendCredentials,
  typeCorrectPassword,
} from '../support/setup';

const FAMILY_EMOJI = '👨‍👩‍👧';

const saveName = async name => {
  typeText('Name', name);
  await pressButton('Save');
};

const readNames = app => app.readRecords('Light').map(({name}) => name);

test('suggests a name that no saved light has', async () => {
  const app = await openNameStep({lights: [{name: 'light 2'}]});
  await pressButton('Save');
  expect(readNames(app).sort()).toEqual(['Light 3', 'light 2']);
});

test('saves the identity, address and network of the light', async () => {
  const app = await openNameStep();
  await saveName('Hall');
  const {deviceId, ipAddress, ssid} = app.getNewDevice();
  expect(app.readRecords('Light')).toMatchObject([
    {name: 'Hall', deviceId, mac: deviceId, ipAddress, ssid, zoneId: null},
  ]);
});

test('saves the network that was sent, not the phone’s', async () => {
  const app = await openWifiSetup({}, {phone: {ssid: 'HomeNet-5G'}});
  typeText('Network name', app.simulator.getAccessPoint().ssid);
  typeCorrectPassword(app);
  await sendCredentials();
  await saveName('Hall');
  expect(app.readRecords('Light')).toMatchObject([{ssid: 'HomeNet'}]);
});

test('Home shows the true output of the new light', async () => {
  const app = await openNameStep();
  await app.updateNewDevice({on: true, brightness: 45});
  await saveName('Hall');
  expect(getCard('Hall')).toHaveAccessibleName(/on, 45%, Wi-Fi/);
});

test('adding a light writes nothing but the credentials to it', async () => {
  const app = await openNameStep();
  await saveName('Hall');
  await advanceTime(POLL_MS);
  expect(app.getWrites('Hall').map(({path}) => path)).toEqual(['provision']);
});

test.each([
  ['outer spaces, trimmed', '  Hall  ', 'Hall'],
  ['accents', 'Salle à manger', 'Salle à manger'],
  ['30 emoji', FAMILY_EMOJI.repeat(30), FAMILY_EMOJI.repeat(30)],
])('accepts a name with %s', async (_, name, expectedName) => {
  const app = await openNameStep();
  await saveName(name);
  expect(readNames(app)).toEqual([expectedName]);
});

test.each([
  ['only spaces', '   ', /Enter a name/],
  ['only an invisible character', '\u200b', /Enter a name/],
  ['31 characters', 'n'.repeat(31), /30 characters or fewer/],
  ['a duplicate in another case', ' CAFÉ ', /already have a light/],
  ['a duplicate with a decomposed accent', 'Cafe\u0301', /already have/],
])('rejects %s and keeps what was typed', async (_, name, expectedMessage) => {
  const app = await openNameStep({lights: [{name: 'Café'}]});
  await saveName(name);
  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(getFieldValue('Name')).toBe(name);
  expect(readNames(app)).toEqual(['Café']);
});

test('a double tap on Save adds one light', async () => {
  const app = await openNameStep();
  const saveButton = getButton('Save');
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime(750);
  expect(readNames(app)).toEqual(['Light 1']);
});

test('Back asks for confirmation, and can keep the form', async () => {
  await openNameStep();
  await pressButton('Back');
  expect(screen.getByText('Leave without saving?')).toBeVisible();
  await pressButton('Keep editing');
  expect(getFieldValue('Name')).toBe('Light 1');
});

test('leaving returns to Home without a light', async () => {
  await openNameStep();
  await pressButton('Back');
  await pressButton('Leave');
  expect(screen.getByText('No lights yet')).toBeVisible();
});
