import {
  chooseMenuItem,
  defineState,
  openCard,
  pressControl,
  skipUntilText,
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

const defineLongState = (name, ...steps) =>
  defineState(`long-${name}`, LONG_NAMES, skipUntilText('1 offline'), ...steps);

const openZone = openCard(ZONE_NAME);
const openWideLight = openCard(WIDE_NAME);

export const LONG_NAME_STATES = [
  defineLongState('home'),
  defineLongState('toast', pressControl('All off'), waitForText('Undo')),
  defineLongState('attention', pressControl(/needs attention/)),
  defineLongState('light', openWideLight),
  defineLongState(
    'remove-dialog',

    openWideLight,
    chooseMenuItem('Remove light'),
  ),
  defineLongState(
    'move',

    openWideLight,
    chooseMenuItem('Move to zone'),
  ),
  defineLongState('zone', openZone),
  defineLongState('zone-edit', openZone, pressControl('Edit')),
  defineLongState(
    'schedules-pending',

    openZone,
    pressControl(/^Schedules/),
    pressControl('Entry 1 enabled', 'switch'),
    waitForText(/is offline$/),
  ),
  defineLongState(
    'scene-edit',
    pressControl('Edit scenes'),
    pressControl(/^W/),
  ),
];
