import {
  chooseMenuItem,
  defineState,
  EMPTY,
  HOME,
  openCard,
  pressControl,
  scrollToText,
  SINGLE,
  skipUntilText,
  typeText,
  updateDevices,
  waitForText,
} from './defineState.mjs';

const openLamp = openCard('Desk lamp');
const openZone = openCard('Living room');
const openAttention = pressControl(/needs attention/);
const BLUETOOTH_LIGHT = {device: {isWifiReachable: false}};
const EMPTY_ZONE = {home: {zones: [{name: 'Attic'}], lights: [{}]}};

export const CONTROL_STATES = [
  defineState('loading', {storage: 'slow'}),
  defineState(
    'storage-error',
    {storage: 'failing'},
    waitForText('Couldn’t open'),
  ),
  defineState('home-empty', EMPTY, waitForText('No lights yet')),
  defineState('home', HOME),
  defineState(
    'home-all-off-toast',
    HOME,
    pressControl('All off'),
    waitForText('Undo'),
  ),
  defineState('attention', HOME, openAttention),
  defineState(
    'attention-several-on-bluetooth',
    {home: {lights: [{}, BLUETOOTH_LIGHT, BLUETOOTH_LIGHT, BLUETOOTH_LIGHT]}},
    openAttention,
  ),
  defineState(
    'attention-resolved',
    HOME,
    openAttention,
    updateDevices({isWifiReachable: true}),
    skipUntilText('All good'),
  ),
  defineState(
    'light',
    {
      home: {
        lights: [
          {
            name: 'Desk lamp',
            on: true,
            brightness: 80,
            schedules: [{days: 31}],
          },
        ],
      },
    },
    openLamp,
  ),
  defineState('light-off', HOME, openLamp),
  defineState('light-offline', HOME, openCard('Garage')),
  defineState('light-menu', SINGLE, openLamp, pressControl('More options')),
  defineState(
    'light-remove-dialog',
    SINGLE,
    openLamp,
    chooseMenuItem('Remove light'),
  ),
  defineState(
    'light-rename-error',
    SINGLE,
    openLamp,
    chooseMenuItem('Rename'),
    typeText('Name', ''),
    pressControl('Save'),
  ),
  defineState('light-move', HOME, openLamp, chooseMenuItem('Move to zone')),
  defineState(
    'light-move-paused',
    HOME,
    openCard('Porch'),
    chooseMenuItem('Move to zone'),
    pressControl(/^Living room/, 'radio'),
  ),
  defineState(
    'zone-partly-auto',
    {
      home: {
        zones: [{name: 'Living room'}],
        lights: [{zone: 'Living room', auto: {}}, {zone: 'Living room'}],
      },
    },
    openZone,
    scrollToText('On for 1 of 2'),
  ),
  defineState('zone', HOME, openZone),
  defineState(
    'zone-members',
    HOME,
    openZone,
    scrollToText('Lights in this zone'),
  ),
  defineState('zone-empty', EMPTY_ZONE, openCard('Attic')),
  defineState('zone-edit', HOME, openZone, pressControl('Edit')),
  defineState(
    'zone-delete-dialog',
    HOME,
    openZone,
    pressControl('Edit'),
    pressControl('Delete zone'),
  ),
  defineState('scenes', HOME, pressControl('Edit scenes')),
  defineState(
    'scenes-empty',
    {home: {lights: [{}], scenes: [{name: 'Reading'}]}},
    pressControl('Edit scenes'),
    pressControl(/^Reading/),
    pressControl('Delete scene'),
    pressControl('Delete'),
    waitForText('No scenes yet'),
  ),
  defineState(
    'scene-edit',
    HOME,
    pressControl('Edit scenes'),
    pressControl(/^Reading/),
  ),
  defineState(
    'scene-error',
    SINGLE,
    pressControl('New scene'),
    pressControl('Save'),
  ),
  defineState('settings', SINGLE, pressControl('Settings')),
  defineState(
    'settings-clear-dialog',
    SINGLE,
    pressControl('Settings'),
    pressControl(/^Clear all data/),
  ),
];
