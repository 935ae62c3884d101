import {screen} from '@testing-library/react-native';
import {pressButton, typeText} from '../support/actions';
import {
  getFieldValue,
  getPhoneEventTypes,
  getProvisionWrites,
  openWifiSetup,
  sendCredentials,
  typeCorrectPassword,
} from '../support/setup';

const typeCredentials = ({ssid, password}) => {
  typeText('Network name', ssid);
  typeText('Password', password);
};

test('states that only 2.4 GHz networks work', async () => {
  await openWifiSetup();
  expect(screen.getByText(/2\.4 GHz/)).toBeVisible();
});

test('states the reason for the location permission', async () => {
  await openWifiSetup({}, {phone: {locationPermission: 'blocked'}});
  expect(screen.getByText(/location only to read your Wi-Fi/)).toBeVisible();
});

test('asks for the network name when the phone reports none', async () => {
  await openWifiSetup({}, {phone: {networkType: 'cellular'}});
  expect(getFieldValue('Network name')).toBe('');
  expect(screen.getByText(/didn’t share its Wi-Fi name/)).toBeVisible();
});

test('reads the network name once, also across a retry', async () => {
  const app = await openWifiSetup();
  typeText('Password', 'not-the-password');
  await sendCredentials();
  typeCorrectPassword(app);
  await sendCredentials('Retry');
  const readEvents = getPhoneEventTypes(app).filter(
    type => type === 'readSsid',
  );
  expect(readEvents).toHaveLength(1);
});

test('hides the password until the owner shows it', async () => {
  await openWifiSetup();
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  await pressButton('Show password');
  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

test.each(['Network name', 'Password'])(
  'points out an outer space in "%s"',
  async label => {
    await openWifiSetup();
    typeText(label, 'trailing space ');
    expect(screen.getByText(/starts or ends with a space/)).toBeVisible();
  },
);

test('asks before Back discards a typed password', async () => {
  const app = await openWifiSetup();
  typeCorrectPassword(app);
  await pressButton('Back');
  await pressButton('Keep editing');
  expect(getFieldValue('Password')).toBe(
    app.simulator.getAccessPoint().password,
  );
});

test.each([
  ['an empty name', '', '12345678', /Enter the network name/],
  ['a name of 33 bytes', 'n'.repeat(33), '12345678', /32 bytes/],
  ['a name of 17 accented letters', 'é'.repeat(17), '12345678', /32 bytes/],
  ['a name of 9 emoji', '🏠'.repeat(9), '12345678', /32 bytes/],
  ['a password of 7 characters', 'Attic', '1234567', /8 to 63/],
  ['a password of 64 characters', 'Attic', 'p'.repeat(64), /8 to 63/],
  ['a password of 4 emoji', 'Attic', '🔑'.repeat(4), /8 to 63/],
])(
  'rejects %s and keeps what was typed',
  async (_, ssid, password, expectedMessage) => {
    const app = await openWifiSetup();
    typeCredentials({ssid, password});
    await pressButton('Send');
    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(getFieldValue('Network name')).toBe(ssid);
    expect(getFieldValue('Password')).toBe(password);
    expect(getProvisionWrites(app)).toEqual([]);
  },
);

test('removes the error when its field is edited', async () => {
  await openWifiSetup();
  typeText('Password', 'short');
  await pressButton('Send');
  typeText('Password', 'long enough');
  expect(screen.queryByText(/8 to 63/)).toBeNull();
});

test.each([
  ['outer spaces', ' My Home ', ' pass phrase '],
  ['accents', 'Café Müller', 'contraseña'],
  ['a decomposed accent', 'Cafe\u0301', 'cre\u0300me brulee'],
  ['emoji', '🏠'.repeat(8), 'open🔑sesame'],
  ['quotes and backslashes', 'Sam’s "net"', 'a"b\\c\'d{e}'],
  ['the shortest values', 'n', '12345678'],
  ['the longest values', 'n'.repeat(32), '🔑'.repeat(63)],
  ['no password', 'Guest', ''],
])('joins a network with %s', async (_, ssid, password) => {
  const app = await openWifiSetup();
  app.simulator.updateAccessPoint({ssid, password});
  typeCredentials({ssid, password});
  await sendCredentials();
  expect(screen.getByText('Name your light')).toBeVisible();
  expect(app.getNewDevice()).toMatchObject({ssid, isOnWifi: true});
});
