// Orders are written out as people and programs write them, and must read back the same.
import fc from 'fast-check';
import { CATALOG, dateCell, linesOf, problemsOf } from '../../test/sheets.js';
import { formatNumber } from '../amounts.js';
import { addDays, weekdayOf } from '../days.js';

const SETTINGS = { seed: 20270108, numRuns: 150 };

const HEADERS = {
  client: ['거래처', '거 래 처 명', '납품처', '발주처', '상호', 'Customer'],
  product: ['품목코드', '품번', 'SKU', '품명', '상품명', 'Item'],
  qty: ['수량', '주문수량', '발주 수량', 'Qty'],
  date: ['납품일', '납기일자', '납품 요청일', '입고예정일시', 'Delivery date'],
  orderDate: ['발주일자', '주문일', 'Order date'],
  minimum: ['최소주문수량', '단가', 'No'],
};

const fullWidth = text =>
  text.replace(/[!-~]/g, letter =>
    String.fromCharCode(letter.charCodeAt(0) + 0xfee0),
  );

const spellingsOf = ({ code, name, barcode }) => [
  code,
  ` ${code.toLowerCase()} `,
  fullWidth(code),
  Number(code) || code,
  barcode ?? name,
  name.replace(/ /g, ''),
  name.normalize('NFD'),
];

function datesFor(day, date1904) {
  const [year, month, date] = day.split('-').map(Number);
  return [
    dateCell(day, { date1904 }),
    dateCell(day, { date1904, format: 'm"월" d"일"' }),
    `${year}. ${month}. ${date}.`,
    `${year}년 ${month}월 ${date}일`,
    `${month}/${date}(${'일월화수목금토'[weekdayOf(day)]})`,
    day.slice(2),
    Number(day.replace(/-/g, '')),
    `${day} 06:30:00`,
  ];
}

const aLine = fc.record({
  client: fc.constantFrom(...CATALOG.clients.slice(0, 4)),
  product: fc.constantFrom(...CATALOG.products),
  qty: fc.integer({ min: 1, max: 8000 }).map(quarters => quarters / 4),
  day: fc.nat(60).map(days => addDays(CATALOG.today, days)),
  style: fc.nat(1000),
  before: fc.constantFrom('nothing', 'nothing', 'emptyRow', 'header'),
});

const aSheet = fc.record({
  lines: fc.array(aLine, { minLength: 1, maxLength: 12 }),
  columns: fc.shuffledSubarray(Object.keys(HEADERS), { minLength: 6 }),
  style: fc.nat(1000),
  titles: fc.subarray([
    ['발 주 서'],
    [],
    ['담당: 구매팀', '작성일: 2027-01-06'],
  ]),
  writesClientOnce: fc.boolean(),
  hasTotal: fc.boolean(),
  file: fc.constantFrom(
    { bookType: 'xlsx' },
    { bookType: 'xlsx', date1904: true },
    { bookType: 'biff8' },
    { bookType: 'csv' },
    { bookType: 'html' },
  ),
});

const pick = (options, style) => options[style % options.length];

/** The sheet's rows, and the number in Excel of each line's row. */
function write({
  lines,
  columns,
  style,
  titles,
  writesClientOnce,
  hasTotal,
  file,
}) {
  const rowOf = cells => columns.map(column => cells[column] ?? null);
  const header = columns.map(column => pick(HEADERS[column], style));
  const rows = [...titles, header];
  const numbers = lines.map((line, index) => {
    const { client, product, qty } = line;
    const isSaid = writesClientOnce && lines[index - 1]?.client === client;
    rows.push(
      ...{ nothing: [], emptyRow: [[]], header: [header] }[line.before],
    );
    return rows.push(
      rowOf({
        client: isSaid ? null : pick(spellingsOf(client), line.style),
        product: pick(spellingsOf(product), line.style + index),
        qty: pick(
          [
            qty,
            formatNumber(qty),
            `${qty}${product.unit}`,
            fullWidth(String(qty)),
            ` ${qty} `,
          ],
          line.style,
        ),
        date: pick(datesFor(line.day, file.date1904), line.style),
        orderDate: '2027-01-06',
        minimum: 1,
        ...line.spoilt,
      }),
    );
  });
  return {
    rows: hasTotal ? [...rows, rowOf({ client: '합계', qty: 99 })] : rows,
    numbers,
  };
}

const expected = lines =>
  lines.map(({ client, day, product, qty }) =>
    [client.code, day, product.code, qty].join(' '),
  );

test('any ordinary sheet reads back as the orders that were written in it', () => {
  fc.assert(
    fc.property(aSheet, sheet => {
      expect(linesOf(write(sheet).rows, sheet.file)).toEqual(
        expected(sheet.lines),
      );
    }),
    SETTINGS,
  );
});

const aMistake = fc.constantFrom(
  { product: 'RICE-2O' },
  { product: '#N/A' },
  { qty: 0 },
  { qty: null },
  { qty: '2~3' },
  { date: '2027-02-30' },
  { date: '내일' },
);

test('one spoilt cell makes its own row an error and no other', () => {
  fc.assert(
    fc.property(aSheet, aMistake, fc.nat(), (sheet, spoilt, position) => {
      const index = position % sheet.lines.length;
      const lines = sheet.lines.with(index, { ...sheet.lines[index], spoilt });
      const { rows, numbers } = write({ ...sheet, lines });

      expect(Object.keys(problemsOf(rows, sheet.file))).toEqual([
        String(numbers[index]),
      ]);
    }),
    SETTINGS,
  );
});
