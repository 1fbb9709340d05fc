import { keyOf } from '../sheets/cells.js';
import { monthAndDayOf } from '../sheets/dates.js';

const NUMERIC = /^\d+(\.\d+|e\+?\d+)?$/i;
const COMPANY_FORM =
  /\(?(주식회사|유한회사|농업회사법인)\)?|\([주유합사재]\)|^주\)/g;

const CODE_BESIDE_NAME = [
  /^[([]?([\w-]+)[)\] ][ :/-]*/,
  /[ :/-]*[([ ]([\w-]+)[)\]]?$/,
];

const numberKey = code => (NUMERIC.test(code) ? String(Number(code)) : null);

function dateKey(code) {
  const [, month, day] = /^(\d\d?)[-/](\d\d?)$/.exec(code) ?? [];
  return month ? `${Number(month)}-${Number(day)}` : null;
}

// A hyphen between digits matters, since 1-2 is not 12. RC020 is RC-020.
const looseCode = key => key.replace(/(\D)[-_]|[-_](\D)/g, '$1$2');

const looseName = key =>
  key
    .replace(COMPANY_FORM, '')
    .replace(/[à-ž]/g, letter => letter.normalize('NFD')[0])
    .replace(/[()[\]'’]/g, '');

const fullName = ({ name, spec }) => spec && name + spec;

const CODES = [record => record.code, record => record.barcode];
const NAMES = [record => record.name, fullName];

/** Which of a record's texts each index lists it under, and how it makes a key of one. */
const INDEXES = {
  code: { texts: CODES, keyFor: keyOf },
  name: { texts: NAMES, keyFor: keyOf },
  number: { texts: CODES, keyFor: numberKey },
  date: { texts: CODES, keyFor: dateKey },
  looseCode: { texts: CODES, keyFor: code => looseCode(keyOf(code)) },
  looseName: { texts: NAMES, keyFor: name => looseName(keyOf(name)) },
};

export const union = (first, second) =>
  second.length === 0
    ? first
    : first.concat(second.filter(record => !first.includes(record)));

/**
 * Finds the clients or products that a cell can mean. It undoes only what a
 * keyboard or Excel does to a code or a name, never a typing mistake, and it
 * returns every candidate: choosing between two is for a person.
 */
export class Finder {
  constructor(records, isUsable) {
    this.records = records;
    this.isUsable = isUsable;
    this.indexes = {};
  }

  get(id) {
    if (!id) {
      return undefined;
    }
    this.byId ??= new Map(this.records.map(record => [record.id, record]));
    return this.byId.get(id);
  }

  /** Whether some record has just this name or code. */
  has({ text }) {
    const key = keyOf(text);
    return this.index('code').has(key) || this.index('name').has(key);
  }

  /** For a column of codes. */
  byCode(cell) {
    const key = keyOf(cell.text);
    return this.firstOf(
      () => this.sameCode(cell, key),
      () => this.mangledCode(cell, key),
      () => this.lookUp('name', key),
      () => this.codeWithName(cell),
    );
  }

  /** For a column of names, where people also write codes. */
  byName(cell) {
    const key = keyOf(cell.text);
    return this.firstOf(
      () => union(this.lookUp('name', key), this.sameCode(cell, key)),
      () =>
        union(
          this.lookUp('looseName', looseName(key)),
          this.mangledCode(cell, key),
        ),
      () => this.codeWithName(cell),
    );
  }

  /** Excel keeps no trace of whether the number 123 was typed as 123 or 00123. */
  sameCode(cell, key) {
    const exact = this.lookUp('code', key);
    return cell.number === undefined
      ? exact
      : union(exact, this.lookUp('number', numberKey(key)));
  }

  mangledCode(cell, key) {
    const hasLostZeros = /^[1-9]\d*(\.0)?$/.test(key);
    return [
      this.lookUp('number', hasLostZeros && numberKey(key)),
      this.lookUp('date', monthAndDayOf(cell)?.join('-')),
      this.lookUp('looseCode', looseCode(key)),
    ].reduce(union);
  }

  /** 'A5 고향집' or '고향집(A5)', provided that both name the same record. */
  codeWithName({ text }) {
    return CODE_BESIDE_NAME.map(pattern => {
      const [, code = ''] = pattern.exec(text) ?? [];
      const name = looseName(keyOf(text.replace(pattern, '')));
      return this.lookUp('code', keyOf(code)).filter(record =>
        this.lookUp('looseName', name).includes(record),
      );
    }).reduce(union);
  }

  /** The first search's finds. One still in use hides its archived namesakes. */
  firstOf(...searches) {
    for (const search of searches) {
      const found = search();
      if (found.length > 0) {
        return found.some(this.isUsable) ? found.filter(this.isUsable) : found;
      }
    }
    return [];
  }

  lookUp(indexName, key) {
    return (key && this.index(indexName).get(key)) || [];
  }

  /** An index is built when first needed, and a clean sheet needs few. */
  index(name) {
    this.indexes[name] ??= this.buildIndex(INDEXES[name]);
    return this.indexes[name];
  }

  buildIndex({ texts, keyFor }) {
    const index = new Map();
    texts.forEach(textOf =>
      this.records.forEach(record => {
        const text = textOf(record);
        const key = text && keyFor(text);
        const listed = key && index.get(key);
        if (key && !listed) {
          index.set(key, [record]);
        } else if (key && !listed.includes(record)) {
          listed.push(record);
        }
      }),
    );
    return index;
  }
}
