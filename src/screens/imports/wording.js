import { nameWithSize } from '@dalguji/core/nameWithSize.js';
import { amountOf } from '@dalguji/core/amounts.js';
import {
  formatDate,
  formatQuantity,
  formatWon,
  joinParts,
} from '../../i18n/format.js';
import { i18n } from '../../i18n/index.js';
import { problemText } from '../../i18n/problemText.js';

const t = (key, values) => i18n.t(key, values);

export const fieldName = field => t(`imports.fields.${field}`);

/** A bad row by what else it says, so that it can be found in the sheet. */
export function rowTitle({ cells, problem }) {
  const textOf = (...fields) =>
    !fields.includes(problem.field) &&
    fields.map(field => cells[field]?.text).find(Boolean);
  const parts = [
    textOf('client', 'clientCode'),
    textOf('product', 'productCode', 'barcode'),
    textOf('qty') && `${fieldName('qty')} ${cells.qty.text}`,
  ].filter(Boolean);
  return joinParts(...parts.slice(0, 2)) || problem.details.text;
}

/** A form's own rules say "this", so here they are told of the field and its text. */
export const causeOf = problem =>
  problem.code.startsWith('imports.')
    ? problemText(problem)
    : `${fieldName(problem.field)} ${problem.details.text}: ${problemText(problem)}`;

const standingOf = ({ id }) =>
  id
    ? { label: t('imports.preview.update'), tone: 'active' }
    : { label: t('imports.preview.new'), tone: 'done' };

const wonIn = (field, won) => `${fieldName(field)} ${formatWon(won)}`;

/** The first of some [field, won] stands out, with its name; a second one follows in small print. */
const amountsOf = ([[field, won], second]) => ({
  value: formatWon(won),
  valueNote: fieldName(field),
  subtitle: second && wonIn(...second),
});

/** How a good row of each kind but orders is listed. */
export const RECORD_ROWS = {
  products: product => ({
    title: product.name,
    chip: standingOf(product),
    subtitle: joinParts(
      product.code,
      product.spec,
      product.unit,
      t(`common.taxTypes.${product.taxType}`),
    ),
    value: formatWon(product.sellPrice),
    valueNote: wonIn('buyPrice', product.buyPrice),
  }),
  clients: client => ({
    title: client.name,
    chip: standingOf(client),
    subtitle: joinParts(client.code, client.phone, client.address),
    valueNote: t(`common.clientTypes.${client.type}`),
  }),
  prices: ({ client, product, unitPrices }) => ({
    title: joinParts(client.name, nameWithSize(product)),
    ...amountsOf(Object.entries(unitPrices)),
  }),
  stock: ({ product, qty, unitCost }) => ({
    title: nameWithSize(product),
    subtitle: joinParts(product.code, wonIn('unitCost', unitCost)),
    value: formatQuantity(qty, product.unit),
    valueNote: formatWon(amountOf(qty, unitCost)),
  }),
  balances: ({ client, date, entries }) => {
    const amounts = amountsOf(
      entries.map(entry => [entry.direction, entry.amount]),
    );
    return {
      title: client.name,
      ...amounts,
      subtitle: joinParts(date && formatDate(date), amounts.subtitle),
    };
  },
};
