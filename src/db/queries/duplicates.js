/** Those of `fields` whose value in `record` another product or client already has. */
export async function fieldsInUse(db, { collection, record, fields }) {
  const inUse = [];
  for (const field of fields.filter(name => record[name])) {
    const holders = await db.store.find(collection, {
      [field]: record[field],
      deleted: false,
    });
    // A value that the record already shares, say from an import, may stay.
    const isItsOwn = holders.some(holder => holder.id === record.id);
    if (holders.length > 0 && !isItsOwn) {
      inUse.push(field);
    }
  }
  return inUse;
}
