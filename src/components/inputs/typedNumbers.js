// Each kind of number that can be typed: `tidy` is what may stand in its box,
// `read` the value of that text (null if blank), and `write` the text of a value.
import { formatNumber, fromQty, toQty } from '@dalguji/core/amounts.js';

// Few enough digits to stay exact; the field's own rule says what is too large.
const MAX_DIGITS = 15;
const MAX_QTY_DIGITS = 9;

const digitsOf = text => text.replace(/\D/g, '');

// A minus is kept so that the field's rule can refuse it: -5,000 must not pass as 5,000.
const signOf = text => (/^\D*[-−]/.test(text) ? '-' : '');

const numberIn = text =>
  /\d/.test(text) ? Number(text.replaceAll(',', '')) || 0 : null;

export const WHOLE_NUMBER = {
  tidy: text =>
    signOf(text) +
    formatNumber(digitsOf(text.split('.')[0]).slice(0, MAX_DIGITS)),
  read: numberIn,
  write: formatNumber,
};

export const QUANTITY = {
  tidy(text) {
    const [whole, fraction] = text.split('.').map(digitsOf);
    const units = signOf(text) + whole.slice(0, MAX_QTY_DIGITS);
    return fraction === undefined ? units : `${units}.${fraction.slice(0, 3)}`;
  },
  read: text => (numberIn(text) === null ? null : toQty(numberIn(text))),
  write: qty => String(fromQty(qty)),
};
