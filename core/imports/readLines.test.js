import {
  linesOf,
  ORDER_HEADER,
  previewOf,
  problemsOf,
} from '../../test/sheets.js';

const DAY = '2027-01-08';
const ITEMS = ['품명', '수량'];

const ordersIn = (rows, options) =>
  linesOf(rows, options).map(line => line.split(' ').slice(0, 2).join(' '));

describe('a client or day written once in its column', () => {
  const first = ['솔밭식당', 'PORK', 1, DAY];
  const TWO_LINES = ['A1 2027-01-08', 'A1 2027-01-08'];

  test('holds for the empty cells under it', () => {
    expect(ordersIn([ORDER_HEADER, first, [null, '3-4', 1]])).toEqual(
      TWO_LINES,
    );
  });

  test('holds across an empty row and a repeated header', () => {
    expect(
      ordersIn([ORDER_HEADER, first, [], ORDER_HEADER, [null, '3-4', 1, DAY]]),
    ).toEqual(TWO_LINES);
  });

  test('holds over a page break', () => {
    const pageBreak = [['- 1 -'], ['발주서'], ORDER_HEADER];

    expect(
      ordersIn([ORDER_HEADER, first, ...pageBreak, [null, '3-4', 1, DAY]]),
    ).toEqual(TWO_LINES);
  });

  test('does not reach the rows above it', () => {
    const rows = [
      ORDER_HEADER,
      [null, '3-4', 1, DAY],
      ['솔밭식당'],
      [null, 'PORK', 1, DAY],
    ];

    expect(problemsOf(rows)).toEqual({ 2: 'imports.blank' });
  });

  test('does not fill the one empty day of a sheet that dates every row', () => {
    const rows = [
      ORDER_HEADER,
      ['별빛 분식', 'PORK', 1, DAY],
      first,
      ['솔밭식당', '3-4', 1],
    ];

    expect(problemsOf(rows)).toEqual({ 4: 'imports.blank' });
  });

  test('holds for ditto marks', () => {
    expect(ordersIn([ORDER_HEADER, first, ['〃', '3-4', 1, '상동']])).toEqual(
      TWO_LINES,
    );
  });

  test('can have a row of its own', () => {
    const rows = [
      ORDER_HEADER,
      ['솔밭식당', null, null, DAY],
      [null, 'PORK', 1],
      [null, '3-4', 1],
    ];

    expect([ordersIn(rows), problemsOf(rows)]).toEqual([TWO_LINES, {}]);
  });

  test('ends at a subtotal', () => {
    const rows = [
      ORDER_HEADER,
      first,
      ['소계', null, 1],
      [null, '3-4', 1, DAY],
    ];

    expect(problemsOf(rows)).toEqual({ 4: 'imports.blank' });
  });

  test('is not assumed in a sheet that names the client on every other row', () => {
    const rows = [ORDER_HEADER, first, first, [null, '3-4', 1, DAY]];

    expect(problemsOf(rows)).toEqual({ 4: 'imports.blank' });
  });

  test('is offered once for a run of rows in such a sheet', () => {
    const blank = [null, '3-4', 1, DAY];
    const rows = [ORDER_HEADER, first, first, first, blank, blank];
    const { key, candidates } = previewOf(rows).toFix[1].problem.fix;

    expect(problemsOf(rows, { fixes: { [key]: candidates[0].id } })).toEqual(
      {},
    );
  });

  test('does not give one client’s day to the next', () => {
    expect(problemsOf([ORDER_HEADER, first, ['별빛 분식', '3-4', 1]])).toEqual({
      3: 'imports.blank',
    });
  });

  test('does not skip over an unknown client to the one before', () => {
    const rows = [
      ORDER_HEADER,
      first,
      ['새가게', 'PORK', 1, DAY],
      [null, '3-4', 1, DAY],
    ];

    expect(problemsOf(rows)).toEqual({
      3: 'imports.unknownClient',
      4: 'imports.unknownClient',
    });
  });
});

describe('a client or day stated outside the columns', () => {
  test('is read from labels above the table', () => {
    const rows = [
      ['발주처', '솔밭식당'],
      ['발주일: 1월 6일', '납기일: 1월 8일'],
      ITEMS,
      ['목살', 1],
    ];

    expect(ordersIn(rows)).toEqual(['A1 2027-01-08']);
  });

  test('is read from a title and from a label under the table', () => {
    const rows = [['솔밭식당 발주서'], ITEMS, ['목살', 1], ['납품일', DAY]];

    expect([ordersIn(rows), problemsOf(rows)]).toEqual([['A1 2027-01-08'], {}]);
  });

  test('is the party that is our client, not ourselves', () => {
    const rows = [
      ['상호', '한빛식자재', '상호', '솔밭식당'],
      [`납품일: ${DAY}`],
      ITEMS,
      ['목살', 1],
    ];

    expect(ordersIn(rows)).toEqual(['A1 2027-01-08']);
  });

  test('is not the bare date on which the sheet was written', () => {
    const { files } = previewOf([
      ['거래처: 솔밭식당'],
      ['일자: 2027-01-06'],
      ['2027년 1월 6일'],
      ITEMS,
      ['목살', 1],
    ]);

    expect(files[0].questions).toContainEqual({ field: 'date', value: null });
  });

  test('outranks a column that says only 일자', () => {
    const rows = [
      ['납품일: 1월 8일'],
      ['일자', '거래처', ...ITEMS],
      ['1/6', '솔밭식당', '목살', 1],
    ];

    expect(ordersIn(rows)).toEqual(['A1 2027-01-08']);
  });

  test('changes with each form pasted below', () => {
    const form = (client, day) => [
      ['발주서'],
      [`거래처: ${client}`, `납품일: ${day}`],
      ITEMS,
      ['목살', 1],
      [],
    ];
    const rows = [...form('솔밭식당', '1/8'), ...form('별빛분식', '1/9')];

    expect([ordersIn(rows), problemsOf(rows)]).toEqual([
      ['A1 2027-01-08', 'A2 2027-01-09'],
      {},
    ]);
  });

  test('changes at each heading', () => {
    const rows = [
      ITEMS,
      ['1월 8일'],
      ['■ 솔밭식당'],
      ['목살', 1],
      ['[별빛 분식]'],
      ['대파', 1],
      ['1월 9일'],
      ['대파', 1],
    ];

    expect(ordersIn(rows)).toEqual([
      'A1 2027-01-08',
      'A2 2027-01-08',
      'A2 2027-01-09',
    ]);
  });

  test('does not run on under a heading that names a stranger', () => {
    const rows = [ITEMS, ['솔밭식당'], ['목살', 1], ['새가게'], ['대파', 1]];

    expect(problemsOf(rows, { fixes: { date: DAY } })).toEqual({
      5: 'imports.unknownClient',
    });
  });

  test('runs on under a heading that only groups products', () => {
    const rows = [
      ['거래처: 솔밭식당', `납품일: ${DAY}`],
      ITEMS,
      ['목살', 1],
      ['채소류'],
      ['대파', 1],
    ];

    expect(ordersIn(rows)).toEqual(['A1 2027-01-08', 'A1 2027-01-08']);
  });

  test('is not guessed when each label stands under its table', () => {
    const form = client => [ITEMS, ['목살', 1], [`발주처: ${client}`]];

    expect(
      ordersIn([...form('솔밭식당'), ...form('별빛 분식')], {
        fixes: { date: DAY },
      }),
    ).toEqual([]);
  });
});
