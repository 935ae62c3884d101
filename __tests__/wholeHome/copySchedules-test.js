import {screen} from '@testing-library/react-native';
import {DAYS} from '../../dev/scenarios';
import {getButton, pressButton, pressControl} from '../support/actions';
import {advanceTime} from '../support/app';
import {
  NO_CONNECTION,
  OFFLINE_MS,
  openDeskLamp,
  POLL_MS,
} from '../support/setup';

const SOURCE = {
  schedules: [{days: DAYS.friday}, {days: DAYS.weekend, enabled: false}],
};

const OTHER_TARGETS = {
  zones: [{name: 'Bedroom'}],
  lights: [
    {name: 'Hall', schedules: [{days: DAYS.monday}]},
    {name: 'Left', zone: 'Bedroom'},
    {name: 'Right', zone: 'Bedroom'},
  ],
};

const openCopySchedules = async (home = OTHER_TARGETS) => {
  const app = await openDeskLamp(SOURCE, home);
  await pressButton(/Schedules/);
  await pressButton('Copy schedules');
  return app;
};

const chooseTargets = async (...names) => {
  for (const name of names) {
    await pressControl('checkbox', new RegExp(name));
  }
  await pressButton('Copy');
};

const copyToTargets = async (...names) => {
  await chooseTargets(...names);
  await pressButton('Copy schedules');
};

const getDays = (app, name) =>
  app.getLight(name).schedules.map(({days}) => days);

test('replaces the schedules of a light and of a zone', async () => {
  const app = await openCopySchedules();
  const {schedules} = app.getLight('Desk lamp');
  await copyToTargets('Hall', 'Bedroom');
  expect(app.simulator.getDevices()).toMatchObject(Array(4).fill({schedules}));
});

test('sends nothing to the source or to a light that is not chosen', async () => {
  const app = await openCopySchedules();
  await copyToTargets('Hall');
  expect(getDays(app, 'Hall')).toEqual([DAYS.friday, DAYS.weekend]);
  expect(['Desk lamp', 'Left'].flatMap(app.getWrites)).toEqual([]);
});

test.each([
  ['Hall', 'This replaces the 1 schedule of Hall.'],
  ['Bedroom', 'Nothing is replaced.'],
])('the confirmation for %s says "%s"', async (name, expectedMessage) => {
  await openCopySchedules();
  await chooseTargets(name);
  expect(screen.getByText(expectedMessage)).toBeVisible();
});

test('Cancel in the confirmation changes nothing', async () => {
  const app = await openCopySchedules();
  const expectedEntries = app.readRecords('Schedule');
  await chooseTargets('Hall');
  await pressButton('Cancel');
  expect(app.readRecords('Schedule')).toEqual(expectedEntries);
});

test('Copy needs a chosen target', async () => {
  await openCopySchedules();
  expect(getButton('Copy')).toBeDisabled();
});

test('explains that a single light has nowhere to copy to', async () => {
  await openCopySchedules({});
  expect(screen.getByText('Nowhere to copy to')).toBeVisible();
});

test('an offline light receives its copy when it returns', async () => {
  const app = await openCopySchedules();
  await app.updateLight('Right', NO_CONNECTION);
  await advanceTime(OFFLINE_MS);
  await copyToTargets('Bedroom');
  expect(getDays(app, 'Left')).toEqual([DAYS.friday, DAYS.weekend]);
  expect(getDays(app, 'Right')).toEqual([]);
  await app.updateLight('Right', {isWifiReachable: true});
  await advanceTime(2 * POLL_MS);
  expect(getDays(app, 'Right')).toEqual([DAYS.friday, DAYS.weekend]);
});

test('the confirmation names a light whose auto mode pauses the copy', async () => {
  await openCopySchedules({lights: [{name: 'Porch', auto: {}}]});
  await chooseTargets('Porch');
  expect(screen.getByText(/Porch won’t follow the schedules/)).toBeVisible();
});
