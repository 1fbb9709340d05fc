import { linesIn } from './page.js';

test('a name in capitals is given more room than one in small letters', () => {
  const name = 'Premium organic tomato 2.5kg';

  expect([linesIn(name, 32), linesIn(name.toUpperCase(), 32)]).toEqual([1, 2]);
});
