import {
  aLine,
  aPaper,
  manyLines,
  wordsOnPages,
} from '../../../test/papers.js';
import { receiptPages, statementPages } from './documentPages.js';
import { amountInWords } from './formParts.js';
import { a4Document } from './page.js';

const longReceipt = () =>
  wordsOnPages(receiptPages(aPaper({ lines: manyLines(100) })));

test('both copies of a short statement share one sheet', () => {
  expect(wordsOnPages(statementPages(aPaper()))).toEqual([
    expect.stringMatching(/공급받는자 보관용.*공급자 보관용/),
  ]);
});

test('each of a hundred lines is printed once, in order', () => {
  expect(
    longReceipt()
      .join()
      .match(/냉동만두 \d+호/g),
  ).toEqual(manyLines(100).map(item => item.name));
});

test('every page repeats the number, the parties and the headings', () => {
  expect(longReceipt()).toEqual(
    Array(4).fill(
      expect.stringMatching(
        /20270108-002.*한빛식자재.*달빛분식.*품목 규격 수량/,
      ),
    ),
  );
});

test('the balance stands on the last page only', () => {
  expect(longReceipt().map(page => page.includes('현잔액'))).toEqual([
    false,
    false,
    false,
    true,
  ]);
});

test('names that wrap take their room on the page', () => {
  const lines = Array(20).fill(
    aLine({ name: '국내산 무항생제 냉장 돼지고기 앞다리살' }),
  );

  expect(receiptPages(aPaper({ lines }))).toHaveLength(2);
});

test('on a purchase the client is the supplier', () => {
  const [page] = wordsOnPages(statementPages(aPaper({ kind: 'purchase' })));

  expect(page).toMatch(/매입전표.*상호 달빛분식.*상호 한빛식자재/);
});

test('markup in a name stays text', () => {
  const paper = aPaper({ lines: [aLine({ name: '<img src=x>' })] });

  expect(a4Document('', statementPages(paper))).toContain('&lt;img src=x&gt;');
});

test.each([
  [184_600, '일금 일십팔만사천육백원정'],
  [10_000, '일금 일만원정'],
  [100_001_110, '일금 일억일천일백일십원정'],
  [-3300, '일금 마이너스 삼천삼백원정'],
  [0, '일금 영원정'],
])('%d won is written %s', (won, words) => {
  expect(amountInWords(won)).toBe(words);
});
