import { changesSince } from './changes.js';
import { documentNumber } from './documentNumber.js';
import { createRowStore } from './rowStore.js';
import { tables } from './tables.js';

const numbering = (query, businessId) => ({
  async nextNumber(series, day) {
    const [{ count }] = await query(
      `insert into counters (business_id, series, day, count)
       values (?, ?, ?, 1)
       on conflict (business_id, series, day)
       do update set count = counters.count + 1
       returning count`,
      [businessId, series, day],
    );
    return documentNumber(day, count);
  },

  counters: () =>
    query(
      `select series, day, count from counters where business_id = ?
       order by series, day`,
      [businessId],
    ),

  async raiseCounters(counters) {
    await query(
      `insert into counters (business_id, series, day, count)
       select ?, series, day, max(count)
       from json_to_recordset(?) as given (series text, day date, count integer)
       group by series, day
       on conflict (business_id, series, day)
       do update set count = greatest(counters.count, excluded.count)`,
      [businessId, JSON.stringify(counters)],
    );
  },
});

const outcomeLog = (query, businessId) => ({
  async outcomeOf(id) {
    const [outcome = null] = await query(
      `select id, status, number, reason from outcomes
       where business_id = ? and id = ?`,
      [businessId, id],
    );
    return outcome;
  },

  async recordOutcome({ id, status, number, reason }, { op, userId }) {
    await query(
      `insert into outcomes (business_id, id, user_id, op, status, number, reason)
       values (?, ?, ?, ?, ?, ?, ?)`,
      [businessId, id, userId, op, status, number, reason],
    );
  },
});

/**
 * One business inside a transaction. Its `epoch` and `version` move as it is
 * written to, and whoever opened the transaction saves them at its end.
 */
export function openBusiness(query, { id, epoch, version }) {
  const business = {
    id,
    epoch,
    version,
    store: createRowStore(query, id, () => (business.version += 1)),
    ...numbering(query, id),
    ...outcomeLog(query, id),

    changesSince: (since, limit) => changesSince(query, id, since, limit),

    /** Empties all but the users, and makes every phone load the data afresh. */
    async startEpoch() {
      const { users, ...others } = tables;
      for (const table of Object.values(others)) {
        await query(`delete from ${table.name} where business_id = ?`, [id]);
      }
      business.epoch += 1;
    },
  };
  return business;
}
