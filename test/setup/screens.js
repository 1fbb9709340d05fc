import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

// Screens wait for a real database, on machines of any speed.
configure({ asyncUtilTimeout: 10_000 });

// The real store and database answer in their own time, outside any act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
