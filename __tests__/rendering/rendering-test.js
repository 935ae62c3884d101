import {fireEvent} from '@testing-library/react-native';
import range from 'lodash/range';
import {createHomeOfSize, SCENARIOS} from '../../dev/scenarios';
import {dragSlider, getCard, getSwitch, openCard} from '../support/actions';
import {advanceTime, launchApp} from '../support/app';
import {spyOnCardRenders, spyOnTransactions} from './counters';

const POLL_INTERVAL_MS = 5000;
const MINUTE_MS = 60000;

/** Launches `home`, and starts counting once the first status is saved. */
const launchWithCounters = async home => {
  const cardRenders = spyOnCardRenders();
  const app = await launchApp(home);
  await advanceTime(POLL_INTERVAL_MS);
  cardRenders.mockClear();
  return {...app, cardRenders, transactions: spyOnTransactions(app.realm)};
};

describe('polls that find no change', () => {
  test('render no card', async () => {
    const {cardRenders} = await launchWithCounters(SCENARIOS.large);

    await advanceTime(MINUTE_MS);

    expect(cardRenders).not.toHaveBeenCalled();
  });

  test('make one Realm transaction a minute, for the last-seen time', async () => {
    const {transactions} = await launchWithCounters(SCENARIOS.large);

    await advanceTime(MINUTE_MS);

    expect(transactions).toHaveBeenCalledTimes(1);
  });
});

test('a new ambient reading renders no card', async () => {
  const {cardRenders, updateLight} = await launchWithCounters(SCENARIOS.large);

  updateLight('Light 1', {ambient: 20});
  await advanceTime(POLL_INTERVAL_MS);

  expect(cardRenders).not.toHaveBeenCalled();
});

test('a change of one light renders only its card', async () => {
  const {cardRenders, updateLight} = await launchWithCounters(
    createHomeOfSize(50),
  );

  updateLight('Light 2', {brightness: 10});
  await advanceTime(POLL_INTERVAL_MS);

  expect(getCard('Light 2')).toHaveAccessibleName(/10%/);
  expect(cardRenders).toHaveBeenCalledTimes(1);
});

test('switching a zone renders its card once, not once per member', async () => {
  const {cardRenders} = await launchWithCounters(SCENARIOS.large);

  fireEvent(getSwitch('Kitchen power'), 'valueChange', false);
  await advanceTime(POLL_INTERVAL_MS);

  expect(cardRenders).toHaveBeenCalledTimes(1);
});

test('a drag of 60 steps makes no Realm transaction per step', async () => {
  const {transactions} = await launchWithCounters(SCENARIOS.single);
  await openCard('Desk lamp');

  await dragSlider(range(31, 91));

  expect(transactions.mock.calls.length).toBeLessThanOrEqual(2);
});
