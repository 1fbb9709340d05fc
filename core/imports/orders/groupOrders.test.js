import { ORDER_HEADER, previewOfAll } from '../../../test/sheets.js';
import { groupOrders } from './groupOrders.js';

const DAY = '2027-01-08';
const PORK = ['A1', 'PORK', 2, DAY];
const LEEK = ['A1', '3-4', 1, DAY];

const ordersIn = (...files) =>
  groupOrders(
    previewOfAll(files.map(rows => [[...ORDER_HEADER, '비고'], ...rows])),
  );

test('rows of one client and day make one order, across files too', () => {
  const orders = ordersIn([PORK, ['A1', 'PORK', 1, '2027-01-09']], [LEEK]);

  expect(orders.map(order => order.lines.length)).toEqual([2, 1]);
});

test('a second file that names a product again is not added to the first', () => {
  const orders = ordersIn([PORK], [PORK, LEEK]);

  expect(orders.map(order => order.lines.length)).toEqual([1, 2]);
});

test('two rows of one product add up', () => {
  expect(ordersIn([PORK, PORK])[0].lines).toEqual([
    { productId: 'PORK', qty: 4000 },
  ]);
});

test('the rows’ remarks become the order’s note, each once', () => {
  const [order] = ordersIn([
    [...PORK, '뒷문'],
    [...LEEK, '뒷문'],
    [...LEEK, '9시 전'],
  ]);

  expect(order.note).toBe('뒷문 · 9시 전');
});

test('a skipped row marks only its own order as incomplete', () => {
  const orders = ordersIn([
    PORK,
    ['A1', '없음', 1, DAY],
    ['A2', 'PORK', 1, DAY],
  ]);

  expect(orders.map(order => order.isIncomplete)).toEqual([true, false]);
});

test('a row that is set to 0 leaves its order complete', () => {
  const [order] = ordersIn([PORK, ['A1', '3-4', 0, DAY]]);

  expect(order.isIncomplete).toBe(false);
});
