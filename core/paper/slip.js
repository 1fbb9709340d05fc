// A slip is a list of blocks, which the screen draws and the printer prints:
//   {type: 'line', text, figures, widths, centered, style}
//   {type: 'rule'}
//   {type: 'signature', path}
// A line's style is 'plain', 'bold', 'tall' (a total) or 'large' (a heading).
import { widthOf } from './columns.js';

// eslint-disable-next-line no-control-regex
const CONTROLS = /[\u0000-\u001f\u007f-\u00a0\u2028\u2029]+/g;

// Pasted text carries these, and one would turn its whole line into a picture.
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;

/** Text that cannot command a printer, with the won sign that printers hold. */
const clean = text =>
  text
    .normalize('NFC')
    .replace(CONTROLS, ' ')
    .replace(INVISIBLE, '')
    .replace(/₩/g, '￦')
    .trimEnd();

const block = (text, fields) => ({
  type: 'line',
  text: clean(text),
  figures: [],
  widths: [],
  centered: false,
  ...fields,
});

export const line = (text, style = 'plain') => block(text, { style });

export const centered = (text, style = 'plain') =>
  block(text, { style, centered: true });

/** Rows of a text and its figures, which line up on the right. */
export function table(rows, style = 'plain') {
  const figureRows = rows.map(row => row.slice(1).map(clean));
  const widths = figureRows[0]?.map((_, column) =>
    Math.max(...figureRows.map(figures => widthOf(figures[column]))),
  );
  return rows.map(([text], index) =>
    block(text, { style, widths, figures: figureRows[index] }),
  );
}

export const pair = (label, figure, style) =>
  table([[label, figure]], style)[0];

/** What a user typed, line by line. */
export const centeredLines = text =>
  text ? text.split(/\r?\n/).map(row => centered(row)) : [];

const RULE = { type: 'rule' };

export const signature = path => ({ type: 'signature', path });

/** Sections with a rule between them. Missing blocks and empty sections drop out. */
export const slipOf = (...sections) =>
  sections
    .map(section => section.filter(Boolean))
    .filter(section => section.length > 0)
    .flatMap((section, index) => (index === 0 ? section : [RULE, ...section]));
