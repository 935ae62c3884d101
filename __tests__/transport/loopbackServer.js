import {once} from 'node:events';
import {createServer} from 'node:http';
import {text as readText} from 'node:stream/consumers';

const servers = [];

afterEach(() =>
  servers.splice(0).forEach(server => {
    server.close();
    server.closeAllConnections();
  }),
);

/**
 * Serves `handleRequest(request, response)` on loopback for the current test.
 * `requests` receives each {method, path, headers, body}.
 */
export const startServer = async handleRequest => {
  const requests = [];
  const server = createServer(async (request, response) => {
    const {method, url: path, headers} = request;
    requests.push({method, path, headers, body: await readText(request)});
    handleRequest(request, response);
  });
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {origin: `http://127.0.0.1:${server.address().port}`, requests};
};

/**
 * Returns a `fetch` that sends the requests for `ipAddress` to the loopback
 * `origin`, and throws for any other address.
 */
export const createLoopbackFetch = (ipAddress, origin) => {
  const lightPrefix = `http://${ipAddress}/`;
  const loopbackPrefix = `${origin}/`;
  return async (url, options) => {
    if (!url.startsWith(lightPrefix)) {
      throw new Error(`No loopback server is mapped to url=${url}`);
    }
    const response = await global.nodeFetch(
      url.replace(lightPrefix, loopbackPrefix),
      options,
    );
    return Object.defineProperty(response, 'url', {
      value: response.url.replace(loopbackPrefix, lightPrefix),
    });
  };
};
