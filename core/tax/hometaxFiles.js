import { hometaxColumns } from './hometaxColumns.js';
import { partsOf } from './invoiceLines.js';
import { FORM_NAMES } from './wording.js';

const SHEET_NAME = '엑셀업로드양식';
const INVOICES_IN_FILE = 100;

// Hometax reads the headings from row 6, whatever stands above them.
const topRows = formName => [
  [`전자${formName} 일괄발급 엑셀 업로드 양식`],
  [
    `7행부터 한 줄이 한 건이며, 파일 하나에 ${INVOICES_IN_FILE}건까지 담깁니다.`,
  ],
  ['홈택스에서 발급을 마쳐야 효력이 생깁니다.'],
  ['행과 열의 순서를 바꾸지 마세요.'],
  [],
];

/** The law does without the buyer's representative, but Hometax does not. */
export const isReadyForHometax = invoice =>
  Boolean(invoice.parties.client.representative);

function sheetOf(formName, entries) {
  const columns = entries.map(({ invoice, part }) =>
    hometaxColumns(invoice, part),
  );
  const headings = columns[0].map(([heading]) => heading);
  const rows = columns.map(row => row.map(([, text]) => text));
  return { name: SHEET_NAME, rows: [...topRows(formName), headings, ...rows] };
}

const fileSentOf = (invoice, part) => invoice.sentIn?.[part.taxType];

/** A mixed invoice has been sent only when both of its files have. */
export const wasSent = invoice =>
  partsOf(invoice).every(part => fileSentOf(invoice, part));

// What was sent together stays together, and nothing joins it. Uploading a newer
// file then issues nothing twice.
function batchesOf(entries) {
  const batches = [];
  const filling = new Map();
  for (const entry of entries) {
    const file = fileSentOf(entry.invoice, entry.part);
    if (!filling.has(file) || filling.get(file).length === INVOICES_IN_FILE) {
      filling.set(file, []);
      batches.push(filling.get(file));
    }
    filling.get(file).push(entry);
  }
  return batches;
}

/**
 * The upload files for these invoices, each {name, taxType, invoiceIds, sent, sheet()}.
 * Taxable and exempt goods go in separate files, so a mixed invoice is in two.
 */
export function hometaxFiles(invoices) {
  const entries = invoices.flatMap(invoice =>
    partsOf(invoice).map(part => ({ invoice, part })),
  );
  return Object.entries(FORM_NAMES).flatMap(([taxType, formName]) => {
    const ofType = entries.filter(({ part }) => part.taxType === taxType);
    return batchesOf(ofType).map((batch, index) => {
      const [{ invoice, part }] = batch;
      return {
        name: `${formName}_${invoice.date}_${index + 1}.xlsx`,
        taxType,
        invoiceIds: batch.map(entry => entry.invoice.id),
        sent: Boolean(fileSentOf(invoice, part)),
        sheet: () => sheetOf(formName, batch),
      };
    });
  });
}
