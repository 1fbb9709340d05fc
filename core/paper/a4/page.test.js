import { linesIn } from './page.js';

test('a name in capitals is given more room than one in small letters', () => {
  const name = 'Premium organic tomato paste 3kg';

  expect([linesIn(name, 32), linesIn(name.toUpperCase(), 32)]).toEqual([1, 2]);
});
