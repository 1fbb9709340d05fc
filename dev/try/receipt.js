// npm run -s try:receipt -- SALE.json COLUMNS > receipt.bin
import { toQty } from '@dalguji/core/amounts.js';
import { priceLines } from '@dalguji/core/books/lines.js';
import * as field from '@dalguji/core/fields.js';
import { describeDocument } from '@dalguji/core/paper/describe.js';
import { encodeSlip, PAPER_COLUMNS } from '@dalguji/core/paper/encodeSlip.js';
import { documentSlip } from '@dalguji/core/paper/receiptSlips.js';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { createChromiumEasel } from '../printer/chromiumEasel.js';

const party = z.looseObject({ name: z.string() });

const saleFile = z.object({
  business: party,
  client: party,
  number: z.string(),
  date: z.iso.date(),
  lines: z
    .array(
      z.object({
        name: z.string(),
        qty: z.number().transform(toQty),
        unitPrice: z.int().min(0).max(field.MAX_UNIT_PRICE),
        taxType: z.enum(['taxable', 'exempt']),
      }),
    )
    .min(1)
    .max(field.MAX_LINES),
  previousBalance: z.int().default(0),
  paidInCash: z.int().default(0),
});

function slipOfSale({ business, client, lines, paidInCash, ...sale }) {
  const document = {
    ...sale,
    ...priceLines(lines),
    kind: 'sale',
    parties: { business, client },
    paidAmount: paidInCash,
    paidMethod: 'cash',
  };
  return documentSlip(describeDocument(document, business));
}

const [path, width] = process.argv.slice(2);
const columns = Number(width);
if (!PAPER_COLUMNS.includes(columns)) {
  console.error(`Usage: try:receipt SALE.json ${PAPER_COLUMNS.join('|')}`);
  process.exit(2);
}

const easel = createChromiumEasel();
try {
  const sale = saleFile.parse(JSON.parse(readFileSync(path, 'utf8')));
  process.stdout.write(
    await encodeSlip(slipOfSale(sale), { columns }, easel.draw),
  );
} catch (error) {
  const reason =
    error instanceof z.ZodError ? z.prettifyError(error) : error.message;
  console.error(`Cannot print ${path}:\n${reason}`);
  process.exitCode = 1;
} finally {
  await easel.close();
}
