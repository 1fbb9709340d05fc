import { fromQty } from '@dalguji/core/amounts.js';
import { addDays } from '@dalguji/core/days.js';
import { writeWorkbook } from '@dalguji/core/sheets/writeWorkbook.js';
import { createChance } from './chance.js';
import { CLIENTS } from './clients.js';
import { usualLines, withHabits } from './habits.js';
import { PRODUCTS } from './products.js';

const HEADER = ['거래처', '품목코드', '품목명', '수량', '납품일'];

/**
 * Twelve of the demo's customers ordering for the day after tomorrow, which has no
 * orders yet. The last row's code has the letter O for a zero, to be fixed.
 */
export function sampleOrderSheet(today) {
  const chance = createChance(11);
  const date = addDays(today, 2);
  const everyone = CLIENTS.filter(client => client.type === 'customer');
  const customers = chance.someOf(withHabits(everyone, PRODUCTS, chance), 12);

  const rows = customers.flatMap(customer =>
    usualLines(customer, chance).map(({ product, qty }) => [
      customer.name,
      product.code,
      product.name,
      fromQty(qty),
      date,
    ]),
  );
  const mistyped = [customers.at(-1).name, 'RC-02O', '쌀 20kg', 2, date];
  return writeWorkbook([{ name: '발주서', rows: [HEADER, ...rows, mistyped] }]);
}
