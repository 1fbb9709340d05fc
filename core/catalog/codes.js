/**
 * Two offline phones can give one code to different records. Both stay: the
 * later one's code gets the end of its id as a suffix, and a flag.
 */
export async function withFreeCodes({ store, flag }, collection, records) {
  const codes = records.map(record => record.code).filter(Boolean);
  const savedIds = new Set(records.map(record => record.id));
  const holders = await store.find(collection, { code: codes, deleted: false });
  const taken = new Set(
    holders
      .filter(holder => !savedIds.has(holder.id))
      .map(holder => holder.code),
  );

  return records.map(record => {
    if (!record.code || !taken.has(record.code)) {
      taken.add(record.code);
      return record;
    }
    const code = `${record.code}-${record.id.slice(-4).toUpperCase()}`;
    flag(`${collection}.codeTaken`, {
      collection,
      id: record.id,
      details: { name: record.name, wanted: record.code, code },
    });
    return { ...record, code };
  });
}
