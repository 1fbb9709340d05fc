// One Metro for debug builds and for the browser preview. Phones get the
// modules of a release; the web gets react-native-web as its renderer.
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const releaseConfig = require('../metro.config.cjs');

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

// Files come and go here while Metro runs, which can crash its watcher.
const GENERATED = ['region', 'node_modules/.cache', 'android', 'ios'];

const everythingIn = folder => {
  const start = path.join(phoneConfig.projectRoot, folder, path.sep);
  return new RegExp(`^${start.replace(/\W/g, '\\$&')}`);
};

module.exports = mergeConfig(phoneConfig, {
  resolver: {
    resolverMainFields: releaseConfig.resolver.resolverMainFields,
    platforms: [...phoneConfig.resolver.platforms, 'web'],
    blockList: [phoneConfig.resolver.blockList, ...GENERATED.map(everythingIn)],
    resolveRequest,
  },
  serializer: {
    getPolyfills: options =>
      options.platform === 'web'
        ? []
        : phoneConfig.serializer.getPolyfills(options),
  },
});
