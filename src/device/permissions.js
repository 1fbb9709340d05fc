import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';

const { ANDROID, IOS } = PERMISSIONS;
const ANDROID_12 = 31;

// Android ignores a request for the precise location that lacks the coarse one.
const ANDROID_LOCATION = [
  ANDROID.ACCESS_FINE_LOCATION,
  ANDROID.ACCESS_COARSE_LOCATION,
];

const NEEDED = Platform.select({
  ios: {
    location: [IOS.LOCATION_WHEN_IN_USE],
    camera: [IOS.CAMERA],
    bluetooth: [IOS.BLUETOOTH],
  },
  android: {
    location: ANDROID_LOCATION,
    camera: [ANDROID.CAMERA],
    bluetooth:
      Platform.Version >= ANDROID_12
        ? [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT]
        : ANDROID_LOCATION,
  },
});

/** 'denied' may be asked again. Only the phone's settings can undo 'blocked'. */
function summarise(statusByPermission) {
  const missing = Object.values(statusByPermission).filter(
    status => status !== 'granted',
  );
  if (missing.length === 0) {
    return 'granted';
  }
  return missing.every(status => status === 'denied') ? 'denied' : 'blocked';
}

const check = async name => summarise(await checkMultiple(NEEDED[name]));

// Only a request tells Android's 'blocked'. On iOS a request calls Bluetooth
// unavailable whenever it is switched off, so there a check has the last word.
async function request(name) {
  const answers = await requestMultiple(NEEDED[name]);
  return Platform.OS === 'ios' ? check(name) : summarise(answers);
}

export const permissions = {
  check,
  request,
  openSettings: () => openSettings('application'),
};
