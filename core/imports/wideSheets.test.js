import { dateCell, linesOf, previewOf, problemsOf } from '../../test/sheets.js';

const FOR_A1 = { fixes: { client: 'A1' } };
const ON_FRIDAY = { fixes: { date: '2027-01-08' } };

const addressesToFix = (rows, options) =>
  previewOf(rows, options).toFix.map(row => row.problem.address);

describe('a form with two tables side by side', () => {
  const top = [
    ['거래처: 솔밭식당', null, null, '납품일: 1/8'],
    ['No', '품명', '수량', 'No', '품명', '수량'],
  ];

  test('is read on both sides', () => {
    expect(
      linesOf([...top, [1, '목살', 2, 3, '대파', 5], [2, '떡국떡', 1, 4]]),
    ).toEqual([
      'A1 2027-01-08 PORK 2',
      'A1 2027-01-08 3-4 5',
      'A1 2027-01-08 00450 1',
    ]);
  });

  test('names a bad cell where it is in Excel', () => {
    expect(addressesToFix([...top, [1, '목살', 2, 2, '대파', '조금']])).toEqual(
      ['F3'],
    );
  });
});

describe('a sheet with a column for each day', () => {
  const WEEK = ['A1 2027-01-11 PORK 2', 'A1 2027-01-12 PORK 3'];

  test('makes a line of each filled cell, and none of the totals', () => {
    const rows = [
      ['품명', '단위', dateCell('2027-01-11'), '1/12', '1/13', '합계'],
      [null, null, '월', '화', '수'],
      ['목살', 'kg', 2, 3, '-', 5],
      ['대파', '단', null, null, null, 0],
      ['합계', null, 2, 3, null, 5],
    ];

    expect([linesOf(rows, FOR_A1), addressesToFix(rows, FOR_A1)]).toEqual([
      WEEK,
      [],
    ]);
  });

  test('may have the days above a row of 수량', () => {
    expect(
      linesOf(
        [
          [null, '1/11', '1/12'],
          ['품명', '수량', '수량'],
          ['목살', 2, 3],
        ],
        FOR_A1,
      ),
    ).toEqual(WEEK);
  });

  test('takes new days from a second week pasted below', () => {
    const rows = [
      ['품명', '1/11', '1/12'],
      ['목살', 2],
      ['품명', '1/18', '1/19'],
      ['목살', 4],
    ];

    expect(linesOf(rows, FOR_A1)).toEqual([WEEK[0], 'A1 2027-01-18 PORK 4']);
  });

  test('has two bad cells of one row mended one at a time', () => {
    const rows = [
      ['품명', '1/11', '1/12'],
      ['목살', '조금', '많이'],
    ];
    const { key } = previewOf(rows, FOR_A1).toFix[0].problem.fix;

    expect(
      addressesToFix(rows, { fixes: { client: 'A1', [key]: 1000 } }),
    ).toEqual(['C2']);
  });
});

describe('a sheet with a column for each client', () => {
  const rows = [
    ['품명', '솔밭식당', '새가게', '별빛 분식'],
    ['목살', 2, 1, 3],
  ];

  test('makes an order for each', () => {
    expect(linesOf(rows, ON_FRIDAY)).toEqual([
      'A1 2027-01-08 PORK 2',
      'A2 2027-01-08 PORK 3',
    ]);
  });

  test('does not pass over the column of a stranger', () => {
    expect(addressesToFix(rows, ON_FRIDAY)).toEqual(['C2']);
  });
});

test('a row for each client and a column for each product give a line a filled cell', () => {
  const rows = [
    ['납품일: 1/8'],
    ['거래처', '목살', '대파', '합계'],
    ['솔밭식당', 1, 2, 3],
    ['별빛분식', null, 4, 4],
    ['합계', 1, 6, 7],
  ];

  expect([linesOf(rows), problemsOf(rows)]).toEqual([
    ['A1 2027-01-08 PORK 1', 'A1 2027-01-08 3-4 2', 'A2 2027-01-08 3-4 4'],
    {},
  ]);
});

describe('the answers to a web form', () => {
  const answering = (...products) => [
    ['타임스탬프', '상호명을 입력해 주세요', '배송 희망일', ...products],
    ['2027. 1. 7 오후 3:12:45', '솔밭식당', '2027. 1. 8', 500, 3],
  ];

  test('name each product in brackets', () => {
    expect(linesOf(answering('수량 [떡국떡]', '수량 [대파]'))).toEqual([
      'A1 2027-01-08 00450 500',
      'A1 2027-01-08 3-4 3',
    ]);
  });

  test('count in the unit beside a product’s name', () => {
    expect(linesOf(answering('목살(g)', '대파 (단)'))[0]).toBe(
      'A1 2027-01-08 PORK 0.5',
    );
  });
});
