import fc from 'fast-check';
import { parseAddress } from './parseAddress.js';

const SEEDED = { seed: 4, numRuns: 500 };

function readAs(road, text) {
  const { number, readings } = parseAddress(text);
  return { ...number, ...readings.find(reading => reading.road === road) };
}

test.each([
  [
    '서울특별시 강남구 헌릉로571길 7, 강남레체 1층 101호 (세곡동)',
    '헌릉로571길',
    7,
    0,
  ],
  ['서울시 강남구 헌릉로 571길 7', '헌릉로571길', 7, 0],
  ['서울 중구 세종대로110', '세종대로', 110, 0],
  ['서울중구세종대로110', '세종대로', 110, 0],
  ['(04524) 서울 중구 세종대로 110번지 3층', '세종대로', 110, 0],
  ['세종대로 １１０－２', '세종대로', 110, 2],
  ['세종대로 110의 2', '세종대로', 110, 2],
  ['세종대로 12 한길빌딩', '세종대로', 12, 0],
  ['세종대로 12 가동 3호', '세종대로', 12, 0],
  ['세종대로 12 가-3호', '세종대로', 12, 0],
  ['세종대로 12 F동', '세종대로', 12, 0],
  ['중구 남대문 시장 4길 9', '남대문시장4길', 9, 0],
  ['중구 을지로3가 을지로 120', '을지로', 120, 0],
  ['종로구 종로 1', '종로', 1, 0],
  ['구로구 구로3동 디지털로 300', '디지털로', 300, 0],
  ['수원시 장안구 서부로 2126번 길 26', '서부로2126번길', 26, 0],
  ['노원구 동일로 136가길 5-1', '동일로136가길', 5, 1],
  ['강북구 4.19로 12', '419로', 12, 0],
  ['서울 중구 세종대로 110'.normalize('NFD'), '세종대로', 110, 0],
])('%s is read as %s %i-%i', (text, road, main, sub) => {
  expect(readAs(road, text)).toMatchObject({
    road,
    main,
    sub,
    underground: false,
  });
});

test.each(['을지로 지하 42', '을지로지하42', '을지로 (지하) 42'])(
  '%s is underground',
  text => {
    expect(readAs('을지로', text)).toMatchObject({
      main: 42,
      underground: true,
    });
  },
);

test.each([
  ['a lot number', '서울 중구 태평로1가 31'],
  [
    'a lot number with a space in its neighbourhood',
    '서울 중구 을지로 3가 95-1',
  ],
  ['a lot number in a numbered neighbourhood', '구로구 구로3동 188-25'],
  ['a lane with no number', '서울 강남구 테헤란로 12길'],
  ['a floor with no number', '세종대로 3층'],
  ["a station's exit", '을지로 3번 출구 앞'],
])('%s is not taken for a building number', (_, text) => {
  expect(parseAddress(text)).toBeNull();
});

test('an address reads the same however it is spaced and whatever detail follows', () => {
  const gap = fc.constantFrom('', ' ', '  ', '\u00a0', '\t');
  const city = fc.constantFrom('서울', '서울시', '서울특별시');
  const detail = fc.constantFrom(
    '',
    ', 2층',
    ' 101호',
    ' (세곡동)',
    '(세곡동, 강남레체)',
    ' 지하1층',
    '번지',
    ' B1',
  );
  const parts = fc.tuple(
    city,
    gap,
    gap,
    gap,
    gap,
    fc.integer({ min: 1, max: 3000 }),
    detail,
  );

  const property = fc.property(parts, ([seoul, a, b, c, d, main, rest]) => {
    const text = `${seoul}${a}강남구${b}헌릉로${c}571길${d}${main}${rest}`;

    expect(parseAddress(text)).toMatchObject({
      number: { main, sub: 0 },
      readings: expect.arrayContaining([
        {
          road: '헌릉로571길',
          areas: expect.arrayContaining(['city:서울', 'district:강남']),
        },
      ]),
    });
  });
  fc.assert(property, SEEDED);
});

test('any jumble of address pieces is either refused or read with whole numbers', () => {
  const piece = fc.oneof(
    fc.constantFrom(
      '서울',
      '구',
      '로',
      '길',
      '지하',
      '12',
      '-',
      ' ',
      ',',
      '(',
      ')',
    ),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );

  const property = fc.property(
    fc.array(piece, { maxLength: 30, size: 'max' }),
    pieces => {
      const address = parseAddress(pieces.join(''));

      expect(
        address === null ||
          Number.isInteger(address.number.main + address.number.sub),
      ).toBe(true);
    },
  );
  fc.assert(property, SEEDED);
});
