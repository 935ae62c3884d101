module.exports = {
  dependencies: {
    // The WebAssembly engine serves tests and the preview; it is never linked.
    'realm-wasm': {platforms: {android: null, ios: null}},
  },
};
