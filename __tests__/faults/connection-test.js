import {screen} from '@testing-library/react-native';
import {createHomeOfSize} from '../../dev/scenarios/scenarios';
import {getButton, getSwitch, pressButton} from '../support/actions';
import {advanceTime, launchApp} from '../support/app';
import {OFFLINE_MS, openDeskLamp, POLL_MS} from '../support/setup';
import {recordValues, waitForPoll} from './sampling';

const WIFI_ONLY = {device: {isBleReachable: false}};
const LIGHT_COUNT = 25;

const isShownOffline = () => screen.queryByText('Offline') !== null;

test('two failed polls and a successful one never show offline', async () => {
  const app = await openDeskLamp(WIFI_ONLY);
  await app.updateLight('Desk lamp', {isReplyLost: true});
  await waitForPoll(app);
  await waitForPoll(app);

  await app.updateLight('Desk lamp', {isReplyLost: false});

  expect(await recordValues(isShownOffline, 2 * POLL_MS)).toEqual([false]);
});

test('returning from ten minutes in the background never shows offline', async () => {
  const app = await openDeskLamp(WIFI_ONLY);
  // A suspended app gets no reply, starting with the poll in flight.
  await app.updateLight('Desk lamp', {isReplyLost: true});
  await waitForPoll(app);
  await app.updatePhone({isActive: false});
  await advanceTime(10 * 60000);
  await app.updateLight('Desk lamp', {isReplyLost: false});

  await app.updatePhone({isActive: true});

  expect(await recordValues(isShownOffline, POLL_MS)).toEqual([false]);
});

test('a light on Bluetooth stays online through six returns from the background', async () => {
  const app = await openDeskLamp({device: {isWifiReachable: false}});

  for (let count = 0; count < 6; count += 1) {
    await app.updatePhone({isActive: false});
    await advanceTime(1000);
    await app.updatePhone({isActive: true});
    await advanceTime(1000);
  }

  expect(await recordValues(isShownOffline, 2 * POLL_MS)).toEqual([false]);
});

test('Light detail shows offline and online again without navigation', async () => {
  const app = await openDeskLamp(WIFI_ONLY);

  await app.updateLight('Desk lamp', {isWifiReachable: false});
  await advanceTime(OFFLINE_MS);
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  await app.updateLight('Desk lamp', {isWifiReachable: true});
  await advanceTime(POLL_MS + 1000);

  expect(isShownOffline()).toBe(false);
  expect(getSwitch('Desk lamp power')).toBeEnabled();
  expect(getButton('80%')).toBeEnabled();
});

describe('with the router down and 25 lights in range', () => {
  const launchWithoutRouter = async () => {
    const app = await launchApp(createHomeOfSize(LIGHT_COUNT));
    for (const name of Object.keys(app.seededHome.lights)) {
      await app.updateLight(name, {isWifiReachable: false});
    }
    await advanceTime(OFFLINE_MS);
    return app;
  };

  const switchAllOff = async () => {
    await pressButton('All off');
    await advanceTime(POLL_MS);
  };

  test('no light shows offline', async () => {
    await launchWithoutRouter();

    expect(screen.getByText('25 of 25 on · Needs attention')).toBeOnTheScreen();
  });

  test('every light stays controllable', async () => {
    const {simulator} = await launchWithoutRouter();

    await switchAllOff();

    expect(simulator.getDevices()).toMatchObject(
      Array(LIGHT_COUNT).fill({on: false}),
    );
  });

  test('a light that has just left the range fails no other command', async () => {
    const app = await launchWithoutRouter();
    await app.updateLight('Light 1', {isBleReachable: false});

    await switchAllOff();
    await advanceTime(POLL_MS);

    expect(app.simulator.getDevices().filter(({on}) => on)).toEqual([
      app.getLight('Light 1'),
    ]);
  });

  test('one scan and three connections serve them all', async () => {
    const {simulator} = await launchWithoutRouter();

    await switchAllOff();

    expect(simulator.getBleStats()).toMatchObject({
      scanStartCount: 1,
      maxConnectionCount: 3,
    });
  });
});
