// Which client and which product a line means.
import { isErrorCell, keyOf } from '../sheets/cells.js';
import { monthAndDayOf } from '../sheets/dates.js';
import { hasLostDigits, matchClient, matchProduct } from './matching.js';
import { MAX_ALIAS_LENGTH } from './memory.js';

const CLIENT = {
  type: 'client',
  fields: ['clientCode', 'client'],
  worded: ['clientCode', 'client'],
  unknown: 'imports.unknownClient',
  ambiguous: 'imports.ambiguousClient',
  conflict: 'imports.clientConflict',
  closed: 'imports.closedClient',
};

const PRODUCT = {
  type: 'product',
  fields: ['productCode', 'product', 'barcode'],
  worded: ['productCode', 'product', 'barcode', 'spec'],
  unknown: 'imports.unknownProduct',
  ambiguous: 'imports.ambiguousProduct',
  conflict: 'imports.productConflict',
  closed: 'imports.closedProduct',
};

export const aliasKey = (clientId, alias) => `product:${clientId}:${alias}`;

const filledCells = (line, { worded }) =>
  worded.filter(field => line.has(field)).map(field => line.cells[field]);

/** How the line words it, or '' if the same words could mean something else next time. */
function wordingOf(line, subject) {
  const cells = filledCells(line, subject);
  const wording = cells.map(cell => keyOf(cell.text)).join('|');
  const isTelling =
    subject.fields.some(field => line.has(field)) &&
    !cells.some(cell => isErrorCell(cell) || hasLostDigits(cell)) &&
    wording.length <= MAX_ALIAS_LENGTH;
  return isTelling ? wording : '';
}

const textOf = (line, subject) =>
  filledCells(line, subject)
    .map(cell => cell.text)
    .join(' ');

/** What Excel did to a cell that names nothing, if that is the cause. */
export function damageTo(cell) {
  if (isErrorCell(cell)) {
    return 'imports.errorCell';
  }
  if (hasLostDigits(cell)) {
    return 'imports.digitsLost';
  }
  return monthAndDayOf(cell) ? 'imports.becameDate' : null;
}

function problemWith(line, subject, { cause, candidates }, { key, finder }) {
  const { type, fields } = subject;
  const field =
    fields.find(name => line.has(name)) ??
    fields.find(name => name in line.table.columns) ??
    type;
  const damage = line.has(field)
    ? damageTo(line.cells[field])
    : 'imports.blank';
  const fix = {
    type,
    key,
    candidates: candidates.filter(finder.isUsable),
    search:
      (line.cells[type] ?? (damage ? null : line.cells[field]))?.text ?? '',
  };
  const details = { wording: textOf(line, subject) };
  return line.problem(field, damage ?? subject[cause], fix, details);
}

/** Rows that name a client alike share an answer, and so does a run of rows that name none. */
function clientKeyOf(line) {
  const wording = wordingOf(line, CLIENT);
  if (wording) {
    return `client:${wording}`;
  }
  return line.namedAbove && line.namedAbove.row !== line.row
    ? `client@under${line.namedAbove.row.number}`
    : line.ownKey('client');
}

export function clientOf(line) {
  const { clients: finder, fixes } = line.sheet;
  const key = clientKeyOf(line);
  const chosen = finder.get(fixes.client ?? fixes[key]);
  const found = chosen
    ? { record: chosen }
    : line.once(key, () => matchClient(finder, line.cells));
  if (found.record) {
    return found.record;
  }
  const above =
    line.namedAbove && matchClient(finder, line.namedAbove.cells).record;
  const doubt = above ? { ...found, candidates: [above] } : found;
  throw problemWith(line, CLIENT, doubt, { key, finder });
}

/** The line's {product, ownName}: the latter if the client's own name for it led there. */
export function productOf(line, client) {
  const { products: finder, fixes, aliases } = line.sheet;
  const alias = wordingOf(line, PRODUCT);
  const key = alias ? aliasKey(client?.id, alias) : line.ownKey('product');
  const chosen = finder.get(fixes[key] ?? aliases.get(key));
  if (chosen && finder.isUsable(chosen)) {
    const ownName = {
      key,
      alias,
      text: textOf(line, PRODUCT),
      isNew: key in fixes,
    };
    return { product: chosen, ownName: alias && client ? ownName : null };
  }
  const found = matchProduct(finder, line.cells);
  if (found.record) {
    return { product: found.record, ownName: null };
  }
  throw problemWith(line, PRODUCT, found, { key, finder });
}
