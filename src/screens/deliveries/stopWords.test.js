import { streetOf } from './stopWords.js';

test.each([
  '가람시 중구 시장로 12, 1층',
  '서울 중구 시장로 12, 1층',
  '경기 수원시 장안구 시장로 12, 1층',
  '(04500) 서울특별시 중구 시장로 12, 1층',
])('a stop at %s is listed by its street', address => {
  expect(streetOf(address)).toBe('시장로 12, 1층');
});
