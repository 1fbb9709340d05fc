import {
  aTextFile,
  linesOf,
  ORDER_HEADER,
  previewOf,
  previewOfAll,
  problemsOf,
} from '../../test/sheets.js';

const DAY = '2027-01-08';
const RICE = ['솔밭식당', 'RICE-20', 2, DAY];
const RICE_LINE = 'A1 2027-01-08 RICE-20 2';

const fileOf = (rows, options) => previewOf(rows, options).files[0];

describe('a sheet with no client or date column', () => {
  const rows = [
    ['발주일자', '품명', '수량'],
    ['2027-01-06', '쌀 20kg', 2],
  ];

  test('asks for both, and does not take the order date', () => {
    expect(fileOf(rows).questions).toEqual([
      { field: 'client', value: null },
      { field: 'date', value: null },
    ]);
  });

  test('is read with the answers', () => {
    expect(linesOf(rows, { fixes: { client: 'A1', date: DAY } })).toEqual([
      RICE_LINE,
    ]);
  });

  test('forgets an answer once there is a column for it', () => {
    expect(linesOf([ORDER_HEADER, RICE], { fixes: { client: 'A2' } })).toEqual([
      RICE_LINE,
    ]);
  });

  test('shows its columns first if one has a name we do not know', () => {
    expect(fileOf([['받는곳', ...ORDER_HEADER.slice(1)], RICE]).state).toBe(
      'needsColumns',
    );
  });
});

describe('rows that are not lines', () => {
  test.each([
    [['합 계', null, 4]],
    [['[솔밭식당 계]', null, 4]],
    [['솔밭식당', '소계', 4, DAY]],
    [['소계', 'RICE-20', 4]],
    [['Grand Total', null, 4]],
    [['총 2건']],
    [[null, null, 4]],
    [ORDER_HEADER],
    [[null, '- 이하 여백 -']],
    [['※ 오전 중 배송 바랍니다']],
    [['감사합니다']],
    [[null, '#N/A', 0]],
  ])('%j is neither imported nor an error', row => {
    const { ready, toFix } = previewOf([ORDER_HEADER, RICE, RICE, row]);

    expect([ready.length, toFix.length]).toEqual([2, 0]);
  });

  test('a product that sounds like a total is still a product', () => {
    const products = [{ id: 'H', code: 'H', name: '토종 계', unit: '마리' }];
    const rows = [ORDER_HEADER, ['솔밭식당', '토종 계', 2, DAY]];

    expect(linesOf(rows, { catalog: { products } })).toHaveLength(1);
  });
});

describe('rows in doubt', () => {
  test('a hidden row waits for a decision', () => {
    expect(problemsOf([ORDER_HEADER, RICE, RICE], { hiddenRows: [3] })).toEqual(
      { 3: 'imports.hiddenRow' },
    );
  });

  test('a row that an export marks as cancelled is not ordered', () => {
    const rows = [
      [...ORDER_HEADER, '상태'],
      [...RICE, '주문취소'],
    ];

    expect(problemsOf(rows)).toEqual({ 2: 'imports.saysCancelled' });
  });

  test('1,200 without quotes in a CSV is not read as 1', () => {
    const csv = `거래처,납품일,품목코드,수량\n솔밭식당,${DAY},RICE-20,1,200`;

    expect(problemsOf(aTextFile(csv))).toEqual({ 2: 'imports.extraCells' });
  });

  test('one quantity merged over two products is not given to both', () => {
    const rows = [ORDER_HEADER, RICE, ['솔밭식당', 'PORK', null, DAY]];

    expect(problemsOf(rows, { merges: ['C2:C3'] })).toEqual({
      3: 'imports.mergedQty',
    });
  });

  test('a bad row is named by its cell in Excel', () => {
    const { toFix } = previewOf([
      ['발주서'],
      [],
      ORDER_HEADER,
      ['솔밭식당', 'PORK', 0, DAY],
    ]);

    expect(toFix[0].problem.address).toBe('C4');
  });
});

describe('limits', () => {
  const sheetOf = count =>
    aTextFile(
      [['발주서'], ORDER_HEADER, ...Array(count).fill(RICE), ['합계']].join(
        '\n',
      ),
    );

  test('titles and totals do not count towards the 2,000 rows', () => {
    expect(linesOf(sheetOf(2000))).toHaveLength(2000);
  });

  test('one row more is refused', () => {
    expect(fileOf(sheetOf(2001)).problem.code).toBe('imports.tooManyRows');
  });

  test('the file that takes one go past 10,000 rows is left for the next', () => {
    const { files } = previewOfAll(Array(6).fill(sheetOf(2000)));

    expect(files.map(file => file.state).lastIndexOf('read')).toBe(4);
    expect(files[5].problem.code).toBe('imports.tooManyAtOnce');
  });
});

describe('a printed list of all products', () => {
  const unwanted = ['PORK', '3-4', '00450', 'SOY-18', '찹쌀'].map(product => [
    '솔밭식당',
    product,
    null,
    DAY,
  ]);

  test('orders only those with a quantity, and counts the others', () => {
    expect(fileOf([ORDER_HEADER, RICE, ...unwanted])).toMatchObject({
      rows: [{ number: 2 }],
      emptyCount: 5,
    });
  });

  test('is not what a sheet with one forgotten quantity is', () => {
    expect(problemsOf([ORDER_HEADER, RICE, unwanted[0]])).toEqual({
      3: 'imports.blank',
    });
  });
});

test.each(['BOX(12)', '박스(20입)', '12ea/box', 'PLT'])(
  'sacks ordered with the unit %s are not counted as sacks',
  unit => {
    expect(
      problemsOf([
        [...ORDER_HEADER, '단위'],
        [...RICE, unit],
      ]),
    ).toEqual({ 2: 'imports.otherUnit' });
  },
);

test('sacks under the header BOX수량 are not counted as sacks', () => {
  expect(
    problemsOf([['거래처', '품목코드', 'BOX수량', '납품일'], RICE]),
  ).toEqual({ 2: 'imports.otherUnit' });
});

test.each([
  ['1/8/2027', '1/19/2027'],
  ['08.01.2027', '19.01.2027'],
])('%s is 8 January in a column that also has %s', (...days) => {
  const rows = days.map(day => ['솔밭식당', 'RICE-20', 2, day]);

  expect(linesOf([ORDER_HEADER, ...rows])[0]).toBe(RICE_LINE);
});
