import { read } from 'xlsx';
import { writeWorkbook } from './writeWorkbook.js';

async function written(value) {
  const bytes = await writeWorkbook([{ name: 'Sheet', rows: [[value]] }]);
  return read(bytes).Sheets.Sheet.A1;
}

test.each(['=1+1', '00123', '2027-01-08', '<b>소나무 & 식당</b>'])(
  'the text %s stays text',
  async text => {
    const cell = await written(text);

    expect(cell).toMatchObject({ t: 's', v: text });
    expect(cell.f).toBeUndefined();
  },
);

test('an amount stays a number that can be added up', async () => {
  expect(await written(1200)).toMatchObject({ t: 'n', v: 1200, w: '1,200' });
});

test('a sheet can be named after any client', async () => {
  const bytes = await writeWorkbook([{ name: '카페/온도', rows: [['a']] }]);

  expect(read(bytes).SheetNames).toEqual(['카페 온도']);
});
