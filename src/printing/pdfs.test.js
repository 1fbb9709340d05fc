import { aLine, anInvoice } from '../../test/papers.js';
import { PDFS, taxInvoicePdf } from './pdfs.js';

test('an invoice for exempt goods alone is named a 계산서', () => {
  const invoice = anInvoice({ lines: [aLine({ taxType: 'exempt' })] });

  expect(taxInvoicePdf(invoice).name).toBe('계산서_달빛분식_2027-01-08');
});

test('a list with nothing delivered yet has no statements to share', () => {
  expect(() => PDFS.listStatements({ content: [] })).toThrow(
    'printing.noStatements',
  );
});
