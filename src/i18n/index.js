import { formatNumber, formatQty } from '@dalguji/core/amounts.js';
import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en/index.js';
import { formatDay, formatWon } from './format.js';
import { ko } from './ko/index.js';
import { PluralRules } from './pluralRules.js';

// i18next needs it, and Hermes has none.
Intl.PluralRules ??= PluralRules;

i18n.use(initReactI18next).init({
  resources: { ko: { translation: ko }, en: { translation: en } },
  lng: 'ko',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

// What a string may ask of a value, as in "{{amount, won}}".
const formats = {
  won: formatWon,
  qty: formatQty,
  day: formatDay,
  number: formatNumber,
};

for (const [name, format] of Object.entries(formats)) {
  i18n.services.formatter.add(name, value => format(value));
}

export { i18n };
