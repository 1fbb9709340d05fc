import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { shareWatch } from './shareWatch.js';

const OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 5,
  interval: 3000,
  maximumAge: 30_000,
};

// The default provider is bare GPS, which finds nothing inside a warehouse.
if (Platform.OS === 'android') {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    locationProvider: 'playServices',
  });
}

// One watch serves everyone. The library mixes up the ids of several, and on Android
// its getCurrentPosition never times out and crashes when two calls overlap.
export const location = shareWatch((onPosition, onError) => {
  const id = Geolocation.watchPosition(
    ({ coords }) => onPosition({ lat: coords.latitude, lng: coords.longitude }),
    onError,
    OPTIONS,
  );
  return () => Geolocation.clearWatch(id);
});
