// Readers for the fields of products, clients, prices and opening figures. Each
// holds a cell to the rule that the same field has on a form.
import { Problem } from '../../Problem.js';
import { wordOf } from '../../sheets/cells.js';
import { readWon, wonUnitIn } from '../../sheets/numbers.js';
import { damageTo } from '../identify.js';

/** Text that Excel has turned into a date or a rounded number has to be typed again. */
function intactText(cell) {
  const damage = damageTo(cell);
  if (damage) {
    throw new Problem(damage);
  }
  return cell.text;
}

/** A code that was formatted or exported as an amount, 1,001 or 1001.0, is 1001. */
export const asCode = text =>
  /^([1-9]\d{0,2}(,\d{3})+|\d+)(\.0+)?$/.test(text)
    ? text.replace(/,|\.0+$/g, '')
    : text;

export const requiredText = (line, field, rule) =>
  line.read(field, { type: 'text', rule }, intactText);

export const optionalText = (line, field, rule, mend = text => text) =>
  line.readOptional(field, { type: 'text', rule }, cell =>
    mend(intactText(cell)),
  );

/** The won in a field's cell, whose header or sheet may count in thousands. */
const wonIn = (line, field, cell) =>
  readWon(cell, wonUnitIn(line.titleOf(field)) ?? line.sheet.wonUnit);

export const requiredWon = (line, field, rule) =>
  line.read(field, { type: 'won', rule }, cell => wonIn(line, field, cell));

export const optionalWon = (line, field, rule) =>
  line.readOptional(field, { type: 'won', rule }, cell =>
    wonIn(line, field, cell),
  );

// Programs number and explain their choices: '1.매출', '과세(10%)'.
const AROUND_CHOICE = /^\d+ ?[.:)-] ?(?=\D)|\(\d+%\)$/g;

/** One of a few values, each given with the words that people write for it. */
export function optionalChoice(line, field, spellings) {
  const options = Object.keys(spellings);
  const key = `${field}:${line.cells[field]?.text}`;
  return line.readOptional(field, { type: 'choice', options, key }, cell => {
    const word = wordOf(cell.text.replace(AROUND_CHOICE, ''));
    const value = options.find(option => spellings[option].includes(word));
    if (!value) {
      throw new Problem('imports.unknownWord');
    }
    return value;
  });
}

/** An empty cell leaves what a record already has. */
export const withoutBlanks = fields =>
  Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined),
  );

export const onlyFieldsOf = (rules, record) =>
  withoutBlanks(
    Object.fromEntries(
      Object.keys(rules).map(field => [field, record[field] ?? undefined]),
    ),
  );
