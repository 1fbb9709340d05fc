import * as field from '../fields.js';
import { Problem } from '../Problem.js';
import { OFFICE } from '../roles.js';
import { resultOf } from './documents.js';
import { paymentsOn, recordPayment, reversePayment } from './payments.js';
import { postPurchase } from './purchases.js';
import { returnableLines } from './returnLines.js';
import { postReturn, returnsOf } from './returns.js';
import { postSale } from './sales.js';
import { asOneMovement } from './stock/moveGoods.js';
import { putGoodsBack, strikeOutWithReturns } from './voids.js';

/** A return's lines, each against a line of the copy that has enough of its product left. */
function linesAgainst(returnable, returned) {
  return returned.lines.map(
    ({ productId, name, qty, scrapped, originalLineNo }) => {
      const fits = line => line?.productId === productId && line.qty >= -qty;
      const lineNo = fits(returnable[originalLineNo - 1])
        ? originalLineNo
        : returnable.findIndex(fits) + 1;
      if (lineNo === 0) {
        throw new Problem('documents.lessThanReturned', { name });
      }
      return { productId, qty: -qty, scrapped, originalLineNo: lineNo };
    },
  );
}

/** The goods did come back, so a return is entered again, at the copy's prices. */
async function carryOver(context, returned, copy, id) {
  if (returned.clientId !== copy.clientId) {
    throw new Problem('documents.returnedByAnother');
  }
  const returnable = returnableLines(
    copy,
    await returnsOf(context.store, copy.id),
  );
  const { kind, clientId, listId, note, provisionalNumber } = returned;
  await postReturn.run(context, {
    id,
    kind,
    clientId,
    listId,
    note,
    provisionalNumber,
    correctsId: returned.id,
    originalId: copy.id,
    date: returned.date > copy.date ? returned.date : copy.date,
    lines: linesAgainst(returnable, returned),
  });
}

/** Enters a payment again for another client, and gives the new one's id. */
async function payAgainAs(context, paid, { id, clientId }) {
  const { date, direction, method, amount } = paid;
  await reversePayment.run(context, paid);
  await recordPayment.run(context, {
    id,
    clientId,
    date,
    direction,
    method,
    amount,
    correctsId: paid.id,
  });
  return id;
}

/** What was paid on the spot was paid for the copy, and by its client. */
async function movePayments(context, original, copy) {
  const { store } = context;
  const { clientId } = copy;
  for (const [index, paid] of (await paymentsOn(store, original)).entries()) {
    const moved = { id: `${copy.id}:moved${index + 1}`, clientId };
    const id =
      paid.clientId === clientId
        ? paid.id
        : await payAgainAs(context, paid, moved);
    await store.update('payments', [{ id, docId: copy.id }]);
  }
}

async function carryAllOver(context, returns, copyId) {
  const copy = await context.store.get('documents', copyId);
  for (const [index, returned] of returns.entries()) {
    await carryOver(context, returned, copy, `${copyId}:return${index + 1}`);
  }
}

async function replace(context, original, { kind, keepPrices, ...fields }) {
  // A restore may have taken the original away. Its copy is then simply posted.
  const struck = original
    ? await strikeOutWithReturns(context, original, 'correction')
    : [];
  const returns = struck.filter(document => document.kind !== kind);

  // A new lot comes in before the one that it replaces goes, so its sales move to it.
  if (kind === 'sale') {
    const sales = struck.filter(document => document.kind === kind);
    await putGoodsBack(context, sales);
    await postSale.run(context, { ...fields, keepPrices });
    await carryAllOver(context, returns, fields.id);
    await putGoodsBack(context, returns);
  } else {
    await postPurchase.run(context, fields);
    await putGoodsBack(context, struck);
    await carryAllOver(context, returns, fields.id);
  }
}

/** Voids a sale or purchase and posts its corrected copy: both or neither. */
export const correctDocument = {
  op: 'correctDocument',
  collection: 'documents',
  roles: OFFICE,
  payload: postSale.payload
    .omit({ draftId: true, signature: true, photoFileId: true })
    .extend({ kind: field.oneOf('sale', 'purchase'), correctsId: field.rowId }),
  async run(context, fields) {
    const { store } = context;
    const original = await store.get('documents', fields.correctsId);
    if (original && original.kind !== fields.kind) {
      throw new Problem('common.invalid');
    }
    await asOneMovement(context, `${fields.id}:corrected`, moving =>
      replace(moving, original, fields),
    );
    const copy = await store.get('documents', fields.id);
    if (original) {
      await movePayments(context, original, copy);
    }
    return resultOf(copy);
  },
};
