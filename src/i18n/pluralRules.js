import getPluralRules from 'intl-pluralrules/factory';

// `select` is given the count as text, without its sign.
const LANGUAGES = {
  ko: { categories: ['other'], select: () => 'other' },
  en: {
    categories: ['one', 'other'],
    select: count => (count === '1' ? 'one' : 'other'),
  },
};

/** Intl.PluralRules for the app's two languages, where the polyfill has them all. */
export const PluralRules = getPluralRules(
  Intl.NumberFormat,
  language => LANGUAGES[language]?.select,
  language => LANGUAGES[language].categories,
  () => () => 'other', // a range, such as 1–3
);
