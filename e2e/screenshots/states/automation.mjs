import {
  defineState,
  HOME,
  openCard,
  press,
  SINGLE,
  typeText,
  updateDevices,
  waitForText,
} from './defineState.mjs';

const openSchedules = name => [openCard(name), press(/^Schedules/)];
const openAutoMode = name => [openCard(name), press(/^Auto mode/)];
const openZoneSchedules = openSchedules('Living room');
const openLampSchedules = openSchedules('Desk lamp');
const openPicker = [...openLampSchedules, press('Add'), press(/^Start,/)];
// A narrow window has no clock face, and so no button to leave it.
const showTypedTime = async actions => {
  if (actions.page.viewportSize().width > 320) {
    await actions.press('Type the time');
  }
};
const withLamp = lamp => ({home: {lights: [{name: 'Desk lamp', ...lamp}]}});
const with12HourClock = launch => ({
  ...launch,
  phone: {uses24HourClock: false},
});
const SEVEN_ENTRIES = [1, 2, 4, 8, 16, 32, 64].map(days => ({days}));

export const AUTOMATION_STATES = [
  defineState('schedules', HOME, ...openZoneSchedules),
  defineState('schedules-12-hour', with12HourClock(HOME), ...openZoneSchedules),
  defineState('schedules-empty', SINGLE, ...openLampSchedules),
  defineState(
    'schedules-full-paused',
    withLamp({schedules: SEVEN_ENTRIES, areSchedulesPaused: true}),
    ...openLampSchedules,
  ),
  defineState(
    'schedules-read-only',
    HOME,
    openCard('Living room'),
    ...openSchedules('Ceiling'),
  ),
  defineState(
    'schedules-failed',
    withLamp({schedules: [{}]}),
    ...openLampSchedules,
    updateDevices({httpStatus: 500, isBleWriteRefused: true}),
    press('Entry 1 enabled', 'switch'),
    waitForText('didn’t accept the change'),
  ),
  defineState(
    'schedules-undo-toast',
    HOME,
    ...openZoneSchedules,
    press(/^Entry 1,/),
    press('Delete'),
    waitForText('Undo'),
  ),
  defineState(
    'schedule-overlap',
    HOME,
    ...openZoneSchedules,
    press('Add'),
    press('Mon'),
  ),
  defineState(
    'schedule-edit-12-hour',
    with12HourClock(HOME),
    ...openZoneSchedules,
    press(/^Entry 3,/),
  ),
  defineState(
    'schedule-discard-dialog',
    SINGLE,
    ...openLampSchedules,
    press('Add'),
    press('Mon'),
    press('Back'),
  ),
  defineState('time-picker', SINGLE, ...openPicker),
  defineState('time-picker-12-hour', with12HourClock(SINGLE), ...openPicker),
  defineState(
    'time-picker-typed-error',
    with12HourClock(SINGLE),
    ...openPicker,
    showTypedTime,
    typeText('Hour', '18'),
    press('OK'),
  ),
  defineState(
    'quick-setup',
    SINGLE,
    ...openLampSchedules,
    press('Quick setup'),
  ),
  defineState(
    'quick-setup-dialog',
    withLamp({schedules: [{}]}),
    ...openLampSchedules,
    press('Quick setup'),
    // A press before the sheet has risen would scroll the page to the button.
    ({page}) => page.waitForTimeout(1000),
    press('Apply'),
  ),
  defineState(
    'copy-schedules',
    HOME,
    ...openZoneSchedules,
    press('Copy schedules'),
  ),
  defineState(
    'copy-schedules-dialog',
    HOME,
    ...openZoneSchedules,
    press('Copy schedules'),
    press(/^Bedroom/, 'checkbox'),
    press('Copy'),
  ),
  defineState(
    'copy-schedules-no-target',
    withLamp({schedules: [{}]}),
    ...openLampSchedules,
    press('Copy schedules'),
  ),
  defineState(
    'auto-mode',
    withLamp({name: 'Porch', auto: {durationLimited: true}}),
    ...openAutoMode('Porch'),
  ),
  defineState('auto-mode-no-reading', HOME, ...openAutoMode('Garage')),
];
