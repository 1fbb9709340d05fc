import { sumOf } from '../../amounts.js';
import { html } from '../html.js';
import {
  closing,
  closingOverflow,
  headingAndParties,
  itemsTable,
  linesOfItem,
  partiesOf,
} from './documentParts.js';
import {
  BUYER_COPY,
  partiesOverflow,
  SUPPLIER_COPY,
  TEAR_LINE,
  totalInWords,
} from './formParts.js';
import { pageNumber, paginate } from './page.js';

const LINES_ON_HALF_PAGE = 7;
const LINES_ON_PAGE = 30;

/** One copy of the form, as many sheets as its lines need. */
function sheetsOf(paper, { title, copy, lines }) {
  const room =
    lines - partiesOverflow(partiesOf(paper)) - closingOverflow(paper);
  const numbered = paper.lines.map((item, i) => ({
    ...item,
    lineNo: i + 1,
    height: linesOfItem(item),
  }));
  const pages = paginate(numbered, { room, linesOf: item => item.height });

  return pages.map((items, index) => {
    const isLast = index === pages.length - 1;
    const blanks = room - sumOf(items, 'height');
    const markup = html`<div class="${copy.ink}">
      ${headingAndParties(paper, { title, copy })}
      ${totalInWords('합계금액', paper.total)}
      ${itemsTable(paper, { items, blanks, isLast })}
      ${isLast && closing(paper, '인수자')} ${pageNumber(index, pages.length)}
    </div>`;
    return { markup, fits: blanks >= 0 };
  });
}

const fullPages = (paper, title, copy) =>
  sheetsOf(paper, { title, copy, lines: LINES_ON_PAGE }).map(
    sheet => sheet.markup,
  );

/**
 * The 거래명세서 of a sale or its return, in two copies that share a sheet when
 * they are short. A purchase needs only the business's own copy.
 */
export function statementPages(paper) {
  const title = paper.formTitle;
  if (!paper.isSelling) {
    return fullPages(paper, title, BUYER_COPY);
  }
  const copies = [BUYER_COPY, SUPPLIER_COPY];
  const [top, bottom] = copies.map(copy =>
    sheetsOf(paper, { title, copy, lines: LINES_ON_HALF_PAGE }),
  );
  return top.length === 1 && top[0].fits
    ? [[top[0].markup, TEAR_LINE, bottom[0].markup]]
    : copies.flatMap(copy => fullPages(paper, title, copy));
}

/** The client's receipt, for when it cannot be printed at the door. */
export const receiptPages = paper => fullPages(paper, paper.title, BUYER_COPY);

/** The 입금표 of a payment, in two copies on one sheet. */
export function paymentPages(paper) {
  const [top, bottom] = [BUYER_COPY, SUPPLIER_COPY].map(
    copy =>
      html`<div class="${copy.ink}">
        ${headingAndParties(paper, { title: paper.title, copy })}
        ${totalInWords(paper.totalLabel, paper.total)}
        ${closing(paper, '영수자')}
      </div>`,
  );
  return [[top, TEAR_LINE, bottom]];
}
