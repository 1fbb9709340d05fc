import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../test/renderScreen.js';
import { Button } from '../components/index.js';
import { usePermission } from './usePermission.js';

async function askWhen(state) {
  const onAnswer = jest.fn();
  function Asker() {
    const ask = usePermission('camera');
    return <Button label="Scan" onPress={async () => onAnswer(await ask())} />;
  }
  const { controls, device } = await renderScreen(Asker);
  const request = jest.spyOn(device.permissions, 'request');
  const openSettings = jest.spyOn(device.permissions, 'openSettings');
  controls.setPermission('camera', state);
  fireEvent.press(screen.getByText('Scan'));
  return { onAnswer, request, openSettings };
}

test('a permission is explained before the system asks for it', async () => {
  const { onAnswer, request } = await askWhen('ask');
  await screen.findByText(/uses the camera to read barcodes/);
  expect(request).not.toHaveBeenCalled();

  fireEvent.press(screen.getByText('Continue'));
  await waitFor(() => expect(onAnswer).toHaveBeenCalledWith(true));
});

test("a permission that was refused leads to the phone's settings", async () => {
  const { onAnswer, openSettings } = await askWhen('blocked');
  fireEvent.press(await screen.findByText('Open settings'));

  await waitFor(() => expect(onAnswer).toHaveBeenCalledWith(false));
  expect(openSettings).toHaveBeenCalled();
});

test('a permission that was given is not asked for again', async () => {
  const { onAnswer, request } = await askWhen('granted');

  await waitFor(() => expect(onAnswer).toHaveBeenCalledWith(true));
  expect(request).not.toHaveBeenCalled();
});
