// The first values of the forms, from their routes' params.
import { sumOf } from '@dalguji/core/amounts.js';
import { paymentsOn } from '@dalguji/core/books/payments.js';
import { returnsOf } from '@dalguji/core/books/returns.js';
import { dayOf } from '@dalguji/core/days.js';
import { mergeLines } from '@dalguji/core/orders/lines.js';
import { returnableDocument } from '../../../db/queries/documents.js';
import { halfEntered } from '../../../db/queries/halfEntered.js';
import { productsByIds } from '../../../db/queries/products.js';
import { numberOf } from '../wording.js';
import { lineOf, priceKindOf } from './formLines.js';

export const NO_ORIGINAL = {
  originalId: null,
  originalNumber: null,
  lines: [],
};

/** A form's lines for some [{productId, qty}], at the usual price unless they name one. */
async function formLinesFor(db, { kind, clientId }, lines) {
  const products = await productsByIds(db, {
    ids: lines.map(line => line.productId),
    clientId,
    priceKind: priceKindOf(kind),
  });
  return lines.map(({ qty, unitPrice }, index) => ({
    ...lineOf(products[index]),
    qty,
    unitPrice: unitPrice ?? products[index].unitPrice,
  }));
}

/** What a form needs of the posted document that it replaces. */
async function replacedDocument({ store }, original) {
  const returns = await returnsOf(store, original.id);
  return {
    number: numberOf(original),
    clientId: original.clientId,
    total: sumOf([original, ...returns], 'total'),
    lines: mergeLines(original.lines),
    returnCount: returns.length,
    hasTaxInvoice: Boolean(original.taxInvoiceId),
  };
}

async function copiedFrom(db, source) {
  // A draft that was not given a date is dated the day it is posted.
  const isUndated =
    source.status === 'draft' && source.date === dayOf(source.at);
  return {
    clientId: source.clientId,
    ...(!isUndated && { date: source.date }),
    note: source.note,
    lines: await formLinesFor(db, source, source.lines),
    replaces:
      source.status === 'posted' ? await replacedDocument(db, source) : null,
    paidBefore: sumOf(await paymentsOn(db.store, source), 'amount'),
    paidBy: source.clientId,
  };
}

async function freshStart(db, params) {
  const sourceId = params.draftId ?? params.copyOf;
  const source = sourceId && (await db.store.get('documents', sourceId));
  return source
    ? copiedFrom(db, source)
    : { lines: await formLinesFor(db, params, params.wanted ?? []) };
}

/**
 * A sale or purchase starts where it was left, as a copy of a draft or another
 * document, with the lines `wanted`, or blank.
 */
export const documentStart = async (db, params) =>
  (await halfEntered(db, 'documents', params)) ?? {
    ...params,
    ...(await freshStart(db, params)),
  };

/** An original brings its client and all its lines, at zero. */
export async function returningFrom(db, originalId) {
  const original = await returnableDocument(db, { originalId });
  if (!original) {
    return NO_ORIGINAL;
  }
  return {
    originalId,
    originalNumber: numberOf(original),
    clientId: original.clientId,
    lines: original.lines.map((left, index) => ({
      ...left,
      left,
      originalLineNo: index + 1,
      qty: 0,
    })),
  };
}

export const returnStart = async (db, params) =>
  (await halfEntered(db, 'documents', params)) ?? {
    ...params,
    ...(await returningFrom(db, params.originalId)),
  };
