import { ONE } from '@dalguji/core/amounts.js';

// Few enough digits to stay exact; the field's own rule says what is too large.
const MAX_DIGITS = 15;
const MAX_QTY_DIGITS = 9;

const digitsOf = text => text.replace(/\D/g, '');

/** The whole number in typed or pasted text such as '₩1,200.00', or null. */
export function readWholeNumber(text) {
  const digits = digitsOf(text.split('.')[0]).slice(0, MAX_DIGITS);
  return digits === '' ? null : Number(digits);
}

/** What may stand in a quantity's box: digits, one point and three decimals. */
export function tidyQtyText(text) {
  const [whole, fraction] = text.split('.').map(digitsOf);
  const units = whole.slice(0, MAX_QTY_DIGITS);
  return fraction === undefined ? units : `${units}.${fraction.slice(0, 3)}`;
}

/** The thousandths in typed text such as '1.5', or null. */
export function readQty(text) {
  const [whole, fraction = ''] = tidyQtyText(text).split('.');
  return whole + fraction === ''
    ? null
    : Number(whole) * ONE + Number(fraction.padEnd(3, '0'));
}
