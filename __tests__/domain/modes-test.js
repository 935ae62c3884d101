import {getDesiredMode, getDisplayedMode} from '../../src/domain/modes';
import {combineSyncStates, getResourceSyncState} from '../../src/domain/sync';

describe('the desired mode', () => {
  const entries = [{enabled: false}, {enabled: true}];

  test.each([
    ['auto', 'with auto enabled', {entries, autoSetting: {enabled: true}}],
    ['schedule', 'with an enabled entry', {entries}],
    ['manual', 'with paused entries', {entries, isPaused: true}],
    ['manual', 'with no enabled entry', {entries: [{enabled: false}]}],
  ])('is %s %s', (mode, _, settings) => {
    expect(getDesiredMode(settings)).toBe(mode);
  });
});

test.each([
  ['pending', 'manual', 'auto'],
  ['failed', 'manual', 'auto'],
  ['synced', 'manual', 'manual'],
  ['synced', null, 'auto'],
])(
  'auto mode that is %s, with the report %s, displays as %s',
  (syncState, reportedMode, mode) => {
    expect(getDisplayedMode({mode: 'auto', syncState}, reportedMode)).toBe(
      mode,
    );
  },
);

describe('a resource', () => {
  test.each([
    ['synced', 'unconfigured and never sent', {isConfigured: false}],
    ['pending', 'configured and never sent', {isConfigured: true}],
    ['synced', 'acknowledged', {record: {acknowledgedPayload: 'new'}}],
    ['pending', 'edited since', {record: {acknowledgedPayload: 'old'}}],
    ['failed', 'refused', {record: {refusedPayload: 'new'}}],
    ['pending', 'edited after a refusal', {record: {refusedPayload: 'old'}}],
  ])('is %s when %s', (syncState, _, resource) => {
    expect(getResourceSyncState({payload: 'new', ...resource})).toBe(syncState);
  });
});

test.each([
  [['synced', 'pending', 'failed'], 'failed'],
  [['synced', 'pending'], 'pending'],
  [[], 'synced'],
])('the sync states %j combine to %s', (syncStates, syncState) => {
  expect(combineSyncStates(syncStates)).toBe(syncState);
});
