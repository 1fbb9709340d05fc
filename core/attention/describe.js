import { actionsByOp } from '../actions/index.js';
import { priceLines } from '../books/lines.js';
import { signedAmountOf } from '../books/payments.js';
import { text } from '../fields.js';
import { namesOf } from './names.js';

const NOTHING = {
  name: null,
  count: 1,
  amount: null,
  payment: null,
  lines: [],
};

const carriedName = ({ subjectName }) =>
  text(100).safeParse(subjectName).data ?? null;

// The fields in which an action carries many records at once.
const LISTS = [
  'products',
  'clients',
  'prices',
  'rows',
  'records',
  'places',
  'orders',
  'lists',
  'invoices',
];

function recordsIn(payload) {
  const list = LISTS.find(field => payload[field]);
  return payload[list] ?? payload.ids?.map(id => ({ id })) ?? [payload];
}

async function namedLines(store, lines) {
  const products = await store.getMany(
    'products',
    lines.map(line => line.productId),
  );
  return lines.map(({ productId, qty, unitPrice = null }) => {
    const { name = null, unit = '' } = products.get(productId) ?? {};
    return { name, unit, qty, unitPrice };
  });
}

/**
 * What a person needs to recognise an action: the `name` it is about, the `count`
 * of records in it, its `amount`, `payment` and `lines`. A refused payload can be
 * anything at all, and then there is nothing to tell.
 */
export async function describeAction(store, { op, payload }) {
  const action = actionsByOp.get(op);
  const { data } = action?.payload.safeParse(payload) ?? {};
  if (!data) {
    return NOTHING;
  }

  const records = recordsIn(data);
  const [first] = records;
  const stored = first?.id
    ? await store.get(action.collection, first.id)
    : null;
  // A count or an adjustment is its own one line.
  const ownLine = 'qty' in data ? [data] : [];
  const { lines = ownLine, payment = null } = data.sale ?? data;
  const isPriced = lines.some(line => 'unitPrice' in line);
  const [sentName, storedName] = await namesOf(store, [first, stored]);
  return {
    name: sentName ?? storedName ?? carriedName(payload),
    count: records.length,
    amount: isPriced
      ? priceLines(lines).total
      : (signedAmountOf(data) ?? stored?.total ?? stored?.amount ?? null),
    payment,
    lines: await namedLines(store, lines),
  };
}

/** An action's payload with the name that it is about, for a phone that may lose that record. */
export async function withSubjectName(store, action) {
  const { name } = await describeAction(store, action);
  return { ...action.payload, subjectName: name ?? undefined };
}
