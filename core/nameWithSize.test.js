import { nameWithSize } from './nameWithSize.js';

test.each([
  ['식용유', '18L', '식용유 18L'],
  ['식용유 18L', '18L', '식용유 18L'],
  ['양파 15kg', '국내산', '양파 15kg'],
  ['냅킨', null, '냅킨'],
])('%s with the 규격 %s is called %s', (name, spec, expected) => {
  expect(nameWithSize({ name, spec })).toBe(expected);
});
