// Each PDF that the app makes, as {name, html}. Imported on first use.
import {
  paymentPages,
  receiptPages,
  statementPages,
} from '@dalguji/core/paper/a4/documentPages.js';
import { a4Document } from '@dalguji/core/paper/a4/page.js';
import { slipPages } from '@dalguji/core/paper/a4/slipPages.js';
import { taxInvoicePages } from '@dalguji/core/paper/a4/taxInvoicePages.js';
import { Problem } from '@dalguji/core/Problem.js';
import { partsOf } from '@dalguji/core/tax/invoiceLines.js';
import { formTitle } from '@dalguji/core/tax/wording.js';

function pdfOf(nameParts, pages) {
  const name = nameParts.filter(Boolean).join('_');
  return { name, html: a4Document(name, pages) };
}

const nameOf = (title, paper) => [
  title,
  paper.client.name,
  paper.number || paper.date,
];

const slipPdf = ({ content, slip }) =>
  pdfOf(
    [slip[0].text, content.driver?.displayName, content.list.date],
    slipPages(slip),
  );

function listStatements({ content: papers }) {
  if (papers.length === 0) {
    throw new Problem('printing.noStatements');
  }
  return pdfOf(
    ['거래명세서', papers[0].date, `${papers.length}건`],
    papers.flatMap(statementPages),
  );
}

export const PDFS = {
  document: ({ content }) =>
    pdfOf(nameOf(content.formTitle, content), statementPages(content)),
  receipt: ({ content }) =>
    pdfOf(nameOf(content.title, content), receiptPages(content)),
  payment: ({ content }) =>
    pdfOf(nameOf(content.title, content), paymentPages(content)),
  loadingSheet: slipPdf,
  roundSummary: slipPdf,
  listStatements,
};

export function taxInvoicePdf(invoice) {
  const [firstPart] = partsOf(invoice);
  const { parties, number, date } = invoice;
  return pdfOf(
    [formTitle(invoice, firstPart), parties.client.name, number ?? date],
    taxInvoicePages(invoice),
  );
}
