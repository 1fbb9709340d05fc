import { toQty } from '../../amounts.js';
import { productFields } from '../../catalog/products.js';
import { keyOf } from '../../sheets/cells.js';
import { readNumber } from '../../sheets/numbers.js';
import { validate } from '../../validate.js';
import {
  COST_WORDS,
  joined,
  NO,
  PRICE_WORDS,
  PRODUCT_WORDS,
  SELLING_WORDS,
  withVat,
  words,
  YES,
} from '../words.js';
import { defineKind } from './defineKind.js';
import { existingRecord, hasCodeAndName } from './existing.js';
import { optionalPrice } from './unitPrices.js';
import {
  asCode,
  onlyFieldsOf,
  optionalChoice,
  optionalText,
  requiredText,
  withoutBlanks,
} from './values.js';

const rules = productFields.shape;

const NEW_PRODUCT = {
  unit: '개',
  buyPrice: 0,
  sellPrice: 0,
  taxType: 'taxable',
};

const TAXABLE = words(
  '과세 과 과세품 과세상품 별도 부가세별도 10 taxable taxed vat',
);
const EXEMPT = words(
  '면세 면 면세품 면세상품 비과세 exempt taxexempt taxfree vatexempt',
);

/** A yes or a no means what the header asks: 과세여부 or 면세여부. */
function taxTypeOf(line) {
  const question = line.titleOf('taxType');
  if (!/여부|taxable/i.test(question) || /과.?면/.test(question)) {
    return optionalChoice(line, 'taxType', {
      taxable: TAXABLE,
      exempt: EXEMPT,
    });
  }
  const [ifTaxable, ifExempt] = question.includes('면세')
    ? [NO, YES]
    : [YES, NO];
  return optionalChoice(line, 'taxType', {
    taxable: [...TAXABLE, ...ifTaxable],
    exempt: [...EXEMPT, ...ifExempt],
  });
}

const reorderLevelOf = line =>
  line.readOptional('reorderLevel', { type: 'qty' }, cell =>
    validate(rules.reorderLevel, toQty(readNumber(cell).number)),
  );

// A barcode is printed, and so copied, in groups: 8 801234 567893.
const asBarcode = text =>
  /^[\d ]+$/.test(text) ? text.replace(/ /g, '') : asCode(text);

function readLine(line) {
  const { products: finder } = line.sheet;
  const given = withoutBlanks({
    code: optionalText(line, 'productCode', rules.code, asCode),
    name: line.has('product')
      ? requiredText(line, 'product', rules.name)
      : undefined,
    barcode: optionalText(line, 'barcode', rules.barcode, asBarcode),
    spec: optionalText(line, 'spec', rules.spec),
    unit: optionalText(line, 'unit', rules.unit),
    taxType: taxTypeOf(line),
    reorderLevel: reorderLevelOf(line),
  });
  const fullName = keyOf((given.name ?? '') + (given.spec ?? ''));
  const existing = existingRecord(line, finder, {
    type: 'product',
    code: given.code,
    namesakes: () => (given.code ? [] : finder.lookUp('name', fullName)),
  });
  const name =
    given.name ?? existing?.name ?? requiredText(line, 'product', rules.name);
  line.claim(
    given.code ? 'productCode' : 'product',
    existing?.id ?? keyOf(given.code ?? (fullName || name)),
  );
  const code = existing?.code ?? given.code;
  const product = { ...NEW_PRODUCT, ...existing, ...given, code, name };
  return {
    ...product,
    buyPrice: optionalPrice(line, 'buyPrice', product) ?? product.buyPrice,
    sellPrice: optionalPrice(line, 'sellPrice', product) ?? product.sellPrice,
  };
}

/** Products that come without a code get the next free one of P0001, P0002, … */
function withCodes(values, catalog) {
  const taken = new Set(
    [...catalog.products.records, ...values].map(({ code }) =>
      keyOf(code ?? ''),
    ),
  );
  let count = 0;
  const nextCode = () => {
    let code;
    do {
      count += 1;
      code = `P${String(count).padStart(4, '0')}`;
    } while (taken.has(keyOf(code)));
    return code;
  };
  return values.map(value => ({ ...value, code: value.code ?? nextCode() }));
}

export const products = defineKind({
  fields: {
    ...PRODUCT_WORDS,
    buyPrice: [COST_WORDS, withVat(COST_WORDS)],
    sellPrice: [
      SELLING_WORDS,
      joined('도매 납품 공급', '가 단가'),
      PRICE_WORDS,
      withVat([...SELLING_WORDS, ...PRICE_WORDS]),
    ],
    taxType: [
      words(`과세구분 과세여부 과세유형 면세구분 면세여부 과면세 과면세구분 과세면세 과세
        부가세구분 부가세여부 세금구분 taxtype taxable`),
      words('부가세율 세율 vatrate taxrate'),
      words('부가세 vat tax'),
    ],
    reorderLevel: [
      words(
        '안전재고 안전재고수량 적정재고 최소재고 발주점 reorderlevel minstock',
      ),
    ],
  },
  needs: [['product', 'productCode']],
  subject: ['product', 'productCode'],
  addsNames: true,
  isName: hasCodeAndName('product'),
  figureFields: ['sellPrice'],
  readLine,
  recordsOf: (values, { catalog, newId }) =>
    withCodes(values, catalog).map(value =>
      onlyFieldsOf(rules, { ...value, id: value.id ?? newId() }),
    ),
});
