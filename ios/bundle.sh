#!/bin/bash
# Xcode's bundling phase: the fonts, the map and the JavaScript.
set -e

root="$SRCROOT/.."
bundle_javascript="$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"

if [ "$CONFIGURATION" = Release ]; then
  "$NODE_BINARY" "$root/scripts/checkRelease.js" ios
  # With no source map to put it in, Hermes leaves its debug information in the app.
  export SOURCEMAP_FILE="$DERIVED_FILE_DIR/main.jsbundle.map"
  mkdir -p "$DERIVED_FILE_DIR"
fi

"$NODE_BINARY" "$root/scripts/packAssets.js" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"

if [ -n "$SENTRY_AUTH_TOKEN" ]; then
  # The same, and uploads the source maps.
  /bin/bash "$root/node_modules/@sentry/react-native/scripts/sentry-xcode.sh" "$bundle_javascript"
else
  "$bundle_javascript"
fi
