import { neighbourhoodsOf } from './neighbourhoodsOf.js';

const ofNumber115 = (tags, type = 'way') =>
  neighbourhoodsOf({ type, tags: { 'addr:housenumber': '115', ...tags } });

test('a number is a lot where a neighbourhood stands in place of the road', () => {
  expect(ofNumber115({ 'addr:street': '종로구 신문로 1가' })).toEqual([
    { neighbourhood: '신문로1가', lot: '115' },
  ]);
});

test("a building's number on a road is not a lot of its neighbourhood", () => {
  expect(
    ofNumber115({ 'addr:street': '새문안로', 'addr:subdistrict': '신문로1가' }),
  ).toEqual([{ neighbourhood: '신문로1가' }]);
});

test("a shop's point is not believed", () => {
  expect(ofNumber115({ 'addr:place': '신문로1가' }, 'node')).toEqual([]);
});

test('a district is not a neighbourhood', () => {
  const tags = { boundary: 'administrative', name: '종로구' };

  expect(neighbourhoodsOf({ type: 'relation', tags })).toEqual([]);
});
