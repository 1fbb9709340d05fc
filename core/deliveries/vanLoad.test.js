import { leftInVan, takingsOf, totalsByProduct } from './vanLoad.js';

const rice = qty => ({ productId: 'rice', name: '쌀', unit: '포', qty });

test('the load adds up one product over all stops', () => {
  expect(totalsByProduct([rice(2), rice(3)])).toEqual([rice(5)]);
});

test('what was loaded but not sold comes back', () => {
  expect(leftInVan([rice(5)], [{ lines: [rice(3)] }])).toEqual([rice(2)]);
});

test('goods taken back at the door come back too', () => {
  expect(leftInVan([], [{ lines: [rice(-1)] }])).toEqual([rice(1)]);
});

test('only cash counts as cash to hand over', () => {
  const payments = [
    { method: 'cash', amount: 3000 },
    { method: 'card', amount: 500 },
  ];

  expect(takingsOf([], payments).received).toEqual({
    cash: 3000,
    transfer: 0,
    card: 500,
  });
});

test("one client's old debt does not hide another's new one", () => {
  const sales = [{ clientId: 'a', total: 1000 }];
  const payments = [{ clientId: 'b', method: 'cash', amount: 5000 }];

  expect(takingsOf(sales, payments).onCredit).toBe(1000);
});

test("what is paid beyond the round's sales comes off old debt", () => {
  const sales = [
    { clientId: 'a', total: 1000 },
    { clientId: 'b', total: 2000 },
  ];
  const payments = [{ clientId: 'b', method: 'cash', amount: 5000 }];

  expect(takingsOf(sales, payments).offOldDebt).toBe(3000);
});
