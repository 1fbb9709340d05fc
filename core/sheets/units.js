import { Problem } from '../Problem.js';
import { plain, wordOf } from './cells.js';

// Words of one family count the same thing: a bag of rice is a 포 or a 자루 to
// whoever orders it. It holds an unknown number of pieces, and a box an unknown
// number of bags. A plain 개 is whichever of a package or a piece the product is.
const EACH = '개 ea each pc pcs piece pieces unit units 낱개';
const PACKAGE =
  '포 포대 가마 봉 봉지 봉투 통 병 캔 팩 곽 갑 망 자루 말 모 롤 ' +
  'bag bags bottle bottles btl can cans pack packs pk pac roll rolls sack sacks';
const PIECE = '마리 장 매 포기 송이 알';

const FAMILIES = [
  EACH,
  PACKAGE,
  PIECE,
  '박스 box boxes bx 상자 케이스 case cases cs ct ctn carton cartons 짝',
  '판 tray trays',
  '묶음 단 bundle bundles',
  '세트 set sets',
  '다스 타 dozen dz',
  '파렛트 팔레트 pallet pallets plt',
  '손',
  '줄',
  '근',
  '관',
];

const MEASURES = [
  { family: 'weight', size: 1000, words: 'kg kgs 킬로 키로 킬로그램' },
  { family: 'weight', size: 1, words: 'g 그램' },
  { family: 'volume', size: 1000, words: 'l 리터' },
  { family: 'volume', size: 1, words: 'ml' },
];

const UNITS = new Map(
  [
    ...FAMILIES.map(words => ({ family: words, size: 1, words })),
    ...MEASURES,
  ].flatMap(({ words, ...unit }) => words.split(' ').map(word => [word, unit])),
);

const otherUnit = ({ unit }, written) =>
  new Problem('imports.otherUnit', { written, unit });

export const isUnit = text => UNITS.has(wordOf(text));

/** The unit that a unit column names, without its size: '박스(20입)', '20kg/포'. */
function unitIn(text) {
  if (!text || isUnit(text)) {
    return text;
  }
  return plain(text)
    .match(/([\d.]+ ?)?[a-z가-힣]+/g)
    ?.find(isUnit);
}

const isMeasure = (text = '') =>
  MEASURES.some(({ family }) => family === UNITS.get(wordOf(text))?.family);

/**
 * The unit in which a unit column counts a product. '20kg' is only the size of
 * a sack, but beside a product sold by weight it is another unit.
 */
export function unitFor(product, text) {
  if (!text || wordOf(text) === wordOf(product.unit ?? '')) {
    return text;
  }
  const [, size, measure] = /^([\d.]+) ?(\D+)$/.exec(plain(text)) ?? [];
  if (!isMeasure(measure) || !isMeasure(product.unit)) {
    return unitIn(text);
  }
  if (Number(size) !== 1) {
    throw otherUnit(product, text);
  }
  return measure;
}

/** The unit that a quantity's header names: '수량(kg)', 'BOX수량'. */
export const unitOfHeader = (text = '') =>
  /박스|box/i.exec(text)?.[0] ?? unitIn(/[([](.*)[)\]]/.exec(text)?.[1]);

const isOneOf = (each, single) =>
  each.family === EACH && [PACKAGE, PIECE].includes(single.family);

const countAlike = (a, b) =>
  a.family === b.family || isOneOf(a, b) || isOneOf(b, a);

/** An amount written in some unit, in the product's own: 500 g is 0.5 kg. */
export function inUnitOf(product, amount, writtenUnit) {
  if (!writtenUnit || wordOf(writtenUnit) === wordOf(product.unit ?? '')) {
    return amount;
  }
  const written = UNITS.get(wordOf(writtenUnit));
  if (!written) {
    throw new Problem('imports.notANumber');
  }
  const own = product.unit ? UNITS.get(wordOf(product.unit)) : written;
  if (!own || !countAlike(own, written)) {
    throw otherUnit(product, writtenUnit);
  }
  return (amount * written.size) / own.size;
}

export function assertOwnUnit(product, writtenUnit) {
  if (inUnitOf(product, 1, writtenUnit) !== 1) {
    throw otherUnit(product, writtenUnit);
  }
}
