import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { CFB, utils, write } from 'xlsx';
import { aTextFile, aWorkbook, dateCell } from '../../test/sheets.js';
import { readGrid } from './readGrid.js';

const textsOf = bytes =>
  readGrid(bytes).rows.map(row => row.cells.map(cell => cell?.text));

function aBookOf(sheets, Workbook) {
  const book = { ...utils.book_new(), Workbook };
  sheets.forEach(rows =>
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows)),
  );
  return new Uint8Array(write(book, { type: 'array' }));
}

test.each(['xlsx', 'biff8', 'xlml', 'html', 'csv', 'txt'])(
  'Hangul survives a file written as %s',
  bookType => {
    expect(textsOf(aWorkbook([['쌀', '똠얌']], { bookType }))).toEqual([
      ['쌀', '똠얌'],
    ]);
  },
);

test('a CSV needs no byte-order mark', () => {
  expect(textsOf(aTextFile('쌀;2'))).toEqual([['쌀', '2']]);
});

test('a workbook from an old Mac gives the same day', () => {
  const options = { date1904: true };
  const bytes = aWorkbook([[dateCell('2027-01-08', options)]], options);

  expect(textsOf(bytes)).toEqual([['2027-01-08']]);
});

test('20270108 typed into a date cell is not lost', () => {
  expect(
    textsOf(aWorkbook([[{ t: 'n', v: 20270108, z: 'yyyy-mm-dd' }]])),
  ).toEqual([['20270108']]);
});

test('a style that Hancell writes twice does not shift the formats after it', () => {
  const amount = { t: 'n', v: 45_000, z: '#,##0' };
  const parts = unzipSync(aWorkbook([[dateCell('2027-01-08'), amount]]));
  const styles = strFromU8(parts['xl/styles.xml']).replace(
    /(?<=<cellXfs[^>]*>)<xf [^>]*>/,
    '<mc:AlternateContent><mc:Choice Requires="hs">$&</mc:Choice>' +
      '<mc:Fallback>$&</mc:Fallback></mc:AlternateContent>',
  );

  expect(
    textsOf(zipSync({ ...parts, 'xl/styles.xml': strToU8(styles) })),
  ).toEqual([['2027-01-08', '45000']]);
});

test('a code keeps the zeros that its format shows', () => {
  expect(textsOf(aWorkbook([[{ t: 'n', v: 450, z: '00000' }]]))).toEqual([
    ['00450'],
  ]);
});

test('a code that an export guards as ="00450" is 00450', () => {
  expect(textsOf(aTextFile('쌀,="00450"'))).toEqual([['쌀', '00450']]);
});

test('all the tables of a web page are one sheet', () => {
  const page =
    '<table><tr><td>발주서</td></tr></table><table><tr><td>&#40;주&#x29;한들</td></tr></table>';

  expect(textsOf(aTextFile(page))).toEqual([['발주서'], ['(주)한들']]);
});

test.each(['xlsx', 'biff8', 'csv'])(
  'a row far below the others in a %s file is not cut off',
  bookType => {
    const rows = Object.assign([['쌀']], { 10_500: ['대파'] });

    const grid = readGrid(aWorkbook(rows, { bookType }));

    expect(grid.rows.map(row => row.number)).toEqual([1, 10_501]);
  },
);

test('a cell of endless text is cut before anything tries to read it', () => {
  const [[text]] = textsOf(aTextFile('오전'.repeat(50_000)));

  expect(text).toHaveLength(600);
});

test('a hidden sheet is not the first sheet', () => {
  const bytes = aBookOf([[['목록']], [['발주']]], {
    Sheets: [{ Hidden: 1 }, {}],
  });

  expect(textsOf(bytes)).toEqual([['발주']]);
});

function aProtectedFile() {
  const container = CFB.utils.cfb_new();
  CFB.utils.cfb_add(container, 'EncryptedPackage', [1, 2, 3]);
  return new Uint8Array(CFB.write(container, { type: 'array' }));
}

const CP949_RICE = [0xbd, 0xd2];

test.each([
  ['an empty file', 'imports.empty', new Uint8Array()],
  ['an empty first sheet', 'imports.firstSheetEmpty', aBookOf([[], [['쌀']]])],
  ['half a workbook', 'imports.damaged', aWorkbook([['쌀']]).slice(0, 3000)],
  [
    'half a web page',
    'imports.damaged',
    aTextFile('<table><tr><td>쌀</td><td>1'),
  ],
  ['a protected workbook', 'imports.protected', aProtectedFile()],
  ['a photo', 'imports.notASheet', new Uint8Array([0xff, 0xd8, 0xff, 0, 16])],
  ['text in CP949', 'imports.badEncoding', new Uint8Array(CP949_RICE)],
  ['a quote left open', 'imports.openQuote', aTextFile('쌀,"급함\n대파,\n')],
  ['more than 5 MB', 'imports.tooLarge', new Uint8Array(5 * 1024 * 1024 + 1)],
])('%s is refused with %s', (_, code, bytes) => {
  expect(() => readGrid(bytes)).toThrow(code);
});

test('a CSV may start with a title in angle brackets', () => {
  expect(textsOf(aTextFile('<발주서>\n쌀,2'))).toEqual([
    ['<발주서>'],
    ['쌀', '2'],
  ]);
});

test('a web page need not close its cells', () => {
  expect(textsOf(aTextFile('<table><tr><td>쌀<td>2</table>'))).toEqual([
    ['쌀', '2'],
  ]);
});
