import { partyOf } from '../books/documents.js';
import { earliest, latest, monthOf, monthRange } from '../days.js';
import { Problem } from '../Problem.js';
import { invoiceAmounts } from './invoiceLines.js';
import { amendmentForReturn } from './invoiceRows.js';

/** A month's total is dated its last day or, while the month runs, today. */
function closingDay(supplyDate, today) {
  const monthEnd = monthRange(monthOf(supplyDate)).to;
  return earliest([monthEnd, latest([supplyDate, today])]);
}

function assertOneClientAndMonth([first, ...others]) {
  const belongs = ({ clientId, date }) =>
    clientId === first.clientId && monthOf(date) === monthOf(first.date);
  if (!others.every(belongs)) {
    throw new Problem('taxInvoices.mixedSales');
  }
}

/**
 * The invoice for some documents of one client, followed by an amendment for
 * each return already made of them. A month's total takes in that month's
 * returns instead.
 */
export function draftInvoices(books, { id, documents, monthly = false }) {
  assertOneClientAndMonth(documents);
  const { clientId } = documents[0];
  const supplyDate = latest(documents.map(document => document.date));
  const date = monthly ? closingDay(supplyDate, books.today) : supplyDate;

  const ids = new Set(documents.map(document => document.id));
  const returns = books.returns.filter(row => ids.has(row.originalId));
  const isTakenIn = returned => monthly && returned.date <= date;
  const covered = [...documents, ...returns.filter(isTakenIn)];
  const hasSale = documents.some(document => document.kind === 'sale');

  const invoice = {
    id,
    clientId,
    date,
    supplyDate,
    docIds: covered.map(document => document.id),
    parties: {
      business: partyOf(books.business),
      client: partyOf(books.clients.get(clientId)),
    },
    paid: documents.every(document => books.paidIds.has(document.id)),
    amendReason: hasSale ? null : 'return',
    ...invoiceAmounts(covered.flatMap(document => document.lines)),
  };
  const amendments = returns
    .filter(returned => !isTakenIn(returned))
    .map(returned => amendmentForReturn(invoice, returned));
  return [invoice, ...amendments];
}
