import assert from 'node:assert/strict';
import {test} from 'node:test';
import {getControl, pressButton} from './support/controls.mjs';
import {openApp} from './support/index.mjs';

const MEMBER_NAMES = ['Desk lamp', 'Porch'];

const QUICK_SETUP_SCHEDULES = [
  {days: 0b0011111, start: 420, end: 480, brightness: 70, enabled: true},
  {days: 0b1100000, start: 540, end: 660, brightness: 70, enabled: true},
];

/** Taps the button `name`, and waits for the screen titled `title`. */
const openScreen = async (page, name, title) => {
  await pressButton(page, name);
  await getControl(page, 'heading', title).waitFor();
};

const pickTime = async (page, fieldName, time) => {
  await pressButton(page, new RegExp(`^${fieldName},`));
  await pressButton(page, 'Type the time');
  const [hourText, minuteText] = time.split(':');
  await page.getByLabel('Hour', {exact: true}).fill(hourText);
  await page.getByLabel('Minute', {exact: true}).fill(minuteText);
  await pressButton(page, 'OK');
  await getControl(page, 'button', `${fieldName}, ${time}`).waitFor();
};

const fillMondayEntry = async (page, startTime, endTime) => {
  await openScreen(page, 'Add', 'New schedule');
  await pressButton(page, 'Mon');
  await pickTime(page, 'Start', startTime);
  await pickTime(page, 'End', endTime);
};

test('the members of a new zone hold its Quick setup and auto mode', async () => {
  const {page, getLight, waitForLight} = await openApp({scenario: 'home'});
  const nonMember = await getLight('Ceiling');

  await openScreen(page, 'New zone', 'New zone');
  await getControl(page, 'textbox', 'Name').fill('Study');
  for (const name of MEMBER_NAMES) {
    await getControl(page, 'checkbox', new RegExp(name)).click();
  }
  await openScreen(page, 'Save', 'Lights');
  await openScreen(page, /^Study,/, 'Study');

  await openScreen(page, /Schedules/, 'Schedules');
  await openScreen(page, 'Quick setup', 'Quick setup');
  await pressButton(page, 'Apply');
  await pressButton(page, 'Create');
  await openScreen(page, 'Back', 'Study');

  await openScreen(page, /Auto mode/, 'Auto mode');
  await getControl(page, 'switch', 'Auto mode').click();
  await getControl(page, 'radio', 'High').click();
  await getControl(page, 'switch', 'Limit duration').click();
  await openScreen(page, 'Save', 'Study');

  // Porch is on Bluetooth only. A light receives its schedules first.
  for (const name of MEMBER_NAMES) {
    const {schedules, auto} = await waitForLight(
      name,
      light => light.auto.sensitivity === 'high',
    );
    assert.deepEqual(schedules, QUICK_SETUP_SCHEDULES);
    assert.deepEqual(auto, {
      enabled: true,
      sensitivity: 'high',
      durationMinutes: 240,
    });
  }
  const {schedules, auto} = await getLight('Ceiling');
  assert.deepEqual([schedules, auto], [nonMember.schedules, nonMember.auto]);
});

test('times set in the picker are saved, and an overlap is rejected', async () => {
  const {page, getLight, waitForLight} = await openApp({scenario: 'single'});
  await openScreen(page, /^Desk lamp,/, 'Desk lamp');
  await openScreen(page, /Schedules/, 'Schedules');
  await fillMondayEntry(page, '17:30', '21:45');
  await openScreen(page, 'Save', 'Schedules');
  await waitForLight('Desk lamp', light => light.schedules.length > 0);

  await fillMondayEntry(page, '21:00', '23:00');
  await pressButton(page, 'Save');

  await page.getByRole('alert').getByText('Overlaps with entry 1').waitFor();
  assert.deepEqual((await getLight('Desk lamp')).schedules, [
    {days: 1, start: 1050, end: 1305, brightness: 70, enabled: true},
  ]);
});

test('the clock face tells 12 AM from 12 PM', async () => {
  const {page, simulator, restartApp} = await openApp({scenario: 'single'});
  await simulator.updatePhone({uses24HourClock: false});
  await restartApp();
  await openScreen(page, /^Desk lamp,/, 'Desk lamp');
  await openScreen(page, /Schedules/, 'Schedules');
  await openScreen(page, 'Add', 'New schedule');
  await pressButton(page, /^Start,/);

  await page.getByText('AM', {exact: true}).click();
  await page.getByText('12', {exact: true}).click({force: true});
  await pressButton(page, 'OK');

  assert.equal(
    await getControl(page, 'button', /^Start,/).getAttribute('aria-label'),
    'Start, 12:00 AM',
  );
});
