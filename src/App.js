import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'react-native';
import { AppProviders } from './AppProviders.js';
import { TapShield } from './components/layout/TapShield.js';
import { navigationRef } from './navigation/navigationRef.js';
import { RootNavigator } from './navigation/RootNavigator.js';
import { colors } from './theme/tokens.js';

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page },
};

/** The whole app. `device` holds everything that needs native code. */
export function App({ device, children }) {
  return (
    <AppProviders device={device}>
      <StatusBar barStyle="light-content" />
      <NavigationContainer ref={navigationRef} theme={theme}>
        <RootNavigator />
        {children}
      </NavigationContainer>
      <TapShield />
    </AppProviders>
  );
}
