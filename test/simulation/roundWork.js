// What is done on a round, as [weight, op, (desk) => payload].
import { newId } from '../../src/db/newId.js';
import { aPayment, aReturn } from './officeWork.js';

const PENDING = { result: 'pending' };

async function aDelivery({ any, aDocument, phone, priced }) {
  const stop = await any('stops', PENDING);
  const order = await phone.get('orders', stop.orderId);
  return {
    stopId: stop.id,
    sale: { ...(await aDocument()), lines: order.lines.map(priced) },
  };
}

const aFailure = async ({ any }) => ({
  stopId: (await any('stops', PENDING)).id,
  reason: '문 닫음',
});

const anOpenList = async ({ any }) => ({
  listId: (await any('deliveryLists', { state: { not: 'closed' } })).id,
  reason: '시간 부족',
});

async function aNewOrdering({ any, some }) {
  const { listId } = await any('stops', PENDING);
  return { listId, stops: await some('stops', { ...PENDING, listId }, 4) };
}

const aLogEntry = ({ date }) => ({ id: newId(), date, startTime: '07:30' });

export const ROUND_WORK = [
  [6, 'completeStop', aDelivery],
  [1, 'failStop', aFailure],
  [1, 'reorderStops', aNewOrdering],
  [1, 'startRound', anOpenList],
  [1, 'closeRound', anOpenList],
  [1, 'recordPayment', aPayment('receivable')],
  [1, 'postReturn', aReturn],
  [1, 'saveWorkLog', aLogEntry],
];
