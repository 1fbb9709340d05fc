import { addDays, monthOf } from '@dalguji/core/days.js';
import { monthToClose } from '@dalguji/core/tax/deadline.js';
import { leftOpenBefore, listWithStops } from './deliveries.js';
import { homeFigures, salesTrend } from './figures.js';
import { awaitsMonthEnd } from './monthEnd.js';
import { invoicesToFile } from './taxInvoices.js';

const TREND_DAYS = 14;
const RECENT_EVENTS = 6;

/**
 * The day's orders by how far they have got. Each counts once, at its furthest:
 * one that failed and went out again is with a driver.
 */
export const deliveryProgress = (db, { today }) =>
  db.first(
    `SELECT
       count(*) FILTER (WHERE stage = 3) AS delivered,
       count(*) FILTER (WHERE stage = 2) AS withDriver,
       count(*) FILTER (WHERE stage = 1) AS failed,
       count(*) FILTER (WHERE stage = 0) AS noDriver,
       count(*) AS planned
     FROM (
       SELECT max(stage) AS stage FROM (
         SELECT orderId, CASE result WHEN 'done' THEN 3 WHEN 'pending' THEN 2 ELSE 1 END AS stage
         FROM stops WHERE date = ?1 AND result <> 'removed'
         UNION ALL
         SELECT id, 0 FROM orders WHERE state = 'confirmed' AND deliveryDate = ?1 AND NOT deleted
       ) GROUP BY orderId
     )`,
    [today],
  );

const waitingCounts = (db, today) =>
  db.first(
    `SELECT
       count(*) FILTER (WHERE state = 'confirmed' AND deliveryDate <= ?1) AS noDriver,
       count(*) FILTER (WHERE state = 'confirmed' AND deliveryDate = ?2) AS noDriverTomorrow,
       count(*) FILTER (WHERE state = 'new') AS unconfirmed,
       min(deliveryDate) FILTER (WHERE state = 'new') AS firstUnconfirmedDay
     FROM orders
     WHERE state IN ('new', 'confirmed') AND deliveryDate <= ?2 AND NOT deleted`,
    [today, addDays(today, 1)],
  );

const setupProgress = db =>
  db.first(
    `SELECT
       EXISTS (SELECT 1 FROM products WHERE deleted = 0) AS products,
       EXISTS (SELECT 1 FROM clients WHERE deleted = 0) AS clients,
       EXISTS (SELECT 1 FROM lots) AS stock,
       EXISTS (SELECT 1 FROM ledger) AS balances,
       EXISTS (SELECT 1 FROM business WHERE businessType IS NOT NULL) AS details,
       EXISTS (SELECT 1 FROM users WHERE role <> 'owner') AS employees,
       EXISTS (SELECT 1 FROM documents WHERE kind = 'sale') AS sales`,
  );

/** The latest documents and payments. What was paid on the spot goes with its sale. */
export const recentActivity = db =>
  db.all(
    `SELECT event.*, clients.name AS clientName FROM (
       SELECT * FROM (
         SELECT 'document' AS type, iif(orderId IS NULL, kind, 'delivered') AS kind,
           id, clientId, date, at, total AS amount
         FROM documents
         WHERE documents.kind IN ('sale', 'purchase', 'saleReturn', 'purchaseReturn')
           AND status = 'posted'
         ORDER BY date DESC, at DESC LIMIT ?1
       )
       UNION ALL
       SELECT * FROM (
         SELECT 'payment',
           CASE WHEN reversesId IS NOT NULL THEN 'reversal' WHEN amount < 0 THEN 'refund' ELSE direction END,
           id, clientId, date, at, amount
         FROM payments WHERE docId IS NULL
         ORDER BY date DESC, at DESC LIMIT ?1
       )
     ) event
     LEFT JOIN clients ON clients.id = event.clientId
     ORDER BY date DESC, at DESC LIMIT ?1`,
    [RECENT_EVENTS],
  );

/**
 * The round that a user should be looking at: one under way, else the oldest
 * that is due, else today's finished one, else the next that is planned.
 */
async function currentRound(db, { userId, today }) {
  const list = await db.first(
    `SELECT id FROM (
       SELECT id, state, date FROM deliveryLists INDEXED BY deliveryListsByState
       WHERE state IN ('inProgress', 'planned') AND driverId = ?1 AND NOT deleted
       UNION ALL
       SELECT id, state, date FROM deliveryLists
       WHERE state = 'closed' AND date = ?2 AND driverId = ?1 AND NOT deleted
     )
     ORDER BY date > ?2, state = 'closed', state <> 'inProgress', date, id LIMIT 1`,
    [userId, today],
  );
  return list && listWithStops(db, { listId: list.id });
}

/** The round that waits behind the one on show: a second trip, today's or tomorrow's. */
async function roundAfter(db, round) {
  const list = await db.first(
    `SELECT id FROM deliveryLists INDEXED BY deliveryListsByState
     WHERE state IN ('inProgress', 'planned') AND driverId = ? AND NOT deleted
       AND id <> ? AND date >= ?
     ORDER BY date, id LIMIT 1`,
    [round.driverId, round.id, round.date],
  );
  return list && listWithStops(db, { listId: list.id });
}

async function driverRounds(db, who) {
  const round = await currentRound(db, who);
  return { round, nextRound: round && (await roundAfter(db, round)) };
}

/** Only the owner issues invoices, and last month's are due by the 10th. */
function isMonthEndDue(db, today) {
  const month = monthToClose(today);
  return (
    db.user.role === 'owner' &&
    month < monthOf(today) &&
    awaitsMonthEnd(db, { month })
  );
}

export const officeHome = async (db, { userId, today }) => ({
  figures: await homeFigures(db, { today }),
  setup: await setupProgress(db),
  deliveries: await deliveryProgress(db, { today }),
  waiting: await waitingCounts(db, today),
  leftOpen: await leftOpenBefore(db, today),
  monthEndDue: await isMonthEndDue(db, today),
  unfiled: await invoicesToFile(db),
  trend: await salesTrend(db, {
    from: addDays(today, 1 - TREND_DAYS),
    to: today,
  }),
  activity: await recentActivity(db),
  round: await currentRound(db, { userId, today }),
});

export const driverHome = async (db, { userId, today }) => ({
  ...(await driverRounds(db, { userId, today })),
  collected: await db.first(
    `SELECT
       coalesce(sum(amount) FILTER (WHERE method = 'cash'), 0) AS cash,
       coalesce(sum(amount) FILTER (WHERE method <> 'cash'), 0) AS other
     FROM payments WHERE date = ? AND userId = ? AND direction = 'receivable'
       AND reversesId IS NULL AND NOT EXISTS (
         SELECT 1 FROM payments reversal WHERE reversal.id = payments.id || ':reversal'
       )`,
    [today, userId],
  ),
  refused: await db.first(
    `SELECT count(*) AS count FROM attention
     WHERE state = 'open' AND kind = 'refused' AND userId = ?`,
    [userId],
  ),
  workLog: await db.first(
    `SELECT id, startTime, endTime FROM workLogs
     WHERE userId = ? AND date = ? AND NOT deleted ORDER BY startTime DESC`,
    [userId, today],
  ),
});
