import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Splash } from '../components/header/Splash.js';
import { raiseTapShields } from '../components/layout/TapShield.js';
import { useSession } from '../hooks/useSession.js';
import { screens } from '../screens/index.js';
import { signedOutScreens } from '../screens/signIn/index.js';
import { FirstSyncScreen } from '../screens/sync/FirstSyncScreen.js';

const { Navigator, Screen } = createNativeStackNavigator();

// Screens draw their own headers.
const SCREEN_OPTIONS = { headerShown: false };

function ScreenStack({ routes, first }) {
  return (
    <Navigator
      initialRouteName={first}
      screenOptions={SCREEN_OPTIONS}
      screenListeners={{ focus: raiseTapShields }}
    >
      {routes.map(({ name, component, options }) => (
        <Screen
          key={name}
          name={name}
          component={component}
          options={options}
        />
      ))}
    </Navigator>
  );
}

/** One stack, which holds only the screens that the user's role may open. */
export function RootNavigator() {
  const { status, user } = useSession();
  if (status === 'starting') {
    return <Splash />;
  }
  if (status === 'signedOut') {
    return <ScreenStack key="signedOut" routes={signedOutScreens} />;
  }
  if (status === 'firstSync') {
    return <FirstSyncScreen />;
  }
  const allowed = screens.filter(({ roles }) => roles.includes(user.role));
  return <ScreenStack key={user.id} routes={allowed} first="Home" />;
}
