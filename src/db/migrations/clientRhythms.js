// Each client's latest order days, kept by triggers so that the late clients
// can be found without reading anyone's history. This table is never synced.
import { PATIENCE, RHYTHM_DAYS } from '@dalguji/core/calendar/rhythm.js';

// A sale over the counter is an order too. A delivered one is already counted.
const isCounterSale = (row = '') =>
  `${row}kind = 'sale' AND ${row}status = 'posted' AND ${row}orderId IS NULL`;

const recount = row => `
  DELETE FROM clientRhythms WHERE clientId = ${row}.clientId;
  INSERT INTO clientRhythms (clientId, days, dueAround)
  SELECT
    ${row}.clientId,
    json_group_array(day),
    julianday(max(day))
      + ${PATIENCE} * (julianday(max(day)) - julianday(min(day))) / (count(*) - 1)
  FROM (
    SELECT deliveryDate AS day FROM orders INDEXED BY ordersByClient
    WHERE clientId = ${row}.clientId AND deleted = 0 AND state <> 'cancelled'
    UNION
    SELECT date FROM documents INDEXED BY counterSalesByClient
    WHERE clientId = ${row}.clientId AND ${isCounterSale()}
    ORDER BY day DESC LIMIT ${RHYTHM_DAYS}
  );`;

/** `dayOf(row)` is the day that a row counts for, or NULL if it counts for none. */
const triggersOn = (table, dayOf) => [
  `CREATE TRIGGER ${table}RhythmInsert AFTER INSERT ON ${table}
   WHEN ${dayOf('NEW')} IS NOT NULL BEGIN ${recount('NEW')} END`,
  `CREATE TRIGGER ${table}RhythmUpdate AFTER UPDATE ON ${table}
   WHEN ${dayOf('NEW')} IS NOT ${dayOf('OLD')} OR NEW.clientId IS NOT OLD.clientId
   BEGIN ${recount('OLD')} ${recount('NEW')} END`,
  `CREATE TRIGGER ${table}RhythmDelete AFTER DELETE ON ${table}
   WHEN ${dayOf('OLD')} IS NOT NULL BEGIN ${recount('OLD')} END`,
];

export const statements = [
  // dueAround is the Julian day after which the client may be late.
  `CREATE TABLE clientRhythms (
    clientId TEXT PRIMARY KEY,
    days TEXT,
    dueAround REAL
  )`,
  'CREATE INDEX clientRhythmsByDue ON clientRhythms (dueAround)',
  `CREATE INDEX counterSalesByClient ON documents (clientId, date)
    WHERE ${isCounterSale()}`,
  ...triggersOn(
    'orders',
    row =>
      `iif(${row}.deleted OR ${row}.state = 'cancelled', NULL, ${row}.deliveryDate)`,
  ),
  ...triggersOn(
    'documents',
    row => `iif(${isCounterSale(`${row}.`)}, ${row}.date, NULL)`,
  ),
];
