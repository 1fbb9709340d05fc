import {
  describeDocument,
  describePayment,
} from '@dalguji/core/paper/describe.js';
import { businessOf } from '@dalguji/core/team/business.js';
import { wasPrinted } from './printed.js';

export async function documentPaper(db, { id, userId }) {
  const document = await db.store.get('documents', id);
  if (!document?.parties) {
    return null;
  }
  // The first slip of a delivery is the one that its driver left at the door.
  const wasLeftByAnother =
    Boolean(document.listId) && document.createdBy !== userId;
  const reprint = wasLeftByAnother || (await wasPrinted(db, id));
  return describeDocument(document, await businessOf(db.store), { reprint });
}

export async function paymentPaper(db, { id }) {
  const payment = await db.store.get('payments', id);
  if (!payment) {
    return null;
  }
  const parties = {
    business: await businessOf(db.store),
    client: await db.store.get('clients', payment.clientId),
  };
  return describePayment(payment, parties, {
    reprint: await wasPrinted(db, id),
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
