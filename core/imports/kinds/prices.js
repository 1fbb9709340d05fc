import { clientPriceId } from '../../catalog/prices.js';
import { isZero } from '../../sheets/numbers.js';
import { clientOf, productOf } from '../identify.js';
import {
  CLIENT_FIELDS,
  CLIENT_WORDS,
  COST_WORDS,
  joined,
  PRICE_WORDS,
  PRODUCT_FIELDS,
  PRODUCT_WORDS,
  SELLING_WORDS,
  withVat,
  words,
} from '../words.js';
import { defineKind } from './defineKind.js';
import { optionalPrice } from './unitPrices.js';
import { withoutBlanks } from './values.js';

const PRICE_FIELDS = ['finalUnitPrice', 'sellingUnitPrice'];

// Programs export a price that was never set as 0, which would give the goods away.
const isSet = cell => Boolean(cell) && !isZero(cell);

function readLine(line) {
  const fields = PRICE_FIELDS.filter(field => isSet(line.cells[field]));
  if (fields.length === 0) {
    return null;
  }
  const client = clientOf(line);
  const { product, ownName } = productOf(line, client);
  const unitPrices = withoutBlanks(
    Object.fromEntries(
      fields.map(field => [field, optionalPrice(line, field, product)]),
    ),
  );
  if (Object.keys(unitPrices).length === 0) {
    return null;
  }
  line.claim('row', clientPriceId(client.id, product.id));
  return { client, product, ownName, unitPrices };
}

export const prices = defineKind({
  fields: {
    ...CLIENT_WORDS,
    ...PRODUCT_WORDS,
    finalUnitPrice: [
      [
        ...joined('최종 계약 적용 특별 확정 변경', '가 단가'),
        ...words('finalprice finalunitprice'),
      ],
      [...joined('납품 공급 거래처', '가 단가'), ...PRICE_WORDS],
      withVat([...joined('최종 납품', '가 단가'), ...PRICE_WORDS]),
    ],
    sellingUnitPrice: [SELLING_WORDS, withVat(SELLING_WORDS)],
  },
  lookAlikes: [
    ...COST_WORDS,
    ...joined('기준 기본 기존 표준 소비자', '가 단가'),
  ],
  needs: [PRODUCT_FIELDS, PRICE_FIELDS],
  subject: PRODUCT_FIELDS,
  optional: ['spec', 'barcode'],
  questions: {
    client: { fields: CLIENT_FIELDS, read: line => clientOf(line).id },
  },
  isForCustomers: true,
  figureFields: PRICE_FIELDS,
  readLine,
  recordsOf: values =>
    values.map(({ client, product, unitPrices }) => ({
      clientId: client.id,
      productId: product.id,
      ...unitPrices,
    })),
});
