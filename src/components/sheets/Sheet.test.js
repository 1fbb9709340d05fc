import { Problem } from '@dalguji/core/Problem.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/renderScreen.js';
import { FormSheet, Select } from '../index.js';

test('a refusal is still shown after the sheet that met it has closed', async () => {
  const options = [{ value: 'owner', label: 'Owner' }];
  function refuse() {
    throw new Problem('common.notAllowed');
  }
  await renderScreen(() => (
    <Select label="Role" options={options} onChange={refuse} />
  ));
  fireEvent.press(screen.getByRole('button', { name: 'Role' }));
  fireEvent.press(screen.getByText('Owner'));

  expect(await screen.findByText(/Your role cannot do this/)).toBeOnTheScreen();
});

test('a sheet with changes asks before it closes', async () => {
  const onClose = jest.fn();
  await renderScreen(() => (
    <FormSheet title="Price" isDirty onClose={onClose} />
  ));
  fireEvent.press(screen.getByLabelText('Close'));

  await screen.findByText('Leave without saving?');
  expect(onClose).not.toHaveBeenCalled();
});
