import { addDays } from '@dalguji/core/days.js';
import { i18n } from '../../i18n/index.js';

const RICE = { productCode: '1001', product: '쌀 20kg' };
const CLIENT = { client: '가나식당' };

/** One line of each kind, by field. Its fields are the template's columns. */
const examplesOn = today => ({
  orders: { ...CLIENT, ...RICE, qty: 2, date: addDays(today, 1), note: null },
  products: {
    ...RICE,
    spec: '20kg',
    unit: '포',
    barcode: null,
    buyPrice: 48_000,
    sellPrice: 56_000,
    taxType: i18n.t('imports.fix.options.exempt'),
    reorderLevel: 10,
  },
  clients: {
    clientCode: '101',
    ...CLIENT,
    type: i18n.t('imports.fix.options.customer'),
    regNo: null,
    representative: '홍길동',
    phone: '010-0000-0000',
    address: '서울 중구 세종대로 110',
    creditLimit: 3_000_000,
    termsDays: 30,
    note: null,
  },
  prices: {
    ...CLIENT,
    ...RICE,
    finalUnitPrice: 54_000,
    sellingUnitPrice: null,
  },
  stock: { ...RICE, qty: 40, unitCost: 48_000 },
  balances: {
    ...CLIENT,
    receivable: 920_000,
    payable: null,
    since: addDays(today, -30),
  },
});

/** A template's sheets. The example is on the second, which is never imported. */
export function templateSheets(kindName, today) {
  const example = examplesOn(today)[kindName];
  const header = Object.keys(example).map(field =>
    i18n.t(`imports.fields.${field}`),
  );
  return [
    { name: i18n.t(`imports.kinds.${kindName}.name`), rows: [header] },
    {
      name: i18n.t('imports.template.example'),
      rows: [header, Object.values(example)],
    },
  ];
}
