import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../test/renderScreen.js';
import { aShop } from '../../../../test/shop.js';
import { ReturnFormScreen } from './ReturnFormScreen.js';

async function returnFromSaleOfThree(qty) {
  const app = await renderScreen(ReturnFormScreen, {
    language: 'en',
    async seed(business) {
      const { id } = await (await aShop(business)).sell({ qty: 3 });
      return { kind: 'saleReturn', originalId: id };
    },
  });
  fireEvent.changeText(await screen.findByLabelText('쌀 20kg'), qty);
  return app;
}

test('returning more than was sold gets a message beside the line', async () => {
  await returnFromSaleOfThree('4');

  expect(
    await screen.findByText('Only 3 of 쌀 20kg can still be returned.'),
  ).toBeTruthy();
});

test('goods can come back scrapped, with a refund in cash', async () => {
  const { db, route } = await returnFromSaleOfThree('2');

  for (const label of ['Scrap it, do not restock', 'Cash', 'Save return']) {
    fireEvent.press(await screen.findByLabelText(label));
  }

  await waitFor(() => expect(route().name).toBe('Document'));
  expect(await db.store.get('documents', route().params.docId)).toMatchObject({
    lines: [{ qty: -2000, scrapped: true }],
    paidAmount: -2000,
  });
});
