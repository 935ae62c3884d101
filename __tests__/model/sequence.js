import fc from 'fast-check';
import attempt from 'lodash/attempt';
import {retrySync} from '../../src/redux/thunks/sync';
import {STORAGE_FAULT_MESSAGE} from './appProcess';
import {CONTROL_STEPS} from './controlSteps';
import {endFaults, FAULT_STEPS} from './faultSteps';
import {
  assertDisconnected,
  assertEverythingSynced,
  assertForegroundIdle,
  assertNoScanOrTimer,
  assertNothingPending,
  assertSavedMatchesModel,
  assertStoreMatchesRealm,
} from './invariants';
import {LIGHT_STEPS} from './lightSteps';
import {SETTING_STEPS} from './settingSteps';
import {createWorld} from './world';

const OWNER_STEPS = {...LIGHT_STEPS, ...SETTING_STEPS, ...CONTROL_STEPS};
const STEPS = {...OWNER_STEPS, ...FAULT_STEPS};

// Wednesday noon, local time.
const START_DATE = new Date(2027, 0, 6, 12);
const MAX_STEP_COUNT = 40;
// From within one request, through the timeouts, to beyond going offline.
const DELAYS_MS = [0, 0, 10, 30, 100, 400, 1000, 2100, 5000, 13000];
// Covers the 45 s of a silent join, and the 15 s of an idle connection.
const RECOVERY_TIMEOUT_MS = 65000;
const RECOVERY_INTERVAL_MS = 2500;
// Covers a poll in flight and the delayed write of the statuses.
const SUSPENSION_MS = 5000;

/** A step is {type, delayMs} and the fields of its type. The delay follows it. */
export const sequenceArbitrary = fc.array(
  fc.oneof(
    ...Object.entries(STEPS).map(([type, {weight, fields}]) => ({
      weight,
      arbitrary: fc.record(
        {
          type: fc.constant(type),
          ...fields,
          delayMs: fc.constantFrom(...DELAYS_MS),
        },
        {noNullPrototype: true},
      ),
    })),
  ),
  {maxLength: MAX_STEP_COUNT, size: 'max'},
);

const advanceTime = async (world, durationMs) => {
  await jest.advanceTimersByTimeAsync(durationMs);
  if (world.errors.length > 0) {
    throw world.errors[0];
  }
  assertSavedMatchesModel(world);
};

const runStep = async (world, step) => {
  if (step.type in OWNER_STEPS && !world.simulator.getPhone().isActive) {
    world.simulator.updatePhone({isActive: true});
  }
  STEPS[step.type].runStep(world, step);
  await advanceTime(world, step.delayMs);
};

/** Advances the time until `assertions` pass, or throws at the timeout. */
const waitUntilPassing = async (world, assertions) => {
  const deadlineMs = Date.now() + RECOVERY_TIMEOUT_MS;
  let error;
  do {
    await advanceTime(world, RECOVERY_INTERVAL_MS);
    error = attempt(() => assertions.forEach(assertion => assertion(world)));
  } while (error && Date.now() < deadlineMs);
  if (error) {
    throw error;
  }
};

const verifyRecovery = async world => {
  endFaults(world);
  await waitUntilPassing(world, [assertNothingPending, assertForegroundIdle]);

  const {store} = world.process;
  store.dispatch(retrySync(Object.keys(store.getState().saved.lights)));
  await waitUntilPassing(world, [assertEverythingSynced, assertForegroundIdle]);

  world.simulator.updatePhone({isActive: false});
  await advanceTime(world, SUSPENSION_MS);
  assertDisconnected(world);
  assertNoScanOrTimer(world);
  assertStoreMatchesRealm(world);
};

/** Runs `steps` on an emptied `realm`, ends the faults, and checks the result. */
export const runSequence = async (realm, steps) => {
  jest.useFakeTimers({now: START_DATE});
  const world = createWorld(realm);
  const logError = console.error;
  console.error = message =>
    message.endsWith(STORAGE_FAULT_MESSAGE) ||
    world.errors.push(new Error(message));
  try {
    await advanceTime(world, 100);
    for (const step of steps) {
      await runStep(world, step);
    }
    await verifyRecovery(world);
  } finally {
    world.process.killProcess();
    await jest.advanceTimersByTimeAsync(0);
    jest.clearAllTimers();
    console.error = logError;
  }
};
