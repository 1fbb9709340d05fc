// Ids are random, and Hermes has no source of randomness until this adds one.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App.js';
import { createDevice } from './src/device/createDevice.js';

let device;

/** Its props are the build's settings, from MainActivity.kt or AppDelegate.swift. */
function Root(build) {
  device ??= createDevice(build);
  return <App device={device} />;
}

AppRegistry.registerComponent(name, () => Root);
