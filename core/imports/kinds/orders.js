import { daysBetween } from '../../days.js';
import { Problem } from '../../Problem.js';
import { isErrorCell } from '../../sheets/cells.js';
import { readDay } from '../../sheets/dates.js';
import { clientOf, productOf } from '../identify.js';
import { attempt } from '../Line.js';
import { qtyOf } from '../quantity.js';
import {
  CLIENT_FIELDS,
  CLIENT_WORDS,
  DATE_WORDS,
  joined,
  NOTE_WORDS,
  PRODUCT_FIELDS,
  PRODUCT_WORDS,
  QUANTITY_WORDS,
  words,
} from '../words.js';
import { defineKind } from './defineKind.js';

// Beyond these it is a slip, such as the year that Excel adds to "1/2" in December.
const MAX_DAYS_PAST = 31;
const MAX_DAYS_AHEAD = 366;

const DAY = '일 일자 일시 날짜 기일';
const DELIVERY = '납기 납품 배송 배달 납입 도착 수령';
const WISHED = '요청 예정 희망';

/** 납품요청, 희망배송, 입고예정 and so on. */
const WISHED_DELIVERY = [
  ...joined(`${DELIVERY} 입고`, WISHED),
  ...joined(WISHED, `${DELIVERY} 입고`),
].join(' ');

function deliveryDayOf(line) {
  const cell = line.cells.date;
  const isShared = line.has('date') && !isErrorCell(cell);
  const key = isShared ? `date:${cell.text}` : line.ownKey('date');
  const parse = () => {
    const date = readDay(cell, line.sheet);
    const daysAhead = daysBetween(line.sheet.today, date);
    if (daysAhead < -MAX_DAYS_PAST || daysAhead > MAX_DAYS_AHEAD) {
      throw new Problem('imports.dateFar', { text: date });
    }
    return date;
  };
  return (
    line.sheet.fixes.date ??
    line.once(key, () => line.read('date', { type: 'day', key }, parse))
  );
}

function readLine(line) {
  if (line.sheet.isChecklist && !line.has('qty')) {
    return null;
  }
  const client = clientOf(line);
  const { product, ownName } = productOf(line, client);
  const qty = qtyOf(line, product);
  const date = deliveryDayOf(line);
  const note = line.has('note') ? line.cells.note.text : null;
  return { client, product, ownName, qty, date, note };
}

export const orders = defineKind({
  fields: {
    ...CLIENT_WORDS,
    ...PRODUCT_WORDS,
    qty: [
      [
        ...joined(
          '주문 발주 수주 오더 구매 납품 요청 납품요청 신청 배송',
          '수량 량 개수',
        ),
        ...joined('order ordered delivery', 'qty quantity'),
        ...words('qtyordered quantityordered'),
      ],
      QUANTITY_WORDS,
      words(
        '출고수량 입고수량 입고예정수량 필요수량 총수량 수량합계 units count',
      ),
    ],
    date: [
      [
        ...joined(DELIVERY, DAY),
        ...joined(WISHED_DELIVERY, DAY),
        ...words('납기 희망납기 요청납기 납품기한'),
        ...words('delivery deliveryday dateofdelivery deliverby deliveron due'),
        ...joined('delivery deliv dlv due required requesteddelivery', 'date'),
      ],
      [
        ...joined('입고 출고 출고예정 출고요청 희망', DAY),
        ...joined('ship shipping', 'date'),
      ],
      DATE_WORDS,
    ],
    note: NOTE_WORDS,
  },
  lookAlikes: [
    ...joined('발주 주문 작성 등록 접수 제조 결제', DAY),
    ...joined('재고 최소 최소주문 최소발주 입수 반품 미납', '수량'),
    ...words('유통기한 소비기한 orderdate podate stockqty minqty'),
  ],
  needs: [PRODUCT_FIELDS, ['qty']],
  subject: PRODUCT_FIELDS,
  optional: ['note', 'spec', 'barcode'],
  questions: {
    client: { fields: CLIENT_FIELDS, read: line => clientOf(line).id },
    date: { fields: ['date'], read: deliveryDayOf },
  },
  isForCustomers: true,
  figureFields: ['qty'],
  readLine,

  /** The order that a row with a problem would join, as far as that can be told. */
  placeOf: line => ({
    clientId: attempt(() => clientOf(line)).value?.id,
    deliveryDate: attempt(() => deliveryDayOf(line)).value,
  }),
});
