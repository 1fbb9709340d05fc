import { collections } from '../schema/index.js';

// Field names end up in SQL, so only the schema's own get through.
function knownField(collection, field) {
  if (field !== 'id' && !collections[collection][field]) {
    throw new Error(`${collection} has no field ${field}`);
  }
  return field;
}

function testsOf(wanted) {
  if (Array.isArray(wanted)) {
    return [[wanted.includes(null) ? 'inOrNull' : 'in', wanted]];
  }
  if (wanted === null) {
    return [['isNull', null]];
  }
  if (typeof wanted !== 'object') {
    return [['equals', wanted]];
  }
  return Object.entries(wanted).map(([test, value]) => [
    test === 'not' && value === null ? 'notNull' : test,
    value,
  ]);
}

/**
 * A `where` of `store.find` as a flat list of {field, test, value}. The tests
 * are equals, not, in, inOrNull, isNull, notNull, gt, gte, lt and lte.
 */
export function conditionsOf(collection, where) {
  const conditions = [];
  for (const name of Object.keys(where)) {
    const field = knownField(collection, name);
    for (const [test, value] of testsOf(where[field])) {
      conditions.push({ field, test, value: value ?? null });
    }
  }
  return conditions;
}

/** An `orderBy` as a list of {field, descending} in which ties break by id. */
export function orderOf(collection, orderBy = []) {
  const terms = orderBy.map(term => ({
    field: knownField(collection, term.replace('-', '')),
    descending: term.startsWith('-'),
  }));
  return terms.some(term => term.field === 'id')
    ? terms
    : [...terms, { field: 'id', descending: false }];
}
