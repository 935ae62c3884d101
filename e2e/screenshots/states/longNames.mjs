import {
  chooseMenuItem,
  defineState,
  openCard,
  press,
  waitForText,
} from './defineState.mjs';

// Each name has the maximum of 30 characters.
const ZONE_NAME = 'Upstairs landing and staircase';
const LIGHT_NAME = 'Reading lamp beside the window';
const WIDE_NAME = 'W'.repeat(30);

const LONG_NAMES = {
  home: {
    zones: [
      {
        name: ZONE_NAME,
        schedules: [{days: 85, startMinute: 1350, endMinute: 630}],
      },
    ],
    lights: [
      {name: LIGHT_NAME, zone: ZONE_NAME, on: true, brightness: 100},
      {
        name: 'M'.repeat(30),
        zone: ZONE_NAME,
        device: {isWifiReachable: false, isBleReachable: false},
      },
      {name: WIDE_NAME, on: true},
    ],
    scenes: [{name: WIDE_NAME, states: {[LIGHT_NAME]: {brightness: 20}}}],
  },
  phone: {uses24HourClock: false},
};
const openZone = openCard(ZONE_NAME);
const openWideLight = openCard(WIDE_NAME);

export const LONG_NAME_STATES = [
  defineState('long-home', LONG_NAMES),
  defineState('long-toast', LONG_NAMES, press('All off'), waitForText('Undo')),
  defineState('long-attention', LONG_NAMES, press(/needs attention/)),
  defineState('long-light', LONG_NAMES, openWideLight),
  defineState(
    'long-remove-dialog',
    LONG_NAMES,
    openWideLight,
    chooseMenuItem('Remove light'),
  ),
  defineState(
    'long-move',
    LONG_NAMES,
    openWideLight,
    chooseMenuItem('Move to zone'),
  ),
  defineState('long-zone', LONG_NAMES, openZone),
  defineState('long-zone-edit', LONG_NAMES, openZone, press('Edit')),
  defineState(
    'long-schedules-pending',
    LONG_NAMES,
    openZone,
    press(/^Schedules/),
    press('Entry 1 enabled', 'switch'),
    waitForText(/is offline$/),
  ),
  defineState('long-scene-edit', LONG_NAMES, press('Edit scenes'), press(/^W/)),
];
