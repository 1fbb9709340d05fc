const babelRuntime = require('@babel/runtime/package.json');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // Without 'module', the zod resolver brings a second copy of react-hook-form.
    resolverMainFields: ['react-native', 'browser', 'module', 'main'],
  },
  transformer: {
    // Unless told the version, Babel copies its newer helpers into every module.
    enableBabelRuntime: babelRuntime.version,
  },
});

// Sentry marks each bundle, so that a crash can be matched with its source map.
module.exports = withSentryConfig(config, {
  includeWebReplay: false,
  includeWebFeedback: false,
  optionsFile: false,
});
