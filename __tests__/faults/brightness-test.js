import {fireEvent} from '@testing-library/react-native';
import range from 'lodash/range';
import {dragSlider, getButton, pressButton} from '../support/actions';
import {advanceTime} from '../support/app';
import {openDeskLamp, POLL_MS} from '../support/setup';
import {getSliderValue, recordValues, waitForPoll} from './sampling';

test('a poll that read 30% before the owner set 80% is not rendered', async () => {
  const app = await openDeskLamp();
  await app.updateLight('Desk lamp', {latencyMs: 1500});
  await waitForPoll(app);
  // The command is then acknowledged before the poll's report reaches the store.
  await app.updateLight('Desk lamp', {latencyMs: 20});

  fireEvent.press(getButton('80%'));

  expect(await recordValues(getSliderValue, POLL_MS)).toEqual([80]);
  expect(app.getLight('Desk lamp').brightness).toBe(80);
});

test('the slider follows a light that changes by itself after a command', async () => {
  const app = await openDeskLamp();
  await pressButton('80%');

  await app.updateLight('Desk lamp', {brightness: 40});

  expect(await recordValues(getSliderValue, POLL_MS)).toEqual([80, 40]);
});

test('a 3 s drag at 900 ms latency leaves only the final value to send', async () => {
  const app = await openDeskLamp();
  await app.updateLight('Desk lamp', {latencyMs: 900});
  await dragSlider(range(71, 91), 150);
  app.simulator.clearRequests();

  await advanceTime(POLL_MS);

  expect(app.getWrites('Desk lamp')).toMatchObject([{body: {brightness: 90}}]);
});

test('the slider keeps the released value while slow replies arrive', async () => {
  const app = await openDeskLamp();
  await app.updateLight('Desk lamp', {latencyMs: 900});

  await dragSlider(range(71, 91), 150);

  expect(await recordValues(getSliderValue, POLL_MS)).toEqual([90]);
});
