const path = require('node:path');
const {testTimeout, ...baseConfig} = require('../../jest.config');

const SEQUENCE_COUNT = 10000;
const SHARD_COUNT = 20;
const SHARD_TIMEOUT_MS = 30 * testTimeout;
// Shard N runs the seed SOAK_SEED + N.
const FIRST_SEED = Number(process.env.SOAK_SEED ?? 1000);

const createShard = seed => ({
  ...baseConfig,
  displayName: `seed ${seed}`,
  rootDir: path.join(__dirname, '../..'),
  testMatch: ['<rootDir>/__tests__/model/randomSequences-test.js'],
  // Looking up a global through Jest's sandbox is slow.
  sandboxInjectedGlobals: [
    'Array',
    'JSON',
    'Math',
    'Object',
    'Promise',
    'Symbol',
  ],
  globals: {
    MODEL_RUN: {
      seed,
      numRuns: SEQUENCE_COUNT / SHARD_COUNT,
      timeoutMs: SHARD_TIMEOUT_MS,
    },
  },
});

module.exports = {
  projects: Array.from({length: SHARD_COUNT}, (_, index) =>
    createShard(FIRST_SEED + index),
  ),
};
