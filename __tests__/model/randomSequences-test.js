import fc from 'fast-check';
import {openTestRealm} from '../support/realm';
import {runSequence, sequenceArbitrary} from './sequence';

// soak.config.js sets MODEL_RUN for each of its shards.
const {seed, numRuns, timeoutMs} = global.MODEL_RUN ?? {seed: 1, numRuns: 200};

test(
  'edits reach the lights through random faults, and nothing leaks',
  async () => {
    const realm = openTestRealm();
    await fc.assert(
      fc.asyncProperty(sequenceArbitrary, steps => runSequence(realm, steps)),
      {seed, numRuns, includeErrorInReport: true},
    );
  },
  timeoutMs,
);
