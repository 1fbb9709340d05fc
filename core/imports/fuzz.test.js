import fc from 'fast-check';
import {
  aWorkbook,
  dateCell,
  linesOf,
  ORDER_HEADER,
  previewOf,
} from '../../test/sheets.js';
import { Problem } from '../Problem.js';
import { kinds } from './kinds/index.js';

const SETTINGS = { seed: 20270108, numRuns: 120 };

// SheetJS logs each record of a damaged file that it does not know.
beforeAll(() => jest.spyOn(console, 'error').mockImplementation());

const STATES = ['read', 'refused', 'needsColumns', 'needsAnswers'];

/** What `read` returns, or 'refused' if it names a cause. Any other error is a bug. */
function unlessRefused(read) {
  try {
    return read();
  } catch (error) {
    if (error instanceof Problem) {
      return 'refused';
    }
    throw error;
  }
}

const aHeaderWord = fc.constantFrom(
  ...ORDER_HEADER,
  '품명',
  '거래처코드',
  '단가',
  '잔액',
  '규격',
  '단위',
  '비고',
  '구분',
  '전화',
);

const aCell = fc.oneof(
  fc.constant(null),
  aHeaderWord,
  fc.constantFrom(
    '솔밭식당',
    '고향집',
    'PORK',
    '대파',
    '합계',
    '〃',
    '-',
    '1/8',
    '납품일: 1/8',
    '2박스',
    '#N/A',
    '__proto__',
    'constructor',
    1,
    450,
  ),
  fc.constant('2027-01-08').map(dateCell),
  fc.string({ unit: 'binary', maxLength: 8 }),
  fc.double(),
);

const aTable = fc
  .tuple(
    fc.uniqueArray(aHeaderWord, { maxLength: 7 }),
    fc.array(fc.array(aCell, { maxLength: 7 }), { maxLength: 8 }),
  )
  .map(([header, rows]) => [header, ...rows]);

test('no jumble of cells crashes any kind of import', () => {
  fc.assert(
    fc.property(
      aTable,
      fc.subarray(['A2:A4', 'B1:C1', 'C3:E4']),
      (rows, merges) => {
        const bytes = aWorkbook(rows, { merges });
        for (const kind of Object.keys(kinds)) {
          expect(STATES).toContain(
            unlessRefused(() => previewOf(bytes, { kind }).files[0].state),
          );
        }
      },
    ),
    SETTINGS,
  );
});

const ROWS = [
  ORDER_HEADER,
  ['솔밭식당', 'PORK', 12, dateCell('2027-01-08')],
  ['별빛 분식', '3-4', 345, dateCell('2027-01-09')],
];

const withOneByteChanged = bytes =>
  fc
    .noBias(fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)))
    .map(([position, byte]) => bytes.with(position, byte));

test('a damaged .xlsx is refused or read right, never read wrong', () => {
  fc.assert(
    fc.property(withOneByteChanged(aWorkbook(ROWS)), bytes => {
      expect([linesOf(ROWS), 'refused']).toContainEqual(
        unlessRefused(() => linesOf(bytes)),
      );
    }),
    SETTINGS,
  );
});

test.each(['biff8', 'html', 'csv'])(
  'a damaged %s file crashes nothing',
  bookType => {
    fc.assert(
      fc.property(withOneByteChanged(aWorkbook(ROWS, { bookType })), bytes => {
        expect(STATES).toContain(
          unlessRefused(() => previewOf(bytes).files[0].state),
        );
      }),
      SETTINGS,
    );
  },
);
