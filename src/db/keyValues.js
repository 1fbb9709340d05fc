/** A table of `key` and `value` as a dictionary of JSON values. */
export const keyValues = (execute, table) => ({
  async get(key) {
    const [row] = await execute(`SELECT value FROM ${table} WHERE key = ?`, [
      key,
    ]);
    return row ? JSON.parse(row.value) : null;
  },

  async all() {
    const rows = await execute(`SELECT key, value FROM ${table}`);
    return Object.fromEntries(
      rows.map(row => [row.key, JSON.parse(row.value)]),
    );
  },

  async set(key, value = null) {
    await execute(`REPLACE INTO ${table} (key, value) VALUES (?, ?)`, [
      key,
      JSON.stringify(value),
    ]);
  },

  async remove(key) {
    await execute(`DELETE FROM ${table} WHERE key = ?`, [key]);
  },
});
