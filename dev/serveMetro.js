// Metro, with the routes that debug builds and React Native DevTools talk to:
//   node dev/serveMetro.js PORT
// This is `react-native start` without its calls to the internet at every start, and
// without serving the whole project folder to the local network.
import serverApi from '@react-native-community/cli-server-api';
import { createDevMiddleware } from '@react-native/dev-middleware';
import Metro from 'metro';
import http from 'node:http';
import { inProject } from './paths.js';

const port = Number(process.argv[2]);
const host = process.env.METRO_HOST ?? '127.0.0.1';

/** A debug build already reaches Metro, so it finds the API there too. */
function forwardToApi(request, response, next) {
  const { method, headers, url } = request;
  if (!url.startsWith('/api/') || !process.env.PREVIEW_URL) {
    next();
    return;
  }
  const forwarded = http.request(
    process.env.PREVIEW_URL,
    { method, headers, path: url },
    reply => reply.pipe(response.writeHead(reply.statusCode, reply.headers)),
  );
  request.pipe(forwarded).on('error', () => response.destroy());
}

const config = await Metro.loadConfig({
  config: inProject('dev/metro.config.cjs'),
  port,
});
const packager = serverApi.createDevServerMiddleware({
  port,
  watchFolders: [],
});
const devTools = createDevMiddleware({
  serverBaseUrl: `http://localhost:${port}`,
  // DevTools opens in the browser, rather than in a shell that must be downloaded.
  unstable_experiments: { enableStandaloneFuseboxShell: false },
});

// Whoever asks for a bundle is told why it cannot be built, so Metro prints nothing.
const reporter = { update() {} };

await Metro.runServer(
  { ...config, reporter },
  {
    host,
    unstable_extraMiddleware: [
      forwardToApi,
      packager.middleware,
      devTools.middleware,
    ],
    websocketEndpoints: {
      ...packager.websocketEndpoints,
      ...devTools.websocketEndpoints,
    },
  },
);

process.on('disconnect', () => process.exit());
process.send?.(`http://localhost:${port}`);
