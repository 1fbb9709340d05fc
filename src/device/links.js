import { Linking } from 'react-native';

export const links = {
  // True only for schemes that the manifest and Info.plist declare.
  canOpen: url => Linking.canOpenURL(url),
  open: url => Linking.openURL(url),
};
