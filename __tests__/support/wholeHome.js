import {getLevel} from '../../src/domain/brightness';
import {advanceTime, launchApp} from './app';
import {OFFLINE_MS} from './setup';

/** Launches the app, and waits until each light's connection is known. */
export const launchConnectedApp = async (home, options) => {
  const app = await launchApp(home, options);
  await advanceTime(OFFLINE_MS);
  return app;
};

/** The output of each simulated light, in the order of creation; 0 is off. */
export const getLevels = ({simulator}) =>
  simulator
    .getDevices()
    .map(({on, brightness}) => getLevel({isOn: on, brightness}));
