import { ONE, sumOf } from '@dalguji/core/amounts.js';
import { addDays, daysBetween, weekdayOf } from '@dalguji/core/days.js';
import { demoId } from './demoId.js';

const MONDAY = 1;
const WEDNESDAY = 3;
const FRIDAY = 5;
const INSTALMENT = 300_000;

async function balanceOf({ store }, client, until) {
  const entries = await store.find('ledger', {
    clientId: client.id,
    state: ['open', 'partial'],
    date: { lte: until },
  });
  return sumOf(entries, 'amount') - sumOf(entries, 'paid');
}

const transfer = (client, amount, date) => ({
  as: 'clerk',
  op: 'recordPayment',
  payload: {
    id: demoId(),
    clientId: client.id,
    direction: client.type === 'supplier' ? 'payable' : 'receivable',
    method: 'transfer',
    amount,
    date,
  },
});

/** Each of the clients is squared up for what is at least `age` days old. */
async function settleUp(shop, clients, { date, age }) {
  const steps = [];
  for (const client of clients) {
    const amount = await balanceOf(shop, client, addDays(date, -age));
    steps.push(transfer(client, amount, date));
  }
  return steps.filter(step => step.payload.amount > 0);
}

async function payments(shop, date) {
  const weekday = weekdayOf(date);
  const payingToday = shop.customers.filter(
    customer => (customer.index % FRIDAY) + MONDAY === weekday,
  );
  const weekly = payingToday.filter(({ pays }) => pays === 'weekly');
  const slow = payingToday.filter(
    ({ pays }) => pays === 'slow' && shop.chance.oneIn(4),
  );
  const suppliers = weekday === MONDAY ? shop.suppliers : [];
  return [
    ...(await settleUp(shop, weekly, { date, age: 1 })),
    ...(await settleUp(shop, suppliers, { date, age: 7 })),
    ...slow.map(customer => transfer(customer, INSTALMENT, date)),
  ];
}

function takeBack({ id, clientId, lines: [line] }, date) {
  const payload = {
    id: demoId(),
    kind: 'saleReturn',
    clientId,
    date,
    originalId: id,
    lines: [{ ...line, qty: ONE, originalLineNo: 1 }],
    note: '포장 파손',
  };
  return { as: 'clerk', op: 'postReturn', payload };
}

function writeOff({ productId }) {
  const payload = { id: demoId(), productId, qty: -ONE, reason: '파손 폐기' };
  return { as: 'owner', op: 'adjustStock', payload };
}

async function mishaps({ store, chance }, sales, date) {
  if (weekdayOf(date) !== WEDNESDAY) {
    return [];
  }
  const lots = await store.find('lots', { qtyLeft: { gt: ONE } });
  return [takeBack(chance.oneOf(sales), date), writeOff(chance.oneOf(lots))];
}

/** Invoices for those who pay by transfer at the door, filed on Fridays. */
async function taxInvoices({ store, customers, today }, sales, date) {
  const wantsOne = ({ clientId }) =>
    customers.some(
      ({ id, pays, regNo }) => id === clientId && pays === 'transfer' && regNo,
    );
  const steps = sales.filter(wantsOne).map(sale => ({
    as: 'owner',
    op: 'issueTaxInvoice',
    payload: { id: demoId(), docId: sale.id },
  }));

  const unfiled = await store.find('taxInvoices', {
    state: 'issued',
    filedAt: null,
  });
  const isFilingDay =
    weekdayOf(date) === FRIDAY && daysBetween(date, today) > 3;
  if (isFilingDay && unfiled.length > 0) {
    const ids = unfiled.map(invoice => invoice.id);
    steps.push({ as: 'owner', op: 'markTaxInvoicesFiled', payload: { ids } });
  }
  return steps;
}

function officeLog(sales, date) {
  const text = `주문 ${sales.length}건 배차, 입금 확인, 내일 발주서 등록.`;
  const hours = { startTime: '07:00', endTime: '16:00' };
  const payload = { ...hours, id: demoId(), date, text };
  return { as: 'clerk', op: 'saveWorkLog', payload };
}

/** The office's afternoon. */
export async function paperwork(shop, date) {
  const sales = await shop.store.find('documents', { kind: 'sale', date });
  return [
    ...(await payments(shop, date)),
    ...(await taxInvoices(shop, sales, date)),
    ...(await mishaps(shop, sales, date)),
    officeLog(sales, date),
  ];
}
