import { Problem } from '../Problem.js';
import { wordOf } from './cells.js';

// Words of one family count the same thing: a bag of rice is a 포, a 개 or an
// EA to whoever orders it. A box or a tray holds an unknown number of those.
const FAMILIES = [
  '개 ea each pc pcs piece pieces unit units 낱개 포 포대 봉 봉지 통 병 캔 팩 망 ' +
    '자루 말 모 마리 장 롤 bag bags bottle bottles btl can cans pack packs pk pac ' +
    'roll rolls sack sacks',
  '박스 box boxes bx 상자 케이스 case cases cs ct ctn carton cartons 짝',
  '판 tray trays',
  '묶음 단 bundle bundles',
  '세트 set sets',
  '다스 타 dozen dz',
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

export const isUnit = text => UNITS.has(wordOf(text));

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
  if (own?.family !== written.family) {
    throw new Problem('imports.otherUnit', {
      written: writtenUnit,
      unit: product.unit,
    });
  }
  return (amount * written.size) / own.size;
}
