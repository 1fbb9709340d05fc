import { keyOf } from '../../sheets/cells.js';

/** Those with the row's code, also when Excel has dropped the code's leading zeros. */
function withCode(finder, code, cell) {
  const isOwnCode = record => keyOf(record.code ?? '') === keyOf(code);
  const exact = finder.lookUp('code', keyOf(code)).filter(isOwnCode);
  const padded = /^[1-9]\d*$/.test(code)
    ? finder
        .lookUp('number', code)
        .filter(record => Number(record.code) === Number(code))
    : [];
  const mayHaveLostZeros = exact.length === 0 || cell.number !== undefined;
  return mayHaveLostZeros && padded.length > 0 ? padded : exact;
}

/**
 * The record that a row updates, or undefined if it adds one: that of its code,
 * or else one of its `namesakes`. Importing a sheet again thus doubles nothing.
 */
export function existingRecord(line, finder, { type, code, namesakes }) {
  const codeField = `${type}Code`;
  const coded = code ? withCode(finder, code, line.cells[codeField]) : [];
  const candidates =
    coded.length > 0
      ? coded
      : namesakes().filter(record => !code || !record.code);
  if (candidates.length < 2) {
    return candidates[0];
  }
  const key = line.ownKey('record');
  const chosen = finder.get(line.sheet.fixes[key]);
  if (chosen) {
    return chosen;
  }
  const problem =
    type === 'client' ? 'imports.ambiguousClient' : 'imports.ambiguousProduct';
  const fix = { type, key, candidates, search: line.cells[type]?.text ?? '' };
  throw line.problem(coded.length > 0 ? codeField : type, problem, fix);
}

/** A row that has both a code and a name is a record, even one called Total. */
export const hasCodeAndName = type => (_cell, cells) =>
  Boolean(cells[type]) &&
  /\d/.test(cells[`${type}Code`]?.text ?? '') &&
  cells[type].text !== '0';
