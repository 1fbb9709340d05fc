// A cell, as the rest of the reader sees it:
//   text      what it says, on one line, never empty
//   number    its value, if the workbook holds it as a number
//   day       '2027-01-08', if that number is formatted as a date
//   span      how many columns it is merged across
//   isMerged  true for the copy that stands in the lower rows of a merged cell

const PLAIN = /^[ -~가-힣]*$/;
const PLAIN_LOWER_CASE = /^[ -@[-~가-힣]*$/;
const INVISIBLE = /[\0\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;

/** Typed or pasted text without what cannot be seen in it. */
export function tidy(text) {
  const visible = PLAIN.test(text)
    ? text
    : text.replace(INVISIBLE, '').normalize('NFC');
  return visible.replace(/\s+/g, ' ').trim();
}

/** Lower case, with ２４, ㈜, ㎏ and every kind of dash as a keyboard types them. */
export function plain(text) {
  if (PLAIN_LOWER_CASE.test(text)) {
    return text;
  }
  const typed = PLAIN.test(text)
    ? text
    : text.normalize('NFKC').replace(DASHES, '-');
  return typed.toLowerCase();
}

/** Text as codes and names are compared: case, width and spaces make no difference. */
export function keyOf(text) {
  const key = plain(text);
  return key.includes(' ') ? key.replace(/ /g, '') : key;
}

/** Only the letters and digits: '* 수 량 :' is '수량'. */
export const wordOf = text => plain(text).replace(/[^a-z0-9가-힣]/g, '');

/** #N/A, #REF! and the like, which a CSV holds as text. */
export const isErrorCell = ({ text }) =>
  text[0] === '#' && /^#(n\/a|[a-z/0]+[!?]|#+)$/i.test(text);

/** 0 is 'A' and 26 is 'AA'. */
export function columnName(column) {
  const letter = String.fromCharCode(65 + (column % 26));
  return column < 26
    ? letter
    : columnName(Math.floor(column / 26) - 1) + letter;
}
