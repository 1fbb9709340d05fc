import {
  describeDocument,
  describePayment,
} from '@dalguji/core/paper/describe.js';
import { businessOf } from '@dalguji/core/team/business.js';

export async function documentPaper(db, { id, reprint }) {
  const document = await db.store.get('documents', id);
  if (!document?.parties) {
    return null;
  }
  return describeDocument(document, await businessOf(db.store), { reprint });
}

export async function paymentPaper(db, { id, reprint }) {
  const payment = await db.store.get('payments', id);
  if (!payment) {
    return null;
  }
  const parties = {
    business: await businessOf(db.store),
    client: await db.store.get('clients', payment.clientId),
  };
  return describePayment(payment, parties, {
    reprint,
    reversed: Boolean(await db.store.get('payments', `${id}:reversal`)),
  });
}

/** The sales and returns made on a delivery list, in the order they were made. */
export async function listPapers(db, { id }) {
  const business = await businessOf(db.store);
  const documents = await db.store.find(
    'documents',
    { listId: id, status: 'posted' },
    { orderBy: ['at'] },
  );
  return documents.map(document => describeDocument(document, business));
}
