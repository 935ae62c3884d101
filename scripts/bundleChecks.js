const {existsSync, readdirSync, readFileSync} = require('node:fs');
const path = require('node:path');

const FORBIDDEN_SOURCE_DIRECTORIES = [
  'dev',
  'node_modules/realm-wasm',
  'node_modules/react-native-web',
];

const hasPodspec = directory =>
  readdirSync(directory).some(fileName => fileName.endsWith('.podspec'));

/** Returns the runtime dependencies that contain native code. */
const listNativeDependencies = projectRoot => {
  const {dependencies} = JSON.parse(
    readFileSync(path.join(projectRoot, 'package.json'), 'utf8'),
  );
  return Object.keys(dependencies).filter(name => {
    const directory = path.join(projectRoot, 'node_modules', name);
    return (
      name !== 'react-native' &&
      (hasPodspec(directory) || existsSync(path.join(directory, 'android')))
    );
  });
};

/**
 * Throws unless config (the output of `react-native config`) links exactly
 * expectedNames on platform. A linked development dependency such as
 * realm-wasm is therefore an error too.
 */
const assertAutolinking = ({config, platform, expectedNames}) => {
  const linkedNames = Object.keys(config.dependencies).filter(
    name => config.dependencies[name].platforms[platform],
  );
  const missingNames = expectedNames.filter(
    name => !linkedNames.includes(name),
  );
  const unexpectedNames = linkedNames.filter(
    name => !expectedNames.includes(name),
  );
  if (missingNames.length > 0 || unexpectedNames.length > 0) {
    throw new Error(
      `Autolinking mismatch: platform=${platform} missing=[${missingNames}] unexpected=[${unexpectedNames}]`,
    );
  }
};

/** Throws if sources (a source map's absolute paths) has development code. */
const assertReleaseSources = ({sources, platform, projectRoot}) => {
  const prefixes = FORBIDDEN_SOURCE_DIRECTORIES.map(
    directory => path.join(projectRoot, directory) + path.sep,
  );
  const forbiddenSources = sources.filter(source =>
    prefixes.some(prefix => source.startsWith(prefix)),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The release bundle contains development code: platform=${platform}\n${forbiddenSources.join('\n')}`,
    );
  }
};

module.exports = {
  assertAutolinking,
  assertReleaseSources,
  listNativeDependencies,
};
