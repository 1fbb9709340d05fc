import { tables } from './tables.js';

const versionsOf = collection => `(
  select '${collection}' as collection, version from ${tables[collection].name}
  where business_id = $1 and version > $2
  order by version limit $3)`;

// Reads only the version indexes, to learn which tables the page touches.
const outlineOf = collections => `
  select collection, max(version) as "lastVersion", count(*) as count
  from (
    ${collections.map(versionsOf).join(' union all ')}
    order by version limit $3
  ) as page
  group by collection`;

/**
 * The first `limit` rows of the collections written after version `since`, as
 * {changes (rows by collection), count, lastVersion}.
 */
export async function changesSince(
  query,
  businessId,
  since,
  { collections, limit },
) {
  const outline = await query(outlineOf(collections), [
    businessId,
    since,
    limit,
  ]);
  const page = { changes: {}, count: 0, lastVersion: since };
  for (const { collection, lastVersion, count } of outline) {
    const table = tables[collection];
    page.changes[collection] = await query(
      `select ${table.selection} from ${table.name}
       where business_id = ? and version > ? and version <= ?
       order by version`,
      [businessId, since, lastVersion],
    );
    page.count += count;
    page.lastVersion = Math.max(page.lastVersion, lastVersion);
  }
  return page;
}
