import { act, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/renderScreen.js';
import { Sheet } from '../index.js';
import { overSheets } from './overSheets.js';

const openSheet = () => renderScreen(() => <Sheet visible title="Excel" />);

test('on iOS a sheet is out of the way while a file is being shared', async () => {
  await openSheet();
  act(() => {
    overSheets(() => new Promise(() => {}));
  });

  expect(screen.queryByText('Excel')).toBeNull();
});

test('a sheet comes back when sharing fails', async () => {
  await openSheet();
  const failing = () => Promise.reject(new Error('No space'));
  await act(() => expect(overSheets(failing)).rejects.toThrow('No space'));

  expect(screen.getByText('Excel')).toBeVisible();
});
