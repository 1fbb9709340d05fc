import { nameWithSize } from './nameWithSize.js';

test.each([
  ['식용유', '18L', '식용유 18L'],
  ['식용유 18L', '18L', '식용유 18L'],
  ['계란 30구', '특란', '계란 30구 특란'],
  ['대파', '대', '대파 대'],
  ['냅킨', null, '냅킨'],
])('%s with the 규격 %s is called %s', (name, spec, expected) => {
  expect(nameWithSize({ name, spec })).toBe(expected);
});
