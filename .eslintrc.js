// Imports point one way: each layer lists the layers that it may not import.
const FORBIDDEN_LAYERS = {
  views: ['realm', 'transport', 'native'],
  components: ['views', 'realm', 'transport', 'native'],
  hooks: ['views', 'realm', 'transport', 'native'],
  redux: ['views', 'components', 'hooks', 'native'],
  realm: ['views', 'components', 'hooks', 'redux', 'transport', 'native'],
  transport: ['views', 'components', 'hooks', 'redux', 'realm', 'native'],
  native: ['views', 'components', 'hooks', 'redux'],
  domain: [
    'views',
    'components',
    'hooks',
    'redux',
    'realm',
    'transport',
    'native',
  ],
};
const FRAMEWORK_PACKAGES = ['react', 'react-*', '@react*', '@reduxjs/*'];

const restrictImports = patterns => ({
  'no-restricted-imports': [
    'error',
    {patterns: ['**/dev/**', 'realm-wasm', 'react-native-web', ...patterns]},
  ],
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android/', 'ios/', 'build/', 'coverage/', '!.*.js'],
  env: {es2022: true},
  rules: {curly: 'error', 'no-undef': 'error'},
  overrides: [
    {files: ['App.js', 'index.js', 'src/**'], rules: restrictImports([])},
    ...Object.entries(FORBIDDEN_LAYERS).map(([layer, forbiddenLayers]) => ({
      files: [`src/${layer}/**`],
      rules: restrictImports([
        ...forbiddenLayers.flatMap(name => [`../${name}`, `../../${name}`]),
        ...(layer === 'domain' ? FRAMEWORK_PACKAGES : []),
      ]),
    })),
    {
      files: ['*.mjs'],
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
    {files: ['dev/**', 'e2e/**'], env: {browser: true}},
    {files: ['*.mjs', 'scripts/**'], env: {node: true}},
    {
      files: ['__tests__/**', 'mocks/**', 'benchmark/**'],
      env: {jest: true, node: true},
    },
  ],
};
