import {
  assertAutolinking,
  assertReleaseSources,
  listNativeDependencies,
} from '../../scripts/bundleChecks';
import {PROJECT_ROOT, resolvePath} from './projectFiles';

const LINKED = {platforms: {ios: {}}};
const UNLINKED = {platforms: {ios: null}};

const checkAutolinking = dependencies =>
  assertAutolinking({
    config: {dependencies},
    platform: 'ios',
    expectedNames: ['realm'],
  });

const checkSource = relativePath =>
  assertReleaseSources({
    sources: [resolvePath(relativePath)],
    platform: 'ios',
    projectRoot: PROJECT_ROOT,
  });

test.each([
  ['realm', true],
  ['react-native-ble-plx', true],
  ['lodash', false],
  ['realm-wasm', false],
])('%s is a native dependency: %s', (name, expected) => {
  expect(listNativeDependencies(PROJECT_ROOT).includes(name)).toBe(expected);
});

test('autolinking passes with exactly the expected libraries', () => {
  expect(() =>
    checkAutolinking({realm: LINKED, 'realm-wasm': UNLINKED}),
  ).not.toThrow();
});

test('autolinking fails when a native dependency is not linked', () => {
  expect(() => checkAutolinking({realm: UNLINKED})).toThrow('missing=[realm]');
});

test('autolinking fails when realm-wasm is linked', () => {
  expect(() => checkAutolinking({realm: LINKED, 'realm-wasm': LINKED})).toThrow(
    'unexpected=[realm-wasm]',
  );
});

test.each([
  'dev/simulator.js',
  'node_modules/realm-wasm/dist/bundle.js',
  'node_modules/react-native-web/dist/index.js',
])('a bundle with %s fails', relativePath => {
  expect(() => checkSource(relativePath)).toThrow('development code');
});

test.each([
  'src/native/device.js',
  'node_modules/realm/dist/Realm.js',
  'node_modules/library/dev/index.js',
])('a bundle with %s passes', relativePath => {
  expect(() => checkSource(relativePath)).not.toThrow();
});
