const BATCH_ROWS = 5000;

async function replaceRows(trx, table, source, rows) {
  await trx(table).where({ source }).delete();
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
 * Known buildings {road, areas, underground, main, sub, lat, lng, surveyed}, centre
 * lines {road, areas, points} and spots {neighbourhood, lot, areas, lat, lng}.
 * They belong to the region, not to any business.
 */
export const createPostgresAddressBook = knex => ({
  lookUp: async roads => ({
    buildings: await knex('addresses').whereIn('road', roads),
    lines: await knex('road_lines').whereIn('road', roads),
  }),

  spotsIn: neighbourhoods =>
    knex('neighbourhood_spots').whereIn('neighbourhood', neighbourhoods),

  /** Swaps what one source gave for these, all or nothing. The spots are read last. */
  replace: (source, { buildings, lines = [], spots = [] }) =>
    knex.transaction(async trx => {
      // Look-ups go on meanwhile; only another import has to wait.
      await trx.raw('lock table addresses in exclusive mode');
      await replaceRows(trx, 'addresses', source, buildings);
      await replaceRows(trx, 'road_lines', source, lines);
      await replaceRows(trx, 'neighbourhood_spots', source, spots);
      await trx.raw(
        'analyze addresses (road), road_lines (road), neighbourhood_spots (neighbourhood)',
      );
    }),
});
