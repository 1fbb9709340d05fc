import {
  describeDocument,
  describePayment,
} from '@dalguji/core/paper/describe.js';
import { businessOf } from '@dalguji/core/team/business.js';

/** The voided document that the client may hold in place of this one. */
async function replacedBy(db, { id, clientId }) {
  const [voided] = await db.store.find('documents', { correctionId: id });
  return voided?.clientId === clientId ? voided : null;
}

export async function documentPaper(db, { id, reprint }) {
  const document = await db.store.get('documents', id);
  if (!document?.parties) {
    return null;
  }
  return describeDocument(document, await businessOf(db.store), {
    reprint,
    replaces: await replacedBy(db, document),
  });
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
  return Promise.all(
    documents.map(async document =>
      describeDocument(document, business, {
        replaces: await replacedBy(db, document),
      }),
    ),
  );
}
