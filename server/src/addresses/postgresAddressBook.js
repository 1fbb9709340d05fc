const BATCH_ROWS = 5000;

async function insertAll(trx, table, source, rows) {
  const insert = batch =>
    trx.raw(
      'insert into ?? select * from json_populate_recordset(null::??, ?)',
      [table, table, JSON.stringify(batch)],
    );
  const batch = [];
  for await (const row of rows) {
    if (batch.push({ ...row, source }) === BATCH_ROWS) {
      await insert(batch.splice(0));
    }
  }
  await insert(batch);
}

/**
 * Known buildings {road, areas, underground, main, sub, lat, lng, surveyed} and centre
 * lines {road, areas, points}. They belong to the region, not to any business.
 */
export const createPostgresAddressBook = knex => ({
  lookUp: async roads => ({
    buildings: await knex('addresses').whereIn('road', roads),
    lines: await knex('road_lines').whereIn('road', roads),
  }),

  /** Swaps what one source gave for `buildings` and `lines`, all or nothing. */
  replace: (source, { buildings, lines = [] }) =>
    knex.transaction(async trx => {
      // Look-ups go on meanwhile; only another import has to wait.
      await trx.raw('lock table addresses in exclusive mode');
      await trx('addresses').where({ source }).delete();
      await trx('road_lines').where({ source }).delete();
      await insertAll(trx, 'addresses', source, buildings);
      await insertAll(trx, 'road_lines', source, lines);
      await trx.raw('analyze addresses (road), road_lines (road)');
    }),
});
