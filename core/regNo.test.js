import { formatRegNo, isRegNo } from './regNo.js';

test('a registration number with the right check digit passes', () => {
  expect(isRegNo('1168200276')).toBe(true);
});

test.each(['1234567890', '0000000000', '116820027'])(
  '%s is refused',
  digits => {
    expect(isRegNo(digits)).toBe(false);
  },
);

test('a registration number is shown as 3, 2 and 5 digits', () => {
  expect(formatRegNo('1168200276')).toBe('116-82-00276');
});
