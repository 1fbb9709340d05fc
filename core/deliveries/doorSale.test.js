import { doorSale } from './doorSale.js';

const stop = {
  balance: 92_000,
  lines: [
    {
      productId: 'rice',
      orderedQty: 3000,
      unitPrice: 1000,
      taxType: 'taxable',
    },
  ],
};

const saleWith = entered => doorSale(stop, { quantities: {}, ...entered });

test('the amount received follows the quantities until one is typed', () => {
  expect(
    saleWith({ method: 'cash', quantities: { rice: 2000 } }).payment.amount,
  ).toBe(2200);
});

test('a typed amount stays when a quantity changes', () => {
  expect(
    saleWith({ method: 'cash', amount: 1000, quantities: { rice: 2000 } })
      .payment.amount,
  ).toBe(1000);
});

test('a sale on credit records no payment', () => {
  expect(saleWith({ method: 'credit', amount: 1000 }).payment).toBeNull();
});

test('paying everything includes the old debt', () => {
  expect(saleWith({}).everything).toBe(95_300);
});

test('paying everything is not overpaying', () => {
  expect(saleWith({ method: 'cash', amount: 95_300 }).isOverpaid).toBe(false);
});

test('a won more than everything is overpaying', () => {
  expect(saleWith({ method: 'cash', amount: 95_301 }).isOverpaid).toBe(true);
});

test('the new balance is what the payment leaves of both debts', () => {
  expect(saleWith({ method: 'cash', amount: 5300 }).newBalance).toBe(90_000);
});

test('no way of paying is assumed', () => {
  expect(saleWith({}).problems.method).toBe('round.noMethod');
});

test('handing over nothing is not a delivery', () => {
  expect(saleWith({ quantities: { rice: 0 } }).problems.lines).toBe(
    'round.nothingDelivered',
  );
});
