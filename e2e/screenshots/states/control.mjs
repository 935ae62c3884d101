import {
  chooseMenuItem,
  defineState,
  EMPTY,
  HOME,
  openCard,
  press,
  scrollToText,
  SINGLE,
  skipUntilText,
  typeText,
  updateDevices,
  waitForText,
} from './defineState.mjs';

const openLamp = openCard('Desk lamp');
const openZone = openCard('Living room');
const openAttention = press(/needs attention/);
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
    press('All off'),
    waitForText('Undo'),
  ),
  defineState('attention', HOME, openAttention),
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
  defineState('light-menu', SINGLE, openLamp, press('More options')),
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
    press('Save'),
  ),
  defineState('light-move', HOME, openLamp, chooseMenuItem('Move to zone')),
  defineState('zone', HOME, openZone),
  defineState(
    'zone-members',
    HOME,
    openZone,
    scrollToText('Lights in this zone'),
  ),
  defineState('zone-empty', EMPTY_ZONE, openCard('Attic')),
  defineState('zone-edit', HOME, openZone, press('Edit')),
  defineState(
    'zone-delete-dialog',
    HOME,
    openZone,
    press('Edit'),
    press('Delete zone'),
  ),
  defineState('scenes', HOME, press('Edit scenes')),
  defineState(
    'scenes-empty',
    {home: {lights: [{}], scenes: [{name: 'Reading'}]}},
    press('Edit scenes'),
    press(/^Reading/),
    press('Delete scene'),
    press('Delete'),
    waitForText('No scenes yet'),
  ),
  defineState('scene-edit', HOME, press('Edit scenes'), press(/^Reading/)),
  defineState('scene-error', SINGLE, press('New scene'), press('Save')),
  defineState('settings', SINGLE, press('Settings')),
  defineState(
    'settings-clear-dialog',
    SINGLE,
    press('Settings'),
    press(/^Clear all data/),
  ),
];
