// Runs the steps of a release build that need no Android or Apple SDK:
// autolinking, codegen, Metro and hermesc. The output is in build/bundle/.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {
  assertAutolinking,
  assertReleaseSources,
  listNativeDependencies,
} from './bundleChecks.js';

const PROJECT_ROOT = fileURLToPath(new URL('..', import.meta.url));
const OUTPUT_DIRECTORY = 'build/bundle';
const PLATFORMS = ['android', 'ios'];
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

// Returns stdout. On a non-zero exit code it prints both streams and throws.
const runCommand = (executable, args) => {
  try {
    return execFileSync(executable, args, {
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'inherit'],
    });
  } catch (error) {
    console.error(error.stdout);
    throw new Error(error.message);
  }
};

const runReactNative = (command, options = {}) =>
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    command,
    ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]),
  ]);

const runCodegen = platform =>
  runReactNative('codegen', {
    platform,
    path: PROJECT_ROOT,
    outputPath: path.resolve(OUTPUT_DIRECTORY, 'codegen', platform),
  });

// The options equal Gradle's and Xcode's: Hermes input is not minified.
const buildBundle = platform => {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  runReactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': `${OUTPUT_DIRECTORY}/assets/${platform}`,
  });
  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return {bundlePath, sources};
};

// -output-source-map moves the debug information out of the bytecode.
const compileBytecode = (bundlePath, bytecodePath) =>
  runCommand(
    `node_modules/hermes-compiler/hermesc/${HERMESC_BY_HOST[process.platform]}`,
    [
      '-w',
      '-O',
      '-emit-binary',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
  );

process.chdir(PROJECT_ROOT);
rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
mkdirSync(OUTPUT_DIRECTORY, {recursive: true});

const config = JSON.parse(runReactNative('config'));
const expectedNames = listNativeDependencies(PROJECT_ROOT);

for (const platform of PLATFORMS) {
  assertAutolinking({config, platform, expectedNames});
  console.log(`${platform}: ${expectedNames.length} native libraries linked`);

  runCodegen(platform);
  console.log(`${platform}: codegen complete`);

  const {bundlePath, sources} = buildBundle(platform);
  assertReleaseSources({sources, platform, projectRoot: PROJECT_ROOT});
  console.log(`${platform}: ${sources.length} modules, no development code`);

  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  compileBytecode(bundlePath, bytecodePath);
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(2);
  console.log(`${platform}: ${megabytes} MB of bytecode in ${bytecodePath}`);
}
