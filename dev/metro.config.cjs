// One Metro for debug builds and for the browser preview. Phones get React
// Native's defaults; the web gets react-native-web as its renderer.
const http = require('node:http');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const phoneConfig = getDefaultConfig(path.dirname(__dirname));

const BROWSER_RESOLUTION = {
  preferNativePlatform: false,
  mainFields: ['browser', 'module', 'main'],
  unstable_conditionNames: ['browser'],
};

function resolveRequest(context, name, platform) {
  if (platform !== 'web') {
    return context.resolveRequest(context, name, platform);
  }
  return context.resolveRequest(
    { ...context, ...BROWSER_RESOLUTION },
    name === 'react-native' ? 'react-native-web' : name,
    platform,
  );
}

/** A debug build already reaches Metro, so it finds the API there too. */
function forwardToApi(request, response) {
  const { method, headers, url } = request;
  const forwarded = http.request(
    process.env.PREVIEW_URL,
    { method, headers, path: url },
    reply => reply.pipe(response.writeHead(reply.statusCode, reply.headers)),
  );
  request.pipe(forwarded).on('error', () => response.destroy());
}

const enhanceMiddleware = metro => (request, response, next) =>
  request.url.startsWith('/api/')
    ? forwardToApi(request, response)
    : metro(request, response, next);

module.exports = mergeConfig(phoneConfig, {
  resolver: {
    platforms: [...phoneConfig.resolver.platforms, 'web'],
    resolveRequest,
  },
  serializer: {
    getPolyfills: options =>
      options.platform === 'web'
        ? []
        : phoneConfig.serializer.getPolyfills(options),
  },
  server: { enhanceMiddleware },
});
