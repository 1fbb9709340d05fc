import fc from 'fast-check';
import { printedRows, readEscPos } from '../../dev/printer/readEscPos.js';
import { aLine, aPaper, manyLines } from '../../test/papers.js';
import { formatNumber } from '../amounts.js';
import { encodeSlip, PAPER_COLUMNS } from './encodeSlip.js';
import { documentSlip } from './receiptSlips.js';
import { line, signature } from './slip.js';

const aBlankPicture = async (_, width) => ({
  width,
  height: 24,
  rgba: new Uint8Array(width * 24 * 4),
});

const encode = (slip, options) =>
  encodeSlip(slip, { columns: 32, ...options }, aBlankPicture);

const marksOf = async (slip, options) =>
  readEscPos(await encode(slip, options)).map(mark => mark.type);

const anySale = fc
  .array(
    fc.record({
      name: fc.string({
        unit: fc.constantFrom(...'쌀밀떡 Ab1'),
        maxLength: 100,
        size: 'max',
      }),
      qty: fc.integer({ min: 1, max: 100_000 }),
      unitPrice: fc.integer({ min: 0, max: 1_000_000_000 }),
    }),
    { minLength: 1, maxLength: 4 },
  )
  .map(lines => aPaper({ lines: lines.map(aLine) }));

const forAnySaleAndWidth = check =>
  fc.assert(
    fc.asyncProperty(
      anySale,
      fc.constantFrom(...PAPER_COLUMNS),
      async (paper, columns) =>
        check({
          paper,
          columns,
          bytes: await encode(documentSlip(paper), { columns }),
        }),
    ),
    { seed: 5 },
  );

test('a job puts the printer in Korean mode and sends Hangul as EUC-KR', async () => {
  const bytes = await encode([line('가')]);

  expect(Buffer.from(bytes).toString('hex')).toMatch(
    /^1b401b74001c261b520db0a10a/,
  );
});

test('no row is wider than the paper', () =>
  forAnySaleAndWidth(({ bytes, columns }) => {
    const rows = readEscPos(bytes).filter(mark => mark.type === 'text');
    expect(Math.max(...rows.map(row => row.columns * row.wide))).toBe(columns);
  }));

test('an amount is never cut, however long the name beside it', () =>
  forAnySaleAndWidth(({ bytes, paper }) => {
    const amounts = [
      paper.total,
      ...paper.lines.flatMap(item => [item.unitPrice, item.supply]),
    ];
    const words = printedRows(bytes).join(' ').split(/[ 원]/);
    expect(words).toEqual(expect.arrayContaining(amounts.map(formatNumber)));
  }));

test('a long name wraps between its words', async () => {
  const bytes = await encode([
    line('국내산 무항생제 냉장 돼지고기 앞다리살 5kg'),
  ]);

  expect(printedRows(bytes)).toEqual([
    '국내산 무항생제 냉장 돼지고기',
    '앞다리살 5kg',
  ]);
});

test.each(['똠얌꿍', '햏', 'Café', '🍚', 'A\\B'])(
  '%s, which printers lack, goes out as an image',
  async name => {
    const marks = await marksOf([line('앞'), line(name), line('뒤')]);

    expect(marks).toEqual(['text', 'image', 'text', 'feed', 'cut']);
  },
);

test('a signature goes out as an image', async () => {
  expect(await marksOf([signature('M1 1L9 9')])).toContain('image');
});

test('a printer with no Korean font gets no text at all', async () => {
  expect(
    await marksOf(documentSlip(aPaper()), { asPictures: true }),
  ).not.toContain('text');
});

test('the won sign and a name typed on a Mac print as text', async () => {
  const bytes = await encode([line('쌀 ₩500'.normalize('NFD'))]);

  expect(printedRows(bytes)).toEqual(['쌀 ￦500']);
});

test('a phone number pasted with invisible marks prints as text', async () => {
  const bytes = await encode([line('\u202d02-555-1234\u202c\u200b')]);

  expect(printedRows(bytes)).toEqual(['02-555-1234']);
});

test('control bytes in a name cannot command the printer', async () => {
  const bytes = await encode([line('쌀\x1dVB\x00\x1bp0\n끝')]);

  expect(printedRows(bytes)).toEqual(['쌀 VB p0 끝']);
});

test('each copy is cut off by itself', async () => {
  expect(await marksOf([line('쌀')], { copies: 2 })).toEqual([
    'text',
    'feed',
    'cut',
    'text',
    'feed',
    'cut',
  ]);
});

test('with cutting off, the paper is only fed out', async () => {
  expect(await marksOf([line('쌀')], { cut: false })).toEqual(['text', 'feed']);
});

test('a receipt of ten lines is under 2 KB on the widest paper', async () => {
  const bytes = await encode(documentSlip(aPaper({ lines: manyLines(10) })), {
    columns: 48,
  });

  expect(bytes.length).toBeLessThan(2000);
});
