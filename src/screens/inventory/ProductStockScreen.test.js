import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/renderScreen.js';
import { aShop } from '../../../test/shop.js';
import { ProductStockScreen } from './ProductStockScreen.js';

const tap = async text => fireEvent.press(await screen.findByText(text));

const withTenInStock = () =>
  renderScreen(ProductStockScreen, {
    language: 'en',
    async seed(business) {
      const shop = await aShop(business);
      const { id } = await shop.buy({ qty: 10 });
      return { productId: shop.product.id, purchaseId: id };
    },
  });

test('a count sets the stock to what was counted', async () => {
  await withTenInStock();
  await tap('Adjust stock');

  await tap('Counted');
  fireEvent.changeText(screen.getByLabelText('Quantity'), '7.5');
  await tap('Save');

  expect(await screen.findByText('7.5 포')).toBeTruthy();
});

test('an adjustment needs a reason', async () => {
  await withTenInStock();
  await tap('Adjust stock');

  fireEvent.changeText(await screen.findByLabelText('Quantity'), '1');
  await tap('Save');

  expect(await screen.findByText('Fill this in.')).toBeTruthy();
});

test('a movement opens its document', async () => {
  const { route, seeded } = await withTenInStock();

  await tap('History');
  await tap('Purchase');

  expect(route()).toEqual({
    name: 'Document',
    params: { docId: seeded.purchaseId },
  });
});
