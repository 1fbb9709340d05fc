// Readers for the fields of products, clients, prices and opening figures. Each
// holds a cell to the rule that the same field has on a form.
import { Problem } from '../../Problem.js';
import { wordOf } from '../../sheets/cells.js';
import { readWon, wonUnitIn } from '../../sheets/numbers.js';
import { validate } from '../../validate.js';
import { damageTo } from '../identify.js';
import { words } from '../words.js';

/** Text that Excel has turned into a date or a rounded number has to be typed again. */
function intactText(cell) {
  const damage = damageTo(cell);
  if (damage) {
    throw new Problem(damage);
  }
  return cell.text;
}

export const requiredText = (line, field, rule) =>
  line.read(field, { type: 'text', rule }, cell =>
    validate(rule, intactText(cell)),
  );

export const optionalText = (line, field, rule, mend = text => text) =>
  line.readOptional(field, { type: 'text', rule }, cell =>
    validate(rule, mend(intactText(cell))),
  );

const wonUnitOf = ({ table: { header, columns }, sheet }, field) =>
  wonUnitIn(header[columns[field]]?.text) ?? sheet.wonUnit;

export const requiredWon = (line, field, rule) =>
  line.read(field, { type: 'won', rule }, cell =>
    validate(rule, readWon(cell, wonUnitOf(line, field))),
  );

export const optionalWon = (line, field, rule) =>
  line.readOptional(field, { type: 'won', rule }, cell =>
    validate(rule, readWon(cell, wonUnitOf(line, field))),
  );

/** One of a few values, each given with the words that people write for it. */
export function optionalChoice(line, field, spellings) {
  const options = Object.keys(spellings);
  return line.readOptional(field, { type: 'choice', options }, cell => {
    const value = options.find(option =>
      words(spellings[option]).includes(wordOf(cell.text)),
    );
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
