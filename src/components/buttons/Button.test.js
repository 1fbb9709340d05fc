import { Problem } from '@dalguji/core/Problem.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/renderScreen.js';
import { Button } from './Button.js';

const renderButton = onPress =>
  renderScreen(() => <Button label="Save" onPress={onPress} />);
const tap = () => fireEvent.press(screen.getByRole('button', { name: 'Save' }));
const forever = () => new Promise(() => {});

test('a double tap saves once', async () => {
  const save = jest.fn(forever);
  await renderButton(save);
  tap();
  tap();

  expect(save).toHaveBeenCalledTimes(1);
});

test('a button is busy while its work runs', async () => {
  await renderButton(forever);
  tap();

  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
});

test('a refusal is shown in words and is not reported as a crash', async () => {
  const { controls } = await renderButton(() =>
    Promise.reject(new Problem('common.notAllowed')),
  );
  tap();

  await screen.findByText('Your role cannot do this. Ask the owner.');
  expect(controls.crashes.get()).toEqual([]);
});

test('a bug behind a button is reported, and the user is told to try again', async () => {
  const bug = new TypeError('row is undefined');
  const { controls } = await renderButton(() => Promise.reject(bug));
  tap();

  await screen.findByText('That did not work. Try again in a moment.');
  expect(controls.crashes.get()).toEqual([bug]);
});
