import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aProduct, TODAY } from '../../../test/builders.js';
import { renderScreen } from '../../../test/renderScreen.js';
import { ProductFormScreen } from './ProductFormScreen.js';
import { ProductsScreen } from './ProductsScreen.js';

const rice = aProduct({ name: '쌀 20kg', code: 'RC-020', unit: '포' });
const oil = aProduct({ name: '식용유 18L', reorderLevel: 5000 });

async function seed({ perform }) {
  await perform('saveProducts', { products: [rice, oil] });
  await perform('openStock', {
    date: TODAY,
    rows: [{ productId: rice.id, qty: 12_000, unitCost: 1000 }],
  });
}

const tap = async name =>
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
const fill = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const edit = ({ id }) =>
  renderScreen(ProductFormScreen, { seed, params: { productId: id } });

test('each product is listed with its stock on hand', async () => {
  await renderScreen(ProductsScreen, { seed });

  expect(
    await screen.findByRole('button', { name: rice.name }),
  ).toHaveTextContent(/12 포/);
});

test('the low-stock filter leaves out what there is enough of', async () => {
  await renderScreen(ProductsScreen, { seed, params: { lowStock: true } });
  await screen.findByText(oil.name);

  expect(screen.queryByText(rice.name)).toBeNull();
});

test('a name and a price are enough for a new product', async () => {
  const { db } = await renderScreen(ProductFormScreen);
  await fill('Product name', ' 참기름 ');
  await fill('Sell price', '9,000');
  await tap('Save');
  await screen.findByText('Saved');

  expect(await db.store.find('products')).toMatchObject([
    {
      name: '참기름',
      code: '1001',
      sellPrice: 9000,
      buyPrice: 0,
      taxType: 'taxable',
    },
  ]);
});

test('a negative price is refused beside its field', async () => {
  await edit(rice);
  await fill('Sell price', '-500');
  await tap('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Enter 0 or more.',
  );
});

test("another product's code is refused beside its field", async () => {
  await edit(oil);
  await fill('Code', 'RC-020');
  await tap('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Another product has this code/,
  );
});

test('leaving a changed form asks first, and staying keeps what was typed', async () => {
  await edit(rice);
  await fill('Product name', '햅쌀');
  await tap('Back');
  await tap('Keep editing');

  expect(screen.getByLabelText('Product name')).toHaveDisplayValue('햅쌀');
});

test('an untouched form is left without a question', async () => {
  const { route } = await edit(rice);
  await tap('Size and reorder level');
  await tap('Back');

  await waitFor(() => expect(route().name).toBe('Home'));
});

test('a product that was never traded can be deleted', async () => {
  const { db, route } = await edit(oil);
  await tap('Delete');
  await tap('Delete');
  await waitFor(() => expect(route().name).toBe('Home'));

  expect(await db.store.get('products', oil.id)).toMatchObject({
    deleted: true,
  });
});

test('a product with stock is archived instead of deleted', async () => {
  const { db } = await edit(rice);
  await tap('Delete');
  await tap('Delete');
  await screen.findByText('This product cannot be deleted');
  await tap('Archive');
  await screen.findByText('Product archived');

  expect(await db.store.get('products', rice.id)).toMatchObject({
    archived: true,
    deleted: false,
  });
});

describe('when a price changes elsewhere while the name is being edited', () => {
  async function editMeanwhile() {
    const { db } = await edit(rice);
    await fill('Product name', '햅쌀 20kg');
    await act(() =>
      db.perform('saveProducts', {
        products: [{ ...rice, sellPrice: 41_000 }],
      }),
    );
    await screen.findByDisplayValue('41,000');
    return db;
  }

  test('saving keeps both changes', async () => {
    const db = await editMeanwhile();
    await tap('Save');

    await waitFor(async () =>
      expect(await db.store.get('products', rice.id)).toMatchObject({
        name: '햅쌀 20kg',
        sellPrice: 41_000,
      }),
    );
  });

  test('leaving still asks first', async () => {
    await editMeanwhile();
    await tap('Back');

    expect(await screen.findByText('Leave without saving?')).toBeVisible();
  });
});
