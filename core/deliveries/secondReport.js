import { Account } from '../books/ledger/Account.js';
import {
  enterPayment,
  paymentsOn,
  spotPaymentIdOf,
} from '../books/payments.js';
import { Problem } from '../Problem.js';

const addsPayment = async (store, report, posted) =>
  report.payment?.amount > 0 &&
  report.id !== posted.id &&
  posted.status === 'posted' &&
  (await paymentsOn(store, posted)).length === 0;

async function enterPaymentOf(context, report, posted) {
  const payment = {
    ...report.payment,
    id: spotPaymentIdOf(report.id),
    date: report.date,
    direction: 'receivable',
    clientId: posted.clientId,
    docId: posted.id,
    listId: posted.listId,
  };
  const account = await Account.open(context.store, payment, payment.id);
  await enterPayment(context, account, payment);
  await account.save();
}

/**
 * One stop never makes two sales, so a second report is refused and waits in Needs
 * attention. If only that one has a payment, applying it there records the payment
 * alone. It takes the owner, since the office may have entered that money by itself.
 */
export async function takeSecondReport(context, stop, report) {
  const { store, actionId } = context;
  const posted = await store.get('documents', stop.saleDocId);
  if (!posted || !(await addsPayment(store, report, posted))) {
    throw new Problem('round.alreadyDelivered');
  }
  const applied = await store.get('attention', actionId);
  if (!applied) {
    throw new Problem('round.paymentMissing', {
      amount: report.payment.amount,
    });
  }
  await enterPaymentOf(context, report, posted);
}
