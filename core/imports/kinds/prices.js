import { clientPriceId } from '../../catalog/prices.js';
import { unitPrice } from '../../fields.js';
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
  words,
} from '../words.js';
import { defineKind } from './defineKind.js';
import { optionalWon, requiredWon, withoutBlanks } from './values.js';

const PRICE_FIELDS = ['finalUnitPrice', 'sellingUnitPrice'];

function pricesOf(line) {
  const filled = PRICE_FIELDS.filter(field => line.has(field));
  const [first, second] =
    filled.length > 0
      ? filled
      : PRICE_FIELDS.filter(field => field in line.table.columns);
  return withoutBlanks({
    [first]: requiredWon(line, first, unitPrice),
    ...(second && { [second]: optionalWon(line, second, unitPrice) }),
  });
}

function readLine(line) {
  const client = clientOf(line);
  const { product, ownName } = productOf(line, client);
  const unitPrices = pricesOf(line);
  line.claim('row', clientPriceId(client.id, product.id));
  return { client, product, ownName, unitPrices };
}

const { productCode, product: productName, barcode, spec } = PRODUCT_WORDS;

export const prices = defineKind({
  fields: {
    ...CLIENT_WORDS,
    productCode,
    product: productName,
    barcode,
    spec,
    finalUnitPrice: [
      [
        ...joined('최종 계약 적용 특별 확정', '가 단가'),
        ...words('finalprice finalunitprice'),
      ],
      [...joined('납품 공급 거래처', '가 단가'), ...PRICE_WORDS],
    ],
    sellingUnitPrice: [SELLING_WORDS],
  },
  lookAlikes: COST_WORDS,
  needs: [PRODUCT_FIELDS, PRICE_FIELDS],
  subject: PRODUCT_FIELDS,
  optional: ['spec', 'barcode'],
  questions: {
    client: { fields: CLIENT_FIELDS, read: line => clientOf(line).id },
  },
  isForCustomers: true,
  hasPrices: true,
  readLine,
  recordsOf: values =>
    values.map(({ client, product, unitPrices }) => ({
      clientId: client.id,
      productId: product.id,
      ...unitPrices,
    })),
});
