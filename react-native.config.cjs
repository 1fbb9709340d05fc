module.exports = {
  dependencies: {
    // iPhones print over BLE. Linked there, this library stops the app at launch
    // for want of Apple's accessory protocols.
    'react-native-bluetooth-classic': { platforms: { ios: null } },
  },
};
