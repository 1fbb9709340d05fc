import assert from 'node:assert/strict';
import { sumOf } from '@dalguji/core/amounts.js';
import { DIRECTION_OF } from '@dalguji/core/books/kinds.js';

const having = (rows, fields) =>
  rows.filter(row =>
    Object.entries(fields).every(([name, value]) => row[name] === value),
  );

const postedOn = (books, direction) =>
  having(books.documents, { status: 'posted' }).filter(
    ({ kind }) => DIRECTION_OF[kind] === direction,
  );

function checkStock(books) {
  const linesOn = direction =>
    postedOn(books, direction).flatMap(({ lines }) => lines);
  for (const { id: productId } of books.products) {
    const qtyIn = rows => sumOf(having(rows, { productId }), 'qty');
    assert.equal(
      sumOf(having(books.lots, { productId }), 'qtyLeft'),
      qtyIn(linesOn('payable')) -
        qtyIn(linesOn('receivable')) +
        qtyIn(having(books.moves, { kind: 'adjust' })),
      'Stock is not what was bought, less what was sold or lost',
    );
  }
  for (const lot of books.lots) {
    const moves = having(books.moves, { lotId: lot.id });
    assert.equal(
      lot.qtyLeft,
      sumOf(moves, 'qty'),
      'A lot’s quantity differs from its moves',
    );
    assert.equal(
      lot.valueLeft,
      sumOf(moves, 'value'),
      'A lot’s value differs from its moves',
    );
  }
}

function checkAccount(books, { clientId, direction }) {
  const entries = having(books.ledger, { clientId, direction }).filter(
    ({ state }) => state !== 'cancelled',
  );
  assert.equal(
    sumOf(entries, 'amount') - sumOf(entries, 'paid'),
    sumOf(having(postedOn(books, direction), { clientId }), 'total') -
      sumOf(having(books.payments, { clientId, direction }), 'amount') +
      sumOf(having(entries, { kind: 'adjustment' }), 'amount'),
    'A balance is not its documents less its payments',
  );
}

function checkOrders(books) {
  for (const { id: orderId, state } of having(books.orders, {
    deleted: false,
  })) {
    const stops = result => having(books.stops, { orderId, result }).length;
    assert.equal(
      stops('pending'),
      state === 'assigned' ? 1 : 0,
      `An order that is ${state} waits on the wrong number of lists`,
    );
    assert.equal(
      stops('done'),
      having(books.documents, { orderId, correctionId: null }).length,
      'An order’s sales differ from its deliveries',
    );
    assert.equal(
      stops('done') > 0,
      state === 'delivered',
      `An order that is ${state} has ${stops('done')} deliveries`,
    );
  }
}

/** Stock, money and orders add up on the server. */
export function checkBooks(books) {
  checkStock(books);
  for (const { id: clientId } of books.clients) {
    checkAccount(books, { clientId, direction: 'receivable' });
    checkAccount(books, { clientId, direction: 'payable' });
  }
  checkOrders(books);
}
