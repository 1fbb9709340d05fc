import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aClient, aProduct } from '../../../test/builders.js';
import { renderScreen } from '../../../test/renderScreen.js';
import { useSheet } from '../../hooks/useSheet.js';
import { Button, ClientPicker, ProductPicker } from '../index.js';

const client = aClient();
const flour = aProduct({ name: '밀가루' });
const oil = aProduct({
  name: '식용유',
  barcode: '8801234567893',
  sellPrice: 1100,
});

async function seed({ perform }) {
  await perform('saveProducts', { products: [flour, oil] });
  await perform('saveClients', { clients: [client] });
  await perform('setClientPrices', {
    prices: [{ clientId: client.id, productId: oil.id, finalUnitPrice: 900 }],
  });
}

const tap = async name =>
  fireEvent.press(await screen.findByRole('button', { name }));

async function openPicker(Picker, { as, ...props } = {}) {
  const onPick = jest.fn();
  function Form() {
    const picker = useSheet();
    return (
      <>
        <Button label="Open" onPress={picker.open} />
        <Picker {...picker.props} {...props} onPick={onPick} />
      </>
    );
  }
  await renderScreen(Form, { as, seed });
  await tap('Open');
  return async function picked() {
    await waitFor(() => expect(onPick).toHaveBeenCalled());
    return onPick.mock.lastCall[0];
  };
}

async function scan(text) {
  await tap('Scan a barcode');
  fireEvent(await screen.findByTestId('scanner'), 'submitEditing', {
    nativeEvent: { text },
  });
}

test("a picked product comes at the client's price", async () => {
  const picked = await openPicker(ProductPicker, { clientId: client.id });
  await tap('식용유');

  expect(await picked()).toMatchObject({
    id: oil.id,
    unitPrice: 900,
    source: 'final',
  });
});

test('the last product picked is the first one offered', async () => {
  await openPicker(ProductPicker);
  await tap('식용유');
  await tap('Open');

  const [first] = await screen.findAllByText(/밀가루|식용유/);
  expect(first).toHaveTextContent('식용유');
});

test('a scan picks its product at once', async () => {
  const picked = await openPicker(ProductPicker);
  await scan(oil.barcode);

  expect((await picked()).id).toBe(oil.id);
});

test('an unknown barcode becomes a new product without leaving the form', async () => {
  const picked = await openPicker(ProductPicker);
  await scan('8809999999999');
  await screen.findByText('Nothing matches');
  await tap('Add a new product');
  fireEvent.changeText(await screen.findByLabelText('Product name'), '참기름');
  fireEvent.changeText(screen.getByLabelText('Sell price'), '9000');
  await tap('Save');

  expect(await picked()).toMatchObject({
    name: '참기름',
    barcode: '8809999999999',
    unitPrice: 9000,
  });
});

test('a supplier that is not found is added under the name that was searched for', async () => {
  const picked = await openPicker(ClientPicker, { type: 'supplier' });
  fireEvent.changeText(
    screen.getByLabelText('Name, code or phone'),
    '가람유통',
  );
  await tap('Add a new client');
  await tap('Save');

  expect(await picked()).toMatchObject({ name: '가람유통', type: 'supplier' });
});

test('a driver is not offered to add a product', async () => {
  await openPicker(ProductPicker, { as: 'driver' });
  await screen.findByText('식용유');

  expect(screen.queryByText('Add a new product')).toBeNull();
});
