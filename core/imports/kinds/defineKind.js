import { createVocabulary } from '../../sheets/vocabulary.js';
import { BOOKKEEPING_WORDS } from '../words.js';

const isInCatalog = (cell, _cells, { products, clients }) =>
  products.has(cell) || clients.has(cell);

/**
 * A kind of sheet:
 *
 *   fields          each field's header words, in the order that a chooser lists them
 *   lookAlikes      header words that mean none of the fields
 *   needs           lists of fields, of each of which one must have a column
 *   subject         the fields that say what a line is about
 *   optional        fields that are left out, not asked about, if two columns claim them
 *   questions       what is asked once for a sheet that has no column for it
 *   isForCustomers  whether a client that only supplies is refused
 *   figureFields    what a row has several of if it holds several lines, the main one first
 *   addsNames       whether an unknown name is a new record rather than a mistake
 *   isName          whether a cell is surely a name, whatever else it looks like
 *   isUnclear       whether some columns cannot be read together
 *   readLine        a Line's value, or null if the line holds nothing to import
 *   recordsOf       the values as the importRecords action takes them
 */
export function defineKind({
  fields,
  lookAlikes = [],
  optional = [],
  ...kind
}) {
  const questions = kind.questions ?? {};
  return {
    isName: isInCatalog,
    ...kind,
    questions,
    fields: Object.keys(fields),
    vital: Object.keys(fields).filter(field => !optional.includes(field)),
    stated: Object.values(questions).flatMap(question => question.fields),
    meaningOf: createVocabulary(fields, [...BOOKKEEPING_WORDS, ...lookAlikes]),
  };
}
