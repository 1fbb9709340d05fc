import { aLine, anInvoice, wordsOnPages } from '../../../test/papers.js';
import { taxInvoicePages } from './taxInvoicePages.js';

const pagesOf = fields => wordsOnPages(taxInvoicePages(anInvoice(fields)));

test('a mixed sale gets a 세금계산서 and a 계산서, each with its own total', () => {
  const lines = [
    aLine({ unitPrice: 3000 }),
    aLine({ unitPrice: 9030, taxType: 'exempt' }),
  ];

  expect(pagesOf({ lines })).toEqual([
    expect.stringMatching(/^세금계산서 .* 3,300 /),
    expect.stringMatching(/^계산서 .* 9,030 /),
  ]);
});

test('an amendment says why it was issued and what it amends', () => {
  const [page] = pagesOf({
    amendReason: 'return',
    amended: { date: '2027-01-02' },
  });

  expect(page).toMatch(
    /^수정세금계산서 .*수정 사유: 환입, 당초 작성일자 2027-01-02/,
  );
});

test('a cancelled invoice is marked', () => {
  expect(pagesOf({ state: 'cancelled' })[0]).toContain('[취소됨]');
});
