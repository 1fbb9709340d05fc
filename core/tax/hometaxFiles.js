import { Problem } from '../Problem.js';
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

// The law does without the buyer's representative, but Hometax does not.
function assertComplete({ parties: { client } }) {
  if (!client.representative) {
    throw new Problem('taxInvoices.noRepresentative', { name: client.name });
  }
}

function filesOf(taxType, invoices) {
  const formName = FORM_NAMES[taxType];
  const entries = invoices.flatMap(invoice =>
    partsOf(invoice)
      .filter(part => part.taxType === taxType)
      .map(part => ({ invoice, columns: hometaxColumns(invoice, part) })),
  );
  const files = [];
  for (let at = 0; at < entries.length; at += INVOICES_IN_FILE) {
    const batch = entries.slice(at, at + INVOICES_IN_FILE);
    const headings = batch[0].columns.map(([heading]) => heading);
    const rows = batch.map(({ columns }) => columns.map(([, text]) => text));
    files.push({
      name: `홈택스_${formName}_${batch[0].invoice.date}_${files.length + 1}.xlsx`,
      taxType,
      count: batch.length,
      sheet: {
        name: SHEET_NAME,
        rows: [...topRows(formName), headings, ...rows],
      },
    });
  }
  return files;
}

/**
 * The upload files for these invoices, each {name, taxType, count, sheet}.
 * Taxable and exempt goods go in separate files, so a mixed invoice is in two.
 */
export function hometaxFiles(invoices) {
  invoices.forEach(assertComplete);
  return Object.keys(FORM_NAMES).flatMap(taxType => filesOf(taxType, invoices));
}
