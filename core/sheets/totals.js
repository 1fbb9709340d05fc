import { plain } from './cells.js';

const HINT = /[계총]|요약|total|sum/i;
const WORD =
  /^(.*[합소총누]계(금액|수량)?|[일월]?계|총(합|수량|금액|액|\d+건)|(sub|grand)?totals?|sum)$/;
const SUFFIX = / (계|요약|(sub)?total)$/;

/** Whether a cell labels a total: '합 계', '[소나무식당 계]', 'Total (6)'. */
export function saysTotal({ text }) {
  if (!HINT.test(text)) {
    return false;
  }
  const label = plain(text)
    .replace(/(.)\([^()]*\)$|:.*/, '$1')
    .replace(/[^a-z0-9가-힣 ]/g, '')
    .trim();
  return WORD.test(label.replace(/ /g, '')) || SUFFIX.test(label);
}
