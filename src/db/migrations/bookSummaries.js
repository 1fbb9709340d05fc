// Running totals that only the phone keeps, so that a screen never adds up years
// of rows. Triggers keep them right whether a row comes from an action, from the
// server, or is taken back by sync.

/** Keeps a summary in step with a table. `count(row, sign)` adds or removes one row. */
const triggersOn = (table, count) => [
  `CREATE TRIGGER ${table}Inserted AFTER INSERT ON ${table}
    BEGIN ${count('NEW', '+')} END`,
  `CREATE TRIGGER ${table}Updated AFTER UPDATE ON ${table}
    BEGIN ${count('OLD', '-')} ${count('NEW', '+')} END`,
  `CREATE TRIGGER ${table}Deleted AFTER DELETE ON ${table}
    BEGIN ${count('OLD', '-')} END`,
];

const countProduct = (row, sign) => `
  INSERT INTO stockLevels (productId, lowAt, listed)
  VALUES (
    ${row}.id,
    ${sign}coalesce(${row}.reorderLevel, 0),
    ${sign}(NOT ${row}.archived AND NOT ${row}.deleted)
  )
  ON CONFLICT DO UPDATE SET
    lowAt = lowAt + excluded.lowAt,
    listed = listed + excluded.listed;`;

const countLot = (row, sign) => `
  INSERT INTO stockLevels (productId, onHand, value)
  VALUES (${row}.productId, ${sign}${row}.qtyLeft, ${sign}${row}.valueLeft)
  ON CONFLICT DO UPDATE SET
    onHand = onHand + excluded.onHand,
    value = value + excluded.value;`;

const countMove = (row, sign) => `
  INSERT INTO dayMoves (date, kind, value)
  VALUES (${row}.date, ${row}.kind, ${sign}${row}.value)
  ON CONFLICT DO UPDATE SET value = value + excluded.value;`;

const countDocument = (row, sign) => `
  INSERT INTO dayTotals (date, kind, count, supply, vat, exempt)
  SELECT
    ${row}.date, ${row}.kind, ${sign}1,
    ${sign}${row}.supplyTotal, ${sign}${row}.vatTotal,
    ${sign}(
      SELECT coalesce(sum(value ->> 'supply'), 0) FROM json_each(${row}.lines)
      WHERE value ->> 'taxType' = 'exempt'
    )
  WHERE ${row}.status = 'posted'
  ON CONFLICT DO UPDATE SET
    count = count + excluded.count,
    supply = supply + excluded.supply,
    vat = vat + excluded.vat,
    exempt = exempt + excluded.exempt;`;

const countClient = (row, sign) => `
  INSERT INTO balances (clientId, creditLimit)
  VALUES (${row}.id, ${sign === '+' ? `${row}.creditLimit` : 'NULL'})
  ON CONFLICT DO UPDATE SET creditLimit = excluded.creditLimit;`;

function countEntry(row, sign) {
  const left = `${sign}(${row}.amount - ${row}.paid)`;
  const isUnsettled = `${row}.state IN ('open', 'partial')`;
  return `
    INSERT INTO balances (clientId, receivable, payable)
    SELECT
      ${row}.clientId,
      iif(${row}.direction = 'receivable', ${left}, 0),
      iif(${row}.direction = 'payable', ${left}, 0)
    WHERE ${isUnsettled}
    ON CONFLICT DO UPDATE SET
      receivable = receivable + excluded.receivable,
      payable = payable + excluded.payable;

    INSERT INTO dayDebts (direction, date, dueDate, owed)
    SELECT ${row}.direction, ${row}.date, coalesce(${row}.dueDate, 'never'), ${left}
    WHERE ${isUnsettled} AND ${row}.amount > 0
    ON CONFLICT DO UPDATE SET owed = owed + excluded.owed;

    DELETE FROM dayDebts
    WHERE direction = ${row}.direction AND date = ${row}.date AND owed = 0;`;
}

export const statements = [
  `CREATE TABLE stockLevels (
    productId TEXT PRIMARY KEY,
    onHand INTEGER DEFAULT 0,
    value INTEGER DEFAULT 0,
    lowAt INTEGER DEFAULT 0,
    listed INTEGER DEFAULT 0,
    low INTEGER AS (
      listed AND (onHand < 0 OR (lowAt > 0 AND onHand <= lowAt))
    ) STORED
  )`,
  'CREATE INDEX stockLevelsLow ON stockLevels (low, productId) WHERE low = 1',

  `CREATE TABLE balances (
    clientId TEXT PRIMARY KEY,
    receivable INTEGER DEFAULT 0,
    payable INTEGER DEFAULT 0,
    creditLimit INTEGER
  )`,
  'CREATE INDEX balancesByReceivable ON balances (receivable, clientId)',
  'CREATE INDEX balancesByPayable ON balances (payable, clientId)',
  `CREATE INDEX balancesOverLimit ON balances (receivable, clientId, creditLimit)
    WHERE receivable > creditLimit`,

  // Posted documents. `exempt` is the part of `supply` that bears no VAT.
  `CREATE TABLE dayTotals (
    date TEXT,
    kind TEXT,
    count INTEGER,
    supply INTEGER,
    vat INTEGER,
    exempt INTEGER,
    PRIMARY KEY (date, kind)
  )`,

  `CREATE TABLE dayMoves (
    date TEXT,
    kind TEXT,
    value INTEGER,
    PRIMARY KEY (date, kind)
  )`,

  // What is still owed on each day's bills. A due date of 'never' sorts last.
  `CREATE TABLE dayDebts (
    direction TEXT,
    date TEXT,
    dueDate TEXT,
    owed INTEGER,
    PRIMARY KEY (direction, date, dueDate)
  )`,

  ...triggersOn('products', countProduct),
  ...triggersOn('lots', countLot),
  ...triggersOn('moves', countMove),
  ...triggersOn('documents', countDocument),
  ...triggersOn('clients', countClient),
  ...triggersOn('ledger', countEntry),
];
