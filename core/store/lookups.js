/** A store's `get` and `getMany`, made from its `find`. */
export const lookupsBy = find => ({
  async get(collection, id) {
    const [row = null] = await find(collection, { id });
    return row;
  },

  async getMany(collection, ids) {
    const rows = await find(collection, { id: ids });
    return new Map(rows.map(row => [row.id, row]));
  },
});
