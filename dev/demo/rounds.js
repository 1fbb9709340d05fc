import { priceLines } from '@dalguji/core/books/lines.js';
import { METHODS } from '@dalguji/core/books/payments.js';
import { clientPriceId, priceFor } from '@dalguji/core/catalog/prices.js';
import { clockOf } from '@dalguji/core/days.js';
import { WHOLESALER } from '../town/addresses.js';
import { demoId } from './demoId.js';
import { DRIVERS } from './team.js';

const FAIL_REASON = '문 닫음';
const REMARKS = [
  '배송 마쳤습니다. 특이사항 없습니다.',
  '시장로 공사로 10분쯤 돌아갔습니다.',
  '주유 7만 원, 영수증은 사무실에 두었습니다.',
  '빈 박스 회수해서 창고에 정리했습니다.',
  '냉동탑 온도 점검했습니다. 이상 없습니다.',
  '배송 후 창고 재고 정리했습니다.',
];

export const minutesAfter = (time, minutes) =>
  new Date(new Date(time).getTime() + minutes * 60_000).toISOString();

const byId = (rows, id) => rows.find(row => row.id === id);

async function planList(shop, { driver, orders, date, departAt }) {
  const visits = orders
    .map(order => ({ order, customer: byId(shop.customers, order.clientId) }))
    .filter(({ customer }) => customer.driver === driver)
    .map(visit => ({ ...visit, id: demoId(), orderId: visit.order.id }));
  const { stops, finishAt, ...route } = await shop.route({
    start: WHOLESALER,
    departAt,
    returnToStart: true,
    stops: visits.map(({ id, customer }) => ({ ...customer, id })),
  });
  return {
    id: demoId(),
    date,
    driver,
    driverId: shop.users[driver].id,
    startLat: WHOLESALER.lat,
    startLng: WHOLESALER.lng,
    departAt,
    finishAt,
    returnToStart: true,
    route,
    stops: stops.map(stop => ({ ...byId(visits, stop.id), ...stop })),
  };
}

/** Each driver's list of the confirmed orders in his part of town. */
export async function planLists(shop, date, departAt) {
  const orders = await shop.store.find('orders', { state: 'confirmed' });
  const lists = [];
  for (const driver of DRIVERS) {
    lists.push(await planList(shop, { driver, orders, date, departAt }));
  }
  return lists.filter(list => list.stops.length > 0);
}

function saleAt({ products, prices }, { order, customer }, date) {
  const lines = order.lines.map(line => {
    const product = byId(products, line.productId);
    const agreed = byId(prices, clientPriceId(customer.id, product.id));
    const { unitPrice } = priceFor(agreed, product);
    return { ...line, unitPrice, taxType: product.taxType };
  });
  const payment = METHODS.includes(customer.pays)
    ? { method: customer.pays, amount: priceLines(lines).total }
    : null;
  return { id: demoId(), date, lines, payment };
}

/** A round as far as its first `made` stops. The one at `failsAt` finds nobody. */
export function drive(shop, list, { made = Infinity, failsAt }) {
  const visit = (stop, index) =>
    index === failsAt
      ? { op: 'failStop', payload: { stopId: stop.id, reason: FAIL_REASON } }
      : {
          op: 'completeStop',
          payload: { stopId: stop.id, sale: saleAt(shop, stop, list.date) },
        };

  return [
    { op: 'startRound', payload: { listId: list.id }, at: list.departAt },
    ...list.stops
      .slice(0, made)
      .map((stop, index) => ({ ...visit(stop, index), at: stop.eta })),
  ].map(step => ({ ...step, as: list.driver }));
}

/** Back at the warehouse: the round is closed and the work log written. */
export function comeBack({ chance }, list) {
  const workLog = {
    id: demoId(),
    date: list.date,
    startTime: clockOf(minutesAfter(list.departAt, -60)),
    endTime: chance.oneOf(['14:00', '14:30', '15:00', '15:30']),
    text: chance.oneOf(REMARKS),
    deliveryListId: list.id,
  };
  return [
    { op: 'closeRound', payload: { listId: list.id, reason: FAIL_REASON } },
    { op: 'saveWorkLog', payload: workLog },
  ].map(step => ({ ...step, as: list.driver, at: list.finishAt }));
}
