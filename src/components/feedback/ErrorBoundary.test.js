import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderScreen } from '../../../test/renderScreen.js';
import { Button } from '../index.js';

const bug = new Error('Cannot draw');

function Fragile() {
  const [isBroken, setBroken] = useState(false);
  if (isBroken) {
    throw bug;
  }
  return <Button label="Break" onPress={() => setBroken(true)} />;
}

async function crash() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await renderScreen(Fragile);
  fireEvent.press(screen.getByText('Break'));
  return app;
}

afterEach(() => console.error.mockRestore());

test('a crash is reported', async () => {
  const { controls } = await crash();

  expect(controls.crashes.get()).toContain(bug);
});

test('after a crash the app can be started again from the recovery screen', async () => {
  await crash();
  fireEvent.press(await screen.findByText('Start again'));

  expect(await screen.findByText('Break')).toBeOnTheScreen();
});
