import { businessOf } from '@dalguji/core/team/business.js';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../test/renderScreen.js';
import { BusinessDetailsScreen } from './BusinessDetailsScreen.js';

test('the owner adds a bank account to the details', async () => {
  const { db, route } = await renderScreen(BusinessDetailsScreen);

  fireEvent.changeText(
    await screen.findByLabelText('Bank account'),
    '가람은행 123-45',
  );
  fireEvent.press(screen.getByLabelText('Save'));

  await waitFor(() => expect(route().name).toBe('Home'));
  expect((await businessOf(db.store)).bankAccount).toBe('가람은행 123-45');
});

test('standing at the warehouse puts the business on the map there', async () => {
  const { db, device, route } = await renderScreen(BusinessDetailsScreen);

  fireEvent.press(await screen.findByLabelText('I am there now'));
  await screen.findByText('Where you are now');
  fireEvent.press(screen.getByLabelText('Save'));

  await waitFor(() => expect(route().name).toBe('Home'));
  expect(await businessOf(db.store)).toMatchObject(
    await device.location.current(),
  );
});
