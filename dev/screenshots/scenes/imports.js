import { addDays } from '@dalguji/core/days.js';
import { writeWorkbook } from '@dalguji/core/sheets/writeWorkbook.js';
import { randomUUID } from 'node:crypto';

const HEADER = ['거래처', '품목코드', '수량', '납품일'];

const goodRows = day => [
  HEADER,
  ['소나무식당', 'VG-015', 2, day],
  ['소나무식당', 'MT-020', 7.5, day],
  ['소나무식당', 'EG-030', 10, day],
  ['달빛분식', 'FZ-002', 8, day],
  ['달빛분식', 'FZ-011', 6, day],
  ['바다횟집', 'VG-080', 2, day],
];

const badRows = day => [
  ['소나무식당', 'RC-02O', 4, day],
  ['달빛분식', '식용유 18L', 0, day],
  ['카페 온도', '우유 1L', 24, '2027-02-30'],
];

const revisedRows = day => [
  HEADER,
  ['소나무식당', 'VG-015', 2, day],
  ['소나무식당', 'MT-020', 10, day],
  ['소나무식당', 'RC-020', 1, day],
  ['달빛분식', 'FZ-002', 12, day],
  ['달빛분식', 'FZ-011', 6, day],
  ['바다횟집', 'VG-080', 2, day],
];

const UNKNOWN_WORDS = [
  ['받는곳', '물건', '얼마나', '비고'],
  ['소나무식당', '쌀 20kg', 2, '뒷문으로'],
  ['달빛분식', '밀떡 2kg', 8],
];

const ITEMS_ONLY = [
  ['품명', '수량'],
  ['쌀 20kg', 2],
  ['대파', 10],
];

const PRODUCT_LIST = [
  ['품목코드', '품목명', '단위', '매입가', '판매가', '과세구분'],
  ['RC-020', '쌀 20kg', '포', 53_000, 60_000, '면세'],
  ['RC-210', '현미 10kg', '포', 29_000, 34_500, '면세'],
  ['SC-070', '굴소스 2kg', '병', 9800, 12_500, '과세'],
];

/** Picks files, given as rows or bytes by name, and then taps what is named. */
const choosing =
  (filesFor, ...taps) =>
  async (phone, world) => {
    const files = Object.entries(filesFor(addDays(world.today, 4))).map(
      async ([name, rows]) => ({
        name,
        bytes: Array.isArray(rows)
          ? await writeWorkbook([{ name: 'Sheet1', rows }])
          : rows,
      }),
    );
    await phone.offerFiles(await Promise.all(files));
    for (const label of ['Choose files', ...taps]) {
      await phone.tap(label);
    }
    await phone.seeNo('Choose files');
    await phone.seeNo('Reading *');
    await phone.seeNo('Saving…');
  };

/** Enters the first line of the first imported order once more, by hand. */
async function orderByPhone(phone) {
  const { lines, ...order } = await phone.first(
    `SELECT clientId, deliveryDate, lines FROM orders
     WHERE importId = (SELECT id FROM imports ORDER BY at DESC) ORDER BY id`,
  );
  await phone.perform('addOrder', {
    ...order,
    id: randomUUID(),
    lines: JSON.parse(lines).slice(0, 1),
  });
}

const scene = (name, act, kind = 'orders') => ({
  name,
  screen: 'Import',
  params: { kind },
  act,
});

const goodSheet = day => ({ '발주서_0108.xlsx': goodRows(day) });
const revisedSheet = day => ({ '발주서_0108_수정.xlsx': revisedRows(day) });
const badSheet = day => ({
  '발주서_0108.xlsx': [...goodRows(day), ...badRows(day)],
});

export const scenes = [
  scene('to-fix', choosing(badSheet)),
  scene('fixing', choosing(badSheet, 'Enter quantity')),
  scene('orders', choosing(badSheet, /^(Orders|주문) \(3\)/)),
  scene(
    'columns',
    choosing(() => ({ '주문.xlsx': UNKNOWN_WORDS }), 'Point out the columns'),
  ),
  scene(
    'several-files',
    choosing(() => ({
      '소나무 발주.xlsx': ITEMS_ONLY,
      '주문.xlsx': UNKNOWN_WORDS,
      '빈 파일.csv': new Uint8Array(),
    })),
  ),
  scene('done', choosing(goodSheet, 'Create * orders', '* orders created')),
  scene('repeated', choosing(goodSheet)),
  scene('revised', choosing(revisedSheet)),
  scene('replacing', choosing(revisedSheet, 'Replace all', 'Replace')),
  scene('two-earlier', async (phone, world) => {
    await orderByPhone(phone);
    await choosing(revisedSheet)(phone, world);
  }),
  scene('start'),
  scene(
    'with-vat',
    choosing(() => ({
      '단가표.xlsx': [['단가표 (부가세 포함)'], ...PRODUCT_LIST],
    })),
    'products',
  ),
  scene(
    'products',
    choosing(() => ({ '품목.xlsx': PRODUCT_LIST })),
    'products',
  ),
];
