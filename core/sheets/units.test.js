import { inUnitOf, unitFor } from './units.js';

test('500 g of what is sold by the kilogram is 0.5', () => {
  expect(inUnitOf({ unit: 'kg' }, 500, 'g')).toBe(0.5);
});

test('a sack ordered as 개 is a sack', () => {
  expect(inUnitOf({ unit: '포' }, 2, '개')).toBe(2);
});

test.each([
  ['박스', '개'],
  ['개', '판'],
  ['kg', '포'],
  ['마리', '팩'],
])('an order in %s cannot be counted in %s', (written, unit) => {
  expect(() => inUnitOf({ unit }, 2, written)).toThrow('imports.otherUnit');
});

test('a word that is no unit, such as the 천 of 2천, is not dropped', () => {
  expect(() => inUnitOf({ unit: '개' }, 2, '천')).toThrow('imports.notANumber');
});

test('20kg in the unit column is only the size of a sack', () => {
  expect(unitFor({ unit: '포' }, '20kg')).toBeUndefined();
});

test('100g in the unit column is not a kilogram', () => {
  expect(() => unitFor({ unit: 'kg' }, '100g')).toThrow('imports.otherUnit');
});
