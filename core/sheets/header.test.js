import { linesOf, ORDER_HEADER, previewOf } from '../../test/sheets.js';

const DAY = '2027-01-08';
const RICE = ['솔밭식당', 'RICE-20', 2, DAY];
const RICE_LINE = 'A1 2027-01-08 RICE-20 2';

const fileOf = (rows, options) => previewOf(rows, options).files[0];

test.each([
  [['거 래 처', '품목 코드', '수  량', '납기일자']],
  [['*납품처명', '품번', '발주수량(EA)', '입고예정일시']],
  [['Client name or code', '품목코드/바코드', '수량 (필수)', '납품 희망 일자']],
  [['①사업장명', '②단품코드', '3. 수주수량', '4. 도착 희망일']],
  [['Cust. Code', 'Part No.', 'Order Qty', 'Deliv. Date']],
  [['Customer', 'SKU', "Q'ty", 'Delivery Date']],
  [['상호 Customer', '품목코드\nItem code', '수량 / Qty', '일자(납품)']],
])('%j is a header', header => {
  expect(linesOf([['발 주 서'], [], ['담당: 구매팀'], header, RICE])).toEqual([
    RICE_LINE,
  ]);
});

test('the order date and the minimum quantity are not what they look like', () => {
  const rows = [
    ['주문일자', '최소주문수량', ...ORDER_HEADER],
    ['2027-01-06', 1, ...RICE],
  ];

  expect(linesOf(rows)).toEqual([RICE_LINE]);
});

test('a header of two rows is read together', () => {
  const rows = [
    ['거래처', '품목', '발주', null, '납품'],
    [null, '코드', '일자', '수량', '일자'],
    ['솔밭식당', 'RICE-20', '2027-01-06', 2, DAY],
  ];

  expect(linesOf(rows, { merges: ['A1:A2', 'C1:D1'] })).toEqual([RICE_LINE]);
});

test('a form’s label right above the table is no part of its header', () => {
  const rows = [
    ['납품일자', DAY],
    ['No', '거래처', '품목코드', '수량'],
    [1, '솔밭식당', 'RICE-20', 2],
  ];

  expect(linesOf(rows)).toEqual([RICE_LINE]);
});

test('two columns that could each be the quantity are asked about', () => {
  const rows = [
    ['거래처', '품목코드', '발주수량', '납품일', '납품수량'],
    [...RICE, 1],
  ];

  expect(fileOf(rows).state).toBe('needsColumns');
});

test('a quantity column left empty for us to fill in is no rival', () => {
  const header = ['거래처', '품목코드', '발주수량', '납품일', '납품수량'];

  expect(linesOf([header, RICE])).toEqual([RICE_LINE]);
});

test('a second table pasted below is read by its own header', () => {
  const reversed = [ORDER_HEADER, RICE].map(row => [...row].reverse());

  expect(linesOf([ORDER_HEADER, RICE, ...reversed])).toEqual([
    RICE_LINE,
    RICE_LINE,
  ]);
});

test('columns that were pointed out once are known under a longer title', () => {
  const columns = { client: 0, productCode: 1, qty: 2, date: 3 };
  const layouts = [{ header: '어디|무엇|얼마|언제', columns }];
  const rows = [['1월분'], ['어디', '무엇', '얼마', '언제'], RICE];

  expect(linesOf(rows, { catalog: { layouts } })).toEqual([RICE_LINE]);
});

test('a sheet with no header does not lose its first row to one', () => {
  expect(fileOf([RICE, RICE]).layout.headerRow).toBe(0);
});

test('a bare 코드 in front of the client’s name is the client’s code', () => {
  const rows = [
    ['코드', '거래처명', '코드', '수량', '납품일'],
    ['A1', ...RICE],
  ];

  expect(linesOf(rows)).toEqual([RICE_LINE]);
});

test('the count in a box is not the quantity', () => {
  expect(
    linesOf([
      ['수량/BOX', ...ORDER_HEADER],
      [12, ...RICE],
    ]),
  ).toEqual([RICE_LINE]);
});

test.each([DAY, 20270108, 46395])(
  'a bare 일자 beside an unknown column that holds %s is asked about',
  day => {
    const rows = [
      ['일자', '거래처', '품목코드', '수량', '받는날'],
      ['2027-01-06', '솔밭식당', 'RICE-20', 2, day],
    ];

    expect(fileOf(rows).state).toBe('needsColumns');
  },
);

describe('수량 merged over two columns', () => {
  const merges = ['C1:D1'];
  const over = (first, second) => [
    ['거래처', '품목코드', '수량', null, '납품일'],
    [null, null, first, second],
    ['솔밭식당', 'RICE-20', 9, 2, DAY],
  ];

  test('is the one that says 발주', () => {
    expect(linesOf(over('재고', '발주'), { merges })).toEqual([RICE_LINE]);
  });

  test('is asked about when they are boxes and singles', () => {
    expect(fileOf(over('박스', '낱개'), { merges }).state).toBe('needsColumns');
  });
});
