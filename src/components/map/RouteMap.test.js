import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/renderScreen.js';
import { RouteMap } from './RouteMap.js';

const routes = [
  { id: 'list', stops: [{ id: 'mart', label: '1', lat: 36.4, lng: 127.7 }] },
];

async function showMap(props) {
  await renderScreen(() => <RouteMap routes={routes} {...props} />);
  return screen.findByTestId('webView');
}

const fromPage = (page, message) =>
  fireEvent(page, 'message', {
    nativeEvent: { data: JSON.stringify(message) },
  });

test('a stop pressed on the map is reported by its id', async () => {
  const onStopPress = jest.fn();

  fromPage(await showMap({ onStopPress }), { type: 'pressed', id: 'mart' });

  expect(onStopPress).toHaveBeenCalledWith('mart');
});

test('once the map is moved, a button leads back to the whole route', async () => {
  fromPage(await showMap(), { type: 'moved', centre: { lat: 37, lng: 127 } });

  expect(screen.getByLabelText('Show the whole route')).toBeOnTheScreen();
});

test('an app built without a map says so', async () => {
  fireEvent(await showMap(), 'error');

  expect(screen.getByText("The map can't be shown")).toBeOnTheScreen();
});
