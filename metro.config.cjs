const { getDefaultConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

// Sentry marks each bundle, so that a crash can be matched with its source map.
module.exports = withSentryConfig(getDefaultConfig(__dirname), {
  includeWebReplay: false,
  includeWebFeedback: false,
  optionsFile: false,
});
