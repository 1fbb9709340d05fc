import { utils } from 'xlsx';
import { aLine, anInvoice, manyLines } from '../../test/papers.js';
import { hometaxFiles } from './hometaxFiles.js';

const FIRST_DATA_ROW = 6;

/** The filled cells of the invoice's row, by column letter. */
function cellsOf(fields) {
  const [file] = hometaxFiles([anInvoice(fields)]);
  const cells = file
    .sheet()
    .rows[FIRST_DATA_ROW].map((text, column) => [
      utils.encode_col(column),
      text,
    ]);
  return Object.fromEntries(cells.filter(([, text]) => text !== ''));
}

const PARTIES = {
  B: '20270108',
  C: '1168200276',
  E: '한빛식자재',
  F: '한대표',
  G: '가람시 중구 시장로 12',
  K: '9998100015',
  M: '달빛분식',
  N: '문달빛',
};

test('a 세금계산서 fills the columns that Hometax reads, all as text', () => {
  expect(cellsOf({ lines: [aLine({ qty: 3, unitPrice: 1000 })] })).toEqual({
    A: '01',
    ...PARTIES,
    T: '3000',
    U: '300',
    W: '08',
    X: '쌀 20kg',
    Z: '3',
    AA: '1000',
    AB: '3000',
    AC: '300',
    BG: '02',
  });
});

test('a 계산서 has no VAT columns', () => {
  expect(cellsOf({ lines: [aLine({ qty: 1.5, taxType: 'exempt' })] })).toEqual({
    A: '05',
    ...PARTIES,
    T: '1500',
    V: '08',
    W: '쌀 20kg',
    Y: '1.5',
    Z: '1000',
    AA: '1500',
    BB: '02',
  });
});

test('a quantity with a third decimal, which Hometax cannot hold, is left out', () => {
  const quantityOf = qty => cellsOf({ lines: [aLine({ qty })] }).Z;

  expect([quantityOf(12.34), quantityOf(12.345)]).toEqual(['12.34', undefined]);
});

test('a paid invoice is 영수', () => {
  expect(cellsOf({ paid: true }).BG).toBe('01');
});

test('more than four items become one that counts the others', () => {
  expect(cellsOf({ lines: manyLines(6) })).toMatchObject({
    X: '냉동만두 1호 외 5건',
    T: '1692000',
    AB: '1692000',
  });
});

test("a name is cut to Hometax's limit, with Hangul counting two bytes", () => {
  expect(cellsOf({ client: { name: `A${'가'.repeat(50)}` } }).M).toBe(
    `A${'가'.repeat(34)}`,
  );
});

test('an e-mail address that is too long is left out rather than cut', () => {
  expect(
    cellsOf({ client: { email: `${'a'.repeat(40)}@example.com` } }).R,
  ).toBeUndefined();
});

test('a mixed invoice is in both kinds of file', () => {
  const mixed = anInvoice({ lines: [aLine(), aLine({ taxType: 'exempt' })] });

  expect(hometaxFiles([mixed]).map(file => file.taxType)).toEqual([
    'taxable',
    'exempt',
  ]);
});

test('a file holds at most a hundred invoices', () => {
  expect(
    hometaxFiles(Array(230).fill(anInvoice())).map(
      file => file.invoiceIds.length,
    ),
  ).toEqual([100, 100, 30]);
});
