import { ORDER_HEADER, previewOfAll } from '../../test/sheets.js';
import { groupOrders } from './groupOrders.js';

const DAY = '2027-01-08';
const PORK = ['A1', 'PORK', 2, DAY];
const LEEK = ['A1', '3-4', 1, DAY];

const grouped = (files, options) =>
  groupOrders(
    previewOfAll(files.map(rows => [[...ORDER_HEADER, '비고'], ...rows])),
    options,
  );

const porkOrdered = qty => ({
  existing: [
    { clientId: 'A1', deliveryDate: DAY, lines: [{ productId: 'PORK', qty }] },
  ],
});

test('rows of one client and day make one order, across files too', () => {
  const { orders } = grouped([[PORK, ['A1', 'PORK', 1, '2027-01-09']], [LEEK]]);

  expect(orders.map(order => order.lines.length)).toEqual([2, 1]);
});

test('two rows of one product add up', () => {
  expect(grouped([[PORK, PORK]]).orders[0].lines).toEqual([
    { productId: 'PORK', qty: 4000 },
  ]);
});

test('the rows’ remarks become the order’s note, each once', () => {
  const rows = [
    [...PORK, '뒷문'],
    [...LEEK, '뒷문'],
    [...LEEK, '9시 전'],
  ];

  expect(grouped([rows]).orders[0].note).toBe('뒷문 · 9시 전');
});

test('a skipped row marks only its own order as incomplete', () => {
  const { orders } = grouped([
    [PORK, ['A1', '없음', 1, DAY], ['A2', 'PORK', 1, DAY]],
  ]);

  expect(orders.map(order => order.isIncomplete)).toEqual([true, false]);
});

test('an order that was imported before is left out', () => {
  expect(grouped([[PORK]], porkOrdered(2000))).toMatchObject({
    orders: [],
    repeats: [{ date: DAY }],
  });
});

test('a sheet that comes again with one more line adds only that line', () => {
  const { orders } = grouped([[PORK, LEEK]], porkOrdered(2000));

  expect(orders[0].lines).toEqual([{ productId: '3-4', qty: 1000 }]);
});

test('a repeated order can be imported on purpose', () => {
  expect(
    grouped([[PORK]], { ...porkOrdered(2000), keepRepeats: true }).orders,
  ).toHaveLength(1);
});

test('another quantity for that day is a second order', () => {
  expect(grouped([[PORK]], porkOrdered(5000)).orders[0].isSecond).toBe(true);
});

test('one file picked twice does not double its quantities', () => {
  expect(grouped([[PORK], [PORK]]).orders[0].lines).toEqual([
    { productId: 'PORK', qty: 2000 },
  ]);
});
