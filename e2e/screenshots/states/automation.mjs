import {
  defineState,
  HOME,
  openCard,
  pressControl,
  SINGLE,
  typeText,
  updateDevices,
  waitForText,
} from './defineState.mjs';

const openSchedules = name => [openCard(name), pressControl(/^Schedules/)];
const openAutoMode = name => [openCard(name), pressControl(/^Auto mode/)];
const openZoneSchedules = openSchedules('Living room');
const openLampSchedules = openSchedules('Desk lamp');
const openPicker = [
  ...openLampSchedules,
  pressControl('Add'),
  pressControl(/^Start,/),
];
// A narrow window has no clock face, and so no button to leave it.
const showTypedTime = async actions => {
  if (actions.page.viewportSize().width > 320) {
    await actions.pressControl('Type the time');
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
    pressControl('Entry 1 enabled', 'switch'),
    waitForText('didn’t accept the change'),
  ),
  defineState(
    'schedules-undo-toast',
    HOME,
    ...openZoneSchedules,
    pressControl(/^Entry 1,/),
    pressControl('Delete'),
    waitForText('Undo'),
  ),
  defineState(
    'schedule-overlap',
    HOME,
    ...openZoneSchedules,
    pressControl('Add'),
    pressControl('Mon'),
  ),
  defineState(
    'schedule-edit-12-hour',
    with12HourClock(HOME),
    ...openZoneSchedules,
    pressControl(/^Entry 3,/),
  ),
  defineState(
    'schedule-discard-dialog',
    SINGLE,
    ...openLampSchedules,
    pressControl('Add'),
    pressControl('Mon'),
    pressControl('Back'),
  ),
  defineState(
    'copy-to-auto-dialog',
    HOME,
    ...openZoneSchedules,
    pressControl('Copy schedules'),
    pressControl(/^Porch/, 'checkbox'),
    pressControl('Copy'),
  ),
  defineState('time-picker', SINGLE, ...openPicker),
  defineState('time-picker-12-hour', with12HourClock(SINGLE), ...openPicker),
  defineState(
    'time-picker-typed-error',
    with12HourClock(SINGLE),
    ...openPicker,
    showTypedTime,
    typeText('Hour', '18'),
    pressControl('OK'),
  ),
  defineState(
    'quick-setup',
    SINGLE,
    ...openLampSchedules,
    pressControl('Quick setup'),
  ),
  defineState(
    'quick-setup-dialog',
    withLamp({schedules: [{}]}),
    ...openLampSchedules,
    pressControl('Quick setup'),
    // A press before the sheet has risen would scroll the page to the button.
    ({page}) => page.waitForTimeout(1000),
    pressControl('Apply'),
  ),
  defineState(
    'copy-schedules',
    HOME,
    ...openZoneSchedules,
    pressControl('Copy schedules'),
  ),
  defineState(
    'copy-schedules-dialog',
    HOME,
    ...openZoneSchedules,
    pressControl('Copy schedules'),
    pressControl(/^Bedroom/, 'checkbox'),
    pressControl('Copy'),
  ),
  defineState(
    'copy-schedules-no-target',
    withLamp({schedules: [{}]}),
    ...openLampSchedules,
    pressControl('Copy schedules'),
  ),
  defineState(
    'auto-mode',
    withLamp({name: 'Porch', auto: {durationLimited: true}}),
    ...openAutoMode('Porch'),
  ),
  defineState('auto-mode-no-reading', HOME, ...openAutoMode('Garage')),
];
