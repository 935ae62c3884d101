import {randomUUID} from 'node:crypto';
import {rm} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import {createServer} from 'vite';

const resolveProjectPath = relativePath =>
  fileURLToPath(new URL(`../../${relativePath}`, import.meta.url));

/** Serves the preview on a free loopback port, with a private cache. */
export const startPreviewServer = async () => {
  // Outside node_modules, Babel would transform the bundled dependencies.
  const cacheDirectory = resolveProjectPath(
    `node_modules/.vite/${randomUUID()}`,
  );
  const server = await createServer({
    configFile: resolveProjectPath('dev/vite.config.mjs'),
    cacheDir: cacheDirectory,
    logLevel: 'error',
    // An edit to a source file must not reload a page under test.
    server: {port: 0, hmr: false, watch: null},
  });
  await server.listen();
  return {
    url: server.resolvedUrls.local[0],
    stopServer: async () => {
      await server.close();
      await rm(cacheDirectory, {recursive: true, force: true});
    },
  };
};
