import {act, screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';
import {SCENARIOS} from '../../dev/scenarios';
import {
  getCard,
  getSwitch,
  pressButton,
  toggleSwitch,
} from '../support/actions';
import {advanceTime, launchApp, ROUND_TRIP_MS} from '../support/app';
import {NO_CONNECTION, NO_WIFI, OFFLINE_MS} from '../support/setup';

const getRefreshControl = () => screen.UNSAFE_getByType(RefreshControl);

const pullToRefresh = () =>
  act(async () => {
    getRefreshControl().props.onRefresh();
  });

describe('opening the storage', () => {
  const launchWithOneFailure = () =>
    launchApp(SCENARIOS.single, {
      beforeOpen: jest.fn().mockRejectedValueOnce(new Error('Disk is full')),
    });

  test('shows loading, not the empty state, until it is open', async () => {
    await launchApp(SCENARIOS.single, {
      beforeOpen: () => new Promise(() => {}),
    });
    expect(screen.getByLabelText('Loading your lights')).toBeVisible();
    expect(screen.queryByText('No lights yet')).toBeNull();
  });

  test('a failure shows an error and deletes nothing', async () => {
    const app = await launchWithOneFailure();
    expect(screen.getByText('Couldn’t open your lights')).toBeVisible();
    expect(app.readRecords('Light')).toHaveLength(1);
  });

  test('Retry shows the saved lights', async () => {
    await launchWithOneFailure();
    await pressButton('Retry');
    expect(getCard('Desk lamp')).toBeVisible();
  });

  test('a second failure offers Retry again', async () => {
    const beforeOpen = jest.fn().mockRejectedValue(new Error('Disk is full'));
    await launchApp(SCENARIOS.single, {beforeOpen});
    await pressButton('Retry');
    await pressButton('Retry');
    expect(beforeOpen).toHaveBeenCalledTimes(3);
  });
});

test('the first launch asks for no permission', async () => {
  const {simulator} = await launchApp();
  expect(simulator.getPhoneEvents()).toEqual([]);
  expect(simulator.getBleStats().managerCount).toBe(0);
});

describe('a light’s card', () => {
  test('shows the power, brightness, connection and mode', async () => {
    await launchApp(SCENARIOS.single);
    expect(getCard('Desk lamp')).toHaveAccessibleName(
      'Desk lamp, on, 30%, Wi-Fi, Manual',
    );
    expect(getSwitch('Desk lamp power')).toBeChecked();
  });

  test('shows saved values and "Connecting…" until the first poll', async () => {
    await launchApp({
      lights: [
        {
          name: 'Hall',
          on: true,
          brightness: 30,
          device: {brightness: 70, latencyMs: 1000},
        },
      ],
    });
    expect(getCard('Hall')).toHaveAccessibleName(/30%, Connecting…/);
    await advanceTime(1250);
    expect(getCard('Hall')).toHaveAccessibleName(/70%, Wi-Fi/);
  });

  test('switches the light', async () => {
    const app = await launchApp(SCENARIOS.single);
    await toggleSwitch('Desk lamp power');
    expect(app.getLight('Desk lamp').on).toBe(false);
  });

  test('shows when an offline light was last seen', async () => {
    await launchApp({
      lights: [{name: 'Hall', lastSeenMinutesAgo: 12, device: NO_CONNECTION}],
    });
    await advanceTime(OFFLINE_MS);
    expect(getCard('Hall')).toHaveTextContent(/Offline – last seen 12 min ago/);
    expect(getSwitch('Hall power')).toHaveProp('disabled', true);
  });
});

test('the summary counts the lit and the offline lights', async () => {
  await launchApp({
    lights: [
      {on: true},
      {on: true, device: NO_WIFI},
      {on: false},
      {on: true, device: NO_CONNECTION},
    ],
  });
  await advanceTime(OFFLINE_MS);
  expect(screen.getByText('2 of 4 on · 1 offline')).toBeVisible();
});

describe('pull to refresh', () => {
  test('shows a change before the next poll is due', async () => {
    const app = await launchApp(SCENARIOS.single);
    await app.updateLight('Desk lamp', {brightness: 70});
    await pullToRefresh();
    await advanceTime(ROUND_TRIP_MS);
    expect(getCard('Desk lamp')).toHaveAccessibleName(/70%/);
  });

  test('ends although a light does not answer', async () => {
    const app = await launchApp(SCENARIOS.single);
    await app.updateLight('Desk lamp', NO_CONNECTION);
    await pullToRefresh();
    expect(getRefreshControl().props.refreshing).toBe(true);
    await advanceTime(2500);
    expect(getRefreshControl().props.refreshing).toBe(false);
  });
});
