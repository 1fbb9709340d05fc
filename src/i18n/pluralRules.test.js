import { PluralRules } from './pluralRules.js';

const COUNTS = [-1, 0, 1, 1.5, 2, 1000, 1001];

const formsBy = rules => COUNTS.map(count => rules.select(count));

test.each(['ko', 'en'])("a phone counts in '%s' as Node does", language => {
  expect(formsBy(new PluralRules(language))).toEqual(
    formsBy(new Intl.PluralRules(language)),
  );
});
