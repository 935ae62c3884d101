const fs = require('node:fs');
const path = require('node:path');
const {pathToFileURL} = require('node:url');
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const DIST_DIRECTORY = path.join(__dirname, '../node_modules/realm-wasm/dist');

const fetchWasmFile = async () => {
  const fileName = fs
    .readdirSync(DIST_DIRECTORY)
    .find(name => name.endsWith('.wasm'));
  return new Response(fs.readFileSync(path.join(DIST_DIRECTORY, fileName)), {
    headers: {'Content-Type': 'application/wasm'},
  });
};

// The bundle targets browsers: it needs `window` and `fetch` while it loads.
const importRealm = async () => {
  const nodeFetch = global.fetch;
  global.fetch = fetchWasmFile;
  global.window = {
    navigator: {userAgent: 'jest'},
    fetch: fetchWasmFile,
    AbortController,
    WeakRef,
  };
  try {
    const bundlePath = path.join(DIST_DIRECTORY, 'bundle.browser.mjs');
    return (await import(pathToFileURL(bundlePath))).default;
  } finally {
    global.fetch = nodeFetch;
    delete global.window;
  }
};

let realmImport;

/**
 * Exposes Realm's WebAssembly engine as `global.WasmRealm`, and Node's `fetch`
 * as `global.nodeFetch` for requests to loopback servers.
 */
module.exports = class RealmEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    realmImport ??= importRealm();
    this.global.WasmRealm = await realmImport;
    this.global.nodeFetch = global.fetch;
  }
};
