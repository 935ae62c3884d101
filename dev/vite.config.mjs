import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';
import {rnw} from 'vite-plugin-rnw';

const resolvePath = relativePath =>
  fileURLToPath(new URL(relativePath, import.meta.url));

// A server rewrites its dependency cache, which breaks any other that shares it.
const cachePerPort = {
  name: 'cache-per-port',
  config: ({cacheDir, server}) => ({
    cacheDir: cacheDir ?? resolvePath(`../node_modules/.vite/${server.port}`),
  }),
};

export default defineConfig({
  root: resolvePath('.'),
  plugins: [
    rnw({babel: {plugins: ['react-native-worklets/plugin']}}),
    cachePerPort,
  ],
  server: {
    host: '127.0.0.1',
    port: 5173,
    watch: {ignored: ['**/android/**', '**/ios/**', '**/build/**']},
  },
});
