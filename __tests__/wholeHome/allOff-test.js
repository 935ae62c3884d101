import {screen} from '@testing-library/react-native';
import {SCENARIOS} from '../../dev/scenarios';
import {expectToast, pressButton, toggleSwitch} from '../support/actions';
import {advanceTime, launchApp} from '../support/app';
import {NO_CONNECTION, NO_WIFI} from '../support/setup';
import {getLevels, launchConnectedApp} from '../support/wholeHome';

const createHome = (porchDevice = {}) => ({
  zones: [{name: 'Lounge'}],
  lights: [
    {name: 'Ceiling', zone: 'Lounge', on: true, brightness: 80},
    {name: 'Hall', on: false, brightness: 50},
    {name: 'Porch', on: true, brightness: 25, device: porchDevice},
  ],
});

test('takes one tap from launch in the home scenario', async () => {
  const app = await launchApp(SCENARIOS.home);
  await pressButton('All off');
  await advanceTime(3000);
  expect(getLevels(app)).toEqual(Array(9).fill(0));
});

test('updates the Home summary', async () => {
  await launchApp(createHome());
  await pressButton('All off');
  expect(screen.getByText('0 of 3 on')).toBeVisible();
});

test.each([
  ['Wi-Fi', {}],
  ['Bluetooth', NO_WIFI],
])('Undo restores each light’s own level over %s', async (_, device) => {
  const app = await launchConnectedApp(createHome(device));
  await pressButton('All off');
  expect(getLevels(app)).toEqual([0, 0, 0]);
  await pressButton('Undo');
  expect(getLevels(app)).toEqual([80, 0, 25]);
});

test('Undo survives a second tap on All off', async () => {
  const app = await launchApp(createHome());
  await pressButton('All off');
  await pressButton('All off');
  await pressButton('Undo');
  expect(getLevels(app)).toEqual([80, 0, 25]);
});

test('Undo restores every light after a second tap reaches the last one', async () => {
  const app = await launchConnectedApp(createHome());
  await app.updateLight('Porch', NO_CONNECTION);
  await pressButton('All off');
  await advanceTime(4000);
  expectToast('Couldn’t reach Porch.');
  await app.updateLight('Porch', {isWifiReachable: true, isBleReachable: true});
  await advanceTime(5000);
  await pressButton('All off');
  await pressButton('Undo');
  expect(getLevels(app)).toEqual([80, 0, 25]);
});

test('offers no Undo when every light was already off', async () => {
  await launchApp({lights: [{on: false}]});
  await pressButton('All off');
  expectToast('Lights switched off.');
  expect(screen.queryByText('Undo')).toBeNull();
});

test('switches off a light that came on since the last poll', async () => {
  const app = await launchApp(createHome());
  await app.updateLight('Hall', {on: true});
  await pressButton('All off');
  expect(getLevels(app)).toEqual([0, 0, 0]);
});

describe.each([
  ['is offline', NO_CONNECTION],
  ['refuses the command', {httpStatus: 500}],
])('when one light %s', (_, fault) => {
  const switchAllOff = async () => {
    const app = await launchConnectedApp(
      createHome(fault === NO_CONNECTION ? fault : {}),
    );
    await app.updateLight('Porch', fault);
    await pressButton('All off');
    return app;
  };

  test('switches off the others and names it', async () => {
    const app = await switchAllOff();
    expect(getLevels(app)).toEqual([0, 0, 25]);
    expectToast('Couldn’t reach Porch.');
  });

  test('Undo restores the others', async () => {
    const app = await switchAllOff();
    await pressButton('Undo');
    expect(getLevels(app)).toEqual([80, 0, 25]);
  });
});

test('names every light that it could not reach', async () => {
  const names = ['Attic', 'Cellar', 'Garage', 'Shed'];
  await launchConnectedApp({
    lights: [{on: true}, ...names.map(name => ({name, device: NO_CONNECTION}))],
  });
  await pressButton('All off');
  expectToast('Couldn’t reach Attic, Cellar, Garage and Shed.');
});

test('a late failure offers no Undo once another command has followed', async () => {
  const app = await launchConnectedApp(createHome());
  await app.updateLight('Porch', NO_CONNECTION);
  await pressButton('All off');

  await toggleSwitch('Hall power');
  await advanceTime(3500);

  expectToast('Couldn’t reach Porch.');
  expect(screen.queryByRole('button', {name: 'Undo'})).toBeNull();
});
