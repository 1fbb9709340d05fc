import { anId, TODAY } from '../../test/builders.js';
import { aDeliveryDay } from '../../test/deliveryDay.js';

const payment = { method: 'cash', amount: 3300 };

let day, list, stop;
beforeEach(async () => {
  day = await aDeliveryDay();
  list = await day.assign([await day.addOrder()]);
  [stop] = list.stops;
});

async function applyDriversReport() {
  const lines = [
    { productId: day.rice.id, qty: 3000, unitPrice: 1000, taxType: 'taxable' },
  ];
  const sale = { id: anId(), date: TODAY, lines, payment };
  const { id } = await day.add('attention', {
    kind: 'refused',
    state: 'open',
    code: 'round.paymentMissing',
    op: 'completeStop',
    payload: { stopId: stop.id, sale },
    userId: day.driver.id,
    at: '2027-01-08T00:00:00.000Z',
  });
  await day.perform('applyAttention', { id }, { as: day.owner });
}

describe('at a stop that the office completed on credit', () => {
  beforeEach(() => day.deliver(stop, { as: day.clerk }));

  test("the driver's report is refused with the money that he took", async () => {
    await expect(day.deliver(stop, { payment })).rejects.toMatchObject({
      code: 'round.paymentMissing',
      details: { amount: 3300 },
    });
  });

  test('applying his report puts that money on his round', async () => {
    await applyDriversReport();

    expect(await day.store.find('payments')).toMatchObject([
      { ...payment, userId: day.driver.id, listId: list.id },
    ]);
  });

  test('applying his report makes no second sale', async () => {
    await applyDriversReport();

    expect(await day.store.find('documents')).toHaveLength(1);
  });
});

test('a stop that was paid for takes no second payment', async () => {
  await day.deliver(stop, { as: day.clerk, payment });

  await expect(applyDriversReport()).rejects.toThrow('round.alreadyDelivered');
});
