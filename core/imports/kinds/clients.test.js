import { problemsOf, recordsOf } from '../../../test/sheets.js';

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

  test('keeps the mobile as the phone, and the landline in the note', () => {
    const rows = [
      ['상호', '전화번호', '핸드폰', '비고'],
      ['새봄반찬', '02-555-0100', '010-0000-0001', '뒷문'],
    ];

    expect(recordsOf('clients', rows)).toMatchObject([
      { phone: '010-0000-0001', note: '뒷문 · 02-555-0100' },
    ]);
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

  test('takes a registration number of zeros for none', () => {
    const rows = [
      ['상호', '사업자번호'],
      ['새봄반찬', '000-00-00000'],
    ];

    expect(recordsOf('clients', rows)).toEqual([
      { id: 'new', name: '새봄반찬', type: 'customer' },
    ]);
  });

  test.each([
    ['상세주소', '2층', '시장로 3, 2층'],
    ['주소2', '2층', '시장로 3, 2층'],
    ['주소2', '가람시 창고길 9', '시장로 3'],
  ])('with the %s %s has the address %s', (title, detail, address) => {
    const rows = [
      ['상호', '주소', title],
      ['새봄반찬', '시장로 3', detail],
    ];

    expect(recordsOf('clients', rows)[0].address).toBe(address);
  });
});
