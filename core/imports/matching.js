// A match is {record}, or {cause, candidates} when a person has to decide.
import { isErrorCell, keyOf } from '../sheets/cells.js';
import { union } from './Finder.js';

const SHORTENED = /^\d\.\d{1,9}e\+\d\d$/i;

/** Excel keeps 15 digits of a number, and a CSV gets only the 8.80123E+12 that it showed. */
export const hasLostDigits = cell =>
  cell.number >= 1e15 || SHORTENED.test(cell.text);

/** Codes and a name on one row must agree, and a code that is given must be known. */
function match(finder, codeCells, named) {
  const coded = codeCells.map(cell =>
    hasLostDigits(cell) ? [] : finder.byCode(cell),
  );
  const finds = [...coded, named].filter(found => found.length > 0);
  const candidates = finds.length === 1 ? finds[0] : finds.reduce(union, []);
  const agreed = candidates.filter(record =>
    finds.every(found => found.includes(record)),
  );

  const hasUnknownCode =
    coded.length > 0 && coded.every(found => found.length === 0);
  if (candidates.length === 0 || hasUnknownCode) {
    return { cause: 'unknown', candidates };
  }
  if (agreed.length === 0) {
    return { cause: 'conflict', candidates };
  }
  if (!agreed.some(finder.isUsable)) {
    return { cause: 'closed', candidates: [] };
  }
  return agreed.length === 1
    ? { record: agreed[0] }
    : { cause: 'ambiguous', candidates: agreed };
}

// A lookup formula that failed beside a good name says nothing against the name.
const readable = (...cells) => cells.filter(cell => cell && !isErrorCell(cell));

/**
 * A client's own numbering can hit one of our codes by chance. The name beside
 * it gives that away by sharing not one syllable with ours.
 */
function isCoincidence(record, codeCell, nameCell) {
  if (!codeCell || !nameCell || !/^\d{1,7}$/.test(codeCell.text)) {
    return false;
  }
  const syllables = nameCell.text.match(/[가-힣]/g);
  return (
    Boolean(syllables) &&
    !syllables.some(syllable => record.name.includes(syllable))
  );
}

const inDoubt = record => ({ cause: 'conflict', candidates: [record] });

export function matchClient(finder, { clientCode, client }) {
  const found = match(
    finder,
    readable(clientCode),
    client ? finder.byName(client) : [],
  );
  return found.record && isCoincidence(found.record, clientCode, client)
    ? inDoubt(found.record)
    : found;
}

const sizesIn = text =>
  keyOf(text ?? '').match(/[\d.]+(kg|g|ml|l)(?![a-z])/g) ?? [];

/** Whether the sheet asks for 10kg of what we keep as 20kg. */
function isOtherSize(record, specCell) {
  const wanted = specCell ? sizesIn(specCell.text) : [];
  const kept =
    wanted.length > 0 ? [record.name, record.spec].flatMap(sizesIn) : [];
  return kept.length > 0 && !wanted.some(size => kept.includes(size));
}

function productsNamed(finder, { product, spec }) {
  if (!product) {
    return [];
  }
  const sized = spec ? finder.byName({ text: product.text + spec.text }) : [];
  return sized.length > 0 ? sized : finder.byName(product);
}

export function matchProduct(finder, cells) {
  const { productCode, barcode, product, spec } = cells;
  // Not every product has its barcode on file, so an unknown one decides nothing.
  const isKnown = cell => cell !== barcode || finder.byCode(cell).length > 0;
  const codeCells = readable(productCode, barcode).filter(isKnown);
  const found = match(finder, codeCells, productsNamed(finder, cells));
  const isDoubtful =
    found.record &&
    (codeCells.length === 0
      ? isOtherSize(found.record, spec)
      : !codeCells.includes(barcode) &&
        isCoincidence(found.record, productCode, product));
  return isDoubtful ? inDoubt(found.record) : found;
}
