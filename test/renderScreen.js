import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AppProviders } from '../src/AppProviders.js';
import { useSession } from '../src/hooks/useSession.js';
import { navigationRef } from '../src/navigation/navigationRef.js';
import { renderSignedIn } from './renderSignedIn.js';

const { Navigator, Screen } = createNativeStackNavigator();

const Blank = () => null;

function Stage({ component, params, onLeave }) {
  const { status } = useSession();
  const routes = [{ name: 'Home' }, { name: 'UnderTest', params }];
  if (status === 'starting') {
    return null;
  }
  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={{ routes }}
      onUnhandledAction={action => onLeave(action.payload)}
    >
      <Navigator screenOptions={{ headerShown: false }}>
        <Screen name="Home" component={Blank} />
        <Screen name="UnderTest" component={component} />
      </Navigator>
    </NavigationContainer>
  );
}

/**
 * One screen, opened from Home, with the real providers on a fake device. Its
 * params are `params`, or else what `seed` returns. No other screen is loaded:
 * `route()` tells where this one asked to go.
 */
export async function renderScreen(component, { params, ...options } = {}) {
  let destination;
  function onLeave(to) {
    destination = { name: to.name, params: to.params };
  }

  const app = await renderSignedIn(options, ({ device, probe, seeded }) => (
    <AppProviders device={device}>
      <Stage
        component={component}
        params={params ?? seeded}
        onLeave={onLeave}
      />
      {probe}
    </AppProviders>
  ));
  return { ...app, route: () => destination ?? app.route() };
}
