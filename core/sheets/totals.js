import { plain } from './cells.js';
import { isUnit } from './units.js';

const HINT = /[계총計]|요약|전체|total|sum/i;
const WORDS = [
  /^(.*[합소총누]계(금액|수량)?|[일월]?계|[合小總]?計)$/,
  /^(총(합|액|\d+건|(주문|발주)?(수량|금액))|전체)$/,
  /^((sub|grand)?totals?(qty|quantity|amount)?|sum)$/,
];
const SUFFIX = / (계|요약|(sub)?total)$/;

/** Whether a cell labels a total: '합 계', '[소나무식당 계]', 'Total (6)'. */
export function saysTotal({ text }) {
  if (!HINT.test(text)) {
    return false;
  }
  const label = plain(text)
    .replace(/(.)\([^()]*\)$|:.*/, '$1')
    .replace(/[^a-z0-9가-힣一-鿿 ]/g, '')
    .trim();
  const word = label.replace(/ /g, '');
  return WORDS.some(total => total.test(word)) || SUFFIX.test(label);
}

const figureIn = cell => Number(cell.text.replace(/,/g, ''));

function addTo(sums, { cells }) {
  for (const field of Object.keys(cells)) {
    sums[field] = (sums[field] ?? 0) + (figureIn(cells[field]) || 0);
  }
}

const shows = ({ cells }, sums) =>
  Object.entries(cells).every(
    ([field, cell]) =>
      isUnit(cell.text) || Math.abs(figureIn(cell) - sums[field]) < 1e-6,
  );

/**
 * A table's entries with the totals marked that have no 합계: rows of nothing
 * but sums, either of their own block or of all the lines above.
 */
export function withBareTotals(entries, { subject }) {
  const isBare = ({ type, cells }) =>
    type === 'line' && subject.every(field => !cells[field]);
  if (!entries.some(isBare)) {
    return entries;
  }
  const sheetSums = {};
  let blockSums = {};
  return entries.map(entry => {
    const isTotal =
      isBare(entry) && (shows(entry, blockSums) || shows(entry, sheetSums));
    if (entry.type === 'line' && !isTotal) {
      addTo(sheetSums, entry);
      addTo(blockSums, entry);
    } else {
      blockSums = {};
    }
    return isTotal ? { ...entry, type: 'total' } : entry;
  });
}
