import { dateCell, problemsOf, recordsOf } from '../../../test/sheets.js';

describe('a product list', () => {
  const problemsIn = rows => problemsOf(rows, { kind: 'products' });

  test('gives every field of a new product', () => {
    const rows = [
      [
        '품목코드',
        '품명',
        '규격',
        '단위',
        '바코드',
        '매입단가',
        '판매단가',
        '과세구분',
        '안전재고',
      ],
      ['T-1', '두부', '3kg', '판', 8800000000022, '4,500원', 5500, '면세', 5],
    ];

    expect(recordsOf('products', rows)).toEqual([
      {
        id: 'new',
        code: 'T-1',
        name: '두부',
        spec: '3kg',
        unit: '판',
        barcode: '8800000000022',
        buyPrice: 4500,
        sellPrice: 5500,
        taxType: 'exempt',
        reorderLevel: 5000,
      },
    ]);
  });

  test('updates by code and keeps what it does not mention', () => {
    expect(
      recordsOf('products', [
        ['코드', '판매가'],
        ['RICE-20', 56_000],
      ]),
    ).toMatchObject([
      { id: 'RICE-20', name: '쌀 20kg', buyPrice: 48_000, sellPrice: 56_000 },
    ]);
  });

  test('does not double or rename a product whose zeros Excel dropped', () => {
    expect(
      recordsOf('products', [
        ['코드', '품명'],
        [450, '떡국떡'],
      ]),
    ).toMatchObject([{ id: '00450', code: '00450' }]);
  });

  test('with no codes knows products by name and numbers the new ones', () => {
    const records = recordsOf('products', [['품명'], ['대파'], ['쪽파']]);

    expect(records.map(record => record.code)).toEqual(['3-4', 'P0001']);
  });

  test('reads a Y under 면세여부 as exempt', () => {
    expect(
      recordsOf('products', [
        ['품명', '면세여부'],
        ['쪽파', 'Y'],
      ]),
    ).toMatchObject([{ taxType: 'exempt' }]);
  });

  test('does not take a price with VAT in it for the price', () => {
    expect(
      recordsOf('products', [
        ['품명', '판매가(VAT 포함)'],
        ['간장', 1100],
      ]),
    ).toMatchObject([{ sellPrice: 0 }]);
  });

  test('keeps a row whose category is a header word', () => {
    const rows = [
      ['구분', '품명', '판매가'],
      ['상품', '간장', 1000],
    ];

    expect(recordsOf('products', rows)).toMatchObject([{ name: '간장' }]);
  });

  test('does not make a product of a heading', () => {
    const rows = [
      ['품명', '단위', '판매가'],
      ['채소류'],
      ['쪽파', '단', 3000],
      ['부추', '단', 2500],
    ];

    expect(problemsIn(rows)).toEqual({ 2: 'imports.onlyAName' });
  });

  test('cannot give one code twice', () => {
    expect(
      problemsIn([
        ['코드', '품명'],
        ['T-1', '두부'],
        ['t-1', '순두부'],
      ]),
    ).toEqual({ 3: 'imports.twice' });
  });

  test('does not save a code that Excel made a date of', () => {
    expect(
      problemsIn([
        ['코드', '품명'],
        [dateCell('2027-05-06'), '두부'],
      ]),
    ).toEqual({ 2: 'imports.becameDate' });
  });
});

describe('a client list', () => {
  const problemsIn = rows => problemsOf(rows, { kind: 'clients' });

  test('gives the fields of a new client', () => {
    const rows = [
      ['상호', '구분', '사업자번호', '대표자', '주소', '여신한도', '결제조건'],
      [
        '새봄반찬',
        '매입/매출',
        '116-82-00276',
        '김새봄',
        '가람시 시장로 3',
        '300만원',
        '30일',
      ],
    ];

    expect(recordsOf('clients', rows)).toEqual([
      {
        id: 'new',
        name: '새봄반찬',
        type: 'both',
        regNo: '1168200276',
        representative: '김새봄',
        address: '가람시 시장로 3',
        creditLimit: 3_000_000,
        termsDays: 30,
      },
    ]);
  });

  test.each([
    [1012345678, '01012345678'],
    [27654321, '027654321'],
    [15881234, '15881234'],
  ])('reads the phone number %d as %s', (number, phone) => {
    expect(
      recordsOf('clients', [
        ['상호', '전화'],
        ['새봄반찬', number],
      ]),
    ).toMatchObject([{ phone }]);
  });

  test('gives its code to a client that was entered without one', () => {
    const catalog = { clients: [{ id: 'by-hand', name: '새봄반찬' }] };

    expect(
      recordsOf(
        'clients',
        [
          ['코드', '상호'],
          ['B7', '새봄반찬'],
        ],
        { catalog },
      ),
    ).toMatchObject([{ id: 'by-hand', code: 'B7' }]);
  });

  test('asks which of two namesakes a row without a code updates', () => {
    expect(
      problemsIn([
        ['상호', '대표자'],
        ['고향집', '박고향'],
      ]),
    ).toEqual({ 2: 'imports.ambiguousClient' });
  });

  test('tests a registration number’s check digit', () => {
    expect(
      problemsIn([
        ['상호', '사업자번호'],
        ['새봄반찬', '123-45-67890'],
      ]),
    ).toEqual({ 2: 'common.badRegNo' });
  });

  test('can leave a bad optional cell empty', () => {
    const rows = [
      ['상호', '이메일'],
      ['새봄반찬', '없음'],
    ];

    expect(recordsOf('clients', rows, { fixes: { 'email@2': null } })).toEqual([
      { id: 'new', name: '새봄반찬', type: 'customer' },
    ]);
  });
});

test('a price that is said to include VAT is not taken for one without', () => {
  const rows = [
    ['품명', '출고단가', '출고단가 VAT포함여부'],
    ['간장', 22_000, '포함'],
  ];

  expect(problemsOf(rows, { kind: 'products' })).toEqual({
    2: 'imports.saysWithVat',
  });
});

test('no product is named after a ditto mark', () => {
  const rows = [
    ['품명', '규격'],
    ['간장', '1L'],
    ['〃', '15L'],
  ];

  expect(recordsOf('products', rows)[1]).toMatchObject({
    name: '간장',
    spec: '15L',
  });
});

test('an address keeps the floor from the column beside it', () => {
  const rows = [
    ['상호', '주소', '상세주소'],
    ['새봄반찬', '시장로 3', '2층'],
  ];

  expect(recordsOf('clients', rows)[0].address).toBe('시장로 3, 2층');
});
