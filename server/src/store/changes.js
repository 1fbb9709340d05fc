import { tables } from './tables.js';

const versionsOf = ([collection, table]) => `(
  select '${collection}' as collection, version from ${table.name}
  where business_id = :businessId and version > :since
  order by version limit :limit)`;

// Reads only the version indexes, to learn which tables the page touches.
const PAGE_OUTLINE = `
  select collection, max(version) as "lastVersion", count(*) as count
  from (
    ${Object.entries(tables).map(versionsOf).join(' union all ')}
    order by version limit :limit
  ) as page
  group by collection`;

/**
 * The first `limit` rows written after version `since`, as {changes (rows by
 * collection), count, lastVersion}.
 */
export async function changesSince(query, businessId, since, limit) {
  const outline = await query(PAGE_OUTLINE, { businessId, since, limit });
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
