import {AUTOMATION_STATES} from './automation.mjs';
import {CONTROL_STATES} from './control.mjs';
import {LONG_NAME_STATES} from './longNames.mjs';
import {SETUP_STATES} from './setup.mjs';

/** Every screen, sheet, dialog, menu and toast, in each of its states. */
export const STATES = [
  ...CONTROL_STATES,
  ...SETUP_STATES,
  ...AUTOMATION_STATES,
  ...LONG_NAME_STATES,
];
