import { ORDER_HEADER, previewOf } from '../../test/sheets.js';

const DAY = '2027-01-08';
const RICE = ['솔밭식당', 'RICE-20', 2, DAY];

/** The Excel numbers of the rows that are taken for lines, good or bad. */
const lineNumbersOf = (...rows) =>
  previewOf([ORDER_HEADER, ...rows]).files[0].rows.map(row => row.number);

test.each([
  [['담당자', '김철수', '연락처', '010-0000-0001']],
  [['부가세', null, 10_000]],
  [['Prepared by', 'Kim']],
  [[null, '위와 같이 발주합니다.']],
  [['총 주문수량', null, 9]],
  [['Total Qty', null, 9]],
  [['合計', null, 9]],
])('%j under the table is not a line', footer => {
  expect(lineNumbersOf(RICE, footer)).toEqual([2]);
});

test('a sentence that orders something more is not passed over', () => {
  expect(lineNumbersOf(RICE, [null, '대파 2단 추가해 주세요'])).toEqual([2, 3]);
});

test('subtotals and a total need no label if they add up', () => {
  const sum = qty => [null, null, qty];

  expect(lineNumbersOf(RICE, RICE, sum(4), RICE, sum(2), sum(6))).toEqual([
    2, 3, 5,
  ]);
});

test('a lone quantity that adds nothing up is a line', () => {
  expect(lineNumbersOf(RICE, RICE, [null, null, 5])).toEqual([2, 3, 4]);
});

test('the order of a new client whose name sounds like a total is not lost', () => {
  expect(lineNumbersOf(RICE, ['월계', 'PORK', 1, DAY])).toEqual([2, 3]);
});

test('a client list keeps a client whose name sounds like a total', () => {
  const sheet = [
    ['거래처명', '전화번호'],
    ['월계', '02-555-0100'],
    ['합계', '1곳'],
  ];

  const { ready } = previewOf(sheet, { kind: 'clients' });

  expect(ready.map(row => row.number)).toEqual([2]);
});
